import { retry } from "es-toolkit";
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { MINUTE_MS, SECOND_MS } from "@/domain/time";
import type { LocationSource } from "./LocationSource";

const SEARCH_TIMEOUT_MS = 3 * MINUTE_MS;

/** Both systems can fail a single request before a cold GPS has a fix, so it is repeated. */
function searchForPosition(signal: AbortSignal | undefined) {
  const deadline = Date.now() + SEARCH_TIMEOUT_MS;
  return retry(
    () =>
      getCurrentPositionAsync({
        accuracy: Accuracy.High,
        // Declining Android's network-location dialog would reject without trying GPS.
        mayShowUserSettingsDialog: false,
      }),
    { signal, delay: SECOND_MS, shouldRetry: () => Date.now() < deadline },
  );
}

export const expoLocation: LocationSource = {
  async getCurrentFix(signal) {
    // On Android a request pauses the activity, even when it is already granted.
    const current = await getForegroundPermissionsAsync();
    const { granted } = current.granted
      ? current
      : await requestForegroundPermissionsAsync();
    if (!granted || !(await hasServicesEnabledAsync())) return undefined;
    const { coords } = await searchForPosition(signal);
    return {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy ?? undefined,
    };
  },
};
