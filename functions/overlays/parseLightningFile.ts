import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { File } from "h5wasm";
import { createPointFeature } from "@/domain/geo/geometry";
import type { OverlayFeature } from "@/domain/overlays/overlay";
import { SECOND_MS } from "@/domain/time";

const GOES_EPOCH_MS = Date.UTC(2000, 0, 1, 12);

function readVariable(file: File, name: string) {
  const dataset = file.get(name);
  if (!dataset || !("to_array" in dataset))
    throw new Error(`The GLM file has no ${name} variable`);
  const toNumbers = (value: unknown) => [value].flat().map(Number);
  return {
    values: toNumbers(dataset.to_array()),
    getAttribute: (attribute: string) =>
      toNumbers(dataset.attrs[attribute]?.to_array())[0] ?? NaN,
  };
}

function readFlashes(file: File): OverlayFeature<"lightning">[] {
  const [productSeconds = NaN] = readVariable(file, "product_time").values;
  const longitudes = readVariable(file, "flash_lon").values;
  const offsets = readVariable(file, "flash_time_offset_of_first_event");
  const scale = offsets.getAttribute("scale_factor");
  const baseSeconds = productSeconds + offsets.getAttribute("add_offset");

  return readVariable(file, "flash_lat").values.map((lat, index) => {
    // Stored as int16, but unsigned.
    const seconds =
      baseSeconds + ((offsets.values[index] ?? 0) & 0xffff) * scale;
    return createPointFeature(
      { lat, lon: longitudes[index] ?? NaN },
      {
        kind: "lightning",
        time: GOES_EPOCH_MS + Math.round(seconds) * SECOND_MS,
      },
    );
  });
}

/** Reads the flashes of one GOES GLM L2 LCFA file. */
export async function parseLightningFile(
  bytes: Uint8Array,
): Promise<OverlayFeature<"lightning">[]> {
  // An ES module with a large WebAssembly payload, which only this function needs.
  const h5wasm = await import("h5wasm/node");
  (await h5wasm.ready).activate_throwing_error_handler();

  const directory = await mkdtemp(join(tmpdir(), "glm-"));
  const path = join(directory, "flashes.nc");
  let file: File | undefined;
  try {
    await writeFile(path, bytes);
    file = new h5wasm.File(path, "r");
    return readFlashes(file);
  } catch (cause) {
    throw new Error("The file is not a complete GLM NetCDF file", { cause });
  } finally {
    file?.close();
    await rm(directory, { recursive: true });
  }
}
