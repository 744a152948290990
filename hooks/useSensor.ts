import type { AlertMetric } from "@/domain/alerts/alertEvent";
import { getSubjectKey } from "@/domain/alerts/receipt";
import type { Sensor } from "@/domain/sensors/sensor";
import type { SensorChanges } from "@/domain/sensors/sensorCommand";
import {
  selectLevelsBySensor,
  selectLevelsBySubject,
} from "@/store/alerts/alertSelectors";
import {
  selectHasDeviceRights,
  selectIsAdmin,
  selectMemberNameLookup,
  selectOrg,
  selectPartnerNames,
} from "@/store/org/orgSelectors";
import { connectSensor, releaseSensor } from "@/store/radio/pairingThunks";
import {
  selectPairings,
  selectRadioState,
  selectSensorLink,
} from "@/store/radio/radioSlice";
import {
  selectCanManageSensor,
  selectSensorSnapshot,
  selectThresholds,
  selectWindShiftDeg,
} from "@/store/sensors/sensorSelectors";
import { editSensor } from "@/store/sensors/sensorThunks";
import { selectUserId } from "@/store/session/sessionSlice";
import { useAppDispatch, useAppSelector } from "./useAppStore";

export function useSensorSnapshot(sensorId: string) {
  return useAppSelector((state) => selectSensorSnapshot(state, sensorId));
}

/** The open alert level of one metric, or the highest of the whole sensor. */
export function useAlertLevel(sensorId: string, metric?: AlertMetric) {
  return useAppSelector((state) =>
    metric
      ? selectLevelsBySubject(state)[getSubjectKey(sensorId, metric)]
      : selectLevelsBySensor(state)[sensorId],
  );
}

export function useThresholds(sensorId: string) {
  return useAppSelector((state) => selectThresholds(state, sensorId));
}

export function useWindShiftDeg(sensorId: string) {
  return useAppSelector((state) => selectWindShiftDeg(state, sensorId));
}

/** Undefined for the user's own organisation. */
export function usePartnerName(orgId: string | undefined) {
  return useAppSelector((state) => selectPartnerNames(state)[orgId ?? ""]);
}

export function useSensorManagement(sensorId: string) {
  const dispatch = useAppDispatch();
  return {
    canManage: useAppSelector((state) =>
      selectCanManageSensor(state, sensorId),
    ),
    isAdmin: useAppSelector(selectIsAdmin),
    publicLink: useAppSelector(
      (state) => selectOrg(state)?.publicLinks[sensorId],
    ),
    updateSensor: (changes: SensorChanges) =>
      dispatch(editSensor(sensorId, changes)),
    packUpSensor: () => dispatch(releaseSensor(sensorId, "packUp")),
    removeSensor: () => dispatch(releaseSensor(sensorId, "remove")),
  };
}

export function useSensorConnection(sensor: Sensor) {
  const { id } = sensor;
  // A partner's members have no names here.
  const relayedBy =
    usePartnerName(sensor.orgId) === undefined ? sensor.relayedBy : undefined;
  const dispatch = useAppDispatch();
  const pairing = useAppSelector((state) => selectPairings(state)[id]);
  return {
    pairing,
    link: useAppSelector((state) => selectSensorLink(state, id)),
    radioState: useAppSelector(selectRadioState),
    hasDeviceRights: useAppSelector(selectHasDeviceRights),
    /** "your phone", or "Dana's phone". */
    relayPhoneName: useAppSelector(
      (state) =>
        relayedBy &&
        (relayedBy === selectUserId(state)
          ? "your phone"
          : `${selectMemberNameLookup(state)(relayedBy)}'s phone`),
    ),
    connect: () => pairing && dispatch(connectSensor(id, pairing.device)),
    disconnect: () => dispatch(releaseSensor(id, "disconnect")),
  };
}
