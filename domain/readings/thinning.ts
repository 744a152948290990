import { floorToInterval, SECOND_MS } from "../time";
import type { StoredReading } from "./history";
import { compareByTime } from "./reading";

const THINNING_INTERVAL_MS = 10 * SECOND_MS;

/** Sorts by time and joins readings that share a timestamp; the first value of a field wins. */
export function mergeByTimestamp(
  readings: readonly StoredReading[],
): StoredReading[] {
  const byTimestamp = new Map<number, StoredReading>();
  for (const reading of readings) {
    const existing = byTimestamp.get(reading.ts);
    byTimestamp.set(
      reading.ts,
      existing ? { ...reading, ...existing } : reading,
    );
  }
  return [...byTimestamp.values()].sort(compareByTime);
}

function getPeakSpeed({ windSpeedMs = 0, gustMs = 0 }: StoredReading): number {
  return Math.max(windSpeedMs, gustMs);
}

function mergeDroppedReading(
  kept: StoredReading,
  dropped: StoredReading,
): StoredReading {
  const merged = { ...dropped, ...kept };
  if (getPeakSpeed(dropped) > getPeakSpeed(merged))
    merged.gustMs = getPeakSpeed(dropped);
  return merged;
}

/** Keeps every pinned reading, and the first other one in each 10 s with that interval's peak gust. */
export function thinReadings(
  readings: readonly StoredReading[],
): StoredReading[] {
  const pinned: StoredReading[] = [];
  const byInterval = new Map<number, StoredReading>();
  for (const reading of mergeByTimestamp(readings)) {
    if (reading.isPinned) {
      pinned.push(reading);
      continue;
    }
    const intervalStart = floorToInterval(reading.ts, THINNING_INTERVAL_MS);
    const kept = byInterval.get(intervalStart);
    byInterval.set(
      intervalStart,
      kept ? mergeDroppedReading(kept, reading) : reading,
    );
  }
  return [...pinned, ...byInterval.values()].sort(compareByTime);
}
