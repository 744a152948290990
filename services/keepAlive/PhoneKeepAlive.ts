import { noop } from "es-toolkit";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";
import BackgroundService from "react-native-background-actions";
import { createTaskQueue } from "@/domain/concurrency";
import type { KeepAlive } from "./KeepAlive";

const KEEP_AWAKE_TAG = "watch-mode";

/** The service ends when its task resolves, so the task stays pending until `stop`. */
const runUntilStopped = () => new Promise<void>(noop);

async function setAndroidService(isOn: boolean): Promise<void> {
  if (isOn === BackgroundService.isRunning()) return;
  if (!isOn) return BackgroundService.stop();
  await BackgroundService.start(runUntilStopped, {
    taskName: "WatchMode",
    taskTitle: "Watch mode is on",
    taskDesc: "Flankvane is listening to your sensor.",
    taskIcon: { name: "notification_icon", type: "drawable" },
    foregroundServiceType: ["connectedDevice"],
  });
}

export function createPhoneKeepAlive(): KeepAlive {
  const runExclusive = createTaskQueue();
  return {
    async setBackgroundStreaming(isOn) {
      // iOS needs no service: the bluetooth-central mode wakes the app for each packet.
      if (Platform.OS === "android")
        await runExclusive(() => setAndroidService(isOn));
    },
    setScreenAwake: (isOn) =>
      runExclusive(async () => {
        // The tag outlives a recreated Android activity, whose new window gets no flag while it is held.
        await deactivateKeepAwake(KEEP_AWAKE_TAG);
        if (isOn) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      }),
  };
}
