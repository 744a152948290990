import { READING_FIELDS, type ReadingField } from "../readings/reading";
import { MINUTE_MS, SECOND_MS } from "../time";
import type { PacketValues } from "./profiles/sensorProfile";

/** Firmware that is polled, or that notifies only changes, is this quiet in steady weather. */
const UNCHANGED_TIMEOUT_MS = 2 * MINUTE_MS;

/** Firmware that notifies one value this many times over, at this rate, notifies on a timer. */
const PERIODIC_REPEAT_COUNT = 3;
const MAX_PERIOD_MS = 2.5 * SECOND_MS;
const PERIODIC_TIMEOUT_MS = 2 * MAX_PERIOD_MS;

interface FieldHistory {
  value: number | null;
  receivedAt: number;
  repeatCount: number;
}

/** Hung firmware still answers reads, with its last values. The returned function is true for such a packet. */
export function createFrozenDetector() {
  const histories = new Map<ReadingField, FieldHistory>();
  let lastActivityAt = -Infinity;
  let timeoutMs = UNCHANGED_TIMEOUT_MS;

  return (values: PacketValues, wasNotified: boolean, now: number): boolean => {
    if (wasNotified) lastActivityAt = now;
    for (const field of READING_FIELDS) {
      const value = values[field];
      if (value === undefined) continue;
      const previous = histories.get(field);
      if (value !== previous?.value) lastActivityAt = now;

      const isRepeat =
        wasNotified &&
        value === previous?.value &&
        now - previous.receivedAt <= MAX_PERIOD_MS;
      const repeatCount = isRepeat ? previous.repeatCount + 1 : 0;
      if (repeatCount >= PERIODIC_REPEAT_COUNT) timeoutMs = PERIODIC_TIMEOUT_MS;
      histories.set(field, { value, receivedAt: now, repeatCount });
    }
    return now - lastActivityAt > timeoutMs;
  };
}
