import { bundleFunctions } from "./bundleFunctions";
import { runCommand } from "./runCommand";

runCommand(() => bundleFunctions("functions/index.ts", "functions/dist"));
