import { zipObject } from "es-toolkit";
import type { Feature, MultiPolygon, Point } from "geojson";
import { z } from "zod";
import { boundsSchema } from "../geo/bounds";
import { idSchema, timestampSchema } from "../schemas";
import { HOUR_MS } from "../time";

export const OVERLAY_LAYERS = [
  "hotspots",
  "perimeters",
  "redflag",
  "wind",
  "lightning",
] as const;
export const overlayLayerSchema = z.enum(OVERLAY_LAYERS);
export type OverlayLayer = z.infer<typeof overlayLayerSchema>;

export function mapOverlayLayers<Value>(
  getValue: (layer: OverlayLayer) => Value,
): Record<OverlayLayer, Value> {
  return zipObject(OVERLAY_LAYERS, OVERLAY_LAYERS.map(getValue));
}

export const HOTSPOT_WINDOW_MS = 72 * HOUR_MS;
export const LIGHTNING_WINDOW_MS = HOUR_MS;

/** Tiles store indices into these two lists: append only. */
export const SATELLITES = ["VIIRS", "MODIS"] as const;
export const CONFIDENCES = ["low", "nominal", "high"] as const;

/** `time` is when the thing was observed, mapped or issued. */
export const overlayPropertiesSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("hotspots"),
    time: z.number(),
    satellite: z.enum(SATELLITES),
    confidence: z.enum(CONFIDENCES),
    powerMw: z.number(),
  }),
  z.object({
    kind: z.literal("perimeters"),
    time: z.number().optional(),
    name: z.string(),
    isPrescribed: z.boolean(),
    acres: z.number().optional(),
    containedPct: z.number().optional(),
  }),
  z.object({
    kind: z.literal("redflag"),
    time: z.number(),
    zone: z.string(),
    zoneName: z.string(),
    isWatch: z.boolean(),
    startsAt: z.number(),
    endsAt: z.number(),
    office: z.string(),
  }),
  z.object({
    kind: z.literal("wind"),
    time: z.number(),
    station: z.string(),
    speedMs: z.number(),
    fromDeg: z.number().optional(),
    gustMs: z.number().optional(),
  }),
  z.object({ kind: z.literal("lightning"), time: z.number() }),
]);

export type OverlayProperties<Layer extends OverlayLayer = OverlayLayer> =
  Extract<z.infer<typeof overlayPropertiesSchema>, { kind: Layer }>;

export type OverlayFeature<Layer extends OverlayLayer = OverlayLayer> = Feature<
  Point | MultiPolygon,
  OverlayProperties<Layer>
>;

/** One square of a layer's grid, which a phone loads and replaces whole. */
export const overlayCellSchema = z.object({
  id: idSchema,
  /** Of the cell's contents, which can reach outside its square. */
  bounds: boundsSchema,
  featureCount: z.int(),
  /** Content hashes, so that a tile never changes under its id. */
  tileIds: z.array(idSchema),
});
export type OverlayCell = z.infer<typeof overlayCellSchema>;

export const overlayManifestSchema = z.object({
  id: overlayLayerSchema,
  cells: z.array(overlayCellSchema),
  /** Absent until a fetch has succeeded. */
  fetchedAt: timestampSchema.optional(),
  /** Why the last fetch failed or was incomplete. */
  error: z.string().optional(),
  /** Where each incremental source continues. */
  cursors: z.record(z.string(), z.string()).optional(),
  updatedAt: timestampSchema,
});
export type OverlayManifest = z.infer<typeof overlayManifestSchema>;

export const overlayTileSchema = z.object({ id: idSchema, data: z.string() });
