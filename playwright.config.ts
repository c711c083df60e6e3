import { defineConfig } from "@playwright/test";
import { CHROMIUM_ARGS, findChromiumPath } from "./dev/tools/chromium";

export default defineConfig({
  testDir: "test/e2e",
  globalSetup: "./test/e2e/support/global-setup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: "75%",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [...CHROMIUM_ARGS, "--use-fake-device-for-media-stream"],
    },
  },
});
