import { sortBy, uniqBy } from "es-toolkit";
import Papa from "papaparse";
import type { Alert } from "../alerts/alert";
import {
  buildAlertRow,
  buildWarningRow,
  groupOverlappingAlerts,
  type AlertRow,
} from "../alerts/alertRow";
import { isThresholdMetric } from "../alerts/alertText";
import { getExpiresAt, type CrewWarning } from "../alerts/crewWarning";
import { findHighestLevel } from "../alerts/levels";
import type { Receipt } from "../alerts/receipt";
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
function formatCsv(headers: readonly string[], rows: unknown[][]): string {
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

const ALERT_LOG_HEADERS = [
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
  "sentBy",
  "message",
  "lat",
  "lon",
  "acknowledgements",
] as const;

type AlertLogCells = Partial<
  Record<(typeof ALERT_LOG_HEADERS)[number], string | number>
>;

interface AlertLog {
  alerts: readonly Alert[];
  warnings: readonly CrewWarning[];
  receipts: readonly Receipt[];
}

function buildCommonCells(row: AlertRow): AlertLogCells {
  return {
    startedAt: formatUtcTime(row.startedAt),
    clearedAt: formatUtcTime(row.clearedAt),
    metric: row.metric,
    highestLevel: findHighestLevel(row.events),
    count: row.count,
    closeReason: row.events.at(-1)?.reason,
  };
}

function buildSensorAlertCells(
  group: Parameters<typeof buildAlertRow>,
  getMemberName: GetMemberName,
): AlertLogCells {
  const row = buildAlertRow(...group);
  const unit = isThresholdMetric(row.metric)
    ? UNITS.metric[METRIC_DEFINITIONS[row.metric].quantity]
    : undefined;
  const ackBy = group.find((alert) => alert.ackBy)?.ackBy;
  return {
    ...buildCommonCells(row),
    sensor: row.sourceName,
    peak: unit && row.peak,
    unit: unit?.symbol,
    firstAcknowledgedBy: ackBy && getMemberName(ackBy),
  };
}

function buildWarningCells(
  warning: CrewWarning,
  receipts: readonly Receipt[],
  getMemberName: GetMemberName,
  now: number,
): AlertLogCells {
  const sentBy = getMemberName(warning.createdBy);
  const isExpired = getExpiresAt(warning) <= now;
  // A member with two phones can acknowledge twice.
  const firstReceipts = uniqBy(
    sortBy(
      receipts.filter(({ sourceId }) => sourceId === warning.id),
      ["createdAt"],
    ),
    ({ createdBy }) => createdBy,
  );
  const ackBy = firstReceipts[0]?.createdBy;
  return {
    ...buildCommonCells(buildWarningRow(warning, sentBy, isExpired, false)),
    ...warning.position,
    firstAcknowledgedBy: ackBy && getMemberName(ackBy),
    sentBy,
    message: warning.text,
    acknowledgements: firstReceipts
      .map(
        ({ createdBy, createdAt }) =>
          `${formatUtcTime(createdAt)} ${getMemberName(createdBy)}`,
      )
      .join("; "),
  };
}

/** Sensor alerts and crew warnings in one timeline. `now` decides which warnings have expired. */
export function formatAlertLogCsv(
  { alerts, warnings, receipts }: AlertLog,
  getMemberName: GetMemberName,
  now: number,
): string {
  const rows = [
    ...groupOverlappingAlerts(alerts).map((group) =>
      buildSensorAlertCells(group, getMemberName),
    ),
    ...warnings.map((warning) =>
      buildWarningCells(warning, receipts, getMemberName, now),
    ),
  ];
  return formatCsv(
    ALERT_LOG_HEADERS,
    sortBy(rows, ["startedAt"]).map((cells) =>
      ALERT_LOG_HEADERS.map((header) => cells[header]),
    ),
  );
}
