import { randomUUID } from "expo-crypto";
import { AppState, Linking, Platform, type AppStateStatus } from "react-native";
import type { Device } from "./Device";

const ANDROID_14_API_LEVEL = 34;

/** Earlier versions grant SCHEDULE_EXACT_ALARM at install. */
const deniesExactAlarmsByDefault =
  Platform.OS === "android" && Platform.Version >= ANDROID_14_API_LEVEL;

export const expoDevice: Device = {
  createUuid: randomUUID,
  subscribeToForeground(listener) {
    // "inactive" is still on screen, as under a permission prompt.
    const reportState = (state: AppStateStatus) =>
      listener(state !== "background");
    const subscription = AppState.addEventListener("change", reportState);
    reportState(AppState.currentState);
    return () => subscription.remove();
  },
  openAppSettings: () => Linking.openSettings(),
  openExactAlarmSettings: deniesExactAlarmsByDefault
    ? () => Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM")
    : undefined,
};
