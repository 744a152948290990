import { z } from "zod";
import { timedValueSchema, type TimedValue } from "../readings/latestValues";
import { MINUTE_MS } from "../time";
import { computeAngleBetween } from "../weather/wind";
import type { AlertEvent } from "./alertEvent";
import {
  ALERT_LEVELS,
  alertLevelSchema,
  getLevelRank,
  type AlertLevel,
} from "./levels";
import {
  hasCrossedLimit,
  isWithinMargin,
  type Limits,
  type ThresholdMetric,
} from "./thresholds";

const MAX_CONFIRMATION_GAP_MS = 30 * MINUTE_MS;
const WARNING_TONE_INTERVAL_MS = 5 * MINUTE_MS;
/** How long a cleared alert can reopen, and a held level stays known. */
export const ALERT_MEMORY_MS = 15 * MINUTE_MS;

const trackedAlertSchema = z.object({
  startedAt: z.number(),
  level: alertLevelSchema,
  peak: z.number(),
  clearedAt: z.number().optional(),
});
type TrackedAlert = z.infer<typeof trackedAlertSchema>;

export const metricStateSchema = z.object({
  last: timedValueSchema.optional(),
  heldLevel: alertLevelSchema.optional(),
  lastHeldAt: z.partialRecord(alertLevelSchema, z.number()),
  lastToneAt: z.number().optional(),
  /** The wind's direction at the last full alarm. */
  lastAlarmFromDeg: z.number().optional(),
  alert: trackedAlertSchema.optional(),
});
type MetricState = z.infer<typeof metricStateSchema>;

export const INITIAL_METRIC_STATE: MetricState = { lastHeldAt: {} };

export interface MetricSample extends TimedValue {
  metric: ThresholdMetric;
  fromDeg?: number;
  previousFromDeg?: number;
}

interface MetricResult {
  state: MetricState;
  event?: AlertEvent;
}

export function getOpenAlert(
  state: MetricState | undefined,
): TrackedAlert | undefined {
  return state?.alert?.clearedAt === undefined ? state?.alert : undefined;
}

function updatePeak(
  alert: TrackedAlert,
  { metric, value }: MetricSample,
): TrackedAlert {
  return hasCrossedLimit(metric, value, alert.peak)
    ? { ...alert, peak: value }
    : alert;
}

function isNewCondition(
  state: MetricState,
  sample: MetricSample,
  level: AlertLevel,
  limits: Limits,
): boolean {
  const isStillHeld = getLevelRank(state.heldLevel) >= getLevelRank(level);
  const wasHeldRecently =
    sample.ts - (state.lastHeldAt[level] ?? -Infinity) <= ALERT_MEMORY_MS;
  const hasTurnedFurther =
    sample.metric === "windShift" &&
    sample.fromDeg !== undefined &&
    state.lastAlarmFromDeg !== undefined &&
    computeAngleBetween(sample.fromDeg, state.lastAlarmFromDeg) >=
      limits.warning;
  return !(isStillHeld || wasHeldRecently) || hasTurnedFurther;
}

function chooseRepeatSound(
  state: MetricState,
  ts: number,
  level: AlertLevel,
): AlertEvent["sound"] {
  if (level === "emergency") return "alarm";
  const isToneDue =
    ts - (state.lastToneAt ?? -Infinity) >= WARNING_TONE_INTERVAL_MS;
  return level === "critical" || isToneDue ? "tone" : "none";
}

function classifyConfirmation(
  alert: TrackedAlert | undefined,
  ts: number,
  level: AlertLevel,
): AlertEvent["event"] {
  if (!alert) return "opened";
  if (alert.clearedAt !== undefined)
    return ts - alert.clearedAt <= ALERT_MEMORY_MS ? "reopened" : "opened";
  return getLevelRank(level) > getLevelRank(alert.level)
    ? "escalated"
    : "renewed";
}

/** Records `sample` as the newest, and works out which levels it confirms and holds. */
function trackLevels(state: MetricState, sample: MetricSample, limits: Limits) {
  const { metric, ts, value } = sample;
  const previous =
    state.last && ts - state.last.ts <= MAX_CONFIRMATION_GAP_MS
      ? state.last
      : undefined;
  const confirmedLevel =
    previous &&
    ALERT_LEVELS.findLast(
      (level) =>
        hasCrossedLimit(metric, value, limits[level]) &&
        hasCrossedLimit(metric, previous.value, limits[level]),
    );
  const maxHeldRank = previous
    ? Math.max(getLevelRank(confirmedLevel), getLevelRank(state.heldLevel))
    : 0;

  const tracked: MetricState = {
    ...state,
    last: { ts, value },
    heldLevel: undefined,
    lastHeldAt: { ...state.lastHeldAt },
  };
  for (const level of ALERT_LEVELS) {
    if (
      getLevelRank(level) > maxHeldRank ||
      !isWithinMargin(metric, value, limits[level])
    )
      break;
    tracked.heldLevel = level;
    tracked.lastHeldAt[level] = ts;
  }
  const openAlert = getOpenAlert(state);
  if (openAlert) tracked.alert = updatePeak(openAlert, sample);
  return { tracked, confirmedLevel };
}

/** Applies one sample to one metric. A repeated or older sample changes nothing. */
export function evaluateMetric(
  state: MetricState,
  sample: MetricSample,
  limits: Limits,
): MetricResult {
  const { metric, ts, value } = sample;
  if (state.last && ts <= state.last.ts) return { state };
  const { tracked, confirmedLevel: level } = trackLevels(state, sample, limits);

  const openAlert = getOpenAlert(state);
  if (openAlert && !isWithinMargin(metric, value, limits.warning)) {
    return {
      state: { ...tracked, alert: { ...openAlert, clearedAt: ts } },
      event: { ...sample, ...openAlert, event: "cleared", sound: "none" },
    };
  }
  if (!level) return { state: tracked };

  const event = classifyConfirmation(state.alert, ts, level);
  const isNew =
    event === "opened" || isNewCondition(state, sample, level, limits);
  if (event === "renewed" && !isNew) return { state: tracked };

  const sound = isNew ? "alarm" : chooseRepeatSound(state, ts, level);
  const { startedAt, peak } =
    event === "opened" || !state.alert
      ? { startedAt: ts, peak: state.last?.value ?? value }
      : state.alert;
  const alert = updatePeak({ startedAt, level, peak }, sample);
  return {
    state: {
      ...tracked,
      alert,
      lastToneAt: sound === "tone" ? ts : state.lastToneAt,
      lastAlarmFromDeg:
        sound === "alarm" ? sample.fromDeg : state.lastAlarmFromDeg,
    },
    event: {
      ...sample,
      ...alert,
      event,
      sound,
      limit: limits[level],
      previous: state.last,
    },
  };
}
