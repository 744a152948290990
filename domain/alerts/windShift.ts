import { maxBy } from "es-toolkit";
import { z } from "zod";
import { timedValueSchema, type TimedValue } from "../readings/latestValues";
import type { Reading } from "../readings/reading";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../time";
import {
  CALM_SPEED_MS,
  computeAngleBetween,
  normalizeDegrees,
} from "../weather/wind";

const BIN_MS = 10 * SECOND_MS;
const WINDOW_MS = 5 * MINUTE_MS;
const BINS_PER_WINDOW = WINDOW_MS / BIN_MS;
const WINDOW_COUNT = 3;
const MAX_PAIRING_GAP_MS = MINUTE_MS;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** Sums are whole cm/s, which keeps the serialised state small. */
const CM_PER_M = 100;

export const DEFAULT_CALM_FLOOR_MS = 2.2;

type Bin = [
  index: number,
  eastSum: number,
  northSum: number,
  speedSum: number,
  speedCount: number,
];

export const windShiftStateSchema = z.object({
  /** Sums over 10 s, so the size does not depend on the sample rate. */
  bins: z.array(
    z.tuple([z.number(), z.number(), z.number(), z.number(), z.number()]),
  ),
  /** `[ts, directionDeg]` of means above the calm floor, at most one a minute. */
  steadyMeans: z.array(z.tuple([z.number(), z.number()])),
  lastSpeed: timedValueSchema.optional(),
  lastDirection: timedValueSchema.optional(),
});
type WindShiftState = z.infer<typeof windShiftStateSchema>;

export const INITIAL_WIND_SHIFT_STATE: WindShiftState = {
  bins: [],
  steadyMeans: [],
};

export interface WindShift {
  value: number;
  fromDeg?: number;
  previousFromDeg?: number;
}

interface WindowMean {
  speedMs: number;
  directionDeg: number | undefined;
}

/** Speed and direction can arrive in separate packets; each is paired with the other's newest value. */
export function getPairedValue(
  last: TimedValue | undefined,
  ts: number,
): number | undefined {
  return last && Math.abs(ts - last.ts) <= MAX_PAIRING_GAP_MS
    ? last.value
    : undefined;
}

function addToBins(
  bins: Bin[],
  [index, east, north, speed, count]: Bin,
): Bin[] {
  const existing = bins.findLast(([binIndex]) => binIndex === index);
  const [, eastSum, northSum, speedSum, speedCount] = existing ?? [
    index,
    0,
    0,
    0,
    0,
  ];
  const retained = bins.filter(
    (bin) =>
      bin !== existing && bin[0] > index - WINDOW_COUNT * BINS_PER_WINDOW,
  );
  return [
    ...retained,
    [
      index,
      eastSum + east,
      northSum + north,
      speedSum + speed,
      speedCount + count,
    ],
  ];
}

function computeWindowMean(bins: Bin[], lastIndex: number): WindowMean {
  let east = 0;
  let north = 0;
  let speed = 0;
  let count = 0;
  for (const bin of bins) {
    if (bin[0] > lastIndex || bin[0] <= lastIndex - BINS_PER_WINDOW) continue;
    const [, eastSum, northSum, speedSum, speedCount] = bin;
    east += eastSum;
    north += northSum;
    speed += speedSum;
    count += speedCount;
  }
  const hasDirection = east !== 0 || north !== 0;
  return {
    speedMs: count === 0 ? 0 : speed / count / CM_PER_M,
    directionDeg: hasDirection
      ? normalizeDegrees(
          Math.round(Math.atan2(east, north) / RADIANS_PER_DEGREE),
        )
      : undefined,
  };
}

function measureShift(
  state: WindShiftState,
  ts: number,
  calmFloorMs: number,
): WindShift | undefined {
  const getMean = (windowsAgo: number) =>
    computeWindowMean(
      state.bins,
      Math.ceil(ts / BIN_MS) - windowsAgo * BINS_PER_WINDOW,
    );
  const { speedMs, directionDeg: fromDeg } = getMean(0);
  if (speedMs < calmFloorMs || fromDeg === undefined) return { value: 0 };

  const earlierMeans = [getMean(1), getMean(2)];
  const baselines = earlierMeans.flatMap((mean) => mean.directionDeg ?? []);
  if (earlierMeans.every((mean) => mean.speedMs < calmFloorMs)) {
    const beforeLull = state.steadyMeans.findLast(
      ([meanTs]) =>
        ts - meanTs >= WINDOW_COUNT * WINDOW_MS && ts - meanTs <= HOUR_MS,
    );
    if (beforeLull) baselines.push(beforeLull[1]);
  }
  const previousFromDeg = maxBy(baselines, (baseline) =>
    computeAngleBetween(baseline, fromDeg),
  );
  if (previousFromDeg === undefined) return undefined;
  return {
    value: computeAngleBetween(previousFromDeg, fromDeg),
    fromDeg,
    previousFromDeg,
  };
}

function recordSteadyMean(
  state: WindShiftState,
  ts: number,
  calmFloorMs: number,
): WindShiftState {
  const [lastTs] = state.steadyMeans.at(-1) ?? [-Infinity];
  if (ts - lastTs < MINUTE_MS) return state;
  const { speedMs, directionDeg } = computeWindowMean(
    state.bins,
    Math.ceil(ts / BIN_MS),
  );
  if (speedMs < calmFloorMs || directionDeg === undefined) return state;
  const retained = state.steadyMeans.filter(
    ([meanTs]) => ts - meanTs <= HOUR_MS,
  );
  return { ...state, steadyMeans: [...retained, [ts, directionDeg]] };
}

/** `shift` is undefined while warming up, and for a reading that adds no direction. */
export function updateWindShift(
  state: WindShiftState,
  reading: Reading,
  calmFloorMs: number,
): { state: WindShiftState; shift?: WindShift } {
  const { ts } = reading;
  const speedMs =
    ts > (state.lastSpeed?.ts ?? -1) ? reading.windSpeedMs : undefined;
  const directionDeg =
    ts > (state.lastDirection?.ts ?? -1) ? reading.windDirDeg : undefined;
  if (speedMs === undefined && directionDeg === undefined) return { state };

  const lastSpeed =
    speedMs === undefined ? state.lastSpeed : { ts, value: speedMs };
  const lastDirection =
    directionDeg === undefined
      ? state.lastDirection
      : { ts, value: directionDeg };
  const pairedSpeedMs = getPairedValue(lastSpeed, ts);
  if (pairedSpeedMs === undefined)
    return { state: { ...state, lastDirection } };

  const isCalm = pairedSpeedMs < CALM_SPEED_MS;
  const weight =
    directionDeg === undefined || isCalm ? 0 : pairedSpeedMs * CM_PER_M;
  const radians = (directionDeg ?? 0) * RADIANS_PER_DEGREE;
  const bins = addToBins(state.bins, [
    Math.ceil(ts / BIN_MS),
    Math.round(weight * Math.sin(radians)),
    Math.round(weight * Math.cos(radians)),
    Math.round((speedMs ?? 0) * CM_PER_M),
    speedMs === undefined ? 0 : 1,
  ]);
  const nextState = recordSteadyMean(
    { ...state, bins, lastSpeed, lastDirection },
    ts,
    calmFloorMs,
  );
  const isMeasurable = directionDeg !== undefined || isCalm;
  return {
    state: nextState,
    shift: isMeasurable ? measureShift(nextState, ts, calmFloorMs) : undefined,
  };
}
