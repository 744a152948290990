import { clamp } from "es-toolkit";
import { convertForDisplay, UNITS } from "../units/units";
import {
  IGNITION_TABLES,
  REFERENCE_FUEL_MOISTURE_TABLE,
  type TemperatureRow,
} from "./ignitionTables";

const MIN_FDFM_PCT = 2;
const MAX_FDFM_PCT = 25;
const RH_COLUMN_WIDTH_PCT = 5;
const KMH_PER_MS = 3.6;

export type RiskLevel = "low" | "moderate" | "high" | "extreme";

export interface FireIndices {
  fdfmPct: number;
  pigPct: number;
  riskLevel: RiskLevel;
  /** Simplified; not the NFDRS index. Undefined without a wind speed. */
  burningIndex: number | undefined;
  /** The ignition table starts at 30 °F; colder air reads its first row. */
  isBelowTable: boolean;
}

const toWholeFahrenheit = (tempC: number) =>
  convertForDisplay(tempC, UNITS.imperial.temperature);

/** Reads the nearest row and column when the input is outside the table. */
function readTable(
  table: readonly TemperatureRow[],
  tempC: number,
  columnIndex: number,
): number {
  const tempF = toWholeFahrenheit(tempC);
  const row = table.find(({ minTempF }) => tempF >= minTempF) ?? table.at(-1);
  const value = row?.values[clamp(columnIndex, 0, row.values.length - 1)];
  if (value === undefined)
    throw new RangeError(
      `No table cell for tempC=${tempC}, columnIndex=${columnIndex}`,
    );
  return value;
}

export function lookUpReferenceFuelMoisture(
  tempC: number,
  rhPct: number,
): number {
  return readTable(
    REFERENCE_FUEL_MOISTURE_TABLE,
    tempC,
    Math.floor(rhPct / RH_COLUMN_WIDTH_PCT),
  );
}

export function clampFdfm(fdfmPct: number): number {
  return clamp(fdfmPct, MIN_FDFM_PCT, MAX_FDFM_PCT);
}

export function lookUpPig(
  shading: keyof typeof IGNITION_TABLES,
  tempC: number,
  fdfmPct: number,
): number {
  return readTable(IGNITION_TABLES[shading], tempC, fdfmPct - MIN_FDFM_PCT);
}

function getRiskLevel(pigPct: number): RiskLevel {
  if (pigPct >= 80) return "extreme";
  if (pigPct >= 60) return "high";
  return pigPct >= 30 ? "moderate" : "low";
}

function computeBurningIndex(windSpeedMs: number, fdfmPct: number): number {
  const dryness = Math.max(0, 1 - fdfmPct / MAX_FDFM_PCT);
  return Math.round(10 * Math.sqrt(windSpeedMs * KMH_PER_MS + 1) * dryness);
}

/** Worst case: unshaded, with no site correction. */
export function computeFireIndices({
  tempC,
  rhPct,
  windSpeedMs,
}: {
  tempC?: number;
  rhPct?: number;
  windSpeedMs?: number;
}): FireIndices | undefined {
  if (tempC === undefined || rhPct === undefined) return undefined;
  const fdfmPct = clampFdfm(lookUpReferenceFuelMoisture(tempC, rhPct));
  const pigPct = lookUpPig("unshaded", tempC, fdfmPct);
  return {
    fdfmPct,
    pigPct,
    riskLevel: getRiskLevel(pigPct),
    burningIndex:
      windSpeedMs === undefined
        ? undefined
        : computeBurningIndex(windSpeedMs, fdfmPct),
    isBelowTable: toWholeFahrenheit(tempC) < 30,
  };
}
