import type { PacketValues } from "./profiles/sensorProfile";

const MAX_BURST_MS = 500;

/**
 * Gives one timestamp to the packets that make up one measurement, such as the
 * standard service's seven, and a later one as soon as a field repeats.
 */
export function createBurstStamper() {
  let burstTs = -Infinity;
  const burstFields = new Set<string>();
  return (values: PacketValues, now: number): number => {
    const fields = Object.keys(values);
    if (
      now - burstTs >= MAX_BURST_MS ||
      fields.some((field) => burstFields.has(field))
    ) {
      burstTs = Math.max(now, burstTs + 1);
      burstFields.clear();
    }
    fields.forEach((field) => burstFields.add(field));
    return burstTs;
  };
}
