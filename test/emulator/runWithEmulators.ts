import { spawn } from "node:child_process";
import { once } from "node:events";
import { runCommand } from "@/scripts/runCommand";
import { ADMIN_ENVIRONMENT, PORTS } from "./addresses";
import { isPortInUse } from "./ports";
import { startEmulators } from "./startEmulators";

// Runs the command in the arguments against the emulators, reusing those of `npm run dev`.
runCommand(async () => {
  process.once("SIGINT", () => process.exit(130));
  const [command = "", ...commandArguments] = process.argv.slice(2);
  const stopEmulators = (await isPortInUse(PORTS.hub))
    ? undefined
    : await startEmulators();
  const child = spawn(command, commandArguments, {
    stdio: "inherit",
    env: { ...process.env, ...ADMIN_ENVIRONMENT },
  });
  await once(child, "exit");
  await stopEmulators?.();
  process.exitCode = child.exitCode ?? 1;
});
