import { parseISO } from "date-fns/parseISO";
import Papa from "papaparse";
import { UserFacingError } from "../errors";
import {
  compareByTime,
  READING_FIELDS,
  sanitizeReading,
  type Reading,
} from "./reading";

const MISSING_VALUE_PATTERN = /^(|-|–|na|n\/a|#n\/a|nan|null|none)$/i;
const NUMBER_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2},\d{3}$/;
const ZONED_TIME_PATTERN =
  /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d[\d:.]*(Z|[+-]\d\d(:?\d\d)?)$/;

/** Exports name the particulate columns with their unit, as in `pm25UgM3`. */
function normalizeHeader(header: string): string {
  return header
    .toLowerCase()
    .replace(/[^a-z0-9]/g, "")
    .replace(/ugm3$/, "");
}

function parseTimeCell(cell: string, lineNumber: number): number {
  const ts = ZONED_TIME_PATTERN.test(cell) ? parseISO(cell).getTime() : NaN;
  if (Number.isNaN(ts)) {
    throw new UserFacingError(
      `Line ${lineNumber}: ts is "${cell}". Write times with their zone, like 2026-08-15T20:00:00Z.`,
    );
  }
  return ts;
}

function parseNumberCell(
  cell: string,
  field: string,
  lineNumber: number,
): number | undefined {
  if (MISSING_VALUE_PATTERN.test(cell)) return undefined;
  const text = cell.replace("−", "-");
  if (!NUMBER_PATTERN.test(text) || AMBIGUOUS_NUMBER_PATTERN.test(text)) {
    throw new UserFacingError(
      `Line ${lineNumber}: ${field} is "${cell}". Write a plain number, like 1250.5, or leave it empty.`,
    );
  }
  return Number(text.replace(",", "."));
}

/** Reads a CSV with a `ts` column and reading fields, and returns it in time order. */
export function parseReadingsCsv(fileText: string): Reading[] {
  // Joined logs mix line ends, and Papa Parse takes one kind.
  const text = fileText.replace(/\r\n?/g, "\n");
  const { delimiter } = Papa.parse(text, {
    preview: 20,
    skipEmptyLines: "greedy",
  }).meta;
  const rows = Papa.parse<string[]>(text, {
    delimiter,
    transform: (cell) => cell.trim(),
  }).data;
  const headerIndex = rows.findIndex((cells) =>
    cells.map(normalizeHeader).includes("ts"),
  );
  const headers = rows[headerIndex]?.map(normalizeHeader) ?? [];
  const fields = READING_FIELDS.filter((field) =>
    headers.includes(normalizeHeader(field)),
  );
  if (fields.length === 0) {
    throw new UserFacingError(
      `The file needs a UTF-8 header row with ts and at least one of ${READING_FIELDS.join(", ")}.`,
    );
  }
  const columns = fields.map((field) => ({
    field,
    index: headers.indexOf(normalizeHeader(field)),
  }));

  const readings = rows.flatMap((cells, rowIndex) => {
    if (rowIndex <= headerIndex || cells.every((cell) => cell === ""))
      return [];
    const lineNumber = rowIndex + 1;
    if (cells.slice(headers.length).some((cell) => cell !== "")) {
      throw new UserFacingError(
        `Line ${lineNumber} has ${cells.length} cells, but the header has ${headers.length}.`,
      );
    }
    const ts = parseTimeCell(cells[headers.indexOf("ts")] ?? "", lineNumber);
    const values = columns.map(
      ({ field, index }) =>
        [
          field,
          parseNumberCell(cells[index] ?? "", field, lineNumber),
        ] as const,
    );
    return sanitizeReading(ts, Object.fromEntries(values)) ?? [];
  });
  return readings.sort(compareByTime);
}
