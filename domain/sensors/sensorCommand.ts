import { z } from "zod";
import {
  DEFAULT_THRESHOLDS,
  thresholdsSchema,
  type SensorThresholds,
} from "../alerts/thresholds";
import { DEFAULT_CALM_FLOOR_MS } from "../alerts/windShift";
import { idSchema, timestampSchema } from "../schemas";
import { getNextVersion } from "../sync/versions";
import { sensorSchema, type Sensor } from "./sensor";

const newSensorSchema = sensorSchema.pick({
  hardwareId: true,
  name: true,
  lat: true,
  lon: true,
  profileId: true,
  firmware: true,
});

const sensorChangesSchema = sensorSchema
  .pick({
    name: true,
    lat: true,
    lon: true,
    northOffsetDeg: true,
    calmFloorMs: true,
  })
  .partial();
export type SensorChanges = z.infer<typeof sensorChangesSchema>;

const SITE_FIELDS = ["lat", "lon", "northOffsetDeg"] as const;

const baseSchema = z.object({ sensorId: idSchema });

/** Every command is idempotent, so the outbox can repeat one whose answer was lost. */
export const sensorCommandSchema = z.discriminatedUnion("type", [
  baseSchema.extend({ type: z.literal("pair"), sensor: newSensorSchema }),
  baseSchema.extend({
    type: z.literal("update"),
    changes: sensorChangesSchema,
    ts: timestampSchema,
  }),
  baseSchema.extend({
    type: z.literal("setThresholds"),
    metrics: thresholdsSchema.partial(),
  }),
  baseSchema.extend({ type: z.literal("disconnect"), ts: timestampSchema }),
  baseSchema.extend({ type: z.literal("packUp"), ts: timestampSchema }),
  baseSchema.extend({ type: z.literal("remove") }),
]);
export type SensorCommand = z.infer<typeof sensorCommandSchema>;

export interface SensorDocuments {
  sensor?: Sensor;
  thresholds?: SensorThresholds;
}

export interface CommandContext {
  userId: string;
  orgId: string;
  now: number;
}

/** The phone applies this to show unsent commands; the server applies it to store them. */
export function applySensorCommand(
  documents: SensorDocuments,
  command: SensorCommand,
  { userId, orgId, now }: CommandContext,
): SensorDocuments {
  const { sensor, thresholds } = documents;
  const id = command.sensorId;
  const withMetrics = (
    metrics: Partial<SensorThresholds["metrics"]>,
  ): SensorThresholds => ({
    id,
    orgId,
    metrics: { ...DEFAULT_THRESHOLDS, ...thresholds?.metrics, ...metrics },
    updatedAt: getNextVersion(thresholds, now),
  });

  if (!sensor) {
    if (command.type !== "pair") return documents;
    const defaults = {
      northOffsetDeg: 0,
      calmFloorMs: DEFAULT_CALM_FLOOR_MS,
      wifiConfigured: false,
      isPublic: false,
      latest: {},
    };
    return {
      sensor: {
        ...defaults,
        ...command.sensor,
        id,
        orgId,
        installedBy: userId,
        updatedAt: now,
      },
      thresholds: withMetrics({}),
    };
  }

  const updatedAt = getNextVersion(sensor, now);
  switch (command.type) {
    case "pair":
    case "disconnect":
      return documents;
    case "update": {
      const changed = { ...sensor, ...command.changes, updatedAt };
      if (SITE_FIELDS.some((field) => changed[field] !== sensor[field]))
        changed.siteChangedAt = command.ts;
      return { thresholds, sensor: changed };
    }
    case "packUp":
      return {
        thresholds,
        sensor: { ...sensor, packedUpAt: command.ts, updatedAt },
      };
    case "setThresholds":
      return { sensor, thresholds: withMetrics(command.metrics) };
    case "remove":
      return {};
  }
}
