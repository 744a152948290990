import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import type { LocationSource } from "./LocationSource";

export const expoLocation: LocationSource = {
  async getCurrentFix() {
    // On Android a request pauses the activity, even when it is already granted.
    const current = await getForegroundPermissionsAsync();
    const { granted } = current.granted
      ? current
      : await requestForegroundPermissionsAsync();
    if (!granted || !(await hasServicesEnabledAsync())) return undefined;
    const { coords } = await getCurrentPositionAsync({
      accuracy: Accuracy.High,
      // Declining Android's network-location dialog would reject without trying GPS.
      mayShowUserSettingsDialog: false,
    });
    return {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy ?? undefined,
    };
  },
};
