import { getDewPointC, type ReadingValues } from "../readings/reading";
import { UNITS, type Unit } from "../units/units";
import { computeFireIndices } from "../weather/fireIndices";

export const WEATHER_HEADERS = [
  "windSpeedMs",
  "windDirDeg",
  "tempC",
  "rhPct",
  "dewPointC",
  "windSpeedMph",
  "tempF",
  "dewPointF",
  "pigPct",
  "fdfmPct",
  "biSimplified",
];

export function convertToCell(
  stored: number | undefined,
  unit: Unit,
): number | undefined {
  return stored === undefined
    ? undefined
    : Math.round(unit.fromStored(stored) * 10) / 10;
}

/** In the order of `WEATHER_HEADERS`. An unknown value is an empty cell, never 0. */
export function buildWeatherCells(
  values: ReadingValues,
): (number | undefined)[] {
  const { windSpeedMs, windDirDeg, tempC, rhPct } = values;
  const { speed, temperature } = UNITS.imperial;
  const dewPointC = getDewPointC(values);
  const indices = computeFireIndices(values);
  return [
    windSpeedMs,
    windDirDeg,
    tempC,
    rhPct,
    convertToCell(dewPointC, UNITS.metric.temperature),
    convertToCell(windSpeedMs, speed),
    convertToCell(tempC, temperature),
    convertToCell(dewPointC, temperature),
    indices?.pigPct,
    indices?.fdfmPct,
    indices?.burningIndex,
  ];
}

export function formatUtcTime(ts: number | undefined): string | undefined {
  return ts === undefined ? undefined : new Date(ts).toISOString();
}
