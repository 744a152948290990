import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";
import which from "which";

const BROWSER_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

export function getLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    BROWSER_COMMANDS.map((command) =>
      which.sync(command, { nothrow: true }),
    ).find(Boolean);
  if (!executablePath)
    throw new Error(
      "Chromium is not on PATH. Install it, or set CHROMIUM_PATH.",
    );
  // No test may reach a host outside this machine.
  return {
    executablePath,
    args: [
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
    ],
  };
}

export const PHONE_CONTEXT: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  timezoneId: "America/Los_Angeles",
  permissions: ["clipboard-read", "clipboard-write"],
};
