import type { AlertEvent, CloseReason } from "./alertEvent";
import {
  chainEvaluation,
  type Evaluation,
  type EvaluatorState,
} from "./evaluator";
import { getOpenAlert, INITIAL_METRIC_STATE } from "./metricEvaluator";
import { endSilence } from "./silence";
import {
  THRESHOLD_METRICS,
  type ThresholdMetric,
  type Thresholds,
} from "./thresholds";

function closeMetrics(
  state: EvaluatorState,
  metrics: readonly ThresholdMetric[],
  now: number,
  reason: CloseReason,
): Evaluation {
  const nextMetrics = { ...state.metrics };
  const events: AlertEvent[] = [];
  for (const metric of metrics) {
    const alert = getOpenAlert(state.metrics[metric]);
    const last = state.metrics[metric]?.last;
    if (!alert || !last) continue;
    const ts = Math.max(now, last.ts);
    // Held levels are forgotten, so the next crossing opens a new alert with a full
    // alarm. After a pack-up, readings that are still in transit only fill the history.
    nextMetrics[metric] = {
      ...INITIAL_METRIC_STATE,
      last: reason === "packedUp" ? { ...last, ts } : last,
    };
    events.push({
      ...alert,
      metric,
      ts,
      value: last.value,
      event: "closed",
      sound: "none",
      reason,
    });
  }
  return {
    state: events.length === 0 ? state : { ...state, metrics: nextMetrics },
    events,
  };
}

export function closeDisabledAlerts(
  state: EvaluatorState,
  thresholds: Thresholds,
  now: number,
): Evaluation {
  const disabledMetrics = THRESHOLD_METRICS.filter(
    (metric) => !thresholds[metric].enabled,
  );
  return closeMetrics(state, disabledMetrics, now, "thresholdDisabled");
}

export function closeAllAlerts(
  state: EvaluatorState,
  now: number,
  reason: CloseReason,
): Evaluation {
  return chainEvaluation(
    closeMetrics(state, THRESHOLD_METRICS, now, reason),
    (next) => endSilence(next, now, reason),
  );
}

export function hasOpenThresholdAlert(state: EvaluatorState): boolean {
  return THRESHOLD_METRICS.some((metric) =>
    getOpenAlert(state.metrics[metric]),
  );
}
