import { omitBy } from "es-toolkit";
import {
  chainEvaluation,
  evaluateReading,
  listPinnedReadings,
} from "@/domain/alerts/evaluator";
import { endSilence } from "@/domain/alerts/silence";
import { createBurstStamper } from "@/domain/bluetooth/burstStamper";
import type { PacketValues } from "@/domain/bluetooth/profiles/sensorProfile";
import { combineUnsubscribes } from "@/domain/emitter";
import { mergeLatestValues } from "@/domain/readings/latestValues";
import {
  applyNorthOffset,
  hasWeatherValue,
  sanitizeReading,
} from "@/domain/readings/reading";
import { getEvaluatorConfig } from "@/domain/sensors/sensor";
import { SECOND_MS } from "@/domain/time";
import { selectNow } from "../device/deviceSlice";
import { advanceClock } from "../device/startDeviceTracking";
import type { OrgContext } from "../runtime/context";
import { runEvery } from "../runtime/observe";
import type { MonitorState } from "./MonitorState";
import type { Relay } from "./Relay";
import { selectSensorDocuments } from "./sensorSelectors";
import { startSilenceDetector } from "./SilenceDetector";
import { startAlertClosing } from "./startAlertClosing";

const SAVE_INTERVAL_MS = 10 * SECOND_MS;
const MAX_TICK_DELAY_MS = 1.5 * SECOND_MS;

/** Evaluates Bluetooth values inside the radio's callback, with no timer or render in between. */
export function startSensorMonitor(
  context: OrgContext,
  monitorState: MonitorState,
  relay: Relay,
) {
  const { serverClock, getState } = context;
  const silenceDetector = startSilenceDetector(context, monitorState);
  const stampers = new Map<string, ReturnType<typeof createBurstStamper>>();

  function rewindSensors() {
    for (const sensorId of monitorState.rewindSensors())
      stampers.delete(sensorId);
  }

  function stampValues(sensorId: string, values: PacketValues): number {
    const stampBurst = stampers.get(sensorId) ?? createBurstStamper();
    stampers.set(sensorId, stampBurst);
    return stampBurst(values, serverClock.getTime());
  }

  function handleValues(sensorId: string, values: PacketValues) {
    const { sensors, thresholds } = selectSensorDocuments(getState());
    const sensor = sensors[sensorId];
    if (!sensor || Object.keys(values).length === 0) return;

    const ts = stampValues(sensorId, values);
    const rawReading = sanitizeReading(ts, values) ?? { ts };
    const reading = applyNorthOffset(rawReading, sensor.northOffsetDeg);
    const monitored = monitorState.getSensor(sensor);
    let evaluation = evaluateReading(
      monitored.evaluator,
      reading,
      getEvaluatorConfig(sensor, thresholds[sensorId]),
    );
    if (hasWeatherValue(reading)) {
      evaluation = chainEvaluation(evaluation, (state) =>
        endSilence(state, ts),
      );
      monitored.lastSeenAt = ts;
      silenceDetector.markLive(sensorId);
    }
    // A field that arrives as unknown or impossible loses its previous value at once.
    const latest = mergeLatestValues(
      omitBy(monitored.latest, (_value, field) => field in values),
      reading,
    );
    monitorState.applyEvaluation({ ...monitored, latest }, evaluation);

    relay.enqueue(
      sensorId,
      [
        // The server applies the north offset, which may have changed while this phone was offline.
        { ...rawReading, source: "ble" },
        ...listPinnedReadings(evaluation.events, "ble"),
      ],
      evaluation.events.length > 0,
    );
    if (Math.abs(ts - selectNow(getState())) > MAX_TICK_DELAY_MS)
      advanceClock(context);
  }

  // The server may have corrected the clock since `monitorState` was loaded.
  rewindSensors();
  return {
    handleValues,
    stop: combineUnsubscribes([
      silenceDetector.stop,
      serverClock.subscribeToCorrections(rewindSensors),
      startAlertClosing(context, monitorState),
      runEvery(context, SAVE_INTERVAL_MS, monitorState.save),
      monitorState.save,
    ]),
  };
}
