import { compareByTime } from "../readings/reading";
import { SAME_SAMPLE_TOLERANCE_MS } from "../sensors/sensorStatus";
import { MINUTE_MS } from "../time";
import { MAX_RECENT_EVENTS, type Alert } from "./alert";
import { isRaisingEvent, type TimelineEvent } from "./alertEvent";
import { getLevelRank, type AlertLevel } from "./levels";

export const SAME_ALARM_WINDOW_MS = 5 * MINUTE_MS;
/** A push carries its alert with the timeline trimmed to this many recent events. */
export const PUSHED_EVENT_COUNT = 4;

/** The server's alert, or one that this phone raised. */
export type EitherAlert = Alert & { isLocal?: true };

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
export function mergeEvents(alerts: EitherAlert[]): TimelineEvent[] {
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
