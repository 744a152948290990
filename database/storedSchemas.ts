import { z } from "zod";
import { alertSchema } from "@/domain/alerts/alert";
import { evaluatorStateSchema } from "@/domain/alerts/evaluator";
import { sensorDeviceSchema } from "@/domain/bluetooth/profiles/registry";
import { drawingDraftSchema } from "@/domain/features/drawingDraft";
import {
  readingDraftSchema,
  rememberedSiteSchema,
} from "@/domain/fieldReadings/readingDraft";
import { readingBlockSchema } from "@/domain/readings/history";
import { latestValuesSchema } from "@/domain/readings/latestValues";
import { idSchema, timestampSchema } from "@/domain/schemas";
import { sensorSchema } from "@/domain/sensors/sensor";

// The shapes that exist only on the phone. Shared records have theirs in domain/.

export const pairingSchema = z.object({
  sensorId: idSchema,
  device: sensorDeviceSchema,
  /** False after a deliberate disconnect. */
  isEnabled: z.boolean(),
});
export type Pairing = z.infer<typeof pairingSchema>;

export const draftsSchema = z.object({
  drawing: drawingDraftSchema.optional(),
  reading: readingDraftSchema.optional(),
  rememberedSite: rememberedSiteSchema.optional(),
});
export type Drafts = z.infer<typeof draftsSchema>;

export const localAlertSchema = alertSchema.extend({
  isLocal: z.literal(true),
});

/** What the phone's monitor needs to resume a sensor after a restart. */
export const monitoredSensorSchema = sensorSchema
  .pick({ id: true, orgId: true, name: true })
  .extend({
    evaluator: evaluatorStateSchema,
    latest: latestValuesSchema,
    /** The time of the last valid weather value, which `latest` loses when a field turns unknown. */
    lastSeenAt: timestampSchema,
  });
export type MonitoredSensor = z.infer<typeof monitoredSensorSchema>;

/** Bluetooth readings that wait to be relayed. */
export const backlogSegmentSchema = readingBlockSchema.extend({
  id: idSchema,
  sensorId: idSchema,
  readingCount: z.int(),
  isThinned: z.boolean(),
  /** The clock offset that stamped the readings, if the server had not confirmed it. */
  unverifiedOffsetMs: z.number().optional(),
});
export type BacklogSegment = z.infer<typeof backlogSegmentSchema>;
