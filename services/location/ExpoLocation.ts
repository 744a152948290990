import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import type { LocationSource } from "./LocationSource";

export const expoLocation: LocationSource = {
  async getCurrentFix() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted || !(await hasServicesEnabledAsync())) return undefined;
    const { coords } = await getCurrentPositionAsync({
      accuracy: Accuracy.High,
    });
    return {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy ?? undefined,
    };
  },
};
