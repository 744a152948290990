import type { MonitoredSensor } from "@/database/storedSchemas";
import type { CloseReason } from "@/domain/alerts/alertEvent";
import {
  closeAllAlerts,
  closeDisabledAlerts,
} from "@/domain/alerts/closeAlerts";
import type { Sensor } from "@/domain/sensors/sensor";
import { getLiveTimeoutMs, isPackedUp } from "@/domain/sensors/sensorStatus";
import type { Unsubscribe } from "@/domain/types";
import type { OrgContext } from "../runtime/context";
import type { MonitorState } from "./MonitorState";
import { selectSensorDocuments, selectThresholds } from "./sensorSelectors";

function findCloseReason(
  { lastSeenAt: localSeenAt }: MonitoredSensor,
  sensor: Sensor | undefined,
): CloseReason | undefined {
  if (!sensor) return "sensorRemoved";

  if (isPackedUp(sensor, localSeenAt)) return "packedUp";
  // This phone no longer hears the sensor and the server does, so the server's alert is the current one.
  return (sensor.lastSeenAt ?? 0) - localSeenAt >
    getLiveTimeoutMs(sensor.profileId)
    ? "handedOver"
    : undefined;
}

/** Closes this phone's alerts when something other than a reading ends them. */
export function startAlertClosing(
  { serverClock, getState, observe }: OrgContext,
  monitorState: MonitorState,
): Unsubscribe {
  return observe(selectSensorDocuments, ({ sensors }) => {
    const now = serverClock.getTime();
    for (const monitored of monitorState.listSensors()) {
      const reason = findCloseReason(monitored, sensors[monitored.id]);
      const evaluation = reason
        ? closeAllAlerts(monitored.evaluator, now, reason)
        : closeDisabledAlerts(
            monitored.evaluator,
            selectThresholds(getState(), monitored.id),
            now,
          );
      if (evaluation.events.length > 0)
        monitorState.applyEvaluation(monitored, evaluation);
      if (reason === "sensorRemoved") monitorState.removeSensor(monitored.id);
    }
  });
}
