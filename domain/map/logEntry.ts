import { deburr } from "es-toolkit";
import type { MapFeature } from "../features/mapFeature";
import type { FieldReading } from "../fieldReadings/fieldReading";
import { formatRecordLabel } from "../sync/recordLabel";

export type LogEntry = MapFeature | FieldReading;

export function getLogTime(entry: LogEntry): number {
  return "ts" in entry ? entry.ts : entry.updatedAt;
}

const normalizeSearchText = (text: string) => deburr(text).toLowerCase();

/** True if every word of `query` is in the entry's title, note or author, whatever the case and accents. */
export function matchesSearch(
  entry: LogEntry,
  authorName: string,
  query: string,
): boolean {
  if (query === "") return true;
  const text = normalizeSearchText(
    `${formatRecordLabel(entry)} ${entry.note} ${authorName}`,
  );
  return normalizeSearchText(query)
    .split(/\s+/)
    .every((word) => text.includes(word));
}
