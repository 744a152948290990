import { round } from "es-toolkit";
import { joinDetails } from "../text";
import { formatClockTime } from "../time";
import {
  appendSymbol,
  convertForDisplay,
  formatQuantity,
  UNITS,
  type Unit,
  type UnitSystem,
} from "../units/units";
import { computeFireIndices } from "../weather/fireIndices";
import {
  computeFuelMoistureWorksheet,
  type FuelMoistureWorksheet,
} from "../weather/fuelMoistureWorksheet";
import { CALM_SPEED_MS, formatCompassPoint } from "../weather/wind";
import type { Observation } from "./parseReadingDraft";

function formatWind(
  { windSpeedMs, windDirDeg }: Observation,
  units: UnitSystem,
): string | undefined {
  if (windSpeedMs === undefined && windDirDeg === undefined) return undefined;
  if (windSpeedMs !== undefined && windSpeedMs < CALM_SPEED_MS)
    return "Wind calm";
  const speed =
    windSpeedMs === undefined
      ? ""
      : ` ${formatQuantity(windSpeedMs, UNITS[units].speed)}`;
  return `Wind${speed}${windDirDeg === undefined ? "" : ` from ${formatCompassPoint(windDirDeg)}`}`;
}

/** "Wind 8 mph from SW · 88 °F · RH 18%"; empty without weather. */
export function formatWeatherSummary(
  observation: Observation,
  units: UnitSystem,
): string {
  const { tempC, rhPct } = observation;
  return joinDetails(
    formatWind(observation, units),
    tempC !== undefined && formatQuantity(tempC, UNITS[units].temperature),
    rhPct !== undefined && `RH ${formatQuantity(rhPct, UNITS[units].percent)}`,
  );
}

/** The difference of the two values as they are displayed: "up 3 °F". */
function formatChange(
  current: number | undefined,
  previous: number | undefined,
  unit: Unit,
): string | undefined {
  if (current === undefined || previous === undefined) return undefined;
  const change = round(
    convertForDisplay(current, unit) - convertForDisplay(previous, unit),
    1,
  );
  return change === 0
    ? "no change"
    : `${change > 0 ? "up" : "down"} ${appendSymbol(String(Math.abs(change)), unit)}`;
}

const TRACKED_FIELDS = [
  { field: "tempC", label: "Temperature", quantity: "temperature" },
  { field: "rhPct", label: "RH", quantity: "percent" },
  { field: "windSpeedMs", label: "Wind", quantity: "speed" },
] as const;

export function formatChangeSummary(
  current: Observation,
  previous: Observation,
  units: UnitSystem,
): string {
  const changes = TRACKED_FIELDS.map(({ field, label, quantity }) => {
    const change = formatChange(
      current[field],
      previous[field],
      UNITS[units][quantity],
    );
    return change && `${label} ${change}`;
  });
  return joinDetails(...changes);
}

export function getWorksheet({
  ts,
  tempC,
  rhPct,
  site,
}: Observation): FuelMoistureWorksheet | undefined {
  return site && tempC !== undefined && rhPct !== undefined
    ? computeFuelMoistureWorksheet({ ts, tempC, rhPct }, site)
    : undefined;
}

/** The steps in the pocket guide's own units, so that they can be checked against it. */
export function formatWorking(
  { tempC, rhPct, site }: Observation,
  { referencePct, table, correctionPct, fdfmPct }: FuelMoistureWorksheet,
): string {
  const { temperature, percent } = UNITS.imperial;
  const slope =
    site?.slope && (site.slope === "gentle" ? "0–30% slope" : "31%+ slope");
  const correctionSource = table
    ? [
        `Table ${table.name}`,
        `${table.bandStartHour}:00`,
        site?.shading ?? "unshaded",
        site?.aspect ?? "driest aspect",
        slope ?? "driest slope",
        site?.relativeElevation ?? "level",
      ].join(", ")
    : "Night, 20:00 to 07:59";
  return [
    `Table A, ${formatQuantity(tempC, temperature)}, RH ${formatQuantity(rhPct, percent)}: ${referencePct}`,
    `${correctionSource}: +${correctionPct}`,
    `FDFM: ${fdfmPct}%${fdfmPct > referencePct + correctionPct ? ", the least that the PIG table has" : ""}`,
  ].join("\n");
}

function formatIgnition(observation: Observation): string | undefined {
  const worksheet = getWorksheet(observation);
  if (worksheet) {
    return `Fine dead fuel moisture ${worksheet.fdfmPct}%. PIG ${worksheet.unshadedPigPct}% unshaded, ${worksheet.shadedPigPct}% shaded`;
  }
  const indices = computeFireIndices(observation);
  return (
    indices &&
    `Worst-case fine dead fuel moisture ${indices.fdfmPct}%, PIG ${indices.pigPct}%`
  );
}

/** The observation in the order that a lookout broadcasts it. */
export function formatRadioReport(
  current: Observation,
  previous: Observation | undefined,
  units: UnitSystem,
): string {
  const measurements = TRACKED_FIELDS.map(({ field, label, quantity }) => {
    const unit = UNITS[units][quantity];
    const value =
      current[field] === undefined
        ? undefined
        : `${label} ${formatQuantity(current[field], unit)}`;
    const text = field === "windSpeedMs" ? formatWind(current, units) : value;
    return [text, formatChange(current[field], previous?.[field], unit)]
      .filter(Boolean)
      .join(", ");
  });
  return `${[`Weather at ${formatClockTime(current.ts)}`, ...measurements, formatIgnition(current)].filter(Boolean).join(". ")}.`;
}
