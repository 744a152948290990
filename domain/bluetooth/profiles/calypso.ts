import { SECOND_MS } from "../../time";
import { createDataView, createStandardAddress } from "../gatt";
import { rejectPacket, type Packet, type SensorProfile } from "./sensorProfile";

export const CALYPSO = {
  measurement: createStandardAddress("180d", "2a39"),
  rateHz: createStandardAddress("180d", "a002"),
};

const PACKET_LENGTH = 10;

/** Ignores the temperature byte: newer units have no thermometer and report 0 °C. */
export function decodeCalypso(bytes: Uint8Array): Packet {
  if (bytes.length !== PACKET_LENGTH) return rejectPacket("length");
  const view = createDataView(bytes);
  return {
    values: {
      windSpeedMs: view.getUint16(0, true) / 100,
      windDirDeg: view.getUint16(2, true),
      batteryPct: view.getUint8(4) * 10,
    },
  };
}

export const calypsoProfile: SensorProfile = {
  id: "calypso",
  label: "Calypso Ultrasonic",
  measures: "Wind only",
  intervalMs: SECOND_MS,
  // Its service UUID is the heart rate service's, so the name identifies it.
  matchesAdvertisement: ({ name }) => name?.startsWith("ULTRASONIC") ?? false,
  listChannels: () => [{ ...CALYPSO.measurement, decode: decodeCalypso }],
  setupWrites: [{ address: CALYPSO.rateHz, bytes: Uint8Array.of(1) }],
};
