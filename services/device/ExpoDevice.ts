import { randomUUID } from "expo-crypto";
import { AppState, Linking, type AppStateStatus } from "react-native";
import type { Device } from "./Device";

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
};
