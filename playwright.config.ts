import { defineConfig } from "@playwright/test";

import { CHROMIUM_ARGS, findChromium, PHONE_SCREEN } from "./e2e/support/chromium";
import type { TestOptions } from "./e2e/support/test";

export default defineConfig<TestOptions>({
  testDir: "e2e",
  globalSetup: "./e2e/support/global-setup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    ...PHONE_SCREEN,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGS },
  },
  projects: [
    { name: "android", use: { os: "android" } },
    { name: "ios", use: { os: "ios" }, grep: /acceptance \d+:|@ios/ },
  ],
});
