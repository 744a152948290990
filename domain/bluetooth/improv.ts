import { chunk, sum, uniqBy } from "es-toolkit";
import type { CharacteristicAddress } from "./gatt";

const createUuid = (index: number) =>
  `00467768-6228-2272-4663-27747826800${index}`;
const createAddress = (index: number): CharacteristicAddress => ({
  serviceUuid: createUuid(0),
  uuid: createUuid(index),
});

export const IMPROV = {
  state: createAddress(1),
  error: createAddress(2),
  command: createAddress(3),
  result: createAddress(4),
  capabilities: createAddress(5),
};

export const IMPROV_STATE = {
  needsAuthorization: 1,
  authorized: 2,
  provisioning: 3,
  provisioned: 4,
};
export const IMPROV_ERROR = {
  none: 0,
  badPacket: 1,
  unknownCommand: 2,
  cannotConnect: 3,
  notAuthorized: 4,
};
export const IMPROV_COMMAND = { setWifi: 1, scanNetworks: 4 };
export const IMPROV_SCAN_CAPABILITY = 0b100;

const MAX_DATA_LENGTH = 255;
const HEADER_LENGTH = 2;

interface ImprovFrame {
  command: number;
  strings: string[];
}

const computeChecksum = (bytes: Iterable<number>) => sum([...bytes]) & 0xff;

export function encodeImprovFrame({
  command,
  strings,
}: ImprovFrame): Uint8Array {
  const data = strings.flatMap((text) => {
    const bytes = new TextEncoder().encode(text);
    return [bytes.length, ...bytes];
  });
  if (data.length > MAX_DATA_LENGTH)
    throw new RangeError(
      `Improv data length ${data.length} exceeds ${MAX_DATA_LENGTH}`,
    );
  const body = [command, data.length, ...data];
  return Uint8Array.from([...body, computeChecksum(body)]);
}

export function decodeImprovFrame(
  bytes: Uint8Array,
): ImprovFrame | { rejection: "incomplete" | "checksum" | "length" } {
  const [command = 0, dataLength = 0] = bytes;
  const checksumIndex = HEADER_LENGTH + dataLength;
  if (bytes.length <= checksumIndex) return { rejection: "incomplete" };
  if (
    bytes[checksumIndex] !== computeChecksum(bytes.subarray(0, checksumIndex))
  )
    return { rejection: "checksum" };

  const strings: string[] = [];
  let remaining = bytes.subarray(HEADER_LENGTH, checksumIndex);
  while (remaining.length > 0) {
    const end = 1 + (remaining[0] ?? 0);
    if (end > remaining.length) return { rejection: "length" };
    strings.push(new TextDecoder().decode(remaining.subarray(1, end)));
    remaining = remaining.subarray(end);
  }
  return { command, strings };
}

export interface WifiNetwork {
  ssid: string;
  rssi: number;
  isOpen: boolean;
}

/** One entry for each name, strongest first. */
export function parseNetworkList(strings: string[]): WifiNetwork[] {
  const networks = chunk(strings, 3)
    .map(([ssid = "", rssi, security]) => ({
      ssid,
      rssi: Number(rssi),
      isOpen: security === "NO",
    }))
    .filter(({ ssid }) => ssid !== "")
    .sort((first, second) => second.rssi - first.rssi);
  return uniqBy(networks, ({ ssid }) => ssid);
}
