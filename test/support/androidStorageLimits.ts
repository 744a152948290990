import { sumBy } from "es-toolkit";
import { MEGABYTE } from "@/domain/text";

const MAX_ROW_BYTES = 2 * MEGABYTE;
const MAX_TOTAL_BYTES = 64 * MEGABYTE;

/** Throws if writing `rows` would pass a limit that AsyncStorage has on Android. */
export function assertWithinAndroidLimits(
  stored: ReadonlyMap<string, string>,
  rows: [string, string][],
): void {
  const oversized = rows.find(([, text]) => text.length > MAX_ROW_BYTES);
  if (oversized)
    throw new Error(`Row ${oversized[0]} exceeds ${MAX_ROW_BYTES} bytes`);
  const addedBytes = sumBy(
    rows,
    ([key, text]) => text.length - (stored.get(key)?.length ?? 0),
  );
  if (
    sumBy([...stored.values()], (text) => text.length) + addedBytes >
    MAX_TOTAL_BYTES
  )
    throw new Error("database or disk is full");
}
