import { groupBy, isEqual, uniq } from "es-toolkit";
import {
  chainEvaluation,
  evaluateReadings,
  listPinnedReadings,
} from "@/domain/alerts/evaluator";
import { endSilence } from "@/domain/alerts/silence";
import {
  decodeReadings,
  encodeReadings,
  type StoredReading,
} from "@/domain/readings/history";
import {
  getLastSeenAt,
  mergeLatestValues,
} from "@/domain/readings/latestValues";
import { hasWeatherValue } from "@/domain/readings/reading";
import { mergeByTimestamp, thinReadings } from "@/domain/readings/thinning";
import { getEvaluatorConfig, type Sensor } from "@/domain/sensors/sensor";
import { getStatusByAge } from "@/domain/sensors/sensorStatus";
import { getNextVersion } from "@/domain/sync/versions";
import { DAY_MS, floorToInterval, HOUR_MS, SECOND_MS } from "@/domain/time";
import type { SensorMonitor } from "../collections";
import type { SensorState } from "./updateSensor";

export const WIFI_SOURCE_ID = "wifi";

const MAX_READING_AGE_MS = 30 * DAY_MS;
/** The evaluator ignores readings older than its newest, so a future one would block the following ones. */
const MAX_FUTURE_MS = 30 * SECOND_MS;

/** A little over two posts of a Wi-Fi sensor, and over one relay of a phone. */
const getHandoverDelayMs = (sourceId: string) =>
  sourceId === WIFI_SOURCE_ID ? 130 * SECOND_MS : 45 * SECOND_MS;

export function findTimeProblem(ts: number, now: number): string | undefined {
  if (ts - now > MAX_FUTURE_MS)
    return "ts is in the future. Check the sensor's clock.";
  return now - ts > MAX_READING_AGE_MS
    ? "ts is more than 30 days old. A number must be in milliseconds."
    : undefined;
}

const getBucketId = ({ ts }: { ts: number }) =>
  String(floorToInterval(ts, HOUR_MS));

export function listBucketIds(readings: readonly { ts: number }[]): string[] {
  return uniq(readings.map(getBucketId));
}

/** One source is evaluated at a time, so one spike heard by two phones is not two readings. */
function selectEvaluatedReadings(
  { source }: SensorMonitor,
  sourceId: string,
  readings: StoredReading[],
): StoredReading[] {
  const handoverTs =
    !source || source.id === sourceId
      ? -Infinity
      : source.lastTs + getHandoverDelayMs(source.id);
  return readings.filter(
    (reading) => reading.ts > handoverTs && hasWeatherValue(reading),
  );
}

function mergeIntoBuckets(
  { buckets }: SensorState,
  orgId: string,
  readings: StoredReading[],
  pinned: StoredReading[],
): SensorState["buckets"] {
  return Object.entries(groupBy(readings, getBucketId)).map(([id, added]) => {
    const stored = buckets
      .filter((bucket) => bucket.id === id)
      .flatMap(decodeReadings);
    const merged = thinReadings([
      ...stored,
      ...added,
      ...pinned.filter((reading) => getBucketId(reading) === id),
    ]).filter(hasWeatherValue);
    return { id, orgId, ...encodeReadings(merged, Number(id)) };
  });
}

interface Delivery {
  sensor: Sensor;
  readings: StoredReading[];
  sourceId: string;
  relayedBy?: string;
  now: number;
}

/** Adds readings to the history, the latest values and the evaluator. Repeating a delivery changes nothing. */
export function recordReadings(
  state: SensorState,
  { sensor, sourceId, relayedBy, now, ...delivery }: Delivery,
): Partial<SensorState> {
  const readings = mergeByTimestamp(delivery.readings);
  const latest = readings.reduce(mergeLatestValues, sensor.latest);
  const lastSeenAt = getLastSeenAt(latest);
  const hasNewerReading = lastSeenAt !== sensor.lastSeenAt;

  const evaluated = selectEvaluatedReadings(state.monitor, sourceId, readings);
  const lastTs = evaluated.at(-1)?.ts ?? -Infinity;
  let evaluation = evaluateReadings(
    state.evaluation.state,
    evaluated,
    getEvaluatorConfig(sensor, state.thresholds),
  );
  if (hasNewerReading && getStatusByAge(lastSeenAt, now) === "cloud")
    evaluation = chainEvaluation(evaluation, (next) => endSilence(next, now));

  const changedSensor = {
    ...sensor,
    ...(hasNewerReading && {
      lastSeenAt,
      relayedBy,
      shiftDeg: evaluation.state.shiftDeg,
    }),
    latest,
    wifiConfigured:
      sensor.wifiConfigured ||
      (sourceId === WIFI_SOURCE_ID && readings.length > 0),
  };
  return {
    evaluation,
    sensor: isEqual(changedSensor, sensor)
      ? sensor
      : { ...changedSensor, updatedAt: getNextVersion(sensor, now) },
    monitor:
      lastTs > (state.monitor.source?.lastTs ?? 0)
        ? { ...state.monitor, source: { id: sourceId, lastTs } }
        : state.monitor,
    buckets: mergeIntoBuckets(
      state,
      sensor.orgId,
      readings,
      listPinnedReadings(evaluation.events, relayedBy ? "ble" : "cloud"),
    ),
  };
}
