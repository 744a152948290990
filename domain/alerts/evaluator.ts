import { z } from "zod";
import type { StoredReading } from "../readings/history";
import type { Reading } from "../readings/reading";
import { getWindFromDeg } from "../weather/wind";
import type { AlertEvent } from "./alertEvent";
import {
  evaluateMetric,
  INITIAL_METRIC_STATE,
  metricStateSchema,
  type MetricSample,
} from "./metricEvaluator";
import {
  METRIC_DEFINITIONS,
  THRESHOLD_METRICS,
  thresholdMetricSchema,
  type ThresholdMetric,
  type Thresholds,
} from "./thresholds";
import {
  getPairedValue,
  INITIAL_WIND_SHIFT_STATE,
  updateWindShift,
  windShiftStateSchema,
  type WindShift,
} from "./windShift";

/** One sensor's evaluation so far: plain data, under 8 kB at any sample rate. */
export const evaluatorStateSchema = z.object({
  metrics: z.partialRecord(thresholdMetricSchema, metricStateSchema),
  windShift: windShiftStateSchema,
  /** The newest shift in degrees; undefined while detection warms up. */
  shiftDeg: z.number().optional(),
  siteChangedAt: z.number().optional(),
  silence: z
    .object({ startedAt: z.number(), lastSeenAt: z.number() })
    .optional(),
});
export type EvaluatorState = z.infer<typeof evaluatorStateSchema>;

export const INITIAL_EVALUATOR_STATE: EvaluatorState = {
  metrics: {},
  windShift: INITIAL_WIND_SHIFT_STATE,
};

export interface EvaluatorConfig {
  thresholds: Partial<Thresholds>;
  calmFloorMs: number;
  /** Shift detection restarts with the first reading after this time. */
  siteChangedAt?: number;
}

export interface Evaluation {
  state: EvaluatorState;
  events: AlertEvent[];
}

function getSample(
  metric: ThresholdMetric,
  reading: Reading,
  shift: WindShift | undefined,
): MetricSample | undefined {
  const { field } = METRIC_DEFINITIONS[metric];
  if (!field) return shift && { metric, ts: reading.ts, ...shift };
  const value = reading[field];
  if (value === undefined) return undefined;
  return {
    metric,
    ts: reading.ts,
    value,
    fromDeg: metric === "windSpeed" ? getWindFromDeg(reading) : undefined,
  };
}

/** The one evaluator behind the phone, the server and the replay command. */
export function evaluateReading(
  previous: EvaluatorState,
  reading: Reading,
  config: EvaluatorConfig,
): Evaluation {
  const { siteChangedAt } = config;
  const isSameSite =
    previous.siteChangedAt === siteChangedAt ||
    reading.ts <= (siteChangedAt ?? 0);
  const state = isSameSite
    ? previous
    : {
        ...previous,
        siteChangedAt,
        windShift: INITIAL_WIND_SHIFT_STATE,
        shiftDeg: undefined,
      };
  const { state: windShift, shift } = updateWindShift(
    state.windShift,
    reading,
    config.calmFloorMs,
  );
  const readingWithDirection = {
    ...reading,
    windDirDeg: getPairedValue(windShift.lastDirection, reading.ts),
  };
  const metrics = { ...state.metrics };
  const events: AlertEvent[] = [];

  for (const metric of THRESHOLD_METRICS) {
    const threshold = config.thresholds[metric];
    const sample = getSample(metric, readingWithDirection, shift);
    if (!threshold?.enabled || !sample) continue;
    const result = evaluateMetric(
      metrics[metric] ?? INITIAL_METRIC_STATE,
      sample,
      threshold,
    );
    metrics[metric] = result.state;
    if (result.event) events.push(result.event);
  }
  const hasNewDirection =
    windShift.lastDirection !== state.windShift.lastDirection;
  const shiftDeg = shift || hasNewDirection ? shift?.value : state.shiftDeg;
  return { state: { ...state, metrics, windShift, shiftDeg }, events };
}

/** `readings` must be in time order. */
export function evaluateReadings(
  initialState: EvaluatorState,
  readings: readonly Reading[],
  config: EvaluatorConfig,
): Evaluation {
  let state = initialState;
  const events: AlertEvent[] = [];
  for (const reading of readings) {
    const evaluation = evaluateReading(state, reading, config);
    state = evaluation.state;
    events.push(...evaluation.events);
  }
  return { state, events };
}

export function chainEvaluation(
  first: Evaluation,
  evaluateNext: (state: EvaluatorState) => Evaluation,
): Evaluation {
  const second = evaluateNext(first.state);
  return { state: second.state, events: [...first.events, ...second.events] };
}

/** The values behind `events`, pinned so that thinning keeps them. */
export function listPinnedReadings(
  events: readonly AlertEvent[],
  source: StoredReading["source"],
): StoredReading[] {
  return events.flatMap((event) => {
    if (event.metric === "silence" || event.event === "closed") return [];
    const { field } = METRIC_DEFINITIONS[event.metric];
    const samples = event.previous ? [event.previous, event] : [event];
    return samples.map(({ ts, value }) => ({
      ts,
      source,
      isPinned: true,
      ...(field && { [field]: value }),
    }));
  });
}
