import { mapValues, sortBy } from "es-toolkit";
import {
  DEFAULT_THRESHOLDS,
  type SensorThresholds,
} from "@/domain/alerts/thresholds";
import { applyChanges } from "@/domain/changes";
import { canManageSensor, type Sensor } from "@/domain/sensors/sensor";
import { applySensorCommand } from "@/domain/sensors/sensorCommand";
import {
  buildSensorSnapshot,
  type SensorSnapshot,
} from "@/domain/sensors/sensorStatus";
import type { ById } from "@/domain/types";
import { selectNow } from "../device/deviceSlice";
import {
  selectActiveOrgId,
  selectHasDeviceRights,
  selectMembership,
} from "../org/orgSelectors";
import {
  selectLinks,
  selectLocalReadings,
  selectPairings,
} from "../radio/radioSlice";
import type { RootState } from "../rootReducer";
import {
  createSelector,
  memoizeByFirstArgument,
  SHALLOW_EQUAL_RESULT,
} from "../runtime/memoize";
import { selectOutboxEntries } from "../sync/syncSelectors";

/** A refused pairing stays in effect, so that its sensor keeps alarming on this phone. */
const selectUnsentCommands = createSelector(
  [selectOutboxEntries, selectActiveOrgId],
  (entries, orgId) =>
    entries
      .filter((entry) => entry.kind === "command")
      .filter(
        (entry) =>
          entry.orgId === orgId &&
          (entry.refusal === undefined || entry.command.type === "pair"),
      ),
  SHALLOW_EQUAL_RESULT,
);

function replaceItem<Item extends { id: string }>(
  items: ById<Item>,
  id: string,
  item: Item | undefined,
): ById<Item> {
  return applyChanges(items, item ? { put: [item] } : { removeIds: [id] });
}

/** The server's sensors and thresholds, with this phone's unsent commands applied. */
export const selectSensorDocuments = createSelector(
  [
    (state: RootState) => state.replica.records.sensors,
    (state: RootState) => state.replica.records.thresholds,
    selectUnsentCommands,
  ],
  (serverSensors, serverThresholds, entries) => {
    let sensors: ById<Sensor> = serverSensors;
    let thresholds: ById<SensorThresholds> = serverThresholds;
    for (const { command, userId, orgId, savedAt } of entries) {
      const id = command.sensorId;
      const result = applySensorCommand(
        { sensor: sensors[id], thresholds: thresholds[id] },
        command,
        { userId, orgId, now: savedAt },
      );
      sensors = replaceItem(sensors, id, result.sensor);
      thresholds = replaceItem(thresholds, id, result.thresholds);
    }
    return { sensors, thresholds };
  },
);

export const selectSensorsById = (state: RootState) =>
  selectSensorDocuments(state).sensors;
export const selectSensor = (state: RootState, sensorId: string) =>
  selectSensorsById(state)[sensorId];
export function selectPairedSensor(
  state: RootState,
  peripheralId: string | undefined,
): Sensor | undefined {
  const pairing = Object.values(selectPairings(state)).find(
    ({ device }) => device.peripheralId === peripheralId,
  );
  return pairing && selectSensor(state, pairing.sensorId);
}

export const selectThresholds = (state: RootState, sensorId: string) =>
  selectSensorDocuments(state).thresholds[sensorId]?.metrics ??
  DEFAULT_THRESHOLDS;

const selectSensorsByName = createSelector([selectSensorsById], (sensors) =>
  sortBy(Object.values(sensors), [({ name }) => name.toLowerCase()]),
);

export const selectOwnSensors = createSelector(
  [selectSensorsByName, selectActiveOrgId],
  (sensors, orgId) => sensors.filter((sensor) => sensor.orgId === orgId),
);

export const selectOwnSensorIds = createSelector(
  [selectOwnSensors],
  (sensors) => sensors.map(({ id }) => id),
  SHALLOW_EQUAL_RESULT,
);

export const selectPartnerSensorIds = createSelector(
  [selectSensorsByName, selectActiveOrgId],
  (sensors, orgId) =>
    sensors.filter((sensor) => sensor.orgId !== orgId).map(({ id }) => id),
  SHALLOW_EQUAL_RESULT,
);

export function selectCanManageSensor(
  state: RootState,
  sensorId: string,
): boolean {
  const sensor = selectSensor(state, sensorId);
  return (
    sensor !== undefined && canManageSensor(selectMembership(state), sensor)
  );
}

/** Readings wait for their sensor's unsent commands, so that the server judges them by the same thresholds. */
export const selectRelayableSensorIds = createSelector(
  [selectOwnSensorIds, selectUnsentCommands, selectHasDeviceRights],
  (sensorIds, entries, hasDeviceRights) =>
    sensorIds.filter(
      (id) =>
        hasDeviceRights &&
        !entries.some(({ command }) => command.sensorId === id),
    ),
  SHALLOW_EQUAL_RESULT,
);

/** The pairings that this phone should have a link for. */
export const selectActivePairings = createSelector(
  [selectPairings, selectSensorsById],
  (pairings, sensors) =>
    Object.values(pairings).filter(
      ({ sensorId, isEnabled }) => isEnabled && sensorId in sensors,
    ),
  SHALLOW_EQUAL_RESULT,
);

const buildSnapshot = memoizeByFirstArgument(buildSensorSnapshot);

export const selectSensorSnapshots = createSelector(
  [
    selectSensorsById,
    selectNow,
    selectLocalReadings,
    selectPairings,
    selectLinks,
  ],
  (sensors, now, localReadings, pairings, links): ById<SensorSnapshot> =>
    mapValues(sensors, (sensor) => {
      const pairing = pairings[sensor.id];
      const isConnected =
        pairing?.isEnabled && links[pairing.device.peripheralId]?.isConnected;
      return buildSnapshot(
        sensor,
        now,
        localReadings[sensor.id]?.latest,
        isConnected,
      );
    }),
);

export const selectSensorSnapshot = (state: RootState, sensorId: string) =>
  selectSensorSnapshots(state)[sensorId];

/** The newest wind shift in degrees; undefined while detection warms up. */
export function selectWindShiftDeg(
  state: RootState,
  sensorId: string,
): number | undefined {
  const snapshot = selectSensorSnapshot(state, sensorId);
  return snapshot?.status === "live"
    ? selectLocalReadings(state)[sensorId]?.shiftDeg
    : snapshot?.sensor.shiftDeg;
}
