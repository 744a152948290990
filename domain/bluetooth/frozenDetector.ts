import { READING_FIELDS } from "../readings/reading";
import { MINUTE_MS } from "../time";
import type { PacketValues } from "./profiles/sensorProfile";

const MAX_UNCHANGED_MS = 2 * MINUTE_MS;

/** Hung firmware still answers reads, with its last values. The returned function is true for such a packet. */
export function createFrozenDetector() {
  const lastValues: PacketValues = {};
  let lastActivityAt = -Infinity;

  return (values: PacketValues, wasNotified: boolean, now: number): boolean => {
    const hasChanged = READING_FIELDS.some(
      (field) => field in values && values[field] !== lastValues[field],
    );
    if (wasNotified || hasChanged) lastActivityAt = now;
    Object.assign(lastValues, values);
    return now - lastActivityAt > MAX_UNCHANGED_MS;
  };
}
