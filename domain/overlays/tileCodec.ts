import polyline from "@mapbox/polyline";
import type { Position } from "geojson";
import { z } from "zod";
import { createFeature } from "../geo/geometry";
import { createJsonSchema } from "../schemas";
import { SECOND_MS } from "../time";
import {
  CONFIDENCES,
  overlayPropertiesSchema,
  SATELLITES,
  type OverlayFeature,
  type OverlayLayer,
  type OverlayProperties,
} from "./overlay";

/** Four decimals are 11 m; a hotspot pixel is 375 m or more. */
const POINT_DECIMALS = 4;
const SHAPE_DECIMALS = 5;

type Pair = [number, number];

/** The polyline format delta-encodes any list of number pairs. */
function encodePairs(pairs: readonly Position[], decimals: number): string {
  return polyline.encode(
    pairs.map(([first = 0, second = 0]): Pair => [first, second]),
    decimals,
  );
}

/** Hotspots and lightning are numerous, so they are stored by column. */
const denseTileSchema = z.object({
  format: z.literal("columns"),
  baseTime: z.number(),
  positions: z.string(),
  /** Pairs of seconds after `baseTime`, and packed hotspot details. */
  attributes: z.string(),
});

const sparseTileSchema = z.object({
  format: z.literal("features"),
  features: z.array(
    z.object({
      properties: overlayPropertiesSchema,
      geometry: z.union([z.string(), z.array(z.array(z.string()))]),
    }),
  ),
});

const tileTextSchema = createJsonSchema(
  z.discriminatedUnion("format", [denseTileSchema, sparseTileSchema]),
);

/** Power in MW, then two bits each for the satellite and the confidence. */
function packDetails(properties: OverlayProperties): number {
  if (properties.kind !== "hotspots") return 0;
  return (
    (Math.round(properties.powerMw) << 4) |
    (SATELLITES.indexOf(properties.satellite) << 2) |
    CONFIDENCES.indexOf(properties.confidence)
  );
}

function unpackProperties(
  layer: OverlayLayer,
  time: number,
  details: number,
): OverlayProperties {
  if (layer !== "hotspots") return { kind: "lightning", time };
  return {
    kind: "hotspots",
    time,
    powerMw: details >> 4,
    satellite: SATELLITES[(details >> 2) & 0b11] ?? "VIIRS",
    confidence: CONFIDENCES[details & 0b11] ?? "nominal",
  };
}

function encodeDenseTile(
  features: readonly OverlayFeature[],
): z.infer<typeof denseTileSchema> {
  const baseTime = features[0]?.properties.time ?? 0;
  const positions = features.map(({ geometry }) =>
    geometry.type === "Point" ? geometry.coordinates : [],
  );
  const attributes = features.map(({ properties }) => [
    ((properties.time ?? 0) - baseTime) / SECOND_MS,
    packDetails(properties),
  ]);
  return {
    format: "columns",
    baseTime,
    positions: encodePairs(positions, POINT_DECIMALS),
    attributes: encodePairs(attributes, 0),
  };
}

function encodeSparseTile(
  features: readonly OverlayFeature[],
): z.infer<typeof sparseTileSchema> {
  const encodeRing = (ring: Position[]) => encodePairs(ring, SHAPE_DECIMALS);
  return {
    format: "features",
    features: features.map(({ properties, geometry }) => ({
      properties,
      geometry:
        geometry.type === "Point"
          ? encodeRing([geometry.coordinates])
          : geometry.coordinates.map((rings) => rings.map(encodeRing)),
    })),
  };
}

/** Equal for a point and for its copy out of a tile. */
export function getPointKey({ geometry, properties }: OverlayFeature): string {
  return `${properties.time}/${geometry.type === "Point" ? encodePairs([geometry.coordinates], POINT_DECIMALS) : ""}`;
}

export function encodeTile(
  layer: OverlayLayer,
  features: readonly OverlayFeature[],
): string {
  const isDense = layer === "hotspots" || layer === "lightning";
  return JSON.stringify(
    isDense ? encodeDenseTile(features) : encodeSparseTile(features),
  );
}

function decodeGeometry(
  geometry: string | string[][],
): OverlayFeature["geometry"] {
  const decodeRing = (ring: string) => polyline.decode(ring, SHAPE_DECIMALS);
  return typeof geometry === "string"
    ? { type: "Point", coordinates: decodeRing(geometry).flat() }
    : {
        type: "MultiPolygon",
        coordinates: geometry.map((rings) => rings.map(decodeRing)),
      };
}

export function decodeTile(
  layer: OverlayLayer,
  text: string,
): OverlayFeature[] {
  const tile = tileTextSchema.parse(text);
  if (tile.format === "features")
    return tile.features.map(({ geometry, properties }) =>
      createFeature(decodeGeometry(geometry), properties),
    );

  const attributes = polyline.decode(tile.attributes, 0);
  return polyline
    .decode(tile.positions, POINT_DECIMALS)
    .map((coordinates, index) => {
      const [seconds = 0, details = 0] = attributes[index] ?? [];
      return createFeature(
        { type: "Point", coordinates },
        unpackProperties(layer, tile.baseTime + seconds * SECOND_MS, details),
      );
    });
}
