import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./test/e2e/support/browser";
import { APP_URL } from "./test/emulator/addresses";

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 820, height: 1100 },
];

const screenProjects = VIEWPORTS.flatMap((viewport) =>
  (["light", "dark"] as const).map((colorScheme) => ({
    name: `${viewport.width}-${colorScheme}`,
    testMatch: "screens/*.spec.ts",
    use: { viewport, colorScheme },
  })),
);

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
  projects: [
    // The map is drawn in software, so fewer pixels save a quarter of the CPU time.
    { name: "flows", testIgnore: "screens/*", use: { deviceScaleFactor: 0.5 } },
    ...screenProjects,
  ],
  webServer: {
    command: "node --import tsx dev/start.ts --release",
    url: APP_URL,
    reuseExistingServer: true,
    timeout: 600_000,
    gracefulShutdown: { signal: "SIGINT", timeout: 30_000 },
  },
});
