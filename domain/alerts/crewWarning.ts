import { z } from "zod";
import { latLonSchema } from "../geo/position";
import { timestampSchema } from "../schemas";
import { ownedRecordSchema } from "../sync/ownedRecord";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time";
import { alertLevelSchema } from "./levels";

export const MAX_WARNING_LENGTH = 140;
export const WARNING_DURATIONS_MS = [
  30 * MINUTE_MS,
  HOUR_MS,
  2 * HOUR_MS,
  4 * HOUR_MS,
  12 * HOUR_MS,
];

export const warningFormSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, "Say what the crew should know.")
    .max(MAX_WARNING_LENGTH, `Use at most ${MAX_WARNING_LENGTH} characters.`),
  level: alertLevelSchema,
  /** It expires this long after `createdAt`. */
  durationMs: z.int().min(MINUTE_MS).max(DAY_MS),
  position: latLonSchema.optional(),
});
export type WarningForm = z.infer<typeof warningFormSchema>;

export const crewWarningSchema = ownedRecordSchema.extend({
  ...warningFormSchema.shape,
  calledOffAt: timestampSchema.optional(),
});
export type CrewWarning = z.infer<typeof crewWarningSchema>;

export function getExpiresAt({ createdAt, durationMs }: CrewWarning): number {
  return createdAt + durationMs;
}
