import { omitBy } from "es-toolkit";
import { shiftAlertTimes } from "@/domain/alerts/alert";
import { closeAllAlerts } from "@/domain/alerts/closeAlerts";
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
import { getEvaluatorConfig, type Sensor } from "@/domain/sensors/sensor";
import { SECOND_MS } from "@/domain/time";
import { selectLocalAlertsById } from "../alerts/localAlertsSlice";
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
const MAX_CLOCK_STEP_BACK_MS = 10 * SECOND_MS;

/** Evaluates Bluetooth values inside the radio's callback, with no timer or render in between. */
export function startSensorMonitor(
  context: OrgContext,
  monitorState: MonitorState,
  relay: Relay,
) {
  const { serverClock, getState } = context;
  const silenceDetector = startSilenceDetector(context, monitorState);
  const stampers = new Map<string, ReturnType<typeof createBurstStamper>>();

  /** After the clock is set back, every new sample would count as old and raise nothing. */
  function restartEvaluation(sensor: Sensor, now: number) {
    const monitored = monitorState.getSensor(sensor);
    monitorState.applyEvaluation(
      monitored,
      closeAllAlerts(monitored.evaluator, now, "disconnected"),
    );
    const futureAlerts = Object.values(
      selectLocalAlertsById(getState()),
    ).filter(
      ({ sensorId, activeUntil }) =>
        sensorId === sensor.id && activeUntil > now,
    );
    monitorState.changeAlerts({
      put: futureAlerts.map((alert) =>
        shiftAlertTimes(alert, now - monitored.lastSeenAt),
      ),
    });
    monitorState.removeSensor(sensor.id);
    stampers.delete(sensor.id);
  }

  function stampValues(sensor: Sensor, values: PacketValues): number {
    const now = serverClock.getTime();
    const { lastSeenAt } = monitorState.getSensor(sensor);
    if (lastSeenAt - now > MAX_CLOCK_STEP_BACK_MS)
      restartEvaluation(sensor, now);
    const stampBurst = stampers.get(sensor.id) ?? createBurstStamper();
    stampers.set(sensor.id, stampBurst);
    return stampBurst(values, now);
  }

  function handleValues(sensorId: string, values: PacketValues) {
    const { sensors, thresholds } = selectSensorDocuments(getState());
    const sensor = sensors[sensorId];
    if (!sensor || Object.keys(values).length === 0) return;

    const ts = stampValues(sensor, values);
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

  return {
    handleValues,
    stop: combineUnsubscribes([
      silenceDetector.stop,
      startAlertClosing(context, monitorState),
      runEvery(context, SAVE_INTERVAL_MS, monitorState.save),
      monitorState.save,
    ]),
  };
}
