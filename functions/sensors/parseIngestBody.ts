import { z } from "zod";
import {
  hasWeatherValue,
  isPlausibleValue,
  READING_FIELDS,
  READING_RANGES,
  sanitizeReading,
  type Reading,
} from "@/domain/readings/reading";
import { createJsonSchema } from "@/domain/schemas";
import { findTimeProblem } from "./recordReadings";

const MAX_BODY_BYTES = 256_000;
const MAX_BATCH_READINGS = 1000;

export class IngestError extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

interface IngestProblem {
  /** The reading's position in the request. */
  index: number;
  message: string;
}

const itemSchema = z.record(z.string(), z.unknown());
const bodySchema = createJsonSchema(
  z.union([z.array(itemSchema).min(1), itemSchema.transform((item) => [item])]),
);
const timeSchema = z.union([
  z.int(),
  z.iso.datetime({ offset: true }).transform((text) => Date.parse(text)),
]);

function parseItem(
  item: Record<string, unknown>,
  now: number,
): { reading?: Reading; messages: string[] } {
  const ts = timeSchema.safeParse(item.ts).data;
  if (ts === undefined)
    return {
      messages: [
        "ts must be an ISO 8601 time with its zone, or epoch milliseconds.",
      ],
    };
  const timeProblem = findTimeProblem(ts, now);
  if (timeProblem) return { messages: [timeProblem] };

  const messages = READING_FIELDS.filter(
    (field) =>
      item[field] !== undefined &&
      item[field] !== null &&
      !isPlausibleValue(field, item[field]),
  ).map(
    (field) =>
      `${field} was dropped: it must be a number from ${READING_RANGES[field].join(" to ")}.`,
  );
  const reading = sanitizeReading(ts, item);
  return reading && hasWeatherValue(reading)
    ? { reading, messages }
    : { messages: [...messages, "The reading has no weather value."] };
}

/** A bad reading is reported and skipped, so that it cannot block the rest of a sensor's queue. */
export function parseIngestBody(
  body: Uint8Array,
  now: number,
): { readings: Reading[]; problems: IngestProblem[] } {
  if (body.length > MAX_BODY_BYTES)
    throw new IngestError(
      413,
      `The body has ${body.length} bytes. The limit is ${MAX_BODY_BYTES}.`,
    );
  const items = bodySchema.safeParse(new TextDecoder().decode(body)).data;
  if (!items)
    throw new IngestError(
      400,
      "The body must be JSON: one reading, or an array of readings.",
    );
  if (items.length > MAX_BATCH_READINGS)
    throw new IngestError(
      413,
      `The batch has ${items.length} readings. The limit is ${MAX_BATCH_READINGS}.`,
    );

  const results = items.map((item) => parseItem(item, now));
  return {
    readings: results.flatMap(({ reading }) => reading ?? []),
    problems: results.flatMap(({ messages }, index) =>
      messages.map((message) => ({ index, message })),
    ),
  };
}
