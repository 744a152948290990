import { capitalize, upperFirst } from "es-toolkit";
import { formatClockTime, formatTimestamp } from "../time";
import { formatSetting } from "../units/quantityInput";
import { formatQuantity, UNITS, type UnitSystem } from "../units/units";
import { formatCompassPoint } from "../weather/wind";
import type { AlertMetric, CloseReason, TimelineEvent } from "./alertEvent";
import type { AlertRow } from "./alertRow";
import type { PersonalAlertRow } from "./attention";
import { getExpiresAt } from "./crewWarning";
import { METRIC_DEFINITIONS, type ThresholdMetric } from "./thresholds";

export const ONLY_ON_THIS_PHONE_TEXT = "Only on this phone: radio it in.";

const TITLE_PREFIXES: Record<ThresholdMetric, string> = {
  windSpeed: "Wind",
  windShift: "Wind shift",
  rh: "Humidity",
  temp: "Temperature",
  pm25: "PM2.5",
  pm10: "PM10",
};

const CLOSE_REASON_LABELS: Record<CloseReason, string> = {
  thresholdDisabled: "Threshold switched off",
  sensorRemoved: "Sensor removed",
  packedUp: "Sensor packed up",
  disconnected: "Sensor disconnected",
  handedOver: "Reporting through the cloud",
  calledOff: "Called off",
  expired: "Expired",
};

export function isThresholdMetric(
  metric: AlertMetric,
): metric is ThresholdMetric {
  return metric in METRIC_DEFINITIONS;
}

export function formatMetricValue(
  metric: ThresholdMetric,
  value: number | undefined,
  units: UnitSystem,
): string {
  return formatQuantity(
    value,
    UNITS[units][METRIC_DEFINITIONS[metric].quantity],
  );
}

/** "Wind 29 mph from SW" */
export function formatAlertTitle(
  { metric, warning }: Pick<AlertRow, "metric" | "warning">,
  event: TimelineEvent,
  units: UnitSystem,
): string {
  if (!isThresholdMetric(metric)) return warning?.text ?? "Sensor silent";
  const title = `${TITLE_PREFIXES[metric]} ${formatMetricValue(metric, event.value, units)}`;
  return metric === "windSpeed" && event.fromDeg !== undefined
    ? `${title} from ${formatCompassPoint(event.fromDeg)}`
    : title;
}

export function formatNotificationTitle(
  row: AlertRow,
  event: TimelineEvent,
  units: UnitSystem,
): string {
  return `${capitalize(event.level)}: ${formatAlertTitle(row, event, units)}`;
}

/** "was SW, now NE", or "last heard 14:20" */
export function formatAlertContext(
  { metric, warning }: AlertRow,
  event: TimelineEvent,
  now: number,
): string | undefined {
  if (warning) return `until ${formatClockTime(getExpiresAt(warning))}`;
  if (metric === "silence")
    return `last heard ${formatTimestamp(event.value, now)}`;
  if (event.previousFromDeg === undefined || event.fromDeg === undefined)
    return undefined;
  return `was ${formatCompassPoint(event.previousFromDeg)}, now ${formatCompassPoint(event.fromDeg)}`;
}

export function formatEventLabel({
  event,
  level,
  reason,
}: TimelineEvent): string {
  if (reason) return CLOSE_REASON_LABELS[reason];
  if (event === "escalated") return `Rose to ${level}`;
  if (event === "renewed") return `${capitalize(level)} again`;
  return event === "cleared" ? "Cleared" : `${capitalize(event)} at ${level}`;
}

/** "Cleared 14:40"; undefined while the row is open. */
export function formatAlertEnding(
  { events, clearedAt }: AlertRow,
  now: number,
): string | undefined {
  const reason = events.at(-1)?.reason;
  return clearedAt === undefined
    ? undefined
    : `${reason ? CLOSE_REASON_LABELS[reason] : "Cleared"} ${formatTimestamp(clearedAt, now)}`;
}

/** A sensor that was silent and is heard again is nothing to tell the crew. */
export function needsRadioCall(row: PersonalAlertRow): boolean {
  const isEndedSilence =
    row.metric === "silence" && row.clearedAt !== undefined;
  return row.isOnlyOnThisPhone && row.attention !== "missed" && !isEndedSilence;
}

/** The sentences under the title, in the banner and the notification. */
export function formatAlertBody(
  row: PersonalAlertRow,
  units: UnitSystem,
  now: number,
): string {
  const { metric, headlineEvent: event } = row;
  const context = formatAlertContext(row, event, now);
  const ending = formatAlertEnding(row, now);
  return [
    context && `${upperFirst(context)}.`,
    isThresholdMetric(metric) &&
      event.limit !== undefined &&
      `Limit ${formatSetting(event.limit, UNITS[units][METRIC_DEFINITIONS[metric].quantity])}.`,
    ending && `${ending}.`,
    needsRadioCall(row) && ONLY_ON_THIS_PHONE_TEXT,
  ]
    .filter(Boolean)
    .join(" ");
}
