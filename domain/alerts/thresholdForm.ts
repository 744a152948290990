import { lowerFirst } from "es-toolkit";
import { z } from "zod";
import { createQuantitySchema, formatInputValue } from "../units/quantityInput";
import { UNITS, type UnitSystem } from "../units/units";
import { alertLevelSchema, type AlertLevel } from "./levels";
import {
  createThresholdSchema,
  mapMetrics,
  METRIC_DEFINITIONS,
  thresholdMetricSchema,
  type ThresholdMetric,
  type Thresholds,
} from "./thresholds";

export type ThresholdInput = Record<AlertLevel, string> & { enabled: boolean };
export type ThresholdForm = Record<ThresholdMetric, ThresholdInput>;

function mapLevels<Value>(
  getValue: (level: AlertLevel) => Value,
): Record<AlertLevel, Value> {
  return {
    warning: getValue("warning"),
    critical: getValue("critical"),
    emergency: getValue("emergency"),
  };
}

export function createThresholdForm(
  thresholds: Thresholds,
  units: UnitSystem,
): ThresholdForm {
  return mapMetrics((metric) => {
    const unit = UNITS[units][METRIC_DEFINITIONS[metric].quantity];
    const threshold = thresholds[metric];
    return {
      ...mapLevels((level) => formatInputValue(threshold[level], unit)),
      enabled: threshold.enabled,
    };
  });
}

export function listThresholdErrors(error: z.ZodError | undefined) {
  return (error?.issues ?? []).map(({ path, message }) => {
    const [metric, level] = z
      .tuple([thresholdMetricSchema, alertLevelSchema])
      .parse(path);
    return {
      metric,
      level,
      message: `${METRIC_DEFINITIONS[metric].label}: ${lowerFirst(message)}`,
    };
  });
}

export function createThresholdFormSchema(
  initial: Thresholds,
  units: UnitSystem,
): z.ZodType<Thresholds, ThresholdForm> {
  return z.object(
    mapMetrics((metric) => {
      const { quantity, limitRange } = METRIC_DEFINITIONS[metric];
      const limitSchemas = mapLevels((level) =>
        createQuantitySchema({
          unit: UNITS[units][quantity],
          range: limitRange,
          initialValue: initial[metric][level],
        }),
      );
      return z
        .object({ ...limitSchemas, enabled: z.boolean() })
        .pipe(createThresholdSchema(metric));
    }),
  );
}
