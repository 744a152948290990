import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { noop } from "es-toolkit";
import { Platform } from "react-native";
import type { BleManager } from "react-native-ble-plx";
import type { Characteristic } from "@/domain/bluetooth/gatt";
import { SECOND_MS } from "@/domain/time";
import type { RadioConnection } from "./Radio";

const DIRECT_CONNECT_TIMEOUT_MS = 15 * SECOND_MS;
const REQUESTED_MTU = 247;

/** Without a timeout, both systems keep the request pending until the device is in range. */
async function waitForLink(
  manager: BleManager,
  peripheralId: string,
  signal: AbortSignal,
): Promise<void> {
  if (Platform.OS !== "android") {
    await manager.connectToDevice(peripheralId, {});
    return;
  }
  // Android's waiting connection scans slowly, so a direct one is tried first.
  // `refreshGatt` clears the service cache, because Improv comes and goes.
  await manager
    .connectToDevice(peripheralId, {
      timeout: DIRECT_CONNECT_TIMEOUT_MS,
      refreshGatt: "OnConnected",
    })
    .catch((error: unknown) => {
      if (signal.aborted) throw error;
      return manager.connectToDevice(peripheralId, {
        autoConnect: true,
        refreshGatt: "OnConnected",
      });
    });
}

async function discoverCharacteristics(
  manager: BleManager,
  peripheralId: string,
): Promise<Characteristic[]> {
  // A device that refuses the larger MTU still works with short packets.
  await manager.requestMTUForDevice(peripheralId, REQUESTED_MTU).catch(noop);
  await manager.discoverAllServicesAndCharacteristicsForDevice(peripheralId);
  const services = await manager.servicesForDevice(peripheralId);
  const characteristics = await Promise.all(
    services.map(({ uuid }) =>
      manager.characteristicsForDevice(peripheralId, uuid),
    ),
  );
  return characteristics
    .flat()
    .map(({ serviceUUID, uuid, isReadable, isNotifiable, isIndicatable }) => ({
      serviceUuid: serviceUUID.toLowerCase(),
      uuid: uuid.toLowerCase(),
      canRead: isReadable,
      canNotify: isNotifiable || isIndicatable,
    }));
}

export async function openBlePlxConnection(
  manager: BleManager,
  peripheralId: string,
  signal: AbortSignal,
): Promise<RadioConnection> {
  const subscriptions = new Set<{ remove: () => void }>();
  let markClosed = noop;
  const closed = new Promise<void>((resolve) => (markClosed = resolve));

  function releaseResources() {
    signal.removeEventListener("abort", disconnect);
    subscriptions.forEach((subscription) => subscription.remove());
    subscriptions.clear();
    markClosed();
  }
  function disconnect() {
    releaseResources();
    // Rejects when the device is already disconnected.
    manager.cancelDeviceConnection(peripheralId).catch(noop);
  }

  signal.addEventListener("abort", disconnect);
  try {
    await waitForLink(manager, peripheralId, signal);
    // Subscribed after connecting, because a failed attempt also fires it.
    subscriptions.add(
      manager.onDeviceDisconnected(peripheralId, releaseResources),
    );
    const characteristics = await discoverCharacteristics(
      manager,
      peripheralId,
    );
    if (signal.aborted)
      throw new Error(`Connection to ${peripheralId} was aborted`);

    return {
      characteristics,
      closed,
      async read({ serviceUuid, uuid }) {
        const { value } = await manager.readCharacteristicForDevice(
          peripheralId,
          serviceUuid,
          uuid,
        );
        return fromBase64(value ?? "");
      },
      async write({ serviceUuid, uuid }, bytes) {
        await manager.writeCharacteristicWithResponseForDevice(
          peripheralId,
          serviceUuid,
          uuid,
          toBase64(bytes),
        );
      },
      monitor({ serviceUuid, uuid }, listener) {
        // An error ends this monitor alone. Its value then ages and is polled or reported missing.
        const subscription = manager.monitorCharacteristicForDevice(
          peripheralId,
          serviceUuid,
          uuid,
          (_error, characteristic) => {
            if (characteristic?.value)
              listener(fromBase64(characteristic.value));
          },
        );
        subscriptions.add(subscription);
        return () => {
          if (subscriptions.delete(subscription)) subscription.remove();
        };
      },
    };
  } catch (error) {
    // After an abort the link is already cancelled, and may belong to a newer attempt.
    if (signal.aborted) releaseResources();
    else disconnect();
    throw error;
  }
}
