import { readFile } from "node:fs/promises";
import { parseArgs } from "node:util";
import { mapValues } from "es-toolkit";
import type { Feature } from "geojson";
import { z } from "zod";
import { parseGeometry } from "@/domain/features/mapFeature";
import { createFeature } from "@/domain/geo/geometry";
import { readMapFile } from "@/domain/mapFiles/readMapFile";
import {
  OVERLAY_LAYERS,
  overlayLayerSchema,
  type OverlayFeature,
  type OverlayLayer,
} from "@/domain/overlays/overlay";
import { parseFireZone } from "@/functions/overlays/fireZones";
import { parseHotspots } from "@/functions/overlays/hotspots";
import { parseLightningFile } from "@/functions/overlays/parseLightningFile";
import { parsePerimeterPage } from "@/functions/overlays/perimeters";
import {
  buildRedFlagFeatures,
  parseFireAlerts,
} from "@/functions/overlays/redFlag";
import { parseWindReports } from "@/functions/overlays/wind";
import { readText, runCommand } from "./runCommand";

const USAGE = `Usage: npm run -s inspect -- ${[...OVERLAY_LAYERS, "import"].join("|")} FILE [--at ISO] [--zones FILE]`;
const TIME_PROPERTIES = ["time", "startsAt", "endsAt"];

const readJson = async (path: string): Promise<unknown> =>
  JSON.parse(await readText(path));

async function readOverlay(
  layer: OverlayLayer,
  path: string,
  now: number,
  zonesPath: string | undefined,
): Promise<OverlayFeature[]> {
  switch (layer) {
    case "hotspots":
      return parseHotspots(await readText(path), now);
    case "perimeters":
      return parsePerimeterPage(await readJson(path)).features;
    case "wind":
      return parseWindReports(await readFile(path));
    case "lightning":
      return parseLightningFile(await readFile(path));
    case "redflag": {
      const zoneReplies = z
        .record(z.string(), z.unknown())
        .parse(zonesPath ? await readJson(zonesPath) : {});
      return buildRedFlagFeatures(
        parseFireAlerts(await readJson(path), now),
        (zonePath) => {
          const reply = zoneReplies[zonePath.split("/").at(-1) ?? ""];
          if (!reply)
            console.error(`Skipped zone ${zonePath}: it is not in --zones`);
          return reply ? parseFireZone(reply) : undefined;
        },
      );
    }
  }
}

function formatTimes({ geometry, properties }: OverlayFeature): Feature {
  return createFeature(
    geometry,
    mapValues(properties, (value, key) =>
      TIME_PROPERTIES.includes(key) && typeof value === "number"
        ? new Date(value)
        : value,
    ),
  );
}

async function readImport(path: string): Promise<Feature[]> {
  // The shapefile library expects this global, which phones have and Node lacks.
  Object.assign(globalThis, { self: globalThis });
  const { shapes, skipped } = readMapFile({
    name: path,
    bytes: await readFile(path),
  });
  const [firstSkipped] = skipped;
  if (shapes.length === 0)
    throw new Error(
      `No shape could be read. ${firstSkipped?.name}: ${firstSkipped?.reason}.`,
    );
  for (const { name, reason } of skipped)
    console.error(`Skipped ${name}: ${reason}`);
  return shapes.map((shape) =>
    createFeature(parseGeometry(shape), {
      kind: shape.kind,
      category: shape.category,
      isPlanned: shape.isPlanned,
      note: shape.note,
    }),
  );
}

runCommand(async () => {
  const {
    positionals: [kind, path],
    values,
  } = parseArgs({
    allowPositionals: true,
    options: { at: { type: "string" }, zones: { type: "string" } },
  });
  const layer = overlayLayerSchema.safeParse(kind).data;
  const now = values.at === undefined ? Date.now() : Date.parse(values.at);
  if (!path || (!layer && kind !== "import") || Number.isNaN(now))
    throw new Error(USAGE);

  const features = layer
    ? (await readOverlay(layer, path, now, values.zones)).map(formatTimes)
    : await readImport(path);
  console.log(JSON.stringify({ type: "FeatureCollection", features }));
});
