import { z } from "zod";
import {
  findCharacteristic,
  type Characteristic,
  type CharacteristicAddress,
} from "./gatt";
import { encodeImprovFrame, IMPROV } from "./improv";

const createUuid = (index: number) =>
  `e5b8000${index}-e62f-4832-a899-100250c46bc9`;
const createAddress = (index: number): CharacteristicAddress => ({
  serviceUuid: createUuid(0),
  uuid: createUuid(index),
});

export const CLOUD_LINK = {
  config: createAddress(1),
  status: createAddress(2),
};

/** The first byte of the status characteristic. */
export const CLOUD_LINK_STATE = {
  empty: 0,
  stored: 1,
  connected: 2,
  refused: 3,
  unreachable: 4,
  badFrame: 5,
  buttonNotPressed: 6,
};

const CONFIG_COMMAND = 1;

export interface IngestCredentials {
  ingestUrl: string;
  token: string;
}

export function encodeCloudLinkConfig({
  ingestUrl,
  token,
}: IngestCredentials): Uint8Array {
  return encodeImprovFrame({
    command: CONFIG_COMMAND,
    strings: [ingestUrl, token],
  });
}

export function supportsWifiSetup(
  characteristics: readonly Characteristic[],
): boolean {
  return [IMPROV.command, CLOUD_LINK.config].every((address) =>
    findCharacteristic(characteristics, address),
  );
}

const countBytes = (text: string) => new TextEncoder().encode(text).length;

/** Neither field is trimmed: a space is a legal part of both. */
export const wifiCredentialsSchema = z.object({
  ssid: z
    .string()
    .min(1, "Choose or type a network.")
    .refine(
      (ssid) => countBytes(ssid) <= 32,
      "A network name has at most 32 characters.",
    ),
  password: z
    .string()
    .refine(
      (password) => countBytes(password) <= 64,
      "A Wi-Fi password has at most 64 characters.",
    ),
});
export type WifiCredentials = z.infer<typeof wifiCredentialsSchema>;

export type WifiSetupStep =
  | "choosing"
  | "authorizing"
  | "sending"
  | "joining"
  | "reachingCloud"
  | "connected";
