import { CLOUD_LINK, CLOUD_LINK_STATE } from "@/domain/bluetooth/cloudLink";
import type { CharacteristicAddress } from "@/domain/bluetooth/gatt";
import {
  decodeImprovFrame,
  encodeImprovFrame,
  IMPROV,
  IMPROV_COMMAND,
  IMPROV_ERROR,
  IMPROV_SCAN_CAPABILITY,
  IMPROV_STATE,
} from "@/domain/bluetooth/improv";
import { SECOND_MS } from "@/domain/time";
import { toLittleEndian } from "./bytes";
import type { ScriptedSensor } from "./ScriptedSensor";

const JOIN_DURATION_MS = 1.5 * SECOND_MS;
const POST_INTERVAL_MS = 20 * SECOND_MS;
/** The default MTU, less its header. */
const NOTIFICATION_LENGTH = 20;

interface ScriptedWifiOptions {
  networks: { ssid: string; rssi: number; password: string }[];
  /** Resolves with the HTTP status. */
  postReading: (url: string, token: string, body: string) => Promise<number>;
  canScan?: boolean;
  needsButton?: boolean;
}

/** Adds Improv Wi-Fi and the cloud link to a scripted sensor, which then posts its readings. */
export function addScriptedWifi(
  sensor: ScriptedSensor,
  {
    networks,
    postReading,
    canScan = true,
    needsButton = false,
  }: ScriptedWifiOptions,
) {
  let config: string[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setByte(address: CharacteristicAddress, value: number) {
    if (sensor.getCharacteristic(address).value[0] !== value)
      sensor.setValue(address, Uint8Array.of(value));
  }
  const setCloudStatus = (state: number, httpStatus = 0) =>
    sensor.setValue(
      CLOUD_LINK.status,
      Uint8Array.of(state, ...toLittleEndian(httpStatus)),
    );

  function postAndRepeat() {
    const [url = "", token = ""] = config;
    timer = setTimeout(postAndRepeat, POST_INTERVAL_MS);
    postReading(
      url,
      token,
      JSON.stringify({ ts: Date.now(), ...sensor.lastValues }),
    ).then(
      (status) =>
        setCloudStatus(
          status < 300 ? CLOUD_LINK_STATE.connected : CLOUD_LINK_STATE.refused,
          status,
        ),
      () => setCloudStatus(CLOUD_LINK_STATE.unreachable),
    );
  }

  function finishJoining([ssid, password]: string[]) {
    const hasJoined = networks.some(
      (network) => network.ssid === ssid && network.password === password,
    );
    setByte(
      IMPROV.error,
      hasJoined ? IMPROV_ERROR.none : IMPROV_ERROR.cannotConnect,
    );
    setByte(
      IMPROV.state,
      hasJoined ? IMPROV_STATE.provisioned : IMPROV_STATE.authorized,
    );
    if (hasJoined) postAndRepeat();
  }

  function handleCommand(bytes: Uint8Array) {
    const frame = decodeImprovFrame(bytes);
    setByte(
      IMPROV.error,
      "rejection" in frame ? IMPROV_ERROR.badPacket : IMPROV_ERROR.none,
    );
    if ("rejection" in frame) return;

    if (frame.command === IMPROV_COMMAND.setWifi) {
      clearTimeout(timer);
      setByte(IMPROV.state, IMPROV_STATE.provisioning);
      timer = setTimeout(() => finishJoining(frame.strings), JOIN_DURATION_MS);
    } else if (frame.command === IMPROV_COMMAND.scanNetworks && canScan) {
      const strings = networks.flatMap(({ ssid, rssi, password }) => [
        ssid,
        String(rssi),
        password === "" ? "NO" : "WPA2",
      ]);
      sensor.setValue(
        IMPROV.result,
        encodeImprovFrame({ command: frame.command, strings }),
        NOTIFICATION_LENGTH,
      );
    } else {
      setByte(IMPROV.error, IMPROV_ERROR.unknownCommand);
    }
  }

  function handleConfig(bytes: Uint8Array) {
    const frame = decodeImprovFrame(bytes);
    if ("strings" in frame) config = frame.strings;
    setCloudStatus(
      "strings" in frame ? CLOUD_LINK_STATE.stored : CLOUD_LINK_STATE.badFrame,
    );
  }

  const observable = { canRead: true, canNotify: true };
  sensor.addCharacteristic(IMPROV.state, {
    ...observable,
    value: Uint8Array.of(
      needsButton ? IMPROV_STATE.needsAuthorization : IMPROV_STATE.authorized,
    ),
  });
  sensor.addCharacteristic(IMPROV.error, {
    ...observable,
    value: Uint8Array.of(IMPROV_ERROR.none),
  });
  sensor.addCharacteristic(IMPROV.result, observable);
  sensor.addCharacteristic(IMPROV.capabilities, {
    canRead: true,
    value: Uint8Array.of(canScan ? IMPROV_SCAN_CAPABILITY : 0),
  });
  sensor.addCharacteristic(IMPROV.command, { onWrite: handleCommand });
  sensor.addCharacteristic(CLOUD_LINK.status, {
    ...observable,
    value: Uint8Array.of(CLOUD_LINK_STATE.empty, 0, 0),
  });
  sensor.addCharacteristic(CLOUD_LINK.config, { onWrite: handleConfig });

  return { pressButton: () => setByte(IMPROV.state, IMPROV_STATE.authorized) };
}
