import type { ReadingValues } from "@/domain/readings/reading";
import { SECOND_MS } from "@/domain/time";
import {
  ScriptedCalypso,
  ScriptedRuuviTag,
  ScriptedWs90,
} from "@/test/radio/retailSensors";
import { createScriptedRadio } from "@/test/radio/ScriptedRadio";
import { ScriptedSensor } from "@/test/radio/ScriptedSensor";
import { addScriptedWifi } from "@/test/radio/ScriptedWifi";
import { DEV_WIFI_NETWORKS, LOOKOUT_SENSOR_SERIAL } from "../logins";
import { fetchWithoutSignal } from "../standIns/BrowserSignal";
import {
  getSimulatorState,
  updateSimulator,
  watchSimulator,
} from "./simulatorState";
import { computeScriptedWeather } from "./weatherScripts";

export const lookoutSensor = new ScriptedSensor(LOOKOUT_SENSOR_SERIAL);
const spareSensor = new ScriptedSensor("WX-0107", { rssi: -63 });
const peripherals = [
  lookoutSensor,
  spareSensor,
  new ScriptedCalypso(),
  new ScriptedRuuviTag(),
  new ScriptedWs90(),
];

let queuedReadings: ReadingValues[] = [];

/** All the scripted devices stand in the same weather. */
export function emitReading(values: ReadingValues): void {
  peripherals.forEach((peripheral) => peripheral.emitReading(values));
}

/** Plays one reading a second, and then holds the last. */
export function playReadings(readings: ReadingValues[]): void {
  queuedReadings = [...readings];
  updateSimulator({ script: "file" });
}

function emitNextReading(): void {
  const state = getSimulatorState();
  const values =
    state.script === "file"
      ? queuedReadings.shift()
      : computeScriptedWeather(state);
  if (values) emitReading(values);
  if (state.script === "file" && queuedReadings.length === 0)
    updateSimulator({
      script: "manual",
      manualValues: values ?? state.manualValues,
    });
}

/** A sensor's Wi-Fi does not depend on the phone's signal. */
async function postReading(
  url: string,
  token: string,
  body: string,
): Promise<number> {
  if (getSimulatorState().script === "frozen")
    throw new Error("The scripted sensor is frozen");
  return (
    await fetchWithoutSignal(url, {
      method: "POST",
      headers: {
        Authorization: `Bearer ${token}`,
        "Content-Type": "application/json",
      },
      body,
    })
  ).status;
}

export function startScriptedRadio() {
  const radio = createScriptedRadio(peripherals);
  for (const sensor of [lookoutSensor, spareSensor])
    addScriptedWifi(sensor, { networks: DEV_WIFI_NETWORKS, postReading });
  watchSimulator("radioState", radio.setState);
  watchSimulator("isInRange", (isInRange) =>
    peripherals.forEach((peripheral) => peripheral.setInRange(isInRange)),
  );
  emitNextReading();
  setInterval(emitNextReading, SECOND_MS);
  return {
    ...radio,
    openSettings: () =>
      Promise.resolve(updateSimulator({ radioState: "ready" })),
  };
}
