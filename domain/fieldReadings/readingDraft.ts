import { z } from "zod";
import {
  createPositionInput,
  LOCATING_INPUT,
  positionInputSchema,
} from "../geo/positionInput";
import { idSchema } from "../schemas";
import { formatClockTime } from "../time";
import { formatInputValue } from "../units/quantityInput";
import { UNIT_SYSTEMS, UNITS, type UnitSystem } from "../units/units";
import { fuelSiteSchema } from "../weather/fuelMoistureWorksheet";
import {
  FIELD_READING_TYPES,
  fieldReadingSchema,
  type FieldReading,
} from "./fieldReading";

/** The field reading form, as typed. */
export const readingDraftSchema = z.object({
  readingId: idSchema,
  /** The units that the numbers were typed in. */
  units: z.enum(UNIT_SYSTEMS),
  type: z.enum(FIELD_READING_TYPES),
  position: positionInputSchema,
  referenceTs: z.number(),
  time: z.string(),
  windSpeed: z.string(),
  windFrom: z.string(),
  temperature: z.string(),
  humidityMethod: z.enum(["meter", "sling"]),
  humidity: z.string(),
  wetBulb: z.string(),
  elevation: z.string(),
  usesCorrections: z.boolean(),
  site: fuelSiteSchema,
  note: z.string(),
});
export type ReadingDraft = z.infer<typeof readingDraftSchema>;

/** What carries over from one weather reading to the next. */
export const rememberedSiteSchema = fieldReadingSchema.pick({
  elevationM: true,
  site: true,
});

/** `initial` is a whole reading when editing, and otherwise the time and remembered site. */
export function createReadingDraft(
  initial: Partial<FieldReading> & Pick<FieldReading, "id" | "ts">,
  units: UnitSystem,
): ReadingDraft {
  const { speed, angle, temperature, percent, length } = UNITS[units];
  const { lat, lon } = initial;
  return {
    readingId: initial.id,
    units,
    type: initial.type ?? "weatherReading",
    position:
      lat === undefined || lon === undefined
        ? LOCATING_INPUT
        : createPositionInput({ lat, lon }, "saved"),
    referenceTs: initial.ts,
    time: formatClockTime(initial.ts),
    windSpeed: formatInputValue(initial.windSpeedMs, speed),
    windFrom: formatInputValue(initial.windDirDeg, angle),
    temperature: formatInputValue(initial.tempC, temperature),
    humidityMethod: initial.elevationM === undefined ? "meter" : "sling",
    humidity: formatInputValue(initial.rhPct, percent),
    wetBulb: formatInputValue(initial.wetBulbC, temperature),
    elevation: formatInputValue(initial.elevationM, length),
    usesCorrections: initial.site !== undefined,
    site: initial.site ?? {},
    note: initial.note ?? "",
  };
}

export function hasTypedContent({
  windSpeed,
  windFrom,
  temperature,
  humidity,
  wetBulb,
  note,
}: ReadingDraft): boolean {
  return [windSpeed, windFrom, temperature, humidity, wetBulb, note].some(
    (text) => text !== "",
  );
}
