import { defineConfig } from "@playwright/test";

import { browserOptions } from "./scripts/chromium";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-GB",
    permissions: ["clipboard-read", "clipboard-write"],
    launchOptions: browserOptions(),
  },
});
