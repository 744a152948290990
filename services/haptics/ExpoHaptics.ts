import { delay, range } from "es-toolkit";
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import { Platform, Vibration } from "react-native";
import { logError } from "@/domain/errors";
import type { SoundName } from "../sound/AlarmSound";
import type { HapticPattern, Haptics } from "./Haptics";

/** Each follows the rhythm of its sound. */
const PULSES: Record<SoundName, { count: number; intervalMs: number }> = {
  tone: { count: 1, intervalMs: 0 },
  warning: { count: 2, intervalMs: 600 },
  critical: { count: 3, intervalMs: 260 },
  emergency: { count: 16, intervalMs: 125 },
};

async function runPattern(pattern: HapticPattern): Promise<void> {
  if (pattern === "success")
    return notificationAsync(NotificationFeedbackType.Success);
  if (pattern === "error")
    return notificationAsync(NotificationFeedbackType.Error);
  const { count, intervalMs } = PULSES[pattern];
  // Android's heaviest impact is 60 ms at a quarter of full strength, too faint for a pocket.
  if (Platform.OS === "android" && pattern !== "tone") {
    const pauseAndPulseMs = [0.3, 0.7].map((share) =>
      Math.round(share * intervalMs),
    );
    return Vibration.vibrate(range(count).flatMap(() => pauseAndPulseMs));
  }
  for (let index = 0; index < count; index++) {
    await impactAsync(ImpactFeedbackStyle.Heavy);
    await delay(intervalMs);
  }
}

export const expoHaptics: Haptics = {
  playPattern: (pattern) => void runPattern(pattern).catch(logError),
};
