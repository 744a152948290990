import { execFileSync } from "node:child_process";

/** Runs the Expo CLI offline, and returns its output. */
export function runExpo(...expoArguments: string[]): string {
  return execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), ...expoArguments],
    {
      encoding: "utf8",
      // Metro changes its behaviour when it sees Jest's variables.
      env: {
        ...process.env,
        NODE_ENV: "production",
        JEST_WORKER_ID: undefined,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
      },
    },
  );
}
