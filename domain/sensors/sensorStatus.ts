import { SENSOR_PROFILES } from "../bluetooth/profiles/registry";
import type { ProfileId } from "../bluetooth/profiles/sensorProfile";
import {
  getLastSeenAt,
  getValuesSince,
  type LatestValues,
} from "../readings/latestValues";
import {
  READING_FIELDS,
  type ReadingField,
  type ReadingValues,
} from "../readings/reading";
import { formatAge, MINUTE_MS, SECOND_MS } from "../time";
import { computeFireIndices, type FireIndices } from "../weather/fireIndices";
import type { Sensor } from "./sensor";

export const STALE_AFTER_MS = 5 * MINUTE_MS;
export const OFFLINE_AFTER_MS = 30 * MINUTE_MS;
/** The most by which two sources' timestamps for one sample differ. */
export const SAME_SAMPLE_TOLERANCE_MS = 5 * SECOND_MS;
const MIN_LIVE_TIMEOUT_MS = 30 * SECOND_MS;

export type SensorStatus = "live" | "cloud" | "stale" | "offline" | "packedUp";

/** What is known of a sensor at one moment. */
export interface SensorSnapshot {
  sensor: Sensor;
  status: SensorStatus;
  /** False when `values` are only the last known ones. */
  isCurrent: boolean;
  lastSeenAt: number | undefined;
  values: ReadingValues;
  /** Fields that have stopped while the others continue. */
  stoppedFields: ReadingField[];
  indices: FireIndices | undefined;
}

export function getLiveTimeoutMs(profileId: ProfileId): number {
  return Math.max(
    MIN_LIVE_TIMEOUT_MS,
    3 * SENSOR_PROFILES[profileId].intervalMs,
  );
}

export function getStatusByAge(
  lastSeenAt: number | undefined,
  now: number,
): "cloud" | "stale" | "offline" {
  if (lastSeenAt === undefined || now - lastSeenAt > OFFLINE_AFTER_MS)
    return "offline";
  return now - lastSeenAt > STALE_AFTER_MS ? "stale" : "cloud";
}

export function formatLastSeen(
  lastSeenAt: number | undefined,
  now: number,
): string {
  return lastSeenAt === undefined
    ? "Never reported"
    : `Updated ${formatAge(lastSeenAt, now)}`;
}

/** A sensor rests until its next reading. */
export function isPackedUp(
  { packedUpAt }: Sensor,
  lastSeenAt: number | undefined,
): boolean {
  return packedUpAt !== undefined && packedUpAt >= (lastSeenAt ?? 0);
}

/** `localLatest` holds what this phone has received over Bluetooth. */
export function buildSensorSnapshot(
  sensor: Sensor,
  now: number,
  localLatest: LatestValues = {},
  isConnected = false,
): SensorSnapshot {
  const localSeenAt = getLastSeenAt(localLatest) ?? -Infinity;
  const liveTimeoutMs = getLiveTimeoutMs(sensor.profileId);
  const isLive = isConnected && Math.abs(now - localSeenAt) < liveTimeoutMs;
  const latest =
    isLive || localSeenAt > (sensor.lastSeenAt ?? 0)
      ? localLatest
      : sensor.latest;
  const lastSeenAt = getLastSeenAt(latest);

  function getStatus(): SensorStatus {
    if (isPackedUp(sensor, lastSeenAt)) return "packedUp";
    if (isLive) return "live";
    // A reading from the future means that this phone's clock is slow, so its age is unknown.
    const hasKnownAge = (sensor.lastSeenAt ?? 0) - now <= STALE_AFTER_MS;
    if (hasKnownAge && getStatusByAge(sensor.lastSeenAt, now) === "cloud")
      return "cloud";
    return getStatusByAge(lastSeenAt, now) === "offline" ? "offline" : "stale";
  }

  const status = getStatus();
  const isCurrent = status === "live" || status === "cloud";
  const referenceTs = isCurrent ? now : (lastSeenAt ?? now);
  const values = getValuesSince(
    latest,
    referenceTs - (isLive ? liveTimeoutMs : STALE_AFTER_MS),
  );
  return {
    sensor,
    status,
    isCurrent,
    lastSeenAt,
    values,
    stoppedFields: isCurrent
      ? READING_FIELDS.filter((field) => field in latest && !(field in values))
      : [],
    indices: computeFireIndices(values),
  };
}
