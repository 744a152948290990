import { spawn } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import { delay } from "es-toolkit";
import { runCommand } from "@/scripts/runCommand";
import { ADMIN_ENVIRONMENT, APP_URL, PORTS } from "@/test/emulator/addresses";
import { assertPortsFree, isPortInUse } from "@/test/emulator/ports";
import { startEmulators } from "@/test/emulator/startEmulators";
import { startDevBackend } from "./backend/startDevBackend";
import { DEV_LOGINS, DEV_PASSWORD, getDevEmail } from "./logins";

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};

async function runExpo(...expoArguments: string[]): Promise<void> {
  const child = spawn(
    process.execPath,
    [require.resolve("expo/bin/cli"), ...expoArguments],
    {
      stdio: ["ignore", "inherit", "inherit"],
      env: { ...process.env, ...EXPO_ENVIRONMENT },
    },
  );
  process.once("exit", () => child.kill());
  await once(child, "exit");
  if (child.exitCode)
    throw new Error(
      `expo ${expoArguments[0]} exited with status ${child.exitCode}`,
    );
}

async function printWelcomeWhenReady(): Promise<void> {
  while (!(await isPortInUse(PORTS.app, "localhost"))) await delay(250);
  const logins = Object.entries(DEV_LOGINS).map(
    ([id, { description }]) => `  ${getDevEmail(id).padEnd(24)} ${description}`,
  );
  console.log(
    [
      `\nFlankvane is at ${APP_URL}\n`,
      ...logins,
      `\nThe password is ${DEV_PASSWORD}. Ctrl-C stops everything.\n`,
    ].join("\n"),
  );
}

// With --release it serves a production build, as the browser tests and benchmarks need.
runCommand(async () => {
  const isRelease = process.argv.includes("--release");
  let stopEmulators = () => Promise.resolve();
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
    process.on(signal, () => void stopEmulators().then(() => process.exit()));
  await assertPortsFree(PORTS);

  async function startBackend() {
    console.log("Starting the Firebase emulators…");
    stopEmulators = await startEmulators();
    console.log("Seeding the incident…");
    Object.assign(process.env, ADMIN_ENVIRONMENT);
    await startDevBackend();
  }
  await Promise.all([
    startBackend(),
    isRelease &&
      runExpo(
        "export",
        "--platform",
        "web",
        "--no-minify",
        "--max-workers",
        String(availableParallelism()),
        "dev",
      ),
  ]);

  void printWelcomeWhenReady();
  await runExpo(
    ...(isRelease
      ? ["serve", "dev/dist"]
      : ["start", "dev", "--web", "--localhost"]),
    "--port",
    String(PORTS.app),
  );
  await stopEmulators();
  process.exit();
});
