import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./test/e2e/support/browser";
import { APP_URL } from "./test/emulator/addresses";

export default defineConfig({
  testDir: "test/e2e",
  outputDir: "test-results/e2e",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  // Most of a test is waiting, so two workers also pay on two cores.
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  reporter: [["list"], ["json", { outputFile: "test-results/e2e.json" }]],
  use: {
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: "node --import tsx dev/start.ts --release",
    url: APP_URL,
    reuseExistingServer: true,
    timeout: 600_000,
    gracefulShutdown: { signal: "SIGINT", timeout: 30_000 },
  },
});
