import { z } from "zod";
import { boundsSchema } from "../geo/bounds";
import type { OverlayLayer } from "../overlays/overlay";
import { idSchema, nameSchema, timestampSchema } from "../schemas";
import { MEGABYTE } from "../text";

export const MAX_AREA_COUNT = 10;
export const MAX_AREA_BYTES = 500 * MEGABYTE;
export const MAX_AREA_ZOOM = 15;
/** Mapbox's limit for all areas on one phone. */
export const MAX_TILE_PACKS = 750;

/** Lightning is left out: it expires within the hour. */
export const AREA_OVERLAY_LAYERS: OverlayLayer[] = [
  "hotspots",
  "perimeters",
  "redflag",
  "wind",
];

export const offlineAreaSchema = z.object({
  id: idSchema,
  name: nameSchema,
  bounds: boundsSchema,
  minZoom: z.int().min(0),
  maxZoom: z.int().max(MAX_AREA_ZOOM),
  status: z.enum(["downloading", "ready", "failed"]),
  sizeBytes: z.number(),
  downloadedAt: timestampSchema.optional(),
  error: z.string().optional(),
});
export type OfflineArea = z.infer<typeof offlineAreaSchema>;

export type AreaExtent = Pick<OfflineArea, "bounds" | "minZoom" | "maxZoom">;
