import { z } from "zod";
import { idSchema, timestampSchema } from "../schemas";
import { READING_FIELDS, type Reading } from "./reading";

export interface StoredReading extends Reading {
  source: "ble" | "cloud";
  /** Set on a reading behind an alert event, which thinning must keep. */
  isPinned?: boolean;
}

/**
 * Readings as lines of `offsetMs,flags,...READING_FIELDS`, with offsets from
 * `startTs`. The flags are `b` (Bluetooth) or `c` (cloud), then `p` if pinned.
 */
export const readingBlockSchema = z.object({
  startTs: timestampSchema,
  rows: z.string(),
});
type ReadingBlock = z.infer<typeof readingBlockSchema>;

/** One hour of one sensor's history. */
export const historyBucketSchema = readingBlockSchema.extend({
  id: idSchema,
  orgId: idSchema,
});

const FIRST_VALUE_COLUMN = 2;

export function encodeReadings(
  readings: readonly StoredReading[],
  startTs: number,
): ReadingBlock {
  const rows = readings.map((reading) => {
    const flags = `${reading.source === "ble" ? "b" : "c"}${reading.isPinned ? "p" : ""}`;
    return [
      reading.ts - startTs,
      flags,
      ...READING_FIELDS.map((field) => reading[field]),
    ].join(",");
  });
  return { startTs, rows: rows.join("\n") };
}

export function decodeReadings({
  startTs,
  rows,
}: ReadingBlock): StoredReading[] {
  if (rows === "") return [];
  return rows.split("\n").map((row) => {
    const cells = row.split(",");
    const [offset, flags = ""] = cells;
    const reading: StoredReading = {
      ts: startTs + Number(offset),
      source: flags.startsWith("b") ? "ble" : "cloud",
    };
    READING_FIELDS.forEach((field, index) => {
      const cell = cells[FIRST_VALUE_COLUMN + index];
      if (cell) reading[field] = Number(cell);
    });
    if (flags.endsWith("p")) reading.isPinned = true;
    return reading;
  });
}
