import { z } from "zod";
import { CORRECTION_TABLES } from "./correctionTables";
import {
  clampFdfm,
  lookUpPig,
  lookUpReferenceFuelMoisture,
} from "./fireIndices";

export const ASPECTS = ["N", "E", "S", "W"] as const;
/** Gentle is 0–30 %; steep is 31 % or more. */
const SLOPES = ["gentle", "steep"] as const;
/** The fire's height against the observer, in the tables' column order. */
const RELATIVE_ELEVATIONS = ["below", "level", "above"] as const;
const SHADINGS = ["unshaded", "shaded"] as const;

export const fuelSiteSchema = z.object({
  shading: z.enum(SHADINGS).optional(),
  aspect: z.enum(ASPECTS).optional(),
  slope: z.enum(SLOPES).optional(),
  relativeElevation: z.enum(RELATIVE_ELEVATIONS).optional(),
});
export type FuelSite = z.infer<typeof fuelSiteSchema>;

type TableName = keyof typeof CORRECTION_TABLES;

const FIRST_TABLE_HOUR = 8;
const FIRST_NIGHT_HOUR = 20;
const HOURS_PER_BAND = 2;
const NIGHT_CORRECTION_PCT = 5;

export interface FuelMoistureWorksheet {
  referencePct: number;
  /** Undefined at night, when the guide adds a constant. */
  table: { name: TableName; bandStartHour: number } | undefined;
  correctionPct: number;
  fdfmPct: number;
  unshadedPigPct: number;
  shadedPigPct: number;
}

function getTableName(month: number): TableName {
  if (month >= 5 && month <= 7) return "B";
  return month >= 11 || month === 1 ? "D" : "C";
}

function findTable(localTime: Date): FuelMoistureWorksheet["table"] {
  const hour = localTime.getHours();
  if (hour < FIRST_TABLE_HOUR || hour >= FIRST_NIGHT_HOUR) return undefined;
  return {
    name: getTableName(localTime.getMonth() + 1),
    bandStartHour: hour - (hour % HOURS_PER_BAND),
  };
}

/** An unset aspect or slope takes its smallest correction, the driest case. */
function lookUpCorrection(
  name: TableName,
  bandStartHour: number,
  site: FuelSite,
): number {
  const bandIndex = (bandStartHour - FIRST_TABLE_HOUR) / HOURS_PER_BAND;
  const columnIndex =
    bandIndex * RELATIVE_ELEVATIONS.length +
    RELATIVE_ELEVATIONS.indexOf(site.relativeElevation ?? "level");
  const slopes = site.slope ? [site.slope] : SLOPES;
  const rowNames = site.shading === "shaded" ? (["shaded"] as const) : slopes;
  const corrections = (site.aspect ? [site.aspect] : ASPECTS).flatMap(
    (aspect) =>
      rowNames.flatMap(
        (rowName) =>
          CORRECTION_TABLES[name][aspect][rowName][columnIndex] ?? [],
      ),
  );
  return Math.min(...corrections);
}

/** The pocket guide's method, step by step, in the phone's time zone. */
export function computeFuelMoistureWorksheet(
  { ts, tempC, rhPct }: { ts: number; tempC: number; rhPct: number },
  site: FuelSite,
): FuelMoistureWorksheet {
  const referencePct = lookUpReferenceFuelMoisture(tempC, rhPct);
  const table = findTable(new Date(ts));
  const correctionPct = table
    ? lookUpCorrection(table.name, table.bandStartHour, site)
    : NIGHT_CORRECTION_PCT;
  const fdfmPct = clampFdfm(referencePct + correctionPct);
  return {
    referencePct,
    table,
    correctionPct,
    fdfmPct,
    unshadedPigPct: lookUpPig("unshaded", tempC, fdfmPct),
    shadedPigPct: lookUpPig("shaded", tempC, fdfmPct),
  };
}
