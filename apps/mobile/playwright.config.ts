import { defineConfig } from "@playwright/test";

import { launchOptions } from "./e2e/support/chromium";

const port = Number(process.env.PLANNER_PORT ?? 8765);

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    // A click that can never land says why, instead of using up the whole test's time.
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    launchOptions,
  },
  webServer: {
    command: `sirv dist --single --quiet --host 127.0.0.1 --port ${port}`,
    url: `http://127.0.0.1:${port}`,
  },
});
