import { toKML } from "@placemarkio/tokml";
import { isUndefined, omitBy } from "es-toolkit";
import type { Feature, FeatureCollection } from "geojson";
import { formatFeatureTitle } from "../features/categories";
import { FLAG_LABELS, type FlagKind } from "../features/flag";
import { parseGeometry, type MapFeature } from "../features/mapFeature";
import {
  FIELD_READING_LABELS,
  type FieldReading,
} from "../fieldReadings/fieldReading";
import { createFeature, createPointFeature } from "../geo/geometry";
import type { Sensor } from "../sensors/sensor";
import { joinDetails } from "../text";
import { formatUtcTime } from "./weatherColumns";

export type MapFormat = "geojson" | "kml";

interface MapContents {
  drawings: { feature: MapFeature; flag: FlagKind | undefined }[];
  readings: FieldReading[];
  sensors: Sensor[];
}

function convertDrawing({
  feature,
  flag,
}: MapContents["drawings"][number]): Feature {
  const { kind, category, isPlanned, note, updatedAt } = feature;
  const name = joinDetails(
    formatFeatureTitle(feature),
    flag && FLAG_LABELS[flag].toUpperCase(),
  );
  return createFeature(parseGeometry(feature), {
    name,
    kind,
    category,
    isPlanned,
    note,
    flag,
    time: formatUtcTime(updatedAt),
  });
}

function convertReading(reading: FieldReading): Feature {
  const { type, ts, windSpeedMs, windDirDeg, tempC, rhPct, note } = reading;
  return createPointFeature(reading, {
    name: FIELD_READING_LABELS[type],
    kind: "fieldReading",
    type,
    time: formatUtcTime(ts),
    windSpeedMs,
    windDirDeg,
    tempC,
    rhPct,
    note,
  });
}

/** Notes are data fields, not KML descriptions, which viewers would render as HTML. */
export function formatMapExport(
  { drawings, readings, sensors }: MapContents,
  format: MapFormat,
): string {
  const features = [
    ...drawings.map(convertDrawing),
    ...readings.map(convertReading),
    ...sensors.map((sensor) =>
      createPointFeature(sensor, { name: sensor.name, kind: "sensor" }),
    ),
  ].map((feature) => ({
    ...feature,
    properties: omitBy(feature.properties ?? {}, isUndefined),
  }));
  const collection: FeatureCollection = { type: "FeatureCollection", features };
  return format === "kml"
    ? `<?xml version="1.0" encoding="UTF-8"?>\n${toKML(collection)}`
    : JSON.stringify(collection);
}
