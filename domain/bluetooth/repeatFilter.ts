import { READING_FIELDS, type ReadingField } from "../readings/reading";
import type { Packet, PacketValues } from "./profiles/sensorProfile";

/**
 * Drops the fields of a measurement that has been seen before, so that one
 * spike is never "two consecutive readings". Without a sequence number, an
 * equal value within `repeatWindowMs` counts as a repeat.
 */
export function createRepeatFilter(repeatWindowMs: number) {
  const lastSeen: Partial<
    Record<
      ReadingField,
      { sequence?: number; value: number | null; ts: number }
    >
  > = {};
  return (packet: Packet, now: number): PacketValues => {
    // A Ruuvi Air's two formats share only the low byte of their counter.
    const sequence =
      packet.sequence === undefined ? undefined : packet.sequence & 0xff;
    const freshValues: PacketValues = {};
    for (const field of READING_FIELDS) {
      const value = packet.values[field];
      if (value === undefined) continue;
      const last = lastSeen[field];
      const isRepeat =
        last &&
        (sequence === undefined
          ? value === last.value && now - last.ts < repeatWindowMs
          : sequence === last.sequence);
      if (isRepeat) continue;
      lastSeen[field] = { sequence, value, ts: now };
      freshValues[field] = value;
    }
    return freshValues;
  };
}
