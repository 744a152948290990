import { minBy } from "es-toolkit";
import type { Membership } from "../orgs/org";
import type { ContentOf } from "../sync/ownedRecord";
import { ALERT_RETENTION_MS } from "./alert";
import { isRaisingEvent, type TimelineEvent } from "./alertEvent";
import { type AlertRow } from "./alertRow";
import { findHighestLevel, getLevelRank } from "./levels";
import { SAME_ALARM_WINDOW_MS } from "./mergeEvents";
import { ALERT_MEMORY_MS } from "./metricEvaluator";
import { coversEvent, type Receipt } from "./receipt";

/**
 * What a row asks of one person:
 * - ringing: banner and sound;
 * - notice: banner only, for a repeat of something they have acknowledged;
 * - missed: banner only, for an alarm that ended before they answered.
 */
export type Attention = "ringing" | "notice" | "missed" | "none";

export interface PersonalAlertRow extends AlertRow {
  attention: Attention;
  /** The worst event that this person has not acknowledged, or else the last raise. */
  headlineEvent: TimelineEvent;
}

/** Limits a row's age, and an event's age within its row, so that every receipt they need is still kept. */
const MAX_UNACKNOWLEDGED_AGE_MS = ALERT_RETENTION_MS / 2;

type RowPhase = "current" | "ended" | "archived";

export function getRowPhase(
  row: AlertRow,
  joinedAt: number,
  now: number,
): RowPhase {
  const endedBeforeJoining =
    row.clearedAt !== undefined && row.clearedAt < joinedAt;
  if (endedBeforeJoining || now - row.lastRaise.ts > MAX_UNACKNOWLEDGED_AGE_MS)
    return "archived";
  if (row.clearedAt === undefined) return "current";
  // A sensor alert can reopen for a while after it clears; a crew warning cannot.
  return row.warning || now - row.clearedAt >= ALERT_MEMORY_MS
    ? "ended"
    : "current";
}

/** A crew warning has one alarm, whose time can move when its author's clock is corrected. */
function acknowledgesEvent(receipt: Receipt, event: TimelineEvent): boolean {
  return receipt.metric === "crew" || coversEvent(receipt, event);
}

function listUnacknowledgedEvents(
  row: AlertRow,
  userId: string,
  receipts: readonly Receipt[],
): TimelineEvent[] {
  if (row.warning?.createdBy === userId) return [];

  const oldestTs = row.lastRaise.ts - MAX_UNACKNOWLEDGED_AGE_MS;
  return row.events.filter(
    (event) =>
      isRaisingEvent(event) &&
      event.ts >= oldestTs &&
      !receipts.some((receipt) => acknowledgesEvent(receipt, event)),
  );
}

/** `receipts` are this user's receipts for the row's source and metric. */
export function personalizeRow(
  row: AlertRow,
  phase: RowPhase,
  userId: string,
  receipts: readonly Receipt[] = [],
): PersonalAlertRow {
  const events =
    phase === "archived" ? [] : listUnacknowledgedEvents(row, userId, receipts);
  const hasAlarm = events.some((event) => event.sound === "alarm");
  if (!hasAlarm && (events.length === 0 || phase === "ended"))
    return { ...row, attention: "none", headlineEvent: row.lastRaise };

  const level = findHighestLevel(events);
  const headlineEvent =
    events.findLast((event) => event.level === level) ?? row.lastRaise;
  if (!hasAlarm) return { ...row, attention: "notice", headlineEvent };
  return {
    ...row,
    attention: phase === "ended" ? "missed" : "ringing",
    headlineEvent,
  };
}

const ATTENTION_RANKS: Record<Attention, number> = {
  ringing: 3,
  notice: 2,
  missed: 1,
  none: 0,
};

/** Sorts the most urgent row first. */
export function compareUrgency(
  first: PersonalAlertRow,
  second: PersonalAlertRow,
): number {
  return (
    ATTENTION_RANKS[second.attention] - ATTENTION_RANKS[first.attention] ||
    getLevelRank(second.headlineEvent.level) -
      getLevelRank(first.headlineEvent.level) ||
    second.headlineEvent.ts - first.headlineEvent.ts
  );
}

export function buildReceiptContent(row: PersonalAlertRow): ContentOf<Receipt> {
  return {
    sourceId: row.sourceId,
    metric: row.metric,
    level: row.headlineEvent.level,
    alarmTs: row.lastRaise.ts,
  };
}

interface MemberResponse {
  member: Membership;
  acknowledgedAt: number | undefined;
}

/** Who has and has not acknowledged the row's newest full alarm. */
export function listMemberResponses(
  row: AlertRow,
  members: readonly Membership[],
  receipts: readonly Receipt[] = [],
): MemberResponse[] {
  const alarm =
    row.events.findLast((event) => event.sound === "alarm") ?? row.lastRaise;
  const previousRaise = row.events.findLast(
    (event) => isRaisingEvent(event) && event.ts < alarm.ts,
  );
  // A member's own phone can raise its copy of the alarm first, and the receipt then has that time.
  const toleranceMs = Math.min(
    SAME_ALARM_WINDOW_MS,
    (alarm.ts - (previousRaise?.ts ?? -Infinity)) / 2,
  );
  const covering = receipts.filter((receipt) =>
    acknowledgesEvent(receipt, { ...alarm, ts: alarm.ts - toleranceMs }),
  );
  return members
    .filter(
      (member) =>
        member.id !== row.warning?.createdBy &&
        member.joinedAt <= (row.clearedAt ?? Infinity),
    )
    .map((member) => ({
      member,
      acknowledgedAt: minBy(
        covering.filter((receipt) => receipt.createdBy === member.id),
        (receipt) => receipt.createdAt,
      )?.createdAt,
    }));
}
