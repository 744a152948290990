import { z } from "zod";
import { idSchema, nameSchema, timestampSchema } from "../schemas";
import { DAY_MS } from "../time";
import type { ById } from "../types";
import {
  isRaisingEvent,
  sensorMetricSchema,
  timelineEventSchema,
  type AlertEvent,
  type TimelineEvent,
} from "./alertEvent";
import { ALERT_LEVELS, alertLevelSchema } from "./levels";

export const MAX_RECENT_EVENTS = 30;
/** The `activeUntil` of an open alert, which sorts it before every cleared one. */
export const OPEN_ENDED = Number.MAX_SAFE_INTEGER;
/** How long a phone keeps receipts, crew warnings and its own cleared alerts. */
export const ALERT_RETENTION_MS = 7 * DAY_MS;

export const alertSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  sensorId: idSchema,
  /** As of the last event, so that the alert outlives its sensor. */
  sensorName: nameSchema,
  metric: sensorMetricSchema,
  level: alertLevelSchema,
  value: z.number(),
  peak: z.number(),
  /** How many times it opened or reopened. */
  count: z.int(),
  startedAt: timestampSchema,
  clearedAt: timestampSchema.optional(),
  activeUntil: z.number(),
  events: z.array(timelineEventSchema).min(1),
  ackBy: idSchema.optional(),
  updatedAt: timestampSchema,
});
export type Alert = z.infer<typeof alertSchema>;

interface AlertSensor {
  id: string;
  orgId: string;
  name: string;
}

export function getAlertId(
  sensorId: string,
  { metric, startedAt }: Pick<AlertEvent, "metric" | "startedAt">,
): string {
  return `${sensorId}_${metric}_${startedAt}`;
}

/** Keeps the newest events, and the newest full alarm of each level, which may still need a receipt. */
export function trimEvents(
  events: TimelineEvent[],
  recentCount: number,
): TimelineEvent[] {
  if (events.length <= recentCount) return events;
  const alarms = ALERT_LEVELS.map((level) =>
    events.findLast(
      (event) => event.sound === "alarm" && event.level === level,
    ),
  );
  return events.filter(
    (event, index) =>
      index >= events.length - recentCount || alarms.includes(event),
  );
}

function applyEvent(
  alert: Alert | undefined,
  sensor: AlertSensor,
  alertEvent: AlertEvent,
): Alert {
  const { metric, startedAt, peak, previous: _previous, ...event } = alertEvent;
  const isRaising = isRaisingEvent(event);
  return {
    id: getAlertId(sensor.id, alertEvent),
    orgId: sensor.orgId,
    sensorId: sensor.id,
    sensorName: sensor.name,
    metric,
    level: event.level,
    value: isRaising || !alert ? event.value : alert.value,
    peak,
    count: (alert?.count ?? 1) + (event.event === "reopened" ? 1 : 0),
    startedAt,
    clearedAt: isRaising ? undefined : event.ts,
    activeUntil: isRaising ? OPEN_ENDED : event.ts,
    events: trimEvents([...(alert?.events ?? []), event], MAX_RECENT_EVENTS),
    ackBy: alert?.ackBy,
    updatedAt: Math.max(event.ts, (alert?.updatedAt ?? 0) + 1),
  };
}

export function shiftAlertTimes<Shifted extends Alert>(
  alert: Shifted,
  offsetMs: number,
): Shifted {
  const clearedAt =
    alert.clearedAt === undefined ? undefined : alert.clearedAt + offsetMs;
  return {
    ...alert,
    startedAt: alert.startedAt + offsetMs,
    clearedAt,
    activeUntil: clearedAt ?? OPEN_ENDED,
    events: alert.events.map((event) => ({
      ...event,
      ts: event.ts + offsetMs,
    })),
  };
}

/** Returns the alerts that `events` create or change. */
export function applyAlertEvents(
  alerts: ById<Alert>,
  sensor: AlertSensor,
  events: readonly AlertEvent[],
): Alert[] {
  const changed = new Map<string, Alert>();
  for (const event of events) {
    const id = getAlertId(sensor.id, event);
    changed.set(id, applyEvent(changed.get(id) ?? alerts[id], sensor, event));
  }
  return [...changed.values()];
}
