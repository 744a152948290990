import { endSilence, raiseSilence } from "@/domain/alerts/silence";
import { combineUnsubscribes } from "@/domain/emitter";
import { logError } from "@/domain/errors";
import { getLastSeenAt } from "@/domain/readings/latestValues";
import type { Sensor } from "@/domain/sensors/sensor";
import { getLiveTimeoutMs, isPackedUp } from "@/domain/sensors/sensorStatus";
import { SECOND_MS } from "@/domain/time";
import { selectIsForeground, selectNow } from "../device/deviceSlice";
import { selectLinks, selectSensorLink } from "../radio/radioSlice";
import type { OrgContext } from "../runtime/context";
import type { MonitorState } from "./MonitorState";
import { selectActivePairings, selectSensor } from "./sensorSelectors";

/** Long enough for a dropped link to reconnect by itself. */
const RECONNECT_GRACE_MS = 10 * SECOND_MS;

/** Raises a warning when a sensor that was live on this phone stops unasked. */
export function startSilenceDetector(
  { services, serverClock, getState, observe }: OrgContext,
  monitorState: MonitorState,
) {
  const liveSensorIds = new Set<string>();
  const listLiveSensors = () =>
    [...liveSensorIds].flatMap(
      (sensorId) => selectSensor(getState(), sensorId) ?? [],
    );

  function getTimeoutMs(sensor: Sensor): number {
    if (selectSensorLink(getState(), sensor.id)?.isConnected)
      return getLiveTimeoutMs(sensor.profileId);
    // Off screen, the disconnect may be the last event that wakes the app.
    return selectIsForeground(getState()) ? RECONNECT_GRACE_MS : 0;
  }

  function raiseOverdueSilences() {
    const now = serverClock.getTime();
    for (const sensor of listLiveSensors()) {
      const monitored = monitorState.getSensor(sensor);
      const lastSeenAt = getLastSeenAt(monitored.latest) ?? 0;
      if (Math.abs(now - lastSeenAt) < getTimeoutMs(sensor)) continue;
      liveSensorIds.delete(sensor.id);
      const isHeardByServer = (sensor.lastSeenAt ?? 0) > lastSeenAt;
      if (!isHeardByServer && !isPackedUp(sensor, lastSeenAt))
        monitorState.applyEvaluation(
          monitored,
          raiseSilence(monitored.evaluator, now, lastSeenAt || now),
        );
    }
  }

  function releaseDisconnectedSensors(pairings: { sensorId: string }[]) {
    for (const monitored of monitorState.listSensors()) {
      if (pairings.some(({ sensorId }) => sensorId === monitored.id)) continue;
      liveSensorIds.delete(monitored.id);
      if (monitored.evaluator.silence)
        monitorState.applyEvaluation(
          monitored,
          endSilence(
            monitored.evaluator,
            serverClock.getTime(),
            "disconnected",
          ),
        );
    }
  }

  function listForegroundOnlySensors() {
    const isOffScreen = !selectIsForeground(getState());
    return isOffScreen
      ? listLiveSensors().filter(
          ({ id }) => !selectSensorLink(getState(), id)?.streamsWhenLocked,
        )
      : [];
  }

  function announcePausedSensors() {
    for (const { id, name } of listForegroundOnlySensors()) {
      liveSensorIds.delete(id);
      services.notifier
        .post({
          id: `paused-${id}`,
          title: `${name} is not being watched`,
          body: "This sensor streams only while Flankvane is on screen.",
          sound: "tone",
        })
        .catch(logError);
    }
  }

  return {
    markLive(sensorId: string) {
      if (
        selectIsForeground(getState()) ||
        selectSensorLink(getState(), sensorId)?.streamsWhenLocked
      )
        liveSensorIds.add(sensorId);
    },
    stop: combineUnsubscribes([
      observe(selectActivePairings, releaseDisconnectedSensors),
      observe(selectIsForeground, announcePausedSensors),
      observe(selectNow, raiseOverdueSilences),
      observe(selectLinks, raiseOverdueSilences),
    ]),
  };
}
