import AsyncStorage from "@react-native-async-storage/async-storage";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { DAY_MS } from "@/lib/clock/dates";
import { launchApp, NOW, press, restartApp, setAppState, settle, startApp } from "@test/app";

const heading = (name) => screen.queryByRole("heading", { name });
const planner = () => screen.queryByTestId("view-today");
const afterDays = (days, ms = 0) => new Date(NOW.getTime() + days * DAY_MS + ms);

function setStore(store) {
  globalThis.plannerScenario = { store };
}

afterEach(() => delete globalThis.plannerScenario);

describe("the gate", () => {
  test.each(["/settings", "/subscription", "/paywall/terms", "/no/such/page"])(
    "a link to %s leads a fresh install through Welcome and the Paywall",
    async (url) => {
      await startApp({ url });
      expect(heading("Welcome")).toBeOnTheScreen();
      await press("Continue");
      expect(heading("Try it free")).toBeOnTheScreen();
      await press("Start trial");
      expect(planner()).toBeOnTheScreen();
    },
  );

  test("no link gets around the Paywall, at launch or while it is open", async () => {
    await startApp();
    await press("Continue");
    for (const url of ["/", "/settings", "/welcome", "/no/such/page"]) {
      await restartApp({ url });
      expect(heading("Try it free")).toBeOnTheScreen();
      expect(heading("Settings")).toBeNull();
    }
    act(() => router.navigate("/settings"));
    await settle();
    expect(heading("Try it free")).toBeOnTheScreen();
    expect(heading("Settings")).toBeNull();
  });

  test("an entitled user's link opens its screen, and an unknown one opens Today", async () => {
    await launchApp();
    await restartApp({ url: "/settings" });
    expect(heading("Settings")).toBeOnTheScreen();
    for (const url of ["/paywall", "/no/such/page"]) {
      await restartApp({ url });
      expect(planner()).toBeOnTheScreen();
    }
  });

  test("the terms open from the Paywall, and lead back to it even after a restart", async () => {
    await startApp();
    await press("Continue");
    await press("Terms", "link");
    expect(heading("Terms")).toBeOnTheScreen();
    await restartApp({ url: "/paywall/terms" });
    await press("Back");
    expect(heading("Try it free")).toBeOnTheScreen();
  });
});

describe("the store", () => {
  test("while it is unavailable the buttons are disabled, until trying again works", async () => {
    setStore("unavailable");
    await startApp();
    await press("Continue");
    expect(screen.getByText("Store unavailable, try again")).toBeOnTheScreen();
    for (const name of ["Start trial", "Buy", "Restore"]) {
      expect(screen.getByRole("button", { name })).toBeDisabled();
    }
    setStore("succeed");
    await press("Try again");
    expect(screen.queryByText("Store unavailable, try again")).toBeNull();
    await press("Start trial");
    expect(planner()).toBeOnTheScreen();
  });

  test.each([
    ["fail", ["That didn't go through, and nothing has changed. Try again."]],
    ["cancel", []],
    ["unavailable", ["Store unavailable, try again"]],
  ])("a purchase that meets '%s' changes nothing", async (store, alerts) => {
    await startApp();
    await press("Continue");
    setStore(store);
    await press("Buy");
    expect(screen.queryAllByRole("alert").map(({ props }) => props.children)).toEqual(alerts);
    setStore("succeed");
    await restartApp();
    expect(heading("Try it free")).toBeOnTheScreen();
  });

  test("Restore says when there is nothing to restore, and finds a purchase when there is", async () => {
    await startApp();
    await press("Continue");
    await press("Restore");
    expect(screen.getByText("No purchase to restore")).toBeOnTheScreen();
    await AsyncStorage.setItem("planner.localStoreLedger", JSON.stringify({ lifetime: 1 }));
    await press("Restore");
    expect(planner()).toBeOnTheScreen();
  });

  test("the trial ends while the app is open, isn't offered again, and a purchase reopens it", async () => {
    await launchApp();
    await restartApp({ now: afterDays(14, -60_000) });
    expect(planner()).toBeOnTheScreen();
    await settle(180_000);
    expect(planner()).toBeNull();
    expect(screen.getByText(/^Ended on .*20 Jan 2027/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Start trial" })).toBeNull();
    await press(/One-time purchase/, "radio");
    await press("Buy");
    await restartApp({ now: afterDays(5000), url: "/subscription" });
    expect(screen.getByText("Yours for good")).toBeOnTheScreen();
  });

  test("a week without the store closes the planner, and reaching it opens it again", async () => {
    await launchApp();
    setStore("unavailable");
    await restartApp({ now: afterDays(7, -60_000) });
    expect(planner()).toBeOnTheScreen();
    await restartApp({ now: afterDays(7, 60_000) });
    expect(screen.getByText("Not confirmed by the store for 7 days")).toBeOnTheScreen();
    setStore("succeed");
    await setAppState("active");
    expect(planner()).toBeOnTheScreen();
  });
});
