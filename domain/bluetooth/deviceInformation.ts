import { createStandardAddress } from "./gatt";

export const DEVICE_INFORMATION = {
  maker: createStandardAddress("180a", "2a29"),
  model: createStandardAddress("180a", "2a24"),
  serial: createStandardAddress("180a", "2a25"),
  firmware: createStandardAddress("180a", "2a26"),
};

/** A field that the device lacks is an empty string. */
export type DeviceInformation = Record<keyof typeof DEVICE_INFORMATION, string>;

export const MAX_DEVICE_TEXT_LENGTH = 64;

export function decodeDeviceText(bytes: Uint8Array): string {
  return new TextDecoder()
    .decode(bytes)
    .replaceAll("\0", "")
    .trim()
    .slice(0, MAX_DEVICE_TEXT_LENGTH);
}

export function getSerialHardwareId({
  maker,
  model,
  serial,
}: DeviceInformation): string | undefined {
  return serial === "" ? undefined : `${maker}/${model}/${serial}`;
}
