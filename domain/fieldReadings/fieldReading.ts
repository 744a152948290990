import { z } from "zod";
import { latLonSchema } from "../geo/position";
import { READING_RANGES, type ReadingField } from "../readings/reading";
import { noteSchema, timestampSchema } from "../schemas";
import { ownedRecordSchema, type ContentOf } from "../sync/ownedRecord";
import { fuelSiteSchema } from "../weather/fuelMoistureWorksheet";

export const FIELD_READING_TYPES = [
  "weatherReading",
  "weatherChange",
  "smokeColumn",
  "testFire",
  "lightningStrike",
] as const;
export type FieldReadingType = (typeof FIELD_READING_TYPES)[number];

export const FIELD_READING_LABELS: Record<FieldReadingType, string> = {
  weatherReading: "Weather reading",
  weatherChange: "Weather change",
  smokeColumn: "Smoke column",
  testFire: "Test fire",
  lightningStrike: "Lightning strike",
};

function createValueSchema(field: ReadingField) {
  const [min, max] = READING_RANGES[field];
  return z.number().min(min).max(max).optional();
}

export const fieldReadingSchema = ownedRecordSchema.extend({
  type: z.enum(FIELD_READING_TYPES),
  ...latLonSchema.shape,
  ts: timestampSchema,
  windSpeedMs: createValueSchema("windSpeedMs"),
  windDirDeg: createValueSchema("windDirDeg"),
  tempC: createValueSchema("tempC"),
  rhPct: createValueSchema("rhPct"),
  /** Present, with `elevationM`, when `rhPct` came from a sling psychrometer. */
  wetBulbC: createValueSchema("tempC"),
  elevationM: z.number().optional(),
  /** Present when the pocket guide's corrections apply. */
  site: fuelSiteSchema.optional(),
  note: noteSchema,
});
export type FieldReading = z.infer<typeof fieldReadingSchema>;
export type FieldReadingContent = ContentOf<FieldReading>;
