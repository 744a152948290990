import { endSilence, raiseSilence } from "@/domain/alerts/silence";
import { combineUnsubscribes } from "@/domain/emitter";
import { logError } from "@/domain/errors";
import type { Sensor } from "@/domain/sensors/sensor";
import {
  getLiveTimeoutMs,
  isPackedUp,
  OFFLINE_AFTER_MS,
  SAME_SAMPLE_TOLERANCE_MS,
} from "@/domain/sensors/sensorStatus";
import { SECOND_MS } from "@/domain/time";
import { announceOutage } from "../alerts/announceOutage";
import { selectIsForeground, selectNow } from "../device/deviceSlice";
import { selectActiveOrgId } from "../org/orgSelectors";
import {
  selectLinks,
  selectPairings,
  selectSensorLink,
} from "../radio/radioSlice";
import type { OrgContext } from "../runtime/context";
import type { MonitorState } from "./MonitorState";
import { selectActivePairings, selectSensor } from "./sensorSelectors";

/** Long enough for a dropped link to reconnect by itself. */
const RECONNECT_GRACE_MS = 10 * SECOND_MS;

const RESTART_GRACE_MS = 30 * SECOND_MS;

const getPausedNoticeId = (sensorId: string) => `paused-${sensorId}`;

/** Raises a warning when a sensor that was live on this phone stops unasked. */
export function startSilenceDetector(
  { services, serverClock, getState, observe }: OrgContext,
  monitorState: MonitorState,
) {
  const startedAt = serverClock.getTime();
  const liveSensorIds = new Set<string>();
  /** Heard shortly before the app restarted, and not yet since. */
  const resumingSensorIds = new Set(
    monitorState
      .listSensors()
      .filter(({ lastSeenAt }) => startedAt - lastSeenAt < OFFLINE_AFTER_MS)
      .map(({ id }) => id),
  );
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
    if (now - startedAt >= RESTART_GRACE_MS) {
      resumingSensorIds.forEach((sensorId) => liveSensorIds.add(sensorId));
      resumingSensorIds.clear();
    }
    for (const sensor of listLiveSensors()) {
      const monitored = monitorState.getSensor(sensor);
      const { lastSeenAt } = monitored;
      if (Math.abs(now - lastSeenAt) < getTimeoutMs(sensor)) continue;
      liveSensorIds.delete(sensor.id);
      const isHeardByServer =
        (sensor.lastSeenAt ?? 0) > lastSeenAt + SAME_SAMPLE_TOLERANCE_MS;
      if (!isHeardByServer && !isPackedUp(sensor, lastSeenAt))
        monitorState.applyEvaluation(
          monitored,
          raiseSilence(monitored.evaluator, now, lastSeenAt),
        );
    }
  }

  function releaseDisconnectedSensors(pairings: { sensorId: string }[]) {
    for (const monitored of monitorState.listSensors()) {
      if (pairings.some(({ sensorId }) => sensorId === monitored.id)) continue;
      resumingSensorIds.delete(monitored.id);
      const wasLive = liveSensorIds.delete(monitored.id);
      // A deliberate release on this phone disables the pairing first.
      const wasRemoved =
        selectPairings(getState())[monitored.id]?.isEnabled &&
        selectActiveOrgId(getState()) === monitored.orgId;
      if (wasLive && wasRemoved)
        announceOutage(services, {
          id: `removed-${monitored.id}`,
          title: `${monitored.name} was removed`,
          body: "This phone no longer sounds its alarms.",
        });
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

  function cancelPausedNotices() {
    for (const { id } of monitorState.listSensors())
      services.notifier.cancel(getPausedNoticeId(id)).catch(logError);
  }

  function announcePausedSensors() {
    for (const { id, name } of listLiveSensors()) {
      if (selectSensorLink(getState(), id)?.streamsWhenLocked) continue;
      liveSensorIds.delete(id);
      services.notifier
        .post({
          id: getPausedNoticeId(id),
          title: `${name} is not being watched`,
          body: "This sensor streams only while Flankvane is on screen.",
          sound: "tone",
        })
        .catch(logError);
    }
  }

  return {
    markLive(sensorId: string) {
      resumingSensorIds.delete(sensorId);
      if (
        selectIsForeground(getState()) ||
        selectSensorLink(getState(), sensorId)?.streamsWhenLocked
      )
        liveSensorIds.add(sensorId);
    },
    stop: combineUnsubscribes([
      observe(selectActivePairings, releaseDisconnectedSensors),
      observe(selectIsForeground, (isForeground) =>
        isForeground ? cancelPausedNotices() : announcePausedSensors(),
      ),
      observe(selectNow, raiseOverdueSilences),
      observe(selectLinks, raiseOverdueSilences),
    ]),
  };
}
