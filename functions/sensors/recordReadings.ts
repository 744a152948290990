import { groupBy, isEqual, uniq } from "es-toolkit";
import { isRaisingEvent } from "@/domain/alerts/alertEvent";
import {
  chainEvaluation,
  evaluateReadings,
  listPinnedReadings,
  type EvaluatorConfig,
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
import { applyNorthOffset, hasWeatherValue } from "@/domain/readings/reading";
import { mergeByTimestamp, thinReadings } from "@/domain/readings/thinning";
import { getEvaluatorConfig, type Sensor } from "@/domain/sensors/sensor";
import {
  getStatusByAge,
  SAME_SAMPLE_TOLERANCE_MS,
} from "@/domain/sensors/sensorStatus";
import { getNextVersion } from "@/domain/sync/versions";
import { DAY_MS, floorToInterval, HOUR_MS, SECOND_MS } from "@/domain/time";
import type { SensorState } from "./sensorState";

export const WIFI_SOURCE_ID = "wifi";

const MAX_READING_AGE_MS = 30 * DAY_MS;
/** The evaluator ignores readings older than its newest, so a future one would block the following ones. */
const MAX_FUTURE_MS = 30 * SECOND_MS;

/** A little over two posts of a Wi-Fi sensor, and over one relay of a phone. */
const getHandoverDelayMs = (sourceId: string) =>
  sourceId === WIFI_SOURCE_ID ? 130 * SECOND_MS : 45 * SECOND_MS;

/** Keeps a bucket far below Firestore's document size. A 1 Hz sensor stays under it. */
const MAX_BUCKET_READINGS = 5000;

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

/**
 * One source is evaluated at a time, so one spike heard by two phones is not two
 * readings. Another takes over when it goes quiet, or at once to raise an alert.
 */
function selectEvaluatedReadings(
  { monitor: { source }, evaluation }: SensorState,
  config: EvaluatorConfig,
  sourceId: string,
  readings: StoredReading[],
): StoredReading[] {
  const listReadingsAfter = (ts: number) =>
    readings.filter((reading) => reading.ts > ts && hasWeatherValue(reading));
  if (!source || source.id === sourceId) return listReadingsAfter(-Infinity);

  const newerReadings = listReadingsAfter(
    source.lastTs + SAME_SAMPLE_TOLERANCE_MS,
  );
  const raisesAlert = evaluateReadings(
    evaluation.state,
    newerReadings,
    config,
  ).events.some(isRaisingEvent);
  return raisesAlert
    ? newerReadings
    : listReadingsAfter(source.lastTs + getHandoverDelayMs(source.id));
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
    const bounded =
      merged.length > MAX_BUCKET_READINGS
        ? thinReadings(
            merged.map((reading) => ({ ...reading, isPinned: false })),
          )
        : merged;
    return { id, orgId, ...encodeReadings(bounded, Number(id)) };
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
  const readings = mergeByTimestamp(delivery.readings).map((reading) =>
    applyNorthOffset(reading, sensor.northOffsetDeg),
  );
  const latest = readings.reduce(mergeLatestValues, sensor.latest);
  const lastSeenAt = getLastSeenAt(latest);
  const hasNewerReading = lastSeenAt !== sensor.lastSeenAt;

  const { monitor } = state;
  const wifiSeenAt =
    sourceId === WIFI_SOURCE_ID ? readings.at(-1)?.ts : undefined;
  const config = getEvaluatorConfig(sensor, state.thresholds);
  const evaluated = selectEvaluatedReadings(state, config, sourceId, readings);
  const lastTs = evaluated.at(-1)?.ts ?? -Infinity;
  let evaluation = evaluateReadings(state.evaluation.state, evaluated, config);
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
    wifiConfigured: sensor.wifiConfigured || wifiSeenAt !== undefined,
  };
  return {
    evaluation,
    sensor: isEqual(changedSensor, sensor)
      ? sensor
      : { ...changedSensor, updatedAt: getNextVersion(sensor, now) },
    monitor: {
      ...monitor,
      ...(lastTs > (monitor.source?.lastTs ?? 0) && {
        source: { id: sourceId, lastTs },
      }),
      ...((wifiSeenAt ?? 0) > (monitor.wifiSeenAt ?? 0) && { wifiSeenAt }),
    },
    buckets: mergeIntoBuckets(
      state,
      sensor.orgId,
      readings,
      listPinnedReadings(evaluation.events, relayedBy ? "ble" : "cloud"),
    ),
  };
}
