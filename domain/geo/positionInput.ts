import { z } from "zod";
import { formatPosition, parsePosition } from "./coordinateText";
import { computeDistanceM, latLonSchema, type LatLon } from "./position";

const MAX_UNQUERIED_DISTANCE_M = 100_000;

/** A form's position, with where it came from. */
export const positionInputSchema = z.object({
  text: z.string(),
  /** Undefined while `text` cannot be read. */
  position: latLonSchema.optional(),
  source: z.enum([
    "locating",
    "gps",
    "mapCenter",
    "crosshair",
    "typed",
    "saved",
  ]),
  accuracyM: z.number().optional(),
  /** A typed position's distance from the map's centre, until the user confirms it. */
  queriedDistanceM: z.number().optional(),
});
export type PositionInput = z.infer<typeof positionInputSchema>;

export const LOCATING_INPUT: PositionInput = { text: "", source: "locating" };

export function createPositionInput(
  { lat, lon }: LatLon,
  source: PositionInput["source"],
  accuracyM?: number,
): PositionInput {
  return {
    text: formatPosition({ lat, lon }),
    position: { lat, lon },
    source,
    accuracyM,
  };
}

export function createTypedPositionInput(
  text: string,
  mapCenter: LatLon,
): PositionInput {
  const position = parsePosition(text);
  const distanceM = position ? computeDistanceM(position, mapCenter) : 0;
  return {
    text,
    position,
    source: "typed",
    queriedDistanceM:
      distanceM > MAX_UNQUERIED_DISTANCE_M ? distanceM : undefined,
  };
}

/** Why the form cannot be saved with this position. */
export function getPositionError({
  position,
  source,
  queriedDistanceM,
}: PositionInput): string | undefined {
  if (source === "locating") return "Waiting for a GPS position.";
  if (!position)
    return "Enter a position like N 39° 12.041′ W 120° 36.002′ or 39.2007, -120.6000.";
  return queriedDistanceM === undefined
    ? undefined
    : "Check the position: it is far from the map.";
}
