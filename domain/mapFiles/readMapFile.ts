import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { sumBy } from "es-toolkit";
import { UserFacingError } from "../errors";
import { formatCount } from "../text";
import {
  convertItem,
  type ImportedShape,
  type SkippedItem,
} from "./importedShape";
import {
  assertFileSize,
  MAX_IMPORT_POSITIONS,
  MAX_IMPORT_SHAPES,
} from "./limits";
import { readGeoJson } from "./readGeoJson";
import { readShapefile } from "./readShapefile";
import { readGpx, readKml } from "./readXmlFormats";
import { readZip, type NamedFile } from "./readZip";
import type { SourceItem } from "./sourceItem";

export interface ImportPreview {
  fileName: string;
  shapes: ImportedShape[];
  skipped: SkippedItem[];
}

const TEXT_READERS = new Map([
  ["kml", readKml],
  ["gpx", readGpx],
  ["geojson", readGeoJson],
  ["json", readGeoJson],
]);

const getExtension = (name: string) =>
  name.split(".").at(-1)?.toLowerCase() ?? "";

function readTextFile({ name, bytes }: NamedFile): SourceItem[] | undefined {
  return TEXT_READERS.get(getExtension(name))?.(legacyHookDecode(bytes));
}

function readArchive(bytes: Uint8Array): SourceItem[] {
  const files = readZip(bytes, /\.(kml|gpx|geojson|shp|dbf|prj|cpg)$/i);
  if (files.length === 0)
    throw new UserFacingError(
      "The archive holds no KML, GPX, GeoJSON or shapefile.",
    );
  return files.flatMap((file) =>
    getExtension(file.name) === "shp"
      ? readShapefile(file, files)
      : (readTextFile(file) ?? []),
  );
}

function readItems(file: NamedFile): SourceItem[] {
  const extension = getExtension(file.name);
  try {
    const items =
      extension === "kmz" || extension === "zip"
        ? readArchive(file.bytes)
        : readTextFile(file);
    if (items) return items;
  } catch (cause) {
    if (cause instanceof UserFacingError) throw cause;
    throw new UserFacingError(
      `The file is not valid ${extension.toUpperCase()}. It may be damaged or cut short.`,
      { cause },
    );
  }
  throw new UserFacingError(
    "Choose a .kml, .kmz, .gpx, .geojson or .json file, or a shapefile in a .zip.",
  );
}

function assertCount(count: number, limit: number, noun: string): void {
  if (count > limit)
    throw new UserFacingError(
      `The file has ${formatCount(count, noun)}. The limit is ${formatCount(limit, noun)}.`,
    );
}

export function readMapFile(file: NamedFile): ImportPreview {
  assertFileSize(file.bytes.length);
  const items = readItems(file);
  assertCount(items.length, MAX_IMPORT_SHAPES, "shape");

  const results = items.flatMap(convertItem);
  if (results.length === 0)
    throw new UserFacingError("The file has no points, lines or areas in it.");
  const shapes = results.filter((result) => "geometry" in result);
  assertCount(
    sumBy(shapes, (shape) => shape.positionCount),
    MAX_IMPORT_POSITIONS,
    "position",
  );
  return {
    fileName: file.name,
    shapes,
    skipped: results.filter((result) => "reason" in result),
  };
}
