import { parseArgs } from "node:util";
import { z } from "zod";
import {
  evaluateReadings,
  INITIAL_EVALUATOR_STATE,
} from "@/domain/alerts/evaluator";
import {
  createThresholdSchema,
  DEFAULT_THRESHOLDS,
  mapMetrics,
  type Thresholds,
} from "@/domain/alerts/thresholds";
import { DEFAULT_CALM_FLOOR_MS } from "@/domain/alerts/windShift";
import { parseReadingsCsv } from "@/domain/readings/parseReadingsCsv";
import { createJsonSchema } from "@/domain/schemas";
import { readText, runCommand } from "./runCommand";

const limitsSchema = z.object({
  warning: z.number(),
  critical: z.number(),
  emergency: z.number(),
  enabled: z.boolean().default(true),
});
const limitsFileSchema = createJsonSchema(
  z.strictObject(
    mapMetrics((metric) =>
      limitsSchema.pipe(createThresholdSchema(metric)).optional(),
    ),
  ),
);

async function readLimits(path: string): Promise<Partial<Thresholds>> {
  const result = limitsFileSchema.safeParse(await readText(path));
  if (!result.success)
    throw new Error(`${path}: ${z.prettifyError(result.error)}`);
  return result.data;
}

runCommand(async () => {
  const {
    positionals: [path],
    values,
  } = parseArgs({
    allowPositionals: true,
    options: { limits: { type: "string" } },
  });
  if (!path)
    throw new Error(
      "Usage: npm run -s replay -- READINGS.csv [--limits LIMITS.json]",
    );

  const thresholds = values.limits
    ? await readLimits(values.limits)
    : DEFAULT_THRESHOLDS;
  const readings = parseReadingsCsv(await readText(path));
  const { events } = evaluateReadings(INITIAL_EVALUATOR_STATE, readings, {
    thresholds,
    calmFloorMs: DEFAULT_CALM_FLOOR_MS,
  });
  for (const { ts, metric, event, level, value, sound } of events) {
    console.log(
      JSON.stringify({
        ts: new Date(ts).toISOString(),
        metric,
        event,
        level,
        value,
        sound,
      }),
    );
  }
});
