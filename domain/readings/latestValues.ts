import { z } from "zod";
import { timestampSchema } from "../schemas";
import { READING_FIELDS, type Reading, type ReadingValues } from "./reading";

export const timedValueSchema = z.object({
  ts: timestampSchema,
  value: z.number(),
});
export type TimedValue = z.infer<typeof timedValueSchema>;

/** The newest value of each field with its own time, because fields age separately. */
export const latestValuesSchema = z.partialRecord(
  z.enum(READING_FIELDS),
  timedValueSchema,
);
export type LatestValues = z.infer<typeof latestValuesSchema>;

export function mergeLatestValues(
  latest: LatestValues,
  reading: Reading,
): LatestValues {
  const merged = { ...latest };
  for (const field of READING_FIELDS) {
    const value = reading[field];
    if (value !== undefined && reading.ts > (latest[field]?.ts ?? -1)) {
      merged[field] = { ts: reading.ts, value };
    }
  }
  return merged;
}

/** The time of the newest weather value. */
export function getLastSeenAt(
  latest: LatestValues | undefined,
): number | undefined {
  let lastSeenAt: number | undefined;
  for (const field of READING_FIELDS) {
    const ts = latest?.[field]?.ts;
    if (ts !== undefined && field !== "batteryPct")
      lastSeenAt = Math.max(lastSeenAt ?? ts, ts);
  }
  return lastSeenAt;
}

export function getValuesSince(
  latest: LatestValues,
  sinceTs: number,
): ReadingValues {
  const values: ReadingValues = {};
  for (const field of READING_FIELDS) {
    const entry = latest[field];
    if (entry && entry.ts >= sinceTs) values[field] = entry.value;
  }
  return values;
}
