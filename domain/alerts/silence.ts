import type { AlertEvent, CloseReason } from "./alertEvent";
import type { Evaluation, EvaluatorState } from "./evaluator";

function createSilenceEvent(
  { startedAt, lastSeenAt }: NonNullable<EvaluatorState["silence"]>,
  details: Pick<AlertEvent, "ts" | "event" | "sound" | "reason">,
): AlertEvent {
  return {
    metric: "silence",
    level: "warning",
    startedAt,
    value: lastSeenAt,
    peak: lastSeenAt,
    ...details,
  };
}

export function raiseSilence(
  state: EvaluatorState,
  ts: number,
  lastSeenAt: number,
): Evaluation {
  if (state.silence) return { state, events: [] };
  const silence = { startedAt: ts, lastSeenAt };
  return {
    state: { ...state, silence },
    events: [
      createSilenceEvent(silence, { ts, event: "opened", sound: "alarm" }),
    ],
  };
}

/** Without a `reason`, a new reading ended the silence. */
export function endSilence(
  state: EvaluatorState,
  now: number,
  reason?: CloseReason,
): Evaluation {
  const { silence } = state;
  if (!silence) return { state, events: [] };
  const ts = Math.max(now, silence.startedAt);
  return {
    state: { ...state, silence: undefined },
    events: [
      createSilenceEvent(silence, {
        ts,
        event: reason ? "closed" : "cleared",
        sound: "none",
        reason,
      }),
    ],
  };
}
