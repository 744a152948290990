import { toHex } from "@exodus/bytes/hex.js";
import { SECOND_MS } from "../../time";
import { createDataView, type Advertisement } from "../gatt";
import {
  rejectPacket,
  type Packet,
  type PacketValues,
  type SensorProfile,
} from "./sensorProfile";

const COMPANY_ID_HEX = "9904";

export const RUUVI_UART = {
  serviceUuid: "6e400001-b5a3-f393-e0a9-e50e24dcca9e",
  uuid: "6e400003-b5a3-f393-e0a9-e50e24dcca9e",
};

/** Byte offsets, counted from the format byte. */
interface Layout {
  profileId: "ruuviTag" | "ruuviAir";
  sequence: [offset: number, length: number];
  /** A connected device's packets end here. */
  macOffset: number;
  /** An Air is identified by the low three MAC bytes, which both of its formats carry. */
  hardwareId: [offset: number, length: number];
  pm25Offset?: number;
  pm10Offset?: number;
}

const LAYOUTS: Record<number, Layout> = {
  0x05: {
    profileId: "ruuviTag",
    sequence: [16, 2],
    macOffset: 18,
    hardwareId: [18, 6],
  },
  0x06: {
    profileId: "ruuviAir",
    sequence: [15, 1],
    macOffset: 17,
    hardwareId: [17, 3],
    pm25Offset: 7,
  },
  0xe1: {
    profileId: "ruuviAir",
    sequence: [25, 3],
    macOffset: 34,
    hardwareId: [37, 3],
    pm25Offset: 9,
    pm10Offset: 13,
  },
};

const findLayout = (payload: Uint8Array) => LAYOUTS[payload[0] ?? 0];

/** All bits set means unknown. */
function readHex(
  payload: Uint8Array,
  offset: number,
  length: number,
): string | undefined {
  const hex = toHex(payload.subarray(offset, offset + length));
  return /^f*$/.test(hex) ? undefined : hex;
}

/** `payload` starts at the format byte. */
export function decodeRuuvi(payload: Uint8Array): Packet {
  const layout = findLayout(payload);
  if (!layout) return rejectPacket("version");
  if (payload.length < layout.macOffset) return rejectPacket("length");

  const view = createDataView(payload);
  const readScaled = (offset: number, scale: number) =>
    view.getUint16(offset) === 0xffff ? null : view.getUint16(offset) * scale;
  const values: PacketValues = {
    tempC: view.getUint16(1) === 0x8000 ? null : view.getInt16(1) * 0.005,
    rhPct: readScaled(3, 0.0025),
  };
  if (layout.pm25Offset) values.pm25 = readScaled(layout.pm25Offset, 0.1);
  if (layout.pm10Offset) values.pm10 = readScaled(layout.pm10Offset, 0.1);
  const sequenceHex = readHex(payload, ...layout.sequence);
  return {
    values,
    sequence: sequenceHex === undefined ? undefined : parseInt(sequenceHex, 16),
  };
}

function getPayload({
  manufacturerData = new Uint8Array(),
}: Advertisement): Uint8Array {
  return toHex(manufacturerData.subarray(0, 2)) === COMPANY_ID_HEX
    ? manufacturerData.subarray(2)
    : new Uint8Array();
}

function createRuuviProfile(
  details: Pick<
    SensorProfile,
    "id" | "label" | "measures" | "maxConcentration"
  >,
): SensorProfile {
  return {
    ...details,
    intervalMs: 3 * SECOND_MS,
    matchesAdvertisement: (advertisement) =>
      findLayout(getPayload(advertisement))?.profileId === details.id,
    getHardwareId(advertisement) {
      const payload = getPayload(advertisement);
      const layout = findLayout(payload);
      const mac = layout && readHex(payload, ...layout.hardwareId);
      return mac && `ruuvi/${mac}`;
    },
    decodeAdvertisement: (advertisement) =>
      decodeRuuvi(getPayload(advertisement)),
    listChannels: () => [{ ...RUUVI_UART, decode: decodeRuuvi }],
  };
}

export const ruuviTagProfile = createRuuviProfile({
  id: "ruuviTag",
  label: "RuuviTag",
  measures: "Temperature and humidity",
});

export const ruuviAirProfile = createRuuviProfile({
  id: "ruuviAir",
  label: "Ruuvi Air",
  measures: "Temperature, humidity and smoke",
  maxConcentration: 1000,
});
