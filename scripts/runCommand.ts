import { readFile } from "node:fs/promises";
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { z } from "zod";

function formatError(error: unknown): string {
  if (error instanceof z.ZodError)
    return `Unexpected content: ${z.prettifyError(new z.ZodError(error.issues.slice(0, 1)))}`;
  return error instanceof Error ? error.message : String(error);
}

/** Runs a command's `main`; a failure prints one line and exits with status 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(formatError(error).replace(/\s*\n\s*/g, " "));
    process.exit(1);
  });
}

export async function readText(path: string): Promise<string> {
  return legacyHookDecode(await readFile(path));
}
