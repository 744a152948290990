import { lazy } from "react";
import { systemClock } from "./clock/SystemClock";
import { expoDevice } from "./device/ExpoDevice";
import { expoFiles } from "./files/ExpoFiles";
import { connectFirebase } from "./firebase/connectFirebase";
import { expoHaptics } from "./haptics/ExpoHaptics";
import { createPhoneKeepAlive } from "./keepAlive/PhoneKeepAlive";
import { expoLocation } from "./location/ExpoLocation";
import { setUpMapbox } from "./map/mapboxSetup";
import { createMapboxTilePacks } from "./map/MapboxTilePacks";
import { MapboxView } from "./map/MapboxView";
import { createNetInfoNetwork } from "./network/NetInfoNetwork";
import { createExpoNotifier } from "./notifications/ExpoNotifier";
import { createBlePlxRadio } from "./radio/BlePlxRadio";
import type { Services } from "./Services";
import type { BuildSettings } from "./settings/buildSettings";
import { createExpoAlarmSound } from "./sound/ExpoAlarmSound";
import { phoneStorage } from "./storage/PhoneStorage";

export function createPhoneServices(settings: BuildSettings): Services {
  const mapboxReady = setUpMapbox(settings.EXPO_PUBLIC_MAPBOX_TOKEN);
  return {
    ...connectFirebase({
      apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
    }),
    storage: phoneStorage,
    clock: systemClock,
    device: expoDevice,
    network: createNetInfoNetwork(),
    location: expoLocation,
    files: expoFiles,
    radio: createBlePlxRadio(),
    sound: createExpoAlarmSound(),
    haptics: expoHaptics,
    notifier: createExpoNotifier(),
    keepAlive: createPhoneKeepAlive(),
    MapView: lazy(() => mapboxReady.then(() => ({ default: MapboxView }))),
    tilePacks: createMapboxTilePacks(mapboxReady),
  };
}
