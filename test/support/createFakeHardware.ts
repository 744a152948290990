import { randomUUID } from "node:crypto";
import { createEmitter } from "@/domain/emitter";
import type { Backend } from "@/services/firebase/FirebaseBackend";
import type { LocalNotification } from "@/services/notifications/Notifier";
import type { Services } from "@/services/Services";
import type { SoundName } from "@/services/sound/AlarmSound";
import type { ScriptedPeripheral } from "../radio/ScriptedPeripheral";
import { createScriptedRadio } from "../radio/ScriptedRadio";
import { INCIDENT_CENTER } from "./records";

/** A boolean that reports itself to each new subscriber. */
function createSwitch(initialValue: boolean) {
  const changes = createEmitter<boolean>();
  let value = initialValue;
  return {
    setValue: (nextValue: boolean) => changes.emit((value = nextValue)),
    subscribe: (listener: (current: boolean) => void) => {
      listener(value);
      return changes.subscribe(listener);
    },
  };
}

/** A phone's devices, which record what the app asks of them. */
export function createFakeHardware(
  peripherals: ScriptedPeripheral[] = [],
  hasNetwork = true,
) {
  const network = createSwitch(hasNetwork);
  const foreground = createSwitch(true);
  const radio = createScriptedRadio(peripherals);
  const output = {
    /** Each sound as it starts, looped or not. */
    sounds: [] as SoundName[],
    loop: undefined as SoundName | undefined,
    lastHaptic: undefined as string | undefined,
    notifications: new Map<string, LocalNotification & { postCount: number }>(),
    isScreenAwake: false,
    isServiceRunning: false,
    packIds: new Set<string>(),
  };

  const services: Omit<Services, keyof Backend | "storage" | "clock"> = {
    radio,
    network,
    device: {
      createUuid: randomUUID,
      subscribeToForeground: foreground.subscribe,
      openAppSettings: () => Promise.resolve(),
    },
    location: {
      getCurrentFix: () =>
        Promise.resolve({ ...INCIDENT_CENTER, accuracyM: 5 }),
    },
    files: {
      pickFile: () => Promise.resolve(undefined),
      shareFile: () => Promise.resolve(),
      shareText: () => Promise.resolve(),
      removeCachedFiles: () => undefined,
    },
    haptics: { playPattern: (pattern) => (output.lastHaptic = pattern) },
    sound: {
      playOnce: (name) => output.sounds.push(name),
      setLoop(level) {
        if (level && level !== output.loop) output.sounds.push(level);
        output.loop = level;
      },
      stopAll: () => (output.loop = undefined),
    },
    notifier: {
      getPermission: () => Promise.resolve("granted"),
      requestPermission: () => Promise.resolve("granted"),
      post(notification) {
        output.notifications.set(notification.id, {
          ...notification,
          postCount:
            (output.notifications.get(notification.id)?.postCount ?? 0) + 1,
        });
        return Promise.resolve();
      },
      cancel: (id) => Promise.resolve(void output.notifications.delete(id)),
      subscribeToTaps: createEmitter<string>().subscribe,
    },
    keepAlive: {
      setBackgroundStreaming: (isOn) =>
        Promise.resolve(void (output.isServiceRunning = isOn)),
      setScreenAwake: (isOn) =>
        Promise.resolve(void (output.isScreenAwake = isOn)),
    },
    MapView: () => null,
    tilePacks: {
      download: ({ id }) =>
        Promise.resolve(output.packIds.add(id)).then(() => 25_000_000),
      listPackIds: () => Promise.resolve([...output.packIds]),
      remove: (id) => Promise.resolve(void output.packIds.delete(id)),
    },
  };
  return { services, output, radio, network, foreground };
}
