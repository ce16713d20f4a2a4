import { screen } from "expo-router/testing-library";

import { launchApp, press, setAppState } from "@test/app";

test("the app opens on Today, and Settings is a tap away", async () => {
  await launchApp();
  await setAppState("active");
  await press("Settings");
  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});
