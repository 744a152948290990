import {
  identifyDevice,
  type SensorDevice,
} from "@/domain/bluetooth/profiles/registry";
import { logError, UserFacingError } from "@/domain/errors";
import type { LatLon } from "@/domain/geo/position";
import { deriveSensorId, type Sensor } from "@/domain/sensors/sensor";
import type { Unsubscribe } from "@/domain/types";
import { setWatchMode } from "../device/deviceThunks";
import { selectActiveOrgId } from "../org/orgSelectors";
import type { RootState } from "../rootReducer";
import type { AppThunk } from "../runtime/context";
import {
  selectActivePairings,
  selectPairedSensor,
  selectSensorsById,
} from "../sensors/sensorSelectors";
import { queueSensorCommand } from "../sensors/sensorThunks";
import {
  pairingSaved,
  selectCandidate,
  selectCandidateLink,
  selectPairings,
} from "./radioSlice";

export interface ScanResult {
  device: SensorDevice;
  rssi: number;
}

export const scanForSensors =
  (
    onResult: (result: ScanResult) => void,
    onError: (error: unknown) => void,
  ): AppThunk<Unsubscribe> =>
  (_dispatch, _getState, { services, session }) => {
    const { links } = session.requireOrg();
    links.trackRadioState();
    services.radio.requestPermission().catch(onError);
    return links.scanner.subscribe((advertisement) => {
      const device = identifyDevice(advertisement);
      if (device) onResult({ device, rssi: advertisement.rssi });
    }, onError);
  };

/** The organisation's sensor that the device on the pairing screen already is, if any. */
export function selectCandidateSensor(state: RootState): Sensor | undefined {
  const hardwareId = selectCandidateLink(state)?.hardwareId;
  const paired = selectPairedSensor(
    state,
    selectCandidate(state)?.peripheralId,
  );
  return Object.values(selectSensorsById(state)).find(
    (sensor) =>
      sensor.orgId === selectActiveOrgId(state) &&
      (sensor.hardwareId === hardwareId || sensor === paired),
  );
}

/** A connected sensor is expected to alarm from a pocket, so this also starts watch mode. */
export const connectSensor =
  (sensorId: string, device: SensorDevice): AppThunk<void> =>
  (dispatch) => {
    dispatch(pairingSaved({ sensorId, device, isEnabled: true }));
    dispatch(setWatchMode(true)).catch(logError);
  };

/** Resolves with the new sensor's id. */
export const pairNewSensor =
  (name: string, { lat, lon }: LatLon): AppThunk<Promise<string>> =>
  async (dispatch, getState, { services, session }) => {
    const device = selectCandidate(getState());
    const link = selectCandidateLink(getState());
    if (!device || !link?.isConnected)
      throw new UserFacingError(
        "The sensor is not connected. Move closer to it and try again.",
      );

    const hardwareId =
      link.hardwareId ?? `unidentified/${services.device.createUuid()}`;
    const sensorId = deriveSensorId(
      session.requireOrg().context.orgId,
      hardwareId,
    );
    const sensor = {
      hardwareId,
      name,
      lat,
      lon,
      profileId: device.profileId,
      firmware: link.firmware ?? "",
    };
    await dispatch(queueSensorCommand({ type: "pair", sensorId, sensor }));
    dispatch(connectSensor(sensorId, device));
    return sensorId;
  };

/** Ends this phone's link on purpose, so that no silence alert follows. */
export const releaseSensor =
  (sensorId: string, type: "disconnect" | "packUp" | "remove"): AppThunk =>
  async (dispatch, getState, { serverClock }) => {
    const pairing = selectPairings(getState())[sensorId];
    if (pairing?.isEnabled) {
      dispatch(pairingSaved({ ...pairing, isEnabled: false }));
      if (selectActivePairings(getState()).length === 0)
        await dispatch(setWatchMode(false));
    }
    await dispatch(
      queueSensorCommand(
        type === "remove"
          ? { type, sensorId }
          : { type, sensorId, ts: serverClock.getTime() },
      ),
    );
  };
