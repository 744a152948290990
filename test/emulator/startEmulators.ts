import { spawn } from "node:child_process";
import { once } from "node:events";
import { createWriteStream } from "node:fs";
import { copyFile, mkdir, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { createInterface } from "node:readline";
import which from "which";
import { bundleFunctions } from "@/scripts/bundleFunctions";
import { ADMIN_ENVIRONMENT, PORTS, PROJECT_ID } from "./addresses";
import { assertPortsFree } from "./ports";

const BUILD_DIRECTORY = resolve("test/emulator/.build");
const LOG_PATH = join(BUILD_DIRECTORY, "emulators.log");

const PREREQUISITES = {
  firebase: "The Firebase CLI (firebase-tools 14)",
  java: "Java 17 or newer",
};

/** The CLI otherwise looks for updates, credentials and editor extensions outside this machine. */
const LOOPBACK_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: ADMIN_ENVIRONMENT.METADATA_SERVER_DETECTION,
  GCE_METADATA_HOST: ADMIN_ENVIRONMENT.GCE_METADATA_HOST,
  NO_UPDATE_NOTIFIER: "1",
  npm_config_offline: "true",
  npm_config_update_notifier: "false",
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
  VSCODE_WEBHOOK_PORT: String(PORTS.hub),
  XDG_CONFIG_HOME: BUILD_DIRECTORY,
};

async function prepareBuildDirectory(): Promise<void> {
  await mkdir(join(BUILD_DIRECTORY, "configstore"), { recursive: true });
  await writeFile(
    join(BUILD_DIRECTORY, "configstore/firebase-tools.json"),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );
  await copyFile("firestore.rules", join(BUILD_DIRECTORY, "firestore.rules"));
  await bundleFunctions(
    "dev/backend/functions.ts",
    join(BUILD_DIRECTORY, "functions"),
  );
}

/** Resolves, once the emulators are ready, with a function that stops them. */
export async function startEmulators(): Promise<() => Promise<void>> {
  for (const [command, description] of Object.entries(PREREQUISITES)) {
    if (!(await which(command, { nothrow: true })))
      throw new Error(
        `${description} is needed, and "${command}" is not on PATH.`,
      );
  }
  const { hub, auth, firestore, functions } = PORTS;
  await assertPortsFree({ hub, auth, firestore, functions });
  await prepareBuildDirectory();

  const cli = spawn(
    "firebase",
    [
      "emulators:start",
      "--config",
      "../firebase.json",
      "--project",
      PROJECT_ID,
      "--only",
      "auth,firestore,functions",
    ],
    {
      cwd: BUILD_DIRECTORY,
      env: {
        ...process.env,
        ...LOOPBACK_ENVIRONMENT,
        FUNCTIONS_DISCOVERY_TIMEOUT: "60",
      },
      stdio: ["ignore", "pipe", "inherit"],
      // In its own process group it gets exactly one signal; a second would skip its clean-up.
      detached: true,
    },
  );
  const exited = once(cli, "exit");
  const interrupt = () => cli.killed || cli.kill("SIGINT");
  process.once("exit", interrupt);
  cli.stdout.pipe(createWriteStream(LOG_PATH));

  await new Promise<void>((resolveReady, reject) => {
    createInterface(cli.stdout).on(
      "line",
      (line) => line.includes("All emulators ready") && resolveReady(),
    );
    void exited.then(() =>
      reject(new Error(`The emulators stopped. See ${LOG_PATH}`)),
    );
  });
  return async () => {
    interrupt();
    await exited;
  };
}
