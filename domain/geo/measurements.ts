import { formatCount } from "../text";
import type { UnitSystem } from "../units/units";
import type { Bounds } from "./bounds";
import { computeDistanceM } from "./position";

const METRES_PER_CHAIN = 20.1168;
const METRES_PER_MILE = 1609.344;
const SQUARE_METRES_PER_HECTARE = 10_000;
export const SQUARE_METRES_PER_ACRE = 4046.856;

function formatMeasurement(
  value: number,
  singular: string,
  plural = singular,
): string {
  return formatCount(
    Number(value.toFixed(value < 10 ? 1 : 0)),
    singular,
    plural,
  );
}

export function formatDistance(metres: number, units: UnitSystem): string {
  return units === "imperial"
    ? formatMeasurement(metres / METRES_PER_MILE, "mi")
    : formatMeasurement(metres / 1000, "km");
}

export function formatBoundsSize(
  [west, south, east, north]: Bounds,
  units: UnitSystem,
): string {
  const southWest = { lat: south, lon: west };
  return [
    { lat: south, lon: east },
    { lat: north, lon: west },
  ]
    .map((corner) => formatDistance(computeDistanceM(southWest, corner), units))
    .join(" × ");
}

/** Fireline is measured in chains. */
export function formatLineLength(metres: number, units: UnitSystem): string {
  return units === "imperial"
    ? formatMeasurement(metres / METRES_PER_CHAIN, "chain", "chains")
    : formatMeasurement(metres, "m");
}

export function formatArea(squareMetres: number, units: UnitSystem): string {
  return units === "imperial"
    ? formatMeasurement(squareMetres / SQUARE_METRES_PER_ACRE, "acre", "acres")
    : formatMeasurement(squareMetres / SQUARE_METRES_PER_HECTARE, "ha");
}
