import { distance } from "@turf/distance";
import { round } from "es-toolkit";
import { z } from "zod";

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const latLonSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
});
export type LatLon = z.infer<typeof latLonSchema>;

/** Six decimals are about 10 cm. */
export const COORDINATE_DECIMALS = 6;

export function toCoordinates({
  lat,
  lon,
}: LatLon): [lon: number, lat: number] {
  return [lon, lat];
}

/** Wraps the longitude, which leaves ±180 when a map is panned around the globe. */
export function toLatLon([lon = NaN, lat = NaN]: readonly number[]): LatLon {
  return {
    lat: round(lat, COORDINATE_DECIMALS),
    lon: round(lon - 360 * Math.round(lon / 360), COORDINATE_DECIMALS),
  };
}

export function computeDistanceM(from: LatLon, to: LatLon): number {
  return distance(toCoordinates(from), toCoordinates(to), { units: "meters" });
}
