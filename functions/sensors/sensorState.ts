import {
  closeAllAlerts,
  closeDisabledAlerts,
  hasOpenThresholdAlert,
} from "@/domain/alerts/closeAlerts";
import {
  type Evaluation,
  chainEvaluation,
  type EvaluatorState,
} from "@/domain/alerts/evaluator";
import { endSilence } from "@/domain/alerts/silence";
import { DEFAULT_THRESHOLDS } from "@/domain/alerts/thresholds";
import type { Sensor } from "@/domain/sensors/sensor";
import {
  type SensorDocuments,
  type SensorCommand,
  type CommandContext,
  applySensorCommand,
} from "@/domain/sensors/sensorCommand";
import {
  isPackedUp,
  OFFLINE_AFTER_MS,
  STALE_AFTER_MS,
} from "@/domain/sensors/sensorStatus";
import type { Records } from "@/domain/sync/collections";
import type { SensorMonitor } from "../collections";

/** Everything that the server knows of one sensor. */
export interface SensorState extends SensorDocuments {
  monitor: SensorMonitor;
  /** Starts with no events. */
  evaluation: Evaluation;
  /** Those of the requested history buckets that exist. */
  buckets: Records["readings"][];
}

/** False for a sensor that was set up for Wi-Fi once, and is now carried out of its network's range. */
function hasWifiFeed(
  { lastSeenAt = 0 }: Sensor,
  { wifiSeenAt = -Infinity }: SensorMonitor,
): boolean {
  return lastSeenAt - wifiSeenAt <= OFFLINE_AFTER_MS;
}

export function applyCommandToState(
  state: SensorState,
  command: SensorCommand,
  context: CommandContext,
): Partial<SensorState> {
  if (command.type !== "disconnect") {
    const { sensor, thresholds } = applySensorCommand(state, command, context);
    return { sensor, thresholds };
  }
  const { sensor, monitor, evaluation } = state;
  const wasOnlyFeed =
    sensor?.relayedBy === context.userId && !hasWifiFeed(sensor, monitor);
  return {
    monitor: {
      ...monitor,
      disconnectedAt: {
        ...monitor.disconnectedAt,
        [context.userId]: command.ts,
      },
    },
    evaluation: wasOnlyFeed
      ? endSilence(evaluation.state, context.now, "disconnected")
      : evaluation,
  };
}

function closeEndedAlerts(
  { sensor, thresholds, evaluation }: SensorState,
  now: number,
): Evaluation {
  return chainEvaluation(evaluation, (state) => {
    if (!sensor) return closeAllAlerts(state, now, "sensorRemoved");
    if (isPackedUp(sensor, sensor.lastSeenAt))
      return closeAllAlerts(state, sensor.packedUpAt ?? now, "packedUp");
    return closeDisabledAlerts(
      state,
      thresholds?.metrics ?? DEFAULT_THRESHOLDS,
      now,
    );
  });
}

/** A relaying phone that merely leaves coverage raises nothing, unless an alert is open. */
function getSilenceDueAt(
  sensor: Sensor,
  monitor: SensorMonitor,
  evaluator: EvaluatorState,
): number | undefined {
  const { lastSeenAt, relayedBy = "" } = sensor;
  if (
    lastSeenAt === undefined ||
    evaluator.silence ||
    isPackedUp(sensor, lastSeenAt)
  )
    return undefined;
  const wasDisconnected =
    (monitor.disconnectedAt?.[relayedBy] ?? 0) >= lastSeenAt;
  if (hasOpenThresholdAlert(evaluator) && !wasDisconnected)
    return lastSeenAt + STALE_AFTER_MS;
  return hasWifiFeed(sensor, monitor)
    ? lastSeenAt + OFFLINE_AFTER_MS
    : undefined;
}

/** Applies what follows from any change: ended alerts close, and the silence deadline moves. */
export function finalizeSensorState(
  state: SensorState,
  now: number,
): SensorState {
  const evaluation = closeEndedAlerts(state, now);
  const silenceDueAt =
    state.sensor &&
    getSilenceDueAt(state.sensor, state.monitor, evaluation.state);
  return { ...state, evaluation, monitor: { ...state.monitor, silenceDueAt } };
}
