import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { pick } from "es-toolkit";
import { build } from "esbuild";
import { dependencies } from "@/package.json";

const EXTERNAL_PACKAGES = [
  "firebase-admin",
  "firebase-functions",
  "h5wasm",
] as const;

/** Writes a deployable package: one bundle, and a manifest with only the server's dependencies. */
export async function bundleFunctions(
  entryPoint: string,
  outputDirectory: string,
): Promise<void> {
  await build({
    entryPoints: [entryPoint],
    outfile: join(outputDirectory, "index.js"),
    bundle: true,
    platform: "node",
    target: "node20",
    format: "cjs",
    external: [...EXTERNAL_PACKAGES],
  });
  const manifest = {
    name: "flankvane-functions",
    private: true,
    main: "index.js",
    engines: { node: "22" },
    dependencies: pick(dependencies, EXTERNAL_PACKAGES),
  };
  await writeFile(
    join(outputDirectory, "package.json"),
    JSON.stringify(manifest, null, 2),
  );
}
