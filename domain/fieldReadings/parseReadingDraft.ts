import type { z } from "zod";
import { getPositionError } from "../geo/positionInput";
import { READING_RANGES } from "../readings/reading";
import { noteSchema } from "../schemas";
import {
  createOptionalQuantitySchema,
  type ValueRange,
} from "../units/quantityInput";
import { UNITS, type Quantity } from "../units/units";
import {
  computePsychrometerRhPct,
  getTablePressureInHg,
} from "../weather/psychrometer";
import { parseCompassPoint } from "../weather/wind";
import type { FieldReading, FieldReadingContent } from "./fieldReading";
import { parseObservationTime } from "./observationTime";
import type { ReadingDraft } from "./readingDraft";

const ELEVATION_RANGE_M: ValueRange = [-100, 6000];

export type DraftTextField =
  | "time"
  | "windSpeed"
  | "windFrom"
  | "temperature"
  | "humidity"
  | "wetBulb"
  | "elevation"
  | "note";
export type DraftErrors = Partial<Record<DraftTextField | "position", string>>;
export type Observation = Omit<FieldReadingContent, "lat" | "lon">;

interface ParsedReadingDraft {
  errors: DraftErrors;
  /** The fields that can be read so far, for the live preview. */
  observation: Observation;
  /** Defined when there are no errors. */
  content: FieldReadingContent | undefined;
}

function computeSlingHumidity({
  tempC,
  wetBulbC,
  elevationM,
}: Partial<Observation>): { rhPct?: number; errors?: DraftErrors } {
  if (wetBulbC === undefined) return {};
  if (tempC === undefined)
    return { errors: { temperature: "Enter the dry bulb too." } };
  if (elevationM === undefined)
    return {
      errors: { elevation: "Enter the elevation: it changes the humidity." },
    };
  if (wetBulbC > tempC)
    return {
      errors: { wetBulb: "The wet bulb cannot be above the dry bulb." },
    };
  const rhPct = computePsychrometerRhPct(
    tempC,
    wetBulbC,
    getTablePressureInHg(elevationM),
  );
  // Whole percent, as the paper tables give it.
  return rhPct === undefined
    ? {
        errors: {
          wetBulb:
            "The wet bulb is too far below the dry bulb. Read both again.",
        },
      }
    : { rhPct: Math.round(rhPct) };
}

/** `original` is the stored reading when the draft edits one. */
export function parseReadingDraft(
  draft: ReadingDraft,
  now: number,
  original?: FieldReading,
): ParsedReadingDraft {
  const fieldErrors: DraftErrors = {};
  function parseField<Value>(
    field: DraftTextField,
    schema: z.ZodType<Value>,
  ): Value | undefined {
    const { data, error } = schema.safeParse(draft[field]);
    if (error) fieldErrors[field] = error.issues[0]?.message;
    return data;
  }
  const parseQuantity = (
    field: DraftTextField,
    quantity: Quantity,
    range: ValueRange,
    initialValue: number | undefined,
  ) =>
    parseField(
      field,
      createOptionalQuantitySchema({
        unit: UNITS[draft.units][quantity],
        range,
        initialValue,
      }),
    );

  const positionError = getPositionError(draft.position);
  if (positionError) fieldErrors.position = positionError;
  const ts = parseObservationTime(draft.time, draft.referenceTs, now);
  if (ts === undefined) fieldErrors.time = "Enter a time like 14:30.";
  const windFromDeg =
    parseCompassPoint(draft.windFrom) ??
    parseQuantity(
      "windFrom",
      "angle",
      READING_RANGES.windDirDeg,
      original?.windDirDeg,
    );
  if (fieldErrors.windFrom)
    fieldErrors.windFrom = "Enter a direction like SW or 225.";

  const isSling = draft.humidityMethod === "sling";
  const hasWetBulb = isSling && draft.wetBulb.trim() !== "";
  const measured = {
    windSpeedMs: parseQuantity(
      "windSpeed",
      "speed",
      READING_RANGES.windSpeedMs,
      original?.windSpeedMs,
    ),
    windDirDeg:
      windFromDeg === undefined ? undefined : Math.round(windFromDeg) % 360,
    tempC: parseQuantity(
      "temperature",
      "temperature",
      READING_RANGES.tempC,
      original?.tempC,
    ),
    wetBulbC: hasWetBulb
      ? parseQuantity(
          "wetBulb",
          "temperature",
          READING_RANGES.tempC,
          original?.wetBulbC,
        )
      : undefined,
    elevationM: hasWetBulb
      ? parseQuantity(
          "elevation",
          "length",
          ELEVATION_RANGE_M,
          original?.elevationM,
        )
      : undefined,
  };
  const sling = computeSlingHumidity(measured);
  const observation: Observation = {
    ...measured,
    type: draft.type,
    ts: ts ?? draft.referenceTs,
    rhPct: isSling
      ? sling.rhPct
      : parseQuantity(
          "humidity",
          "percent",
          READING_RANGES.rhPct,
          original?.rhPct,
        ),
    site:
      draft.type === "weatherReading" && draft.usesCorrections
        ? draft.site
        : undefined,
    note: parseField("note", noteSchema.trim()) ?? "",
  };

  const errors = { ...sling.errors, ...fieldErrors };
  const { position } = draft.position;
  return {
    errors,
    observation,
    content:
      position && Object.keys(errors).length === 0
        ? { ...observation, ...position }
        : undefined,
  };
}
