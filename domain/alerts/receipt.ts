import type { z } from "zod";
import { idSchema, timestampSchema } from "../schemas";
import { ownedRecordSchema } from "../sync/ownedRecord";
import { MINUTE_MS } from "../time";
import {
  alertMetricSchema,
  type AlertMetric,
  type TimelineEvent,
} from "./alertEvent";
import { alertLevelSchema, getLevelRank } from "./levels";

export const receiptSchema = ownedRecordSchema.extend({
  /** The id of the sensor, or of the crew warning. */
  sourceId: idSchema,
  metric: alertMetricSchema,
  level: alertLevelSchema,
  /** The reading time of the newest alarm that was acknowledged. */
  alarmTs: timestampSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;

const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

export function getSubjectKey(sourceId: string, metric: AlertMetric): string {
  return `${sourceId}_${metric}`;
}

export function coversEvent(
  receipt: Pick<Receipt, "level" | "alarmTs">,
  event: Pick<TimelineEvent, "level" | "ts">,
): boolean {
  return (
    event.ts <= receipt.alarmTs &&
    getLevelRank(event.level) <= getLevelRank(receipt.level)
  );
}

/** A sensor receipt written under a fast clock would silence alarms that have not happened yet. */
export function isFutureDated(receipt: Receipt, now: number): boolean {
  return (
    receipt.metric !== "crew" &&
    receipt.alarmTs > Math.min(now, receipt.updatedAt) + CLOCK_TOLERANCE_MS
  );
}
