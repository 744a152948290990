import { sortBy } from "es-toolkit";
import Papa from "papaparse";
import type { Alert } from "../alerts/alert";
import { buildAlertRow, groupOverlappingAlerts } from "../alerts/alertRow";
import { isThresholdMetric } from "../alerts/alertText";
import { findHighestLevel } from "../alerts/levels";
import { METRIC_DEFINITIONS } from "../alerts/thresholds";
import type { FieldReading } from "../fieldReadings/fieldReading";
import { getWorksheet } from "../fieldReadings/readingText";
import { UNITS } from "../units/units";
import {
  buildWeatherCells,
  formatUtcTime,
  WEATHER_HEADERS,
} from "./weatherColumns";

type GetMemberName = (userId: string) => string;

/** Papa Parse's own pattern misses a formula that spans several lines. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** The byte-order mark makes spreadsheets read the file as UTF-8. */
function formatCsv(headers: string[], rows: unknown[][]): string {
  return `\uFEFF${Papa.unparse([headers, ...rows], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export function formatFieldReadingsCsv(
  readings: readonly FieldReading[],
  getMemberName: GetMemberName,
): string {
  return formatCsv(
    [
      "ts",
      "type",
      "lat",
      "lon",
      ...WEATHER_HEADERS,
      "wetBulbC",
      "elevationM",
      "correctedFdfmPct",
      "unshadedPigPct",
      "shadedPigPct",
      "observer",
      "note",
    ],
    sortBy(readings, ["ts"]).map((reading) => {
      const { ts, type, lat, lon, wetBulbC, elevationM, createdBy, note } =
        reading;
      const { fdfmPct, unshadedPigPct, shadedPigPct } =
        getWorksheet(reading) ?? {};
      return [
        formatUtcTime(ts),
        type,
        lat,
        lon,
        ...buildWeatherCells(reading),
        wetBulbC,
        elevationM,
        fdfmPct,
        unshadedPigPct,
        shadedPigPct,
        getMemberName(createdBy),
        note,
      ];
    }),
  );
}

export function formatAlertsCsv(
  alerts: readonly Alert[],
  getMemberName: GetMemberName,
): string {
  return formatCsv(
    [
      "startedAt",
      "clearedAt",
      "sensor",
      "metric",
      "highestLevel",
      "peak",
      "unit",
      "count",
      "closeReason",
      "firstAcknowledgedBy",
    ],
    sortBy(groupOverlappingAlerts(alerts), [([first]) => first.startedAt]).map(
      (group) => {
        const {
          startedAt,
          clearedAt,
          sourceName,
          metric,
          events,
          peak,
          count,
        } = buildAlertRow(...group);
        const unit = isThresholdMetric(metric)
          ? UNITS.metric[METRIC_DEFINITIONS[metric].quantity]
          : undefined;
        const ackBy = group.find((alert) => alert.ackBy)?.ackBy;
        return [
          formatUtcTime(startedAt),
          formatUtcTime(clearedAt),
          sourceName,
          metric,
          findHighestLevel(events),
          unit && peak,
          unit?.symbol,
          count,
          events.at(-1)?.reason,
          ackBy && getMemberName(ackBy),
        ];
      },
    ),
  );
}
