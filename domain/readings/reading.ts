import { round } from "es-toolkit";
import type { ValueRange } from "../units/quantityInput";
import { computeDewPointC } from "../weather/humidity";
import { normalizeDegrees } from "../weather/wind";

/** The order is part of the stored history format: append only. */
export const READING_FIELDS = [
  "windSpeedMs",
  "windDirDeg",
  "gustMs",
  "tempC",
  "rhPct",
  "dewPointC",
  "pm25",
  "pm10",
  "batteryPct",
] as const;
export type ReadingField = (typeof READING_FIELDS)[number];

export type ReadingValues = Partial<Record<ReadingField, number>>;
export type Reading = ReadingValues & { ts: number };

/** Wide on purpose: sensors have logged 121 °C and 3,344 µg/m³ at real fires. */
export const READING_RANGES: Record<ReadingField, ValueRange> = {
  windSpeedMs: [0, 120],
  windDirDeg: [0, 360],
  gustMs: [0, 120],
  tempC: [-90, 400],
  rhPct: [0, 100],
  dewPointC: [-120, 100],
  pm25: [0, 20_000],
  pm10: [0, 20_000],
  batteryPct: [0, 100],
};

export function isPlausibleValue(
  field: ReadingField,
  value: unknown,
): value is number {
  const [min, max] = READING_RANGES[field];
  return typeof value === "number" && value >= min && value <= max;
}

/** Drops each impossible field alone; returns undefined when no field remains. */
export function sanitizeReading(
  ts: number,
  values: Partial<Record<ReadingField, unknown>>,
): Reading | undefined {
  let reading: Reading | undefined;
  for (const field of READING_FIELDS) {
    const value = values[field];
    if (!isPlausibleValue(field, value)) continue;
    reading ??= { ts };
    reading[field] =
      field === "windDirDeg" ? Math.round(value) % 360 : round(value, 2);
  }
  return reading;
}

/** A battery level alone does not show that the sensor still measures. */
export function hasWeatherValue(values: ReadingValues): boolean {
  return READING_FIELDS.some(
    (field) => field !== "batteryPct" && values[field] !== undefined,
  );
}

export function applyNorthOffset<Values extends ReadingValues>(
  reading: Values,
  northOffsetDeg: number,
): Values {
  if (reading.windDirDeg === undefined) return reading;
  return {
    ...reading,
    windDirDeg: normalizeDegrees(
      Math.round(reading.windDirDeg + northOffsetDeg),
    ),
  };
}

/** The device's own dew point is used only when it cannot be computed. */
export function getDewPointC({
  tempC,
  rhPct,
  dewPointC,
}: ReadingValues): number | undefined {
  return tempC === undefined || rhPct === undefined
    ? dewPointC
    : computeDewPointC(tempC, rhPct);
}

export function compareByTime(
  first: { ts: number },
  second: { ts: number },
): number {
  return first.ts - second.ts;
}
