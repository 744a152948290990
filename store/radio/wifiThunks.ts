import { noop, withTimeout } from "es-toolkit";
import type {
  WifiCredentials,
  WifiSetupStep,
} from "@/domain/bluetooth/cloudLink";
import {
  decodeImprovFrame,
  encodeImprovFrame,
  IMPROV,
  IMPROV_COMMAND,
  IMPROV_SCAN_CAPABILITY,
  parseNetworkList,
  type WifiNetwork,
} from "@/domain/bluetooth/improv";
import { UserFacingError } from "@/domain/errors";
import { SECOND_MS } from "@/domain/time";
import type { RadioConnection } from "@/services/radio/Radio";
import type { RootState } from "../rootReducer";
import type { AppThunk, ThunkDependencies } from "../runtime/context";
import { syncNow } from "../sync/syncThunks";
import { provisionWifi } from "./provisionWifi";

const NETWORK_SCAN_TIMEOUT_MS = 15 * SECOND_MS;

function requireConnection(
  { session }: ThunkDependencies,
  sensorId: string,
): RadioConnection {
  const connection = session.requireOrg().links.getConnection(sensorId);
  if (!connection)
    throw new UserFacingError(
      "The sensor is not connected over Bluetooth. Move closer to it.",
    );
  return connection;
}

async function requestNetworkList(
  connection: RadioConnection,
): Promise<Uint8Array> {
  let unsubscribe = noop;
  const notification = new Promise<Uint8Array>((resolve, reject) => {
    unsubscribe = connection.monitor(IMPROV.result, resolve);
    connection
      .write(
        IMPROV.command,
        encodeImprovFrame({
          command: IMPROV_COMMAND.scanNetworks,
          strings: [],
        }),
      )
      .catch(reject);
  });
  const bytes = await withTimeout(
    () => notification,
    NETWORK_SCAN_TIMEOUT_MS,
  ).finally(() => unsubscribe());
  // A notification is cut at the MTU; a read returns the whole value.
  return "rejection" in decodeImprovFrame(bytes)
    ? connection.read(IMPROV.result)
    : bytes;
}

/** Resolves with no networks for firmware that cannot scan. */
export const scanWifiNetworks =
  (sensorId: string): AppThunk<Promise<WifiNetwork[]>> =>
  async (_dispatch, _getState, dependencies) => {
    const connection = requireConnection(dependencies, sensorId);
    try {
      const [capabilities = 0] = await connection.read(IMPROV.capabilities);
      if (!(capabilities & IMPROV_SCAN_CAPABILITY)) return [];
      const frame = decodeImprovFrame(await requestNetworkList(connection));
      return "strings" in frame ? parseNetworkList(frame.strings) : [];
    } catch (cause) {
      throw new UserFacingError(
        "The sensor did not list its networks. Type the name instead.",
        { cause },
      );
    }
  };

/** The password passes straight to the sensor: it enters no action, state or log. */
export const setUpWifi =
  (
    sensorId: string,
    credentials: WifiCredentials,
    onStep: (step: WifiSetupStep) => void,
  ): AppThunk =>
  async (dispatch, getState, dependencies) => {
    const { services, serverClock, observe } = dependencies;
    const selectServerSensor = (state: RootState) =>
      state.replica.records.sensors[sensorId];
    await provisionWifi({
      connection: requireConnection(dependencies, sensorId),
      credentials,
      onStep,
      async issueKey() {
        if (!selectServerSensor(getState())) await dispatch(syncNow());
        return services.api.call("issueSensorKey", { sensorId });
      },
      subscribeToCloudReadings(listener) {
        const keyIssuedAt = serverClock.getTime();
        return observe(
          selectServerSensor,
          (sensor) => {
            if (
              sensor &&
              sensor.relayedBy === undefined &&
              (sensor.lastSeenAt ?? 0) > keyIssuedAt
            )
              listener();
          },
          { skipInitial: true },
        );
      },
    });
  };
