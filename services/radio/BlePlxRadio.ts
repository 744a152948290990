import { fromBase64 } from "@exodus/bytes/base64.js";
import { mapKeys, mapValues, noop, once } from "es-toolkit";
import { AppState, Linking, Platform } from "react-native";
import {
  BleErrorCode,
  BleManager,
  ScanMode,
  type BleError,
  type Device,
  type State,
} from "react-native-ble-plx";
import type { Advertisement, RadioState } from "@/domain/bluetooth/gatt";
import { createEmitter } from "@/domain/emitter";
import { logError, UserFacingError } from "@/domain/errors";
import {
  hasAndroidPermissions,
  requestAndroidPermissions,
} from "./androidPermissions";
import { openBlePlxConnection } from "./BlePlxConnection";
import type { Radio } from "./Radio";

const RADIO_STATES: Record<`${State}`, RadioState> = {
  Unknown: "unknown",
  // Android reports this while Bluetooth is being switched off or on.
  Resetting: "off",
  Unsupported: "unsupported",
  Unauthorized: "denied",
  PoweredOff: "off",
  PoweredOn: "ready",
};

function toAdvertisement(device: Device): Advertisement {
  return {
    peripheralId: device.id,
    name: device.localName ?? device.name ?? undefined,
    rssi: device.rssi ?? -100,
    isConnectable: device.isConnectable ?? true,
    serviceUuids: device.serviceUUIDs?.map((uuid) => uuid.toLowerCase()) ?? [],
    manufacturerData: device.manufacturerData
      ? fromBase64(device.manufacturerData)
      : undefined,
    serviceData: mapValues(
      mapKeys(device.serviceData ?? {}, (_data, uuid) =>
        String(uuid).toLowerCase(),
      ),
      (data) => fromBase64(data),
    ),
  };
}

function translateScanError(cause: BleError): Error {
  const message =
    cause.errorCode === BleErrorCode.LocationServicesDisabled
      ? "This phone needs Location switched on to find Bluetooth sensors."
      : "The phone could not scan. Switch Bluetooth off and on again.";
  return new UserFacingError(message, { cause });
}

export function createBlePlxRadio(): Radio {
  const states = createEmitter<RadioState>();

  // Created on first use, because creating it raises the iOS permission prompt.
  const getManager: () => BleManager = once(() => {
    // With both options iOS relaunches the app for its sensors, which then reconnect as at any start.
    const manager = new BleManager({
      restoreStateIdentifier: "flankvane-sensors",
      restoreStateFunction: noop,
    });
    manager.onStateChange(reportState);
    // A permission can change in the system's settings without any Bluetooth event.
    AppState.addEventListener("change", reportState);
    return manager;
  });

  async function readState(): Promise<RadioState> {
    const adapterState = await getManager().state();
    return (await hasAndroidPermissions())
      ? RADIO_STATES[adapterState]
      : "denied";
  }

  function reportState(): void {
    readState().then(states.emit, logError);
  }

  return {
    subscribeToState(listener) {
      const unsubscribe = states.subscribe(listener);
      reportState();
      return unsubscribe;
    },
    async requestPermission() {
      await requestAndroidPermissions();
      states.emit(await readState());
    },
    async openSettings() {
      const isAndroidSwitchedOff =
        Platform.OS === "android" && (await readState()) === "off";
      await (isAndroidSwitchedOff
        ? Linking.sendIntent("android.settings.BLUETOOTH_SETTINGS")
        : Linking.openSettings());
    },
    scan(listener, onError) {
      // One failure is reported through both the listener and the promise.
      const reportError = once((error: BleError) =>
        onError(translateScanError(error)),
      );
      // Unfiltered, because some sensors advertise no service UUID.
      getManager()
        .startDeviceScan(
          null,
          {
            allowDuplicates: true,
            legacyScan: false,
            scanMode: ScanMode.LowLatency,
          },
          (error, device) => {
            if (error) reportError(error);
            if (device) listener(toAdvertisement(device));
          },
        )
        .catch(reportError);
      return () => void getManager().stopDeviceScan().catch(logError);
    },
    connect: (peripheralId, signal) =>
      openBlePlxConnection(getManager(), peripheralId, signal),
  };
}
