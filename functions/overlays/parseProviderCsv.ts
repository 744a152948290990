import Papa from "papaparse";
import { z } from "zod";

/** A blank cell is not a zero. */
export const numberCellSchema = z
  .string()
  .trim()
  .min(1)
  .transform(Number)
  .pipe(z.number());

/**
 * Returns the rows that satisfy `rowSchema`. Throws for a missing column or a
 * short last row, because providers send errors and cut files with status 200.
 */
export function parseProviderCsv<Schema extends z.ZodObject>(
  text: string,
  rowSchema: Schema,
): z.infer<Schema>[] {
  const [headers = [], ...rows] = Papa.parse<string[]>(text, {
    delimiter: ",",
    skipEmptyLines: "greedy",
  }).data;
  const columns = Object.keys(rowSchema.shape).map((name) => ({
    name,
    index: headers.indexOf(name),
  }));
  const missingColumn = columns.find(({ index }) => index < 0);
  if (missingColumn)
    throw new Error(
      `The CSV has no "${missingColumn.name}" column; it begins: ${JSON.stringify(text.slice(0, 60))}`,
    );
  if ((rows.at(-1)?.length ?? Infinity) < headers.length)
    throw new Error("The CSV ends in the middle of a row");

  const parsedRows = rows
    .map(
      (cells) =>
        rowSchema.safeParse(
          Object.fromEntries(
            columns.map(({ name, index }) => [name, cells[index]]),
          ),
        ).data,
    )
    .filter((row) => row !== undefined);
  if (parsedRows.length < rows.length / 2)
    throw new Error(
      `Only ${parsedRows.length} of the CSV's ${rows.length} rows are valid`,
    );
  return parsedRows;
}
