import type { ReadingField } from "../../readings/reading";
import type { DeviceInformation } from "../deviceInformation";
import type {
  Advertisement,
  Characteristic,
  CharacteristicAddress,
} from "../gatt";

export const PROFILE_IDS = [
  "ess",
  "calypso",
  "ruuviTag",
  "ruuviAir",
  "bthome",
] as const;
export type ProfileId = (typeof PROFILE_IDS)[number];

/** `null` is a value that the device reports as unknown. */
export type PacketValues = Partial<Record<ReadingField, number | null>>;

export interface Packet {
  values: PacketValues;
  /** Equal in repeats of one measurement. */
  sequence?: number;
  /** Why the whole packet was refused; `values` is then empty. */
  rejection?: "length" | "encrypted" | "version";
}

export interface Channel extends CharacteristicAddress {
  decode: (bytes: Uint8Array) => Packet;
}

export interface SensorProfile {
  id: ProfileId;
  label: string;
  /** What it measures, in words for the pairing screen. */
  measures: string;
  /** The usual time between two samples of one field. */
  intervalMs: number;
  /** The highest particulate value that it can report, in µg/m³. */
  maxConcentration?: number;
  matchesAdvertisement: (advertisement: Advertisement) => boolean;
  /** For devices whose advertisement carries an id that every phone sees. */
  getHardwareId?: (advertisement: Advertisement) => string | undefined;
  /** For devices that broadcast their readings. */
  decodeAdvertisement?: (advertisement: Advertisement) => Packet;
  /** For devices that stream over a connection. Channels that the device lacks are skipped. */
  listChannels?: (
    characteristics: readonly Characteristic[],
    information: DeviceInformation,
  ) => Channel[];
  /** Written after each connection. */
  setupWrites?: { address: CharacteristicAddress; bytes: Uint8Array }[];
}

export function rejectPacket(rejection: Packet["rejection"]): Packet {
  return { values: {}, rejection };
}
