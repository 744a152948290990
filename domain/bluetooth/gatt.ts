export interface CharacteristicAddress {
  serviceUuid: string;
  uuid: string;
}

export interface Characteristic extends CharacteristicAddress {
  canRead: boolean;
  canNotify: boolean;
}

/** All UUIDs are 128-bit and lower case. */
export interface Advertisement {
  /** A MAC address on Android and a per-phone UUID on iOS, so it is never shared. */
  peripheralId: string;
  name: string | undefined;
  rssi: number;
  isConnectable: boolean;
  serviceUuids: string[];
  /** Starts with the two-byte company id. */
  manufacturerData: Uint8Array | undefined;
  serviceData: Record<string, Uint8Array>;
}

export type RadioState = "unknown" | "ready" | "off" | "denied" | "unsupported";

export function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

export function createStandardAddress(
  shortServiceUuid: string,
  shortUuid: string,
): CharacteristicAddress {
  return {
    serviceUuid: expandUuid(shortServiceUuid),
    uuid: expandUuid(shortUuid),
  };
}

export function findCharacteristic<Found extends CharacteristicAddress>(
  characteristics: readonly Found[],
  address: CharacteristicAddress,
): Found | undefined {
  return characteristics.find(
    ({ serviceUuid, uuid }) =>
      serviceUuid === address.serviceUuid && uuid === address.uuid,
  );
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
