import { noop } from "es-toolkit";
import {
  decodeDeviceText,
  DEVICE_INFORMATION,
  type DeviceInformation,
} from "@/domain/bluetooth/deviceInformation";
import {
  findCharacteristic,
  type Characteristic,
} from "@/domain/bluetooth/gatt";
import type {
  Channel,
  Packet,
} from "@/domain/bluetooth/profiles/sensorProfile";
import { SECOND_MS } from "@/domain/time";
import type { Unsubscribe } from "@/domain/types";
import type { RadioConnection } from "@/services/radio/Radio";
import { selectNow } from "../device/deviceSlice";
import type { AppContext } from "../runtime/context";

const POLL_INTERVAL_MS = 2 * SECOND_MS;
/** Some firmware notifies only when a value changes. A re-read counts as a sample, so it comes as late as "live" allows. */
const QUIET_REREAD_INTERVAL_MS = 25 * SECOND_MS;

export async function readDeviceInformation(
  connection: RadioConnection,
): Promise<DeviceInformation> {
  async function readText(field: keyof DeviceInformation) {
    const characteristic = findCharacteristic(
      connection.characteristics,
      DEVICE_INFORMATION[field],
    );
    return characteristic?.canRead
      ? decodeDeviceText(await connection.read(characteristic))
      : "";
  }
  return {
    maker: await readText("maker"),
    model: await readText("model"),
    serial: await readText("serial"),
    firmware: await readText("firmware"),
  };
}

/** Subscribes to each channel that notifies, and reads each one that has been quiet. */
export function streamChannels(
  { services: { clock }, observe }: AppContext,
  connection: RadioConnection,
  channels: (Channel & Characteristic)[],
  onPacket: (packet: Packet, wasNotified: boolean) => void,
): Unsubscribe {
  const pollers = channels.map((channel) => {
    const intervalMs = channel.canNotify
      ? QUIET_REREAD_INTERVAL_MS
      : POLL_INTERVAL_MS;
    let lastActivityAt = channel.canNotify
      ? clock.getMonotonicTime() - intervalMs + POLL_INTERVAL_MS
      : -Infinity;
    let isReading = false;

    function handleBytes(bytes: Uint8Array, wasNotified: boolean) {
      lastActivityAt = clock.getMonotonicTime();
      onPacket(channel.decode(bytes), wasNotified);
    }

    if (channel.canNotify)
      connection.monitor(channel, (bytes) => handleBytes(bytes, true));

    return () => {
      if (
        !channel.canRead ||
        isReading ||
        clock.getMonotonicTime() - lastActivityAt < intervalMs
      )
        return;
      isReading = true;
      lastActivityAt = clock.getMonotonicTime();
      // A failed read needs no report of its own: the value ages, and silence raises an alert.
      void connection
        .read(channel)
        .then((bytes) => handleBytes(bytes, false), noop)
        .finally(() => (isReading = false));
    };
  });
  return observe(selectNow, () =>
    pollers.forEach((pollIfQuiet) => pollIfQuiet()),
  );
}
