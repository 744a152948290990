import { omitBy } from "es-toolkit";

/** Expo inlines these at build time, and only when each is written out in full. */
export function readBuildSettings() {
  return {
    EXPO_PUBLIC_FIREBASE_API_KEY: String(
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? "",
    ),
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: String(
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? "",
    ),
    EXPO_PUBLIC_FIREBASE_APP_ID: String(
      process.env.EXPO_PUBLIC_FIREBASE_APP_ID ?? "",
    ),
    EXPO_PUBLIC_MAPBOX_TOKEN: String(
      process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? "",
    ),
  };
}

export type BuildSettings = ReturnType<typeof readBuildSettings>;

export function listMissingSettings(settings: BuildSettings): string[] {
  return Object.keys(omitBy(settings, (value) => value.trim() !== ""));
}
