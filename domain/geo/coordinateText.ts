import { latLonSchema, toLatLon, type LatLon } from "./position";

const THOUSANDTHS_PER_DEGREE = 60_000;
const TOKEN_PATTERN = /[A-Z]+|-?\d+(\.\d+)?/g;

function formatAxis(
  degrees: number,
  positive: string,
  negative: string,
): string {
  // Rounding before the split carries 60.000′ into the degree.
  const thousandths = Math.round(Math.abs(degrees) * THOUSANDTHS_PER_DEGREE);
  const wholeDegrees = Math.floor(thousandths / THOUSANDTHS_PER_DEGREE);
  const minutes = ((thousandths % THOUSANDTHS_PER_DEGREE) / 1000)
    .toFixed(3)
    .padStart(6, "0");
  return `${degrees < 0 ? negative : positive} ${wholeDegrees}° ${minutes}′`;
}

/** Degrees and decimal minutes, the standard on incident maps. */
export function formatPosition({ lat, lon }: LatLon): string {
  return `${formatAxis(lat, "N", "S")} ${formatAxis(lon, "E", "W")}`;
}

/** `parts` are degrees, then optional minutes and seconds. Returns NaN when they are invalid. */
function parseAxis(parts: string[], hemisphere: string | undefined): number {
  const [degrees = NaN, minutes = 0, seconds = 0, extra] = parts.map(Number);
  const hasInnerFraction = parts
    .slice(0, -1)
    .some((part) => part.includes("."));
  const isOutOfRange = [minutes, seconds].some(
    (part) => part < 0 || part >= 60,
  );
  if (hasInnerFraction || isOutOfRange || extra !== undefined) return NaN;
  const isNegative =
    hemisphere === "S" || hemisphere === "W" || parts[0]?.startsWith("-");
  return (
    (isNegative ? -1 : 1) * (Math.abs(degrees) + minutes / 60 + seconds / 3600)
  );
}

/**
 * Reads decimal degrees, decimal minutes, or minutes and seconds. It is strict
 * where parsing libraries guess: they read "39.2" as 39° 2′, or accept 72′.
 */
export function parsePosition(text: string): LatLon | undefined {
  const hasDecimalCommas =
    !text.includes(".") && text.match(/\d,\d/g)?.length === 2;
  const withPoints = hasDecimalCommas
    ? text.replace(/(\d),(?=\d)/g, "$1.")
    : text;
  const tokens =
    withPoints
      .toUpperCase()
      .replace(/[−–-]\s*/g, "-")
      .match(TOKEN_PATTERN) ?? [];
  const numbers = tokens.filter((token) => /\d/.test(token));
  const hemispheres = tokens.filter((token) => !/\d/.test(token)).join("");
  if (numbers.length % 2 !== 0 || !/^([NS][EW]|[EW][NS])?$/.test(hemispheres))
    return undefined;

  const first = parseAxis(numbers.slice(0, numbers.length / 2), hemispheres[0]);
  const second = parseAxis(numbers.slice(numbers.length / 2), hemispheres[1]);
  const [lat, lon] = /^[EW]/.test(hemispheres)
    ? [second, first]
    : [first, second];
  return latLonSchema.safeParse({ lat, lon }).success
    ? toLatLon([lon, lat])
    : undefined;
}
