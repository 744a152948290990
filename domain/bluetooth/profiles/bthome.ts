import { range } from "es-toolkit";
import type { ReadingField } from "../../readings/reading";
import { SECOND_MS } from "../../time";
import { createDataView, expandUuid } from "../gatt";
import { rejectPacket, type Packet, type SensorProfile } from "./sensorProfile";

export const BTHOME_SERVICE_UUID = expandUuid("fcd2");

const SUPPORTED_VERSION = 2;
const PACKET_ID = 0x00;
const COMMAND = 0x3b;
const TEXT = 0x53;
const RAW = 0x54;

/** Objects carry no length, so skipping one needs this table. */
// prettier-ignore
const OBJECT_IDS_BY_LENGTH: [length: number, objectIds: number[]][] = [
  [1, [0x00, 0x01, 0x09, 0x0f, 0x10, 0x11, ...range(0x15, 0x30), 0x3a, 0x46,
       0x57, 0x58, 0x59, 0x60, 0x64, 0x65]],
  [2, [0x02, 0x03, 0x06, 0x07, 0x08, 0x0c, 0x0d, 0x0e, 0x12, 0x13, 0x14, 0x3c,
       0x3d, 0x3f, 0x40, 0x41, 0x43, 0x44, 0x45, 0x47, 0x48, 0x49, 0x4a, 0x51,
       0x52, 0x56, 0x5a, 0x5d, 0x5e, 0x5f, 0x61, 0xf0]],
  [3, [0x04, 0x05, 0x0a, 0x0b, 0x42, 0x4b, 0xf2]],
  [4, [0x3e, 0x4c, 0x4d, 0x4e, 0x4f, 0x50, 0x55, 0x5b, 0x5c, 0x62, 0x63, 0xf1]],
];

const MEASUREMENTS: Record<number, [ReadingField, (view: DataView) => number]> =
  {
    0x01: ["batteryPct", (view) => view.getUint8(0)],
    0x02: ["tempC", (view) => view.getInt16(0, true) / 100],
    0x45: ["tempC", (view) => view.getInt16(0, true) / 10],
    0x57: ["tempC", (view) => view.getInt8(0)],
    0x58: ["tempC", (view) => view.getInt8(0) * 0.35],
    0x03: ["rhPct", (view) => view.getUint16(0, true) / 100],
    0x2e: ["rhPct", (view) => view.getUint8(0)],
    0x08: ["dewPointC", (view) => view.getInt16(0, true) / 100],
    0x0d: ["pm25", (view) => view.getUint16(0, true)],
    0x0e: ["pm10", (view) => view.getUint16(0, true)],
    0x44: ["windSpeedMs", (view) => view.getUint16(0, true) / 100],
    0x5e: ["windDirDeg", (view) => view.getUint16(0, true) / 100],
  };

function getObjectLength(
  objectId: number,
  firstByte: number,
): number | undefined {
  if (objectId === COMMAND) return 2 + (firstByte & 0x1f);
  if (objectId === TEXT || objectId === RAW) return 1 + firstByte;
  return OBJECT_IDS_BY_LENGTH.find(([, objectIds]) =>
    objectIds.includes(objectId),
  )?.[0];
}

/** Stops at an unknown or truncated object and keeps what came before it. */
export function decodeBthome(bytes: Uint8Array): Packet {
  const [header] = bytes;
  if (header === undefined) return rejectPacket("length");
  if (header >> 5 !== SUPPORTED_VERSION) return rejectPacket("version");
  if (header & 1) return rejectPacket("encrypted");

  const packet: Packet = { values: {} };
  let remaining = bytes.subarray(1);
  while (remaining.length > 1) {
    const [objectId = 0, firstByte = 0] = remaining;
    const length = getObjectLength(objectId, firstByte);
    if (length === undefined || length >= remaining.length) break;

    const measurement = MEASUREMENTS[objectId];
    if (measurement) {
      const [field, read] = measurement;
      const isGust = field === "windSpeedMs" && "windSpeedMs" in packet.values;
      packet.values[isGust ? "gustMs" : field] ??= read(
        createDataView(remaining.subarray(1)),
      );
    }
    if (objectId === PACKET_ID) packet.sequence = firstByte;
    remaining = remaining.subarray(1 + length);
  }
  return packet;
}

export const bthomeProfile: SensorProfile = {
  id: "bthome",
  label: "BTHome station",
  measures: "Wind, temperature and humidity on an Ecowitt WS90",
  // A WS90 alternates wind and air packets, 8.8 s apart.
  intervalMs: 18 * SECOND_MS,
  matchesAdvertisement: ({ serviceData }) => BTHOME_SERVICE_UUID in serviceData,
  decodeAdvertisement: ({ serviceData }) =>
    decodeBthome(serviceData[BTHOME_SERVICE_UUID] ?? new Uint8Array()),
};
