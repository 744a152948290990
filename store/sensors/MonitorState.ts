import type { MonitoredSensor } from "@/database/storedSchemas";
import { ALERT_RETENTION_MS, applyAlertEvents } from "@/domain/alerts/alert";
import type { LocalAlert } from "@/domain/alerts/alertRow";
import {
  shiftEvaluatorTimes,
  shiftLocalAlert,
} from "@/domain/alerts/clockCorrection";
import {
  INITIAL_EVALUATOR_STATE,
  type Evaluation,
} from "@/domain/alerts/evaluator";
import { ALERT_MEMORY_MS } from "@/domain/alerts/metricEvaluator";
import type { Changes } from "@/domain/changes";
import { logError } from "@/domain/errors";
import type { Sensor } from "@/domain/sensors/sensor";
import { SECOND_MS } from "@/domain/time";
import {
  selectLastServerEventTs,
  selectOwnReceipts,
} from "../alerts/alertSelectors";
import {
  localAlertsChanged,
  selectLocalAlertsById,
} from "../alerts/localAlertsSlice";
import { advanceClock } from "../device/startDeviceTracking";
import { localReadingsChanged } from "../radio/radioSlice";
import type { OrgContext } from "../runtime/context";

/** A smaller lead is waited out, because a rewind restarts wind shift detection. */
const MAX_AHEAD_OF_CLOCK_MS = 10 * SECOND_MS;

/** Each Bluetooth sensor's evaluator state and alerts, kept across restarts. */
export async function loadMonitorState(context: OrgContext) {
  const { orgDatabase, serverClock, dispatch, getState } = context;
  const [storedSensors, storedAlerts] = await Promise.all([
    orgDatabase.monitoredSensors.load(),
    orgDatabase.localAlerts.load(),
  ]);
  const sensors = new Map(
    storedSensors.items.map((sensor) => [sensor.id, sensor]),
  );
  const unsavedIds = new Set<string>();

  function publishReadings({ id, latest, evaluator }: MonitoredSensor) {
    dispatch(
      localReadingsChanged({
        sensorId: id,
        latest,
        shiftDeg: evaluator.shiftDeg,
      }),
    );
  }

  /** The store comes first: a failing storage must not hold up an alarm. */
  function changeAlerts(changes: Changes<LocalAlert>) {
    dispatch(localAlertsChanged(changes));
    orgDatabase.localAlerts.write(changes).catch(logError);
  }

  function save() {
    const ids = [...unsavedIds];
    unsavedIds.clear();
    orgDatabase.monitoredSensors
      .write({
        put: ids.flatMap((id) => sensors.get(id) ?? []),
        removeIds: ids.filter((id) => !sensors.has(id)),
      })
      .catch(logError);
  }

  /** Returns false, and changes nothing, unless the sensor's times are ahead of `now`. */
  function rewindSensor(sensor: MonitoredSensor, now: number): boolean {
    const alerts = Object.values(selectLocalAlertsById(getState())).filter(
      ({ sensorId }) => sensorId === sensor.id,
    );
    const offsetMs =
      now -
      Math.max(
        sensor.lastSeenAt,
        ...alerts.map(({ events }) => events.at(-1)?.ts ?? 0),
      );
    if (offsetMs >= -MAX_AHEAD_OF_CLOCK_MS) return false;

    const rewound = {
      ...sensor,
      evaluator: shiftEvaluatorTimes(sensor.evaluator, offsetMs),
      lastSeenAt: sensor.lastSeenAt + offsetMs,
      // Their true age is unknown, so they must not show as live.
      latest: {},
    };
    sensors.set(sensor.id, rewound);
    unsavedIds.add(sensor.id);
    // An alert that the evaluator can still reopen moves with it.
    const movedSince = Math.min(now, now - offsetMs - ALERT_MEMORY_MS);
    const moved = alerts.filter(({ activeUntil }) => activeUntil >= movedSince);
    changeAlerts({
      put: moved.map((alert) =>
        shiftLocalAlert(alert, offsetMs, selectOwnReceipts(getState())),
      ),
      removeIds: moved.map(({ id }) => id),
    });
    save();
    publishReadings(rewound);
    return true;
  }

  /** After the time goes back, new samples would count as old and raise nothing. Returns the ids of the sensors that moved. */
  function rewindSensors(): string[] {
    const now = serverClock.getTime();
    return [...sensors.values()].flatMap((sensor) =>
      rewindSensor(sensor, now) ? sensor.id : [],
    );
  }

  serverClock.advanceToPastTime(selectLastServerEventTs(getState()));
  // A receipt would otherwise cover the alarms that are raised before the clock regains its time.
  for (const { alarmTs } of selectOwnReceipts(getState()))
    serverClock.advanceToPastTime(alarmTs);
  advanceClock(context);
  dispatch(localAlertsChanged({ put: storedAlerts.items }));
  rewindSensors();
  const retainedSince = serverClock.getTime() - ALERT_RETENTION_MS;
  changeAlerts({
    removeIds: storedAlerts.items
      .filter(({ activeUntil }) => activeUntil < retainedSince)
      .map(({ id }) => id),
  });
  sensors.forEach(publishReadings);

  return {
    save,
    rewindSensors,
    listSensors: () => [...sensors.values()],
    getSensor: ({ id, orgId, name }: Sensor): MonitoredSensor => ({
      evaluator: INITIAL_EVALUATOR_STATE,
      latest: {},
      lastSeenAt: 0,
      ...sensors.get(id),
      id,
      orgId,
      name,
    }),

    applyEvaluation(sensor: MonitoredSensor, { state, events }: Evaluation) {
      const updated = { ...sensor, evaluator: state };
      sensors.set(sensor.id, updated);
      unsavedIds.add(sensor.id);
      if (events.length > 0) {
        const alerts = applyAlertEvents(
          selectLocalAlertsById(getState()),
          sensor,
          events,
        );
        changeAlerts({
          put: alerts.map((alert) => ({ ...alert, isLocal: true })),
        });
        save();
      }
      publishReadings(updated);
    },

    removeSensor(sensorId: string) {
      sensors.delete(sensorId);
      unsavedIds.add(sensorId);
    },
  };
}

export type MonitorState = Awaited<ReturnType<typeof loadMonitorState>>;
