import { z } from "zod";
import type { Advertisement } from "../gatt";
import { bthomeProfile } from "./bthome";
import { calypsoProfile } from "./calypso";
import { environmentalSensingProfile } from "./environmentalSensing";
import { ruuviAirProfile, ruuviTagProfile } from "./ruuvi";
import {
  PROFILE_IDS,
  type ProfileId,
  type SensorProfile,
} from "./sensorProfile";

/** Matched in this order: a specific model may also offer the standard service. */
export const SENSOR_PROFILES: Record<ProfileId, SensorProfile> = {
  calypso: calypsoProfile,
  ruuviTag: ruuviTagProfile,
  ruuviAir: ruuviAirProfile,
  bthome: bthomeProfile,
  ess: environmentalSensingProfile,
};

/** A supported sensor as this phone's radio addresses it. */
export const sensorDeviceSchema = z.object({
  peripheralId: z.string(),
  name: z.string(),
  profileId: z.enum(PROFILE_IDS),
  /** Only a connection keeps streaming while the screen is locked. */
  transport: z.enum(["connection", "advertisement"]),
  advertisedHardwareId: z.string().optional(),
});
export type SensorDevice = z.infer<typeof sensorDeviceSchema>;

export function describeLockedStreaming(streamsWhenLocked: boolean): string {
  return streamsWhenLocked
    ? "Streams with the screen locked."
    : "Streams only while Flankvane is on screen.";
}

export function identifyDevice(
  advertisement: Advertisement,
): SensorDevice | undefined {
  const profile = Object.values(SENSOR_PROFILES).find((candidate) =>
    candidate.matchesAdvertisement(advertisement),
  );
  if (!profile) return undefined;
  const canConnect =
    profile.listChannels &&
    (advertisement.isConnectable || !profile.decodeAdvertisement);
  return {
    peripheralId: advertisement.peripheralId,
    name: advertisement.name || profile.label,
    profileId: profile.id,
    transport: canConnect ? "connection" : "advertisement",
    advertisedHardwareId: profile.getHardwareId?.(advertisement),
  };
}
