import { gunzipSync } from "node:zlib";
import { round } from "es-toolkit";
import { z } from "zod";
import { createPointFeature } from "@/domain/geo/geometry";
import { latitudeSchema, longitudeSchema } from "@/domain/geo/position";
import type { OverlayFeature } from "@/domain/overlays/overlay";
import { MEGABYTE } from "@/domain/text";
import type { OverlayProvider } from "./OverlayProvider";
import { numberCellSchema, parseProviderCsv } from "./parseProviderCsv";

const MS_PER_KNOT = 0.514444;
/** Faster reports are garbled. */
const MAX_SPEED_KT = 150;
const GZIP_MAGIC_BYTE = 0x1f;

const speedSchema = numberCellSchema
  .pipe(z.number().min(0).max(MAX_SPEED_KT))
  .transform((knots) => round(knots * MS_PER_KNOT, 2));

const rowSchema = z.object({
  station_id: z.string(),
  observation_time: z.iso.datetime(),
  latitude: numberCellSchema.pipe(latitudeSchema),
  longitude: numberCellSchema.pipe(longitudeSchema),
  // North is 360. Both 0 and "VRB" mean calm or variable.
  wind_dir_degrees: numberCellSchema
    .pipe(z.number().min(1).max(360))
    .optional()
    .catch(undefined),
  wind_speed_kt: speedSchema,
  wind_gust_kt: speedSchema.optional().catch(undefined),
});

export function parseWindReports(file: Uint8Array): OverlayFeature<"wind">[] {
  // The body is already inflated when the server labels it with Content-Encoding.
  const text = new TextDecoder().decode(
    file[0] === GZIP_MAGIC_BYTE
      ? gunzipSync(file, { maxOutputLength: 50 * MEGABYTE })
      : file,
  );
  // The older layout has five status lines before the header.
  const rows = parseProviderCsv(
    text.slice(Math.max(0, text.indexOf("raw_text"))),
    rowSchema,
  );
  if (rows.length === 0) throw new Error("The METAR cache has no reports");

  return rows.map((row) =>
    createPointFeature(
      { lat: row.latitude, lon: row.longitude },
      {
        kind: "wind",
        time: Date.parse(row.observation_time),
        station: row.station_id,
        speedMs: row.wind_speed_kt,
        fromDeg: row.wind_speed_kt > 0 ? row.wind_dir_degrees : undefined,
        gustMs: row.wind_gust_kt,
      },
    ),
  );
}

export const windProvider: OverlayProvider = {
  name: "The Aviation Weather Center",
  intervalMinutes: 10,
  fetchLayer: async ({ http, settings }) => ({
    features: parseWindReports(
      new Uint8Array(await http.get(settings.urls.metar).arrayBuffer()),
    ),
  }),
};
