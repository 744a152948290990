import { bbox } from "@turf/bbox";
import type { GeoJSON } from "geojson";
import { z } from "zod";
import { latLonSchema, toCoordinates, type LatLon } from "./position";

export const boundsSchema = z.tuple([
  z.number(),
  z.number(),
  z.number(),
  z.number(),
]);
export type Bounds = [west: number, south: number, east: number, north: number];

export const viewportSchema = z.object({
  center: latLonSchema,
  zoom: z.number(),
  bounds: boundsSchema,
});
export type Viewport = z.infer<typeof viewportSchema>;
export type Camera = Pick<Viewport, "center" | "zoom">;

export function computeBounds(geojson: GeoJSON): Bounds {
  const [west, south, east, north] = bbox(geojson, { recompute: true });
  return [west, south, east, north];
}

export function computePositionBounds(positions: readonly LatLon[]): Bounds {
  return computeBounds({
    type: "MultiPoint",
    coordinates: positions.map(toCoordinates),
  });
}

export function getBoundsCenter([west, south, east, north]: Bounds): LatLon {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function expandToMinimumSpan(
  [west, south, east, north]: Bounds,
  minSpanDeg: number,
): Bounds {
  const lonPadding = Math.max(0, minSpanDeg - (east - west)) / 2;
  const latPadding = Math.max(0, minSpanDeg - (north - south)) / 2;
  return [
    west - lonPadding,
    south - latPadding,
    east + lonPadding,
    north + latPadding,
  ];
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  const [west, south, east, north] = first;
  const [otherWest, otherSouth, otherEast, otherNorth] = second;
  return (
    west <= otherEast &&
    east >= otherWest &&
    south <= otherNorth &&
    north >= otherSouth
  );
}

export function containsPosition(
  [west, south, east, north]: Bounds,
  { lat, lon }: LatLon,
): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}
