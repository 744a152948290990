import { groupBy, sumBy } from "es-toolkit";
import { SAME_SAMPLE_TOLERANCE_MS } from "../sensors/sensorStatus";
import { OPEN_ENDED, type Alert } from "./alert";
import {
  isRaisingEvent,
  type AlertMetric,
  type TimelineEvent,
} from "./alertEvent";
import { getExpiresAt, type CrewWarning } from "./crewWarning";
import { getLevelRank } from "./levels";
import {
  mergeEvents,
  SAME_ALARM_WINDOW_MS,
  type EitherAlert,
} from "./mergeEvents";
import { getSubjectKey } from "./receipt";

/** An alert that this phone raised, as opposed to the server. */
export type LocalAlert = Alert & { isLocal: true };

/** One line of the feed: a crew warning, or the phone's and the server's copies of one alert. */
export interface AlertRow {
  id: string;
  /** Every alert merged into the row; a link to any of them opens it. */
  alertIds: string[];
  sourceId: string;
  /** The sensor's name, or the warning author's. */
  sourceName: string;
  metric: AlertMetric;
  startedAt: number;
  clearedAt: number | undefined;
  count: number;
  peak: number;
  events: TimelineEvent[];
  /** The newest event that opened or raised it, which gives the row its level and value. */
  lastRaise: TimelineEvent;
  isOnlyOnThisPhone: boolean;
  warning?: CrewWarning;
}

type AlertGroup = [EitherAlert, ...EitherAlert[]];

/** Groups alerts whose sensor and metric match and whose times overlap, allowing for clock skew. */
export function groupOverlappingAlerts(
  alerts: readonly EitherAlert[],
): AlertGroup[] {
  const groups: AlertGroup[] = [];
  for (const sameSubject of Object.values(
    groupBy(alerts, (alert) => getSubjectKey(alert.sensorId, alert.metric)),
  )) {
    let groupEnd = -Infinity;
    for (const alert of sameSubject.sort(
      (first, second) => first.startedAt - second.startedAt,
    )) {
      if (alert.startedAt - SAME_SAMPLE_TOLERANCE_MS <= groupEnd)
        groups.at(-1)?.push(alert);
      else groups.push([alert]);
      groupEnd = Math.max(groupEnd, alert.activeUntil);
    }
  }
  return groups;
}

export function buildAlertRow(...alerts: AlertGroup): AlertRow {
  const [first] = alerts;
  const events = alerts.length === 1 ? first.events : mergeEvents(alerts);
  const activeUntil = Math.max(...alerts.map((alert) => alert.activeUntil));
  const peaks = alerts.map((alert) => alert.peak);
  const countOpenings = (isLocal?: true) =>
    sumBy(alerts, (alert) => (alert.isLocal === isLocal ? alert.count : 0));
  return {
    id: first.id,
    alertIds: alerts.map((alert) => alert.id),
    sourceId: first.sensorId,
    sourceName: first.sensorName,
    metric: first.metric,
    startedAt: first.startedAt,
    clearedAt: activeUntil === OPEN_ENDED ? undefined : activeUntil,
    count: Math.max(countOpenings(true), countOpenings()),
    peak: first.metric === "rh" ? Math.min(...peaks) : Math.max(...peaks),
    events,
    lastRaise:
      events.findLast(isRaisingEvent) ??
      createOpeningEvent(first.startedAt, first),
    isOnlyOnThisPhone:
      alerts.every((alert) => alert.isLocal) || hasUnsentRaise(alerts),
  };
}

function createOpeningEvent(
  ts: number,
  { level, value }: Pick<TimelineEvent, "level" | "value">,
): TimelineEvent {
  return { ts, event: "opened", level, value, sound: "alarm" };
}

/** True when the server has the alert, but not the level that this phone last raised it to. */
function hasUnsentRaise(alerts: AlertGroup): boolean {
  const localRaise = alerts
    .findLast((alert) => alert.isLocal)
    ?.events.findLast(isRaisingEvent);
  if (!localRaise) return false;
  const reachesLevel = ({ level }: Pick<TimelineEvent, "level">) =>
    getLevelRank(level) >= getLevelRank(localRaise.level);
  const isServerCopy = (event: TimelineEvent) =>
    isRaisingEvent(event) &&
    reachesLevel(event) &&
    event.ts >= localRaise.ts - SAME_ALARM_WINDOW_MS;
  return !alerts.some(
    (alert) =>
      !alert.isLocal &&
      (alert.events.some(isServerCopy) ||
        (localRaise.sound !== "alarm" &&
          alert.activeUntil >= localRaise.ts &&
          reachesLevel(alert))),
  );
}

export function buildWarningRow(
  warning: CrewWarning,
  authorName: string,
  isExpired: boolean,
  isOnlyOnThisPhone: boolean,
): AlertRow {
  const opening = createOpeningEvent(warning.createdAt, {
    level: warning.level,
    value: 0,
  });
  const clearedAt =
    warning.calledOffAt ?? (isExpired ? getExpiresAt(warning) : undefined);
  const reason = warning.calledOffAt === undefined ? "expired" : "calledOff";
  return {
    id: warning.id,
    alertIds: [warning.id],
    sourceId: warning.id,
    sourceName: authorName,
    metric: "crew",
    startedAt: warning.createdAt,
    clearedAt,
    count: 1,
    peak: 0,
    events:
      clearedAt === undefined
        ? [opening]
        : [
            opening,
            {
              ...opening,
              ts: clearedAt,
              event: "closed",
              sound: "none",
              reason,
            },
          ],
    lastRaise: opening,
    isOnlyOnThisPhone,
    warning,
  };
}
