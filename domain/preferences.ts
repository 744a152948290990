import { z } from "zod";
import { OVERLAY_LAYERS } from "./overlays/overlay";

const mapLayerSchema = z.enum([
  ...OVERLAY_LAYERS,
  "myDrawings",
  "crewDrawings",
  "pins",
  "partners",
]);
export type MapLayerToggle = z.infer<typeof mapLayerSchema>;

/** Settings of this phone. A user's name and units follow the account instead. */
export const preferencesSchema = z.object({
  theme: z.enum(["system", "light", "dark"]).default("system"),
  isAlertSoundOn: z.boolean().default(true),
  isWatchModeOn: z.boolean().default(false),
  isWeatherReminderOn: z.boolean().default(false),
  hiddenLayers: z.array(mapLayerSchema).default([]),
  hotspotWindowHours: z.literal([24, 72]).default(24),
});
export type Preferences = z.infer<typeof preferencesSchema>;
