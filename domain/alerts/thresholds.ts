import { round, zipObject } from "es-toolkit";
import { z } from "zod";
import { READING_RANGES, type ReadingField } from "../readings/reading";
import { idSchema, timestampSchema } from "../schemas";
import type { ValueRange } from "../units/quantityInput";
import type { Quantity } from "../units/units";
import { type AlertLevel } from "./levels";

export const THRESHOLD_METRICS = [
  "windSpeed",
  "windShift",
  "rh",
  "temp",
  "pm25",
  "pm10",
] as const;
export const thresholdMetricSchema = z.enum(THRESHOLD_METRICS);
export type ThresholdMetric = z.infer<typeof thresholdMetricSchema>;

interface MetricDefinition {
  label: string;
  quantity: Quantity;
  /** Undefined for wind shift, which is derived from many readings. */
  field: ReadingField | undefined;
  limitRange: ValueRange;
  /** 1 when higher values are worse, -1 when lower values are. */
  direction: 1 | -1;
}

export const METRIC_DEFINITIONS: Record<ThresholdMetric, MetricDefinition> = {
  windSpeed: {
    label: "Wind speed",
    quantity: "speed",
    field: "windSpeedMs",
    limitRange: [0.1, 120],
    direction: 1,
  },
  windShift: {
    label: "Wind shift",
    quantity: "angle",
    field: undefined,
    limitRange: [1, 180],
    direction: 1,
  },
  rh: {
    label: "Relative humidity",
    quantity: "percent",
    field: "rhPct",
    limitRange: [0, 95],
    direction: -1,
  },
  temp: {
    label: "Temperature",
    quantity: "temperature",
    field: "tempC",
    limitRange: READING_RANGES.tempC,
    direction: 1,
  },
  pm25: {
    label: "PM2.5",
    quantity: "concentration",
    field: "pm25",
    limitRange: [1, 20_000],
    direction: 1,
  },
  pm10: {
    label: "PM10",
    quantity: "concentration",
    field: "pm10",
    limitRange: [1, 20_000],
    direction: 1,
  },
};

export type Limits = Record<AlertLevel, number>;

export function mapMetrics<Value>(
  getValue: (metric: ThresholdMetric) => Value,
): Record<ThresholdMetric, Value> {
  return zipObject(THRESHOLD_METRICS, THRESHOLD_METRICS.map(getValue));
}

const ADJACENT_LEVELS = [
  ["warning", "critical"],
  ["critical", "emergency"],
] as const;

export function createThresholdSchema(metric: ThresholdMetric) {
  const {
    limitRange: [min, max],
    direction,
  } = METRIC_DEFINITIONS[metric];
  const limitSchema = z.number().min(min).max(max);
  return z
    .object({
      warning: limitSchema,
      critical: limitSchema,
      emergency: limitSchema,
      enabled: z.boolean(),
    })
    .superRefine((limits, context) => {
      for (const [lower, higher] of ADJACENT_LEVELS) {
        if ((limits[higher] - limits[lower]) * direction > 0) continue;
        context.addIssue({
          code: "custom",
          path: [higher],
          message: `${higher} must be ${direction > 0 ? "above" : "below"} ${lower}.`,
        });
      }
    });
}

export const thresholdsSchema = z.object(mapMetrics(createThresholdSchema));
export type Thresholds = z.infer<typeof thresholdsSchema>;

export const sensorThresholdsSchema = z.object({
  /** The sensor's id. */
  id: idSchema,
  orgId: idSchema,
  metrics: thresholdsSchema,
  updatedAt: timestampSchema,
});
export type SensorThresholds = z.infer<typeof sensorThresholdsSchema>;

export const DEFAULT_THRESHOLDS: Thresholds = {
  windSpeed: { warning: 6.7, critical: 8.9, emergency: 13.4, enabled: true },
  windShift: { warning: 45, critical: 90, emergency: 135, enabled: true },
  rh: { warning: 25, critical: 15, emergency: 10, enabled: true },
  temp: { warning: 32.2, critical: 37.8, emergency: 43.3, enabled: true },
  pm25: { warning: 55.5, critical: 125.5, emergency: 225.5, enabled: true },
  pm10: { warning: 255, critical: 355, emergency: 425, enabled: true },
};

const CLEARING_MARGIN = 0.05;

/** How far `value` is on the safe side of `limit`; zero or less has crossed it. */
function computeHeadroom(
  metric: ThresholdMetric,
  value: number,
  limit: number,
): number {
  return (limit - value) * METRIC_DEFINITIONS[metric].direction;
}

export function hasCrossedLimit(
  metric: ThresholdMetric,
  value: number,
  limit: number,
): boolean {
  return computeHeadroom(metric, value, limit) <= 0;
}

/** True until `value` is 5 % back across `limit`. */
export function isWithinMargin(
  metric: ThresholdMetric,
  value: number,
  limit: number,
): boolean {
  const headroom = computeHeadroom(metric, value, limit);
  // Rounded so that a value exactly on the margin is outside it.
  return (
    headroom <= 0 || round(headroom - Math.abs(limit) * CLEARING_MARGIN, 9) < 0
  );
}
