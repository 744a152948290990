import { coordAll } from "@turf/meta";
import type {
  Feature,
  FeatureCollection,
  Geometry,
  GeometryCollection,
  Point,
} from "geojson";
import { z } from "zod";
import {
  latitudeSchema,
  longitudeSchema,
  toCoordinates,
  type LatLon,
} from "./position";

export type SimpleGeometry = Exclude<Geometry, GeometryCollection>;

const coordinatesSchema = z.tuple([longitudeSchema, latitudeSchema]);
const lineSchema = z.array(coordinatesSchema).min(2);
const polygonSchema = z.array(z.array(coordinatesSchema).min(4)).min(1);

export const geometrySchema: z.ZodType<SimpleGeometry> = z.discriminatedUnion(
  "type",
  [
    z.object({ type: z.literal("Point"), coordinates: coordinatesSchema }),
    z.object({
      type: z.literal("MultiPoint"),
      coordinates: z.array(coordinatesSchema).min(1),
    }),
    z.object({ type: z.literal("LineString"), coordinates: lineSchema }),
    z.object({
      type: z.literal("MultiLineString"),
      coordinates: z.array(lineSchema).min(1),
    }),
    z.object({ type: z.literal("Polygon"), coordinates: polygonSchema }),
    z.object({
      type: z.literal("MultiPolygon"),
      coordinates: z.array(polygonSchema).min(1),
    }),
  ],
);

export const EMPTY_COLLECTION: FeatureCollection = {
  type: "FeatureCollection",
  features: [],
};

export function createFeature<Shape extends Geometry, Properties>(
  geometry: Shape,
  properties: Properties,
): Feature<Shape, Properties> {
  return { type: "Feature", geometry, properties };
}

export function createPointFeature<Properties>(
  position: LatLon,
  properties: Properties,
): Feature<Point, Properties> {
  return createFeature(
    { type: "Point", coordinates: toCoordinates(position) },
    properties,
  );
}

/** Empty collections share one identity, so the map does not reload them. */
export function createCollection(features: Feature[]): FeatureCollection {
  return features.length === 0
    ? EMPTY_COLLECTION
    : { type: "FeatureCollection", features };
}

export function countPositions(geometry: Geometry): number {
  return coordAll(geometry).length;
}
