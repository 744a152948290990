import { formatFeatureTitle } from "../features/categories";
import { FLAG_LABELS } from "../features/flag";
import { FIELD_READING_LABELS } from "../fieldReadings/fieldReading";
import type { OwnedCollection, Records } from "./collections";

export function formatRecordLabel(record: Records[OwnedCollection]): string {
  if ("geometry" in record) return formatFeatureTitle(record);
  if ("targetId" in record) return `Flag: ${FLAG_LABELS[record.kind]}`;
  if ("text" in record) return `Warning: ${record.text}`;
  return "alarmTs" in record
    ? "Acknowledgement"
    : FIELD_READING_LABELS[record.type];
}
