import { z } from "zod";
import { geometrySchema, type SimpleGeometry } from "../geo/geometry";
import { createJsonSchema, idSchema, nameSchema, noteSchema } from "../schemas";
import { ownedRecordSchema, type ContentOf } from "../sync/ownedRecord";
import { FEATURE_CATEGORIES, FEATURE_KINDS } from "./categories";

/** At 24 characters a position, a shape stays under Firestore's 1 MiB. */
export const MAX_FEATURE_POSITIONS = 30_000;
const MAX_GEOMETRY_LENGTH = 900_000;

export const mapFeatureSchema = ownedRecordSchema.extend({
  kind: z.enum(FEATURE_KINDS),
  category: z.enum(FEATURE_CATEGORIES),
  isPlanned: z.boolean(),
  /** GeoJSON text, because Firestore has no nested arrays. */
  geometry: z.string().max(MAX_GEOMETRY_LENGTH),
  note: noteSchema,
  /** Shared by all shapes that came from one file. */
  importId: idSchema.optional(),
  importName: nameSchema.optional(),
});
export type MapFeature = z.infer<typeof mapFeatureSchema>;
export type FeatureContent = ContentOf<MapFeature>;

const geometryTextSchema = createJsonSchema(geometrySchema);

export function hasValidGeometry({
  geometry,
}: Pick<MapFeature, "geometry">): boolean {
  return geometryTextSchema.safeParse(geometry).success;
}

/** Geometry is validated once, when it reaches the phone. */
export function parseGeometry({
  geometry,
}: Pick<MapFeature, "geometry">): SimpleGeometry {
  return JSON.parse(geometry) as SimpleGeometry;
}
