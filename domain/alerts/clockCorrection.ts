import { mapValues } from "es-toolkit";
import type { RecordEntry } from "../sync/outboxEntry";
import { getAlertId, shiftAlertTimes } from "./alert";
import type { LocalAlert } from "./alertRow";
import { INITIAL_EVALUATOR_STATE, type EvaluatorState } from "./evaluator";
import { coversEvent, type Receipt } from "./receipt";

/** Keeps open alerts and held levels, so that a lasting condition is not a new alarm. Wind shift detection restarts. */
export function shiftEvaluatorTimes(
  { metrics, silence }: EvaluatorState,
  offsetMs: number,
): EvaluatorState {
  const shiftOptional = (ts: number | undefined) =>
    ts === undefined ? undefined : ts + offsetMs;
  return {
    ...INITIAL_EVALUATOR_STATE,
    silence: silence && mapValues(silence, (ts) => ts + offsetMs),
    metrics: mapValues(
      metrics,
      (state) =>
        state && {
          ...state,
          last: state.last && { ...state.last, ts: state.last.ts + offsetMs },
          lastHeldAt: mapValues(state.lastHeldAt, shiftOptional),
          lastToneAt: shiftOptional(state.lastToneAt),
          alert: state.alert && {
            ...state.alert,
            startedAt: state.alert.startedAt + offsetMs,
            clearedAt: shiftOptional(state.alert.clearedAt),
          },
        },
    ),
  };
}

/** The alert's `receipts` keep their old times and stop counting, so the events that they cover lose their sound. */
export function shiftLocalAlert(
  alert: LocalAlert,
  offsetMs: number,
  receipts: readonly Receipt[],
): LocalAlert {
  const alertReceipts = receipts.filter(
    ({ sourceId, metric, alarmTs }) =>
      sourceId === alert.sensorId &&
      metric === alert.metric &&
      alert.events.some(({ ts }) => ts === alarmTs),
  );
  const events = alert.events.map((event) =>
    alertReceipts.some((receipt) => coversEvent(receipt, event))
      ? { ...event, sound: "none" as const }
      : event,
  );
  const shifted = shiftAlertTimes({ ...alert, events }, offsetMs);
  // The evaluator finds an alert by an id that holds `startedAt`.
  return { ...shifted, id: getAlertId(alert.sensorId, shifted) };
}

/** Completes the restamping of a receipt or a crew warning, whose times decide whether an alarm rings. */
export function correctAlarmTimes(
  original: RecordEntry["record"],
  restamped: RecordEntry["record"],
  correctionMs: number,
  now: number,
): RecordEntry["record"] {
  // An alarm dated after its own receipt was stamped by the same fast clock.
  if ("alarmTs" in restamped && restamped.alarmTs > restamped.updatedAt)
    return {
      ...restamped,
      alarmTs: restamped.alarmTs + Math.min(0, correctionMs),
    };
  // The clock may have changed before or after the save. The later time keeps a fresh warning from expiring.
  if (
    "durationMs" in original &&
    "durationMs" in restamped &&
    original.createdAt <= now
  )
    return {
      ...restamped,
      createdAt: Math.max(original.createdAt, restamped.createdAt),
    };
  return restamped;
}
