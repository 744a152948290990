import { noop, withTimeout } from "es-toolkit";
import {
  CLOUD_LINK,
  CLOUD_LINK_STATE,
  encodeCloudLinkConfig,
  type IngestCredentials,
  type WifiCredentials,
  type WifiSetupStep,
} from "@/domain/bluetooth/cloudLink";
import type { CharacteristicAddress } from "@/domain/bluetooth/gatt";
import {
  encodeImprovFrame,
  IMPROV,
  IMPROV_COMMAND,
  IMPROV_ERROR,
  IMPROV_STATE,
} from "@/domain/bluetooth/improv";
import { combineUnsubscribes } from "@/domain/emitter";
import { UserFacingError } from "@/domain/errors";
import { MINUTE_MS } from "@/domain/time";
import type { Unsubscribe } from "@/domain/types";
import type { RadioConnection } from "@/services/radio/Radio";

const STEP_TIMEOUT_MS = MINUTE_MS;

const JOIN_FAILED =
  "Sensor could not join the network. Check the password, and that the network is in range.";
const BUTTON_NOT_PRESSED = "Press the button on the sensor, then try again.";
const LINK_LOST =
  "The Bluetooth connection was lost. Move closer to the sensor and try again.";

const CLOUD_FAILURES: Record<number, string> = {
  [CLOUD_LINK_STATE.refused]:
    "The sensor joined the network, but the server refused its key. Try again.",
  [CLOUD_LINK_STATE.badFrame]:
    "The sensor did not understand the set-up. Try again.",
  [CLOUD_LINK_STATE.buttonNotPressed]: BUTTON_NOT_PRESSED,
};

interface ProvisioningOptions {
  connection: RadioConnection;
  credentials: WifiCredentials;
  /** Called only once the sensor is ready, because a new key revokes the old one. */
  issueKey: () => Promise<IngestCredentials>;
  /** Reports a reading that has reached the server over Wi-Fi. */
  subscribeToCloudReadings: (listener: () => void) => Unsubscribe;
  onStep: (step: WifiSetupStep) => void;
}

type Subscribe = (
  succeed: () => void,
  fail: (message: string) => void,
) => Unsubscribe[];

async function waitForOutcome(
  subscribe: Subscribe,
  getTimeoutMessage: () => string,
): Promise<void> {
  let unsubscribe = noop;
  const outcome = new Promise<void>((resolve, reject) => {
    unsubscribe = combineUnsubscribes(
      subscribe(resolve, (message) => reject(new UserFacingError(message))),
    );
  });
  try {
    await withTimeout(() => outcome, STEP_TIMEOUT_MS);
  } catch (cause) {
    throw cause instanceof UserFacingError
      ? cause
      : new UserFacingError(getTimeoutMessage(), { cause });
  } finally {
    unsubscribe();
  }
}

function monitorFirstByte(
  connection: RadioConnection,
  address: CharacteristicAddress,
  listener: (value: number) => void,
): Unsubscribe {
  return connection.monitor(address, ([value = 0]) => listener(value));
}

function waitForAuthorization({
  connection,
  onStep,
}: ProvisioningOptions): Promise<void> {
  return waitForOutcome(
    (succeed, fail) => {
      const handleState = (state: number | undefined) =>
        state === IMPROV_STATE.needsAuthorization
          ? onStep("authorizing")
          : succeed();
      // The state notifies only on a change, so it is read after subscribing.
      const unsubscribe = monitorFirstByte(
        connection,
        IMPROV.state,
        handleState,
      );
      connection.read(IMPROV.state).then(
        ([state]) => handleState(state),
        () => fail(LINK_LOST),
      );
      void connection.closed.then(() => fail(LINK_LOST));
      return [unsubscribe];
    },
    () => BUTTON_NOT_PRESSED,
  );
}

/** Resolves at "cloud connected". A failure leaves the connection open for a retry. */
export async function provisionWifi(
  options: ProvisioningOptions,
): Promise<void> {
  const {
    connection,
    credentials,
    issueKey,
    subscribeToCloudReadings,
    onStep,
  } = options;
  await waitForAuthorization(options);
  onStep("sending");
  const config = encodeCloudLinkConfig(await issueKey());
  let hasJoined = false;

  async function sendSettings() {
    await connection.write(CLOUD_LINK.config, config);
    onStep("joining");
    await connection.write(
      IMPROV.command,
      encodeImprovFrame({
        command: IMPROV_COMMAND.setWifi,
        strings: [credentials.ssid, credentials.password],
      }),
    );
  }

  // A dropped link is not a failure here: some firmware stops Bluetooth once it is on Wi-Fi.
  await waitForOutcome(
    (succeed, fail) => {
      const unsubscribes = [
        subscribeToCloudReadings(succeed),
        monitorFirstByte(connection, IMPROV.error, (error) => {
          if (error !== IMPROV_ERROR.none)
            fail(
              error === IMPROV_ERROR.notAuthorized
                ? BUTTON_NOT_PRESSED
                : JOIN_FAILED,
            );
        }),
        monitorFirstByte(connection, IMPROV.state, (state) => {
          hasJoined ||= state === IMPROV_STATE.provisioned;
          if (hasJoined) onStep("reachingCloud");
        }),
        monitorFirstByte(connection, CLOUD_LINK.status, (state) => {
          const failure = CLOUD_FAILURES[state];
          if (failure) fail(failure);
          if (state === CLOUD_LINK_STATE.connected) succeed();
        }),
      ];
      sendSettings().catch(() => fail(LINK_LOST));
      return unsubscribes;
    },
    () =>
      hasJoined
        ? "The sensor joined the network, but could not reach the server. Check that the network has internet."
        : JOIN_FAILED,
  );
  onStep("connected");
}
