import { delay, noop } from "es-toolkit";
import { supportsWifiSetup } from "@/domain/bluetooth/cloudLink";
import { getSerialHardwareId } from "@/domain/bluetooth/deviceInformation";
import { createFrozenDetector } from "@/domain/bluetooth/frozenDetector";
import { findCharacteristic } from "@/domain/bluetooth/gatt";
import { SENSOR_PROFILES } from "@/domain/bluetooth/profiles/registry";
import { createRepeatFilter } from "@/domain/bluetooth/repeatFilter";
import { combineUnsubscribes } from "@/domain/emitter";
import { MINUTE_MS, SECOND_MS } from "@/domain/time";
import type { RadioConnection } from "@/services/radio/Radio";
import type { AppContext } from "../runtime/context";
import { runEvery } from "../runtime/observe";
import type { LinkOptions, SensorLink } from "./SensorLink";
import { readDeviceInformation, streamChannels } from "./streamChannels";

/** The first retries use no timer, because a locked phone may not run one. */
const IMMEDIATE_RETRY_COUNT = 3;
const RETRY_DELAY_MS = 5 * SECOND_MS;
/** A link that carries nothing for this long is dropped and made again. */
const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

export function openConnectionLink(
  context: AppContext,
  { device, onState, onValues }: LinkOptions,
): SensorLink {
  const { radio, clock } = context.services;
  const profile = SENSOR_PROFILES[device.profileId];
  const dropRepeats = createRepeatFilter(0);
  const isFrozen = createFrozenDetector();
  let attempt = new AbortController();
  let activeConnection: RadioConnection | undefined;
  let attemptsSinceLastPacket = 0;
  let isClosed = false;

  async function streamUntilDisconnected(connection: RadioConnection) {
    const { characteristics } = connection;
    const information = await readDeviceInformation(connection);
    for (const { address, bytes } of profile.setupWrites ?? []) {
      if (findCharacteristic(characteristics, address))
        await connection.write(address, bytes);
    }
    const channels = (
      profile.listChannels?.(characteristics, information) ?? []
    ).flatMap((channel) => {
      const characteristic = findCharacteristic(characteristics, channel);
      return characteristic ? { ...channel, ...characteristic } : [];
    });
    if (isClosed) return;

    activeConnection = connection;
    onState({
      isConnected: true,
      problem:
        channels.length === 0
          ? "This device offers no weather values that Flankvane can read."
          : undefined,
      hardwareId:
        device.advertisedHardwareId ?? getSerialHardwareId(information),
      firmware: information.firmware,
      supportsWifi: supportsWifiSetup(characteristics),
      streamsWhenLocked: channels.some(({ canNotify }) => canNotify),
    });

    let isIdle = true;
    const stopStreaming = combineUnsubscribes([
      streamChannels(context, connection, channels, (packet, wasNotified) => {
        if (isFrozen(packet.values, wasNotified, clock.getMonotonicTime()))
          return;
        isIdle = false;
        attemptsSinceLastPacket = 0;
        onValues(dropRepeats(packet, clock.getMonotonicTime()));
      }),
      runEvery(context, IDLE_TIMEOUT_MS, () => {
        if (isIdle) attempt.abort();
        isIdle = true;
      }),
    ]);
    await connection.closed;
    stopStreaming();
  }

  async function maintainConnection() {
    while (!isClosed) {
      attempt = new AbortController();
      attemptsSinceLastPacket += 1;
      // Every failure has the same remedy, another attempt, and shows as a link that is down.
      await radio
        .connect(device.peripheralId, attempt.signal)
        .then(streamUntilDisconnected)
        .catch(noop);
      attempt.abort();
      activeConnection = undefined;
      if (isClosed) return;

      const isFailing = attemptsSinceLastPacket >= IMMEDIATE_RETRY_COUNT;
      onState({
        isConnected: false,
        problem: isFailing
          ? "The connection keeps failing. Move closer, or restart the sensor."
          : undefined,
      });
      if (isFailing) await delay(RETRY_DELAY_MS);
    }
  }

  void maintainConnection();
  return {
    getConnection: () => activeConnection,
    close() {
      isClosed = true;
      attempt.abort();
    },
  };
}
