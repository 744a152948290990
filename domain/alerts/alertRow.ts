import { groupBy, sumBy } from "es-toolkit";
import { compareByTime } from "../readings/reading";
import { SAME_SAMPLE_TOLERANCE_MS } from "../sensors/sensorStatus";
import { MINUTE_MS } from "../time";
import { MAX_RECENT_EVENTS, OPEN_ENDED, type Alert } from "./alert";
import {
  isRaisingEvent,
  type AlertMetric,
  type TimelineEvent,
} from "./alertEvent";
import { getExpiresAt, type CrewWarning } from "./crewWarning";
import { getLevelRank, type AlertLevel } from "./levels";
import { getSubjectKey } from "./receipt";

export const SAME_ALARM_WINDOW_MS = 5 * MINUTE_MS;
/** A push carries its alert with the timeline trimmed to this many recent events. */
export const PUSHED_EVENT_COUNT = 4;

/** An alert that this phone raised, as opposed to the server. */
export type LocalAlert = Alert & { isLocal: true };
type EitherAlert = Alert & { isLocal?: true };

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

/** The events in `others` that the same sample as `event` may have caused. */
function listSameSampleEvents(
  event: TimelineEvent,
  others: TimelineEvent[],
): TimelineEvent[] {
  return others.filter(
    (other) =>
      Math.abs(other.ts - event.ts) <= SAME_SAMPLE_TOLERANCE_MS &&
      other.event === event.event &&
      other.level === event.level &&
      other.sound === event.sound,
  );
}

/** One copy of each event that both sides recorded: the earlier, which a receipt for either covers. */
function listSharedEvents(
  localEvents: TimelineEvent[],
  serverEvents: TimelineEvent[],
): TimelineEvent[] {
  return localEvents.flatMap((event) => {
    const [copy] = listSameSampleEvents(event, serverEvents);
    if (!copy) return [];
    // Dated so near the previous event, it could fall under that event's receipt.
    const isAmbiguous = localEvents.some(
      ({ ts }) => ts < event.ts && ts >= copy.ts - SAME_SAMPLE_TOLERANCE_MS,
    );
    return copy.ts < event.ts && !isAmbiguous ? copy : event;
  });
}

function isLateCopy(event: TimelineEvent, original: TimelineEvent): boolean {
  return (
    event.ts - original.ts <= SAME_ALARM_WINDOW_MS &&
    isRaisingEvent(event) === isRaisingEvent(original) &&
    getLevelRank(event.level) <= getLevelRank(original.level) &&
    (event.sound !== "alarm" || original.sound === "alarm")
  );
}

/** True when `alert` may have held a copy of `event` before its timeline was trimmed. */
function mayHaveTrimmedCopy(alert: Alert, { ts }: TimelineEvent): boolean {
  const { events } = alert;
  const openings = events.filter(
    ({ event }) => event === "opened" || event === "reopened",
  );
  const isFromPush =
    events.length < MAX_RECENT_EVENTS && openings.length < alert.count;
  const recentCount = isFromPush ? PUSHED_EVENT_COUNT : MAX_RECENT_EVENTS;
  const completeSince = events.at(-recentCount)?.ts ?? -Infinity;
  return (
    ts >= alert.startedAt - SAME_SAMPLE_TOLERANCE_MS &&
    ts <= completeSince + SAME_SAMPLE_TOLERANCE_MS
  );
}

/**
 * Drops the other side's copy of each event. Sides that evaluate different samples
 * record it at different times, so an unshared event accounts for one late copy per
 * level. A second emergency within the window is still an alarm of its own.
 */
function mergeEvents(alerts: AlertGroup): TimelineEvent[] {
  const listEvents = (isLocal?: true) =>
    alerts.flatMap((alert) => (alert.isLocal === isLocal ? alert.events : []));
  const localEvents = listEvents(true);
  const serverEvents = listEvents();
  const merged = listSharedEvents(localEvents, serverEvents);

  const entries = alerts
    .flatMap((alert) =>
      alert.events.map((event) => ({
        ts: event.ts,
        event,
        alert,
        matchedLevels: new Set<AlertLevel>(),
      })),
    )
    .sort(compareByTime);
  let awaitingCopy: typeof entries = [];
  for (const entry of entries) {
    const { event, alert } = entry;
    const otherEvents = alert.isLocal ? serverEvents : localEvents;
    if (listSameSampleEvents(event, otherEvents).length > 0) {
      // Both sides have reached this sample, so no copy of an earlier event follows.
      awaitingCopy = [];
      continue;
    }
    const original = awaitingCopy.findLast(
      (candidate) =>
        candidate.alert.isLocal !== alert.isLocal &&
        !candidate.matchedLevels.has(event.level) &&
        !mayHaveTrimmedCopy(alert, candidate.event) &&
        isLateCopy(event, candidate.event),
    );
    if (original) {
      original.matchedLevels.add(event.level);
    } else {
      awaitingCopy.push(entry);
      merged.push(event);
    }
  }
  return merged.sort(compareByTime);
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
