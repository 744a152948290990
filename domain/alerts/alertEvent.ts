import { z } from "zod";
import type { TimedValue } from "../readings/latestValues";
import { timestampSchema } from "../schemas";
import { alertLevelSchema } from "./levels";
import { THRESHOLD_METRICS } from "./thresholds";

export const sensorMetricSchema = z.enum([...THRESHOLD_METRICS, "silence"]);
export type SensorMetric = z.infer<typeof sensorMetricSchema>;

/** "crew" marks a warning that a member sent. */
export const alertMetricSchema = z.enum([
  ...sensorMetricSchema.options,
  "crew",
]);
export type AlertMetric = z.infer<typeof alertMetricSchema>;

const closeReasonSchema = z.enum([
  "thresholdDisabled",
  "sensorRemoved",
  "packedUp",
  "disconnected",
  "handedOver",
  "calledOff",
  "expired",
]);
export type CloseReason = z.infer<typeof closeReasonSchema>;

export const timelineEventSchema = z.object({
  ts: timestampSchema,
  /** A reading "clears" an alert; anything else "closes" it, with a reason. */
  event: z.enum([
    "opened",
    "escalated",
    "renewed",
    "reopened",
    "cleared",
    "closed",
  ]),
  level: alertLevelSchema,
  /** In stored units. For silence, the time of the last reading. */
  value: z.number(),
  sound: z.enum(["alarm", "tone", "none"]),
  limit: z.number().optional(),
  fromDeg: z.number().optional(),
  previousFromDeg: z.number().optional(),
  reason: closeReasonSchema.optional(),
});
export type TimelineEvent = z.infer<typeof timelineEventSchema>;

/** What the evaluator emits: a timeline event, and which alert it belongs to. */
export interface AlertEvent extends TimelineEvent {
  metric: SensorMetric;
  startedAt: number;
  peak: number;
  /** The first of the two readings that confirmed the level. */
  previous?: TimedValue;
}

export function isRaisingEvent({ event }: TimelineEvent): boolean {
  return event !== "cleared" && event !== "closed";
}
