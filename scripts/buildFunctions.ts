import { copyFileSync, existsSync } from "node:fs";
import { bundleFunctions } from "./bundleFunctions";
import { runCommand } from "./runCommand";

runCommand(async () => {
  await bundleFunctions("functions/index.ts", "functions/dist");
  if (existsSync("functions/.env"))
    copyFileSync("functions/.env", "functions/dist/.env");
});
