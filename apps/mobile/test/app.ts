import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { AppState, Dimensions } from "react-native";

import { passFirstLaunch } from "./first-launch";
import { disk } from "./native/sqlite-module";
import { createSqlite } from "./sqlite";

/** Wednesday 6 January 2027, 09:00 in London. */
export const NOW = new Date("2027-01-06T09:00:00Z");

export function resizeWindow(width, height) {
  const size = { width, height, scale: 3, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

/** Lets timers, storage and rendering run for `ms` of the fake clock. */
export async function settle(ms = 100) {
  for (const share of [0, ms / 2, ms / 2]) await act(() => jest.advanceTimersByTimeAsync(share));
}

/** Starts the real routes on whatever the device has stored, and stops at the first screen. */
export async function startApp({ now = NOW, url = "/" } = {}) {
  disk.sqlite ??= await createSqlite();
  resizeWindow(390, 844);
  jest.useFakeTimers({ now });
  renderRouter("src/app", { initialUrl: url });
  jest.setSystemTime(now);
  await settle();
}

/** Starts a fresh install and goes on to Today. `allow` names the Welcome buttons to press. */
export async function launchApp(options = {}) {
  await startApp(options);
  await passFirstLaunch(options.allow);
  await screen.findByTestId("view-today");
}

export async function restartApp(options = {}) {
  const now = new Date();
  screen.unmount();
  await startApp({ now, ...options });
}

/** Tells the app that it went to the "background" or became "active". */
export async function setAppState(state) {
  const { calls, results } = AppState.addEventListener.mock;
  act(() =>
    calls.forEach(([event, listener], index) => {
      const removed = results[index].value.remove.mock.calls.length > 0;
      if (event === "change" && !removed) listener(state);
    }),
  );
  await settle();
}

export async function press(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}
