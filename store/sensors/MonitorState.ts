import type { MonitoredSensor } from "@/database/storedSchemas";
import { ALERT_RETENTION_MS, applyAlertEvents } from "@/domain/alerts/alert";
import type { LocalAlert } from "@/domain/alerts/alertRow";
import {
  INITIAL_EVALUATOR_STATE,
  type Evaluation,
} from "@/domain/alerts/evaluator";
import type { Changes } from "@/domain/changes";
import { logError } from "@/domain/errors";
import type { Sensor } from "@/domain/sensors/sensor";
import {
  localAlertsChanged,
  selectLocalAlertsById,
} from "../alerts/localAlertsSlice";
import { localReadingsChanged } from "../radio/radioSlice";
import type { OrgContext } from "../runtime/context";

/** Each Bluetooth sensor's evaluator state and alerts, kept across restarts. */
export async function loadMonitorState({
  orgDatabase,
  serverClock,
  dispatch,
  getState,
}: OrgContext) {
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

  dispatch(localAlertsChanged({ put: storedAlerts.items }));
  const retainedSince = serverClock.getTime() - ALERT_RETENTION_MS;
  changeAlerts({
    removeIds: storedAlerts.items
      .filter(({ activeUntil }) => activeUntil < retainedSince)
      .map(({ id }) => id),
  });
  sensors.forEach(publishReadings);

  return {
    save,
    changeAlerts,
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
