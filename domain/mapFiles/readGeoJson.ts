import { z } from "zod";
import type { SourceItem } from "./sourceItem";

const featureSchema = z.object({
  geometry: z.unknown().default(null),
  properties: z.record(z.string(), z.unknown()).catch({}),
});

const documentSchema = z.union([
  z
    .object({
      type: z.literal("FeatureCollection"),
      features: z.array(featureSchema),
    })
    .transform(({ features }) => features),
  featureSchema
    .extend({ type: z.literal("Feature") })
    .transform((feature) => [feature]),
  z
    .looseObject({
      type: z.string().regex(/Point|LineString|Polygon|GeometryCollection/),
    })
    .transform((geometry) => [{ geometry, properties: {} }]),
]);

export function readGeoJson(text: string): SourceItem[] {
  return documentSchema.parse(JSON.parse(text));
}
