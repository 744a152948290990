import type { AlertMetric } from "@/domain/alerts/alertEvent";
import { getSubjectKey } from "@/domain/alerts/receipt";
import {
  type ThresholdMetric,
  METRIC_DEFINITIONS,
} from "@/domain/alerts/thresholds";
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
  selectPairedSensor,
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

/** Undefined unless the sensor is reporting `metric` now. */
export function useCurrentValue(sensorId: string, metric: ThresholdMetric) {
  const snapshot = useSensorSnapshot(sensorId);
  const shiftDeg = useWindShiftDeg(sensorId);
  const { field } = METRIC_DEFINITIONS[metric];
  if (!snapshot?.isCurrent) return undefined;
  return field ? snapshot.values[field] : shiftDeg;
}

/** Returns the name of the sensor that this phone has paired a Bluetooth device as. */
export function usePairedName(peripheralId: string) {
  return useAppSelector(
    (state) => selectPairedSensor(state, peripheralId)?.name,
  );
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
  const isRelayedByUser = useAppSelector(
    (state) => relayedBy === selectUserId(state),
  );
  return {
    pairing,
    isRelayedByUser,
    link: useAppSelector((state) => selectSensorLink(state, id)),
    radioState: useAppSelector(selectRadioState),
    hasDeviceRights: useAppSelector(selectHasDeviceRights),
    /** "your phone", or "Dana's phone". */
    relayPhoneName: useAppSelector(
      (state) =>
        relayedBy &&
        (isRelayedByUser
          ? "your phone"
          : `${selectMemberNameLookup(state)(relayedBy)}'s phone`),
    ),
    connect: () => pairing && dispatch(connectSensor(id, pairing.device)),
    disconnect: () => dispatch(releaseSensor(id, "disconnect")),
  };
}
