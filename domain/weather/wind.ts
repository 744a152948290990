/** Below this speed a vane's direction is noise. */
export const CALM_SPEED_MS = 0.5;

// prettier-ignore
const COMPASS_POINTS = [
  "N", "NNE", "NE", "ENE", "E", "ESE", "SE", "SSE",
  "S", "SSW", "SW", "WSW", "W", "WNW", "NW", "NNW",
] as const;

const DEGREES_PER_POINT = 360 / COMPASS_POINTS.length;

export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** The smaller angle between two directions, 0 to 180. */
export function computeAngleBetween(
  firstDeg: number,
  secondDeg: number,
): number {
  return Math.abs(normalizeDegrees(firstDeg - secondDeg + 180) - 180);
}

export function formatCompassPoint(degrees: number): string {
  const index = Math.round(normalizeDegrees(degrees) / DEGREES_PER_POINT);
  return COMPASS_POINTS[index] ?? "N";
}

export function parseCompassPoint(text: string): number | undefined {
  const index = COMPASS_POINTS.findIndex(
    (point) => point === text.trim().toUpperCase(),
  );
  return index < 0 ? undefined : index * DEGREES_PER_POINT;
}

/** Where the wind comes from, or undefined when it is calm or unknown. */
export function getWindFromDeg(wind: {
  windSpeedMs?: number;
  windDirDeg?: number;
}): number | undefined {
  const isCalm =
    wind.windSpeedMs !== undefined && wind.windSpeedMs < CALM_SPEED_MS;
  return isCalm ? undefined : wind.windDirDeg;
}

/** Arrows point where the wind goes. */
export function getDownwindDeg(fromDeg: number): number {
  return normalizeDegrees(fromDeg + 180);
}
