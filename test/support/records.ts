import type { Position } from "geojson";
import type { FeatureContent } from "@/domain/features/mapFeature";
import type { FieldReadingContent } from "@/domain/fieldReadings/fieldReading";
import type { OwnedRecord } from "@/domain/sync/ownedRecord";

export const INCIDENT_CENTER = { lat: 39.2, lon: -120.6 };

export function buildOwnedFields(
  id: string,
  orgId: string,
  createdBy: string,
  ts: number,
): OwnedRecord {
  return {
    id,
    orgId,
    createdBy,
    writerId: "other-phone",
    revision: 1,
    createdAt: ts,
    updatedAt: ts,
    deleted: false,
  };
}

export function buildFireline(
  note = "",
  coordinates: Position[] = [
    [-120.6, 39.2],
    [-120.59, 39.21],
  ],
): FeatureContent {
  return {
    kind: "line",
    category: "fireline",
    isPlanned: false,
    note,
    geometry: JSON.stringify({ type: "LineString", coordinates }),
  };
}

export function buildSmokeColumn(ts: number, note = ""): FieldReadingContent {
  return { type: "smokeColumn", ...INCIDENT_CENTER, ts, note };
}
