import { toHex } from "@exodus/bytes/hex.js";
import { sha256 } from "@noble/hashes/sha2";
import { z } from "zod";
import type { EvaluatorConfig } from "../alerts/evaluator";
import {
  DEFAULT_THRESHOLDS,
  type SensorThresholds,
} from "../alerts/thresholds";
import { MAX_DEVICE_TEXT_LENGTH } from "../bluetooth/deviceInformation";
import { PROFILE_IDS } from "../bluetooth/profiles/sensorProfile";
import { latLonSchema } from "../geo/position";
import { hasDeviceRights, isActiveAdmin, type Membership } from "../orgs/org";
import { latestValuesSchema } from "../readings/latestValues";
import { idSchema, nameSchema, timestampSchema } from "../schemas";

export const MAX_CALM_FLOOR_MS = 10;

export const sensorSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  hardwareId: z.string().min(1).max(200),
  name: nameSchema,
  ...latLonSchema.shape,
  profileId: z.enum(PROFILE_IDS),
  firmware: z.string().max(MAX_DEVICE_TEXT_LENGTH),
  installedBy: idSchema,
  /** The true bearing of the device's own north mark. */
  northOffsetDeg: z.number().min(0).max(360),
  /** In m/s. Wind shift is 0 while the mean speed is lower. */
  calmFloorMs: z.number().min(0).max(MAX_CALM_FLOOR_MS),
  wifiConfigured: z.boolean(),
  isPublic: z.boolean(),
  latest: latestValuesSchema,
  lastSeenAt: timestampSchema.optional(),
  /** The server's newest wind shift; absent while detection warms up. */
  shiftDeg: z.number().optional(),
  /** The member whose phone sent the newest reading. Absent when it came over Wi-Fi. */
  relayedBy: idSchema.optional(),
  /** When its pin or its north offset last changed. */
  siteChangedAt: timestampSchema.optional(),
  packedUpAt: timestampSchema.optional(),
  updatedAt: timestampSchema,
});
export type Sensor = z.infer<typeof sensorSchema>;

/** Two phones that pair one device without a signal arrive at the same id. */
export function deriveSensorId(orgId: string, hardwareId: string): string {
  return toHex(sha256(`${orgId}/${hardwareId}`)).slice(0, 24);
}

export function canManageSensor(
  membership: Membership | undefined,
  sensor: Sensor,
): boolean {
  if (membership?.orgId !== sensor.orgId) return false;
  return (
    isActiveAdmin(membership) ||
    (hasDeviceRights(membership) && sensor.installedBy === membership.id)
  );
}

export function getEvaluatorConfig(
  sensor: Sensor,
  thresholds: SensorThresholds | undefined,
): EvaluatorConfig {
  return {
    thresholds: thresholds?.metrics ?? DEFAULT_THRESHOLDS,
    calmFloorMs: sensor.calmFloorMs,
    siteChangedAt: sensor.siteChangedAt,
  };
}
