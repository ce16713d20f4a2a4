import { act, fireEvent, screen } from "expo-router/testing-library";

/** Takes a fresh install from its first screen to the main view. */
export async function passFirstLaunch(allow = []) {
  for (const name of [...allow, "Continue", "Start trial"]) {
    fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}
