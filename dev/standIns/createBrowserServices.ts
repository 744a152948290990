import { noop } from "es-toolkit";
import { browserLocalPersistence } from "firebase/auth";
import { systemClock } from "@/services/clock/SystemClock";
import type { Services } from "@/services/Services";
import type { AlarmSound } from "@/services/sound/AlarmSound";
import { createExpoAlarmSound } from "@/services/sound/ExpoAlarmSound";
import { connectEmulators } from "@/test/emulator/connectEmulators";
import { offsetFromCenter } from "../seed/incidentMap";
import { startScriptedRadio } from "../simulator/sensors";
import {
  getSimulatorState,
  updateSimulator,
  watchSimulator,
} from "../simulator/simulatorState";
import { browserFiles } from "./BrowserFiles";
import { createBrowserNotifier } from "./BrowserNotifier";
import { browserNetwork, installSignal } from "./BrowserSignal";
import { createBrowserStorage } from "./BrowserStorage";
import { createLocalPushChannel } from "./LocalPushChannel";
import { browserTilePacks } from "./map/BrowserTilePacks";
import { LibreView } from "./map/LibreView";

const GPS_FIX = { ...offsetFromCenter(-260, -560), accuracyM: 5 };

/** A browser refuses to play sound until the page has been touched. */
function createBrowserSound(): AlarmSound {
  const sound = createExpoAlarmSound();
  return {
    ...sound,
    playOnce: (name) =>
      navigator.userActivation.hasBeenActive && sound.playOnce(name),
    setLoop: (level) =>
      navigator.userActivation.hasBeenActive && sound.setLoop(level),
  };
}

export function createBrowserServices(): Services {
  installSignal();
  return {
    ...connectEmulators({ persistence: browserLocalPersistence }).backend,
    push: createLocalPushChannel(),
    storage: createBrowserStorage(),
    network: browserNetwork,
    files: browserFiles,
    radio: startScriptedRadio(),
    sound: createBrowserSound(),
    notifier: createBrowserNotifier(),
    MapView: LibreView,
    tilePacks: browserTilePacks,
    clock: {
      ...systemClock,
      getWallTime: () => Date.now() + getSimulatorState().clockSkewMs,
      subscribeToTicks: (listener) =>
        systemClock.subscribeToTicks(
          () => getSimulatorState().isLocked || listener(),
        ),
    },
    device: {
      createUuid: () => crypto.randomUUID(),
      subscribeToForeground: (listener) =>
        watchSimulator("isLocked", (isLocked) => listener(!isLocked)),
      openAppSettings() {
        // The app leaves the screen while its settings are open.
        updateSimulator({ isLocked: true, areNotificationsAllowed: true });
        return Promise.resolve(updateSimulator({ isLocked: false }));
      },
    },
    location: {
      getCurrentFix() {
        const { location } = getSimulatorState();
        return location === "noFix"
          ? new Promise(noop)
          : Promise.resolve(location === "granted" ? GPS_FIX : undefined);
      },
    },
    haptics: { playPattern: (lastHaptic) => updateSimulator({ lastHaptic }) },
    keepAlive: {
      setBackgroundStreaming: (isServiceRunning) =>
        Promise.resolve(updateSimulator({ isServiceRunning })),
      setScreenAwake: (isScreenAwake) =>
        Promise.resolve(updateSimulator({ isScreenAwake })),
    },
  };
}
