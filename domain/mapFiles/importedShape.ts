import { attempt, isEqual } from "es-toolkit";
import type { Geometry, Position } from "geojson";
import { z } from "zod";
import {
  canBePlanned,
  CATEGORIES_BY_KIND,
  FEATURE_CATEGORIES,
  FEATURE_KINDS,
  type FeatureCategory,
  type FeatureKind,
} from "../features/categories";
import type { FlagKind } from "../features/flag";
import {
  MAX_FEATURE_POSITIONS,
  type FeatureContent,
} from "../features/mapFeature";
import {
  countPositions,
  geometrySchema,
  type SimpleGeometry,
} from "../geo/geometry";
import { splitGeometry } from "../geo/geometryParts";
import { COORDINATE_DECIMALS } from "../geo/position";
import { MAX_NOTE_LENGTH } from "../schemas";
import { formatCount, truncateText } from "../text";
import type { SourceItem } from "./sourceItem";

const COORDINATE_SCALE = 10 ** COORDINATE_DECIMALS;

/** `category` and `flag` are set only for a shape that Flankvane exported. */
export type ImportedShape = Omit<FeatureContent, "category"> & {
  category?: FeatureCategory;
  flag?: FlagKind;
  positionCount: number;
};

export interface SkippedItem {
  name: string;
  reason: string;
}

const exportedPropertiesSchema = z.object({
  kind: z.enum(FEATURE_KINDS),
  category: z.enum(FEATURE_CATEGORIES),
  // KML stores every value as text.
  isPlanned: z.union([z.boolean(), z.stringbool()]).catch(false),
  note: z.string().catch(""),
  flag: z.enum(["unsafe", "outdated"]).optional().catch(undefined),
});

function normalizePosition([lon = NaN, lat = NaN]: Position): Position {
  const roundDegrees = (degrees: unknown) =>
    typeof degrees === "number"
      ? Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE
      : NaN;
  return [roundDegrees(lon), roundDegrees(lat)];
}

function normalizeRing(ring: Position[]): Position[] {
  const positions = ring.map(normalizePosition);
  return isEqual(positions[0], positions.at(-1))
    ? positions
    : [...positions, ...positions.slice(0, 1)];
}

/** At most one geometry of each kind, with two-dimensional positions and closed rings. */
function groupByKind(geometry: Geometry): [FeatureKind, unknown][] {
  const { points, lines, polygons } = splitGeometry(geometry);
  const groups = [
    { kind: "marker", type: "Point", parts: points.map(normalizePosition) },
    {
      kind: "line",
      type: "LineString",
      parts: lines.map((line) => line.map(normalizePosition)),
    },
    {
      kind: "zone",
      type: "Polygon",
      parts: polygons.map((rings) => rings.map(normalizeRing)),
    },
  ] as const;
  return groups
    .filter(({ parts }) => parts.length > 0)
    .map(({ kind, type, parts }) => [
      kind,
      parts.length === 1
        ? { type, coordinates: parts[0] }
        : { type: `Multi${type}`, coordinates: parts },
    ]);
}

function findText(
  properties: SourceItem["properties"],
  keyPattern: RegExp,
): string | undefined {
  const [, value] =
    Object.entries(properties).find(
      ([key, text]) =>
        keyPattern.test(key) && typeof text === "string" && text.trim() !== "",
    ) ?? [];
  return typeof value === "string" ? value.trim() : undefined;
}

function getName({ properties }: SourceItem): string | undefined {
  return (
    findText(properties, /^(name|title|label)$/i) ??
    findText(properties, /name$/i)
  );
}

function buildNote(item: SourceItem): string {
  const description = findText(
    item.properties,
    /^(description|desc|notes?|comments?)$/i,
  );
  // GIS exports put an HTML table of attributes in the description.
  const isMarkup = description !== undefined && /<\/\w+>/.test(description);
  return [getName(item), !isMarkup && description]
    .filter(Boolean)
    .join("\n")
    .normalize();
}

function buildShape(
  item: SourceItem,
  geometryKind: FeatureKind,
  geometry: SimpleGeometry,
): ImportedShape {
  const exported = exportedPropertiesSchema.safeParse(item.properties).data;
  const kind =
    exported?.kind === "vector" && geometry.type === "LineString"
      ? "vector"
      : geometryKind;
  const category = CATEGORIES_BY_KIND[kind].find(
    (candidate) => candidate === exported?.category,
  );
  return {
    kind,
    category,
    flag: exported?.flag,
    isPlanned:
      category !== undefined &&
      canBePlanned(category) &&
      exported?.isPlanned === true,
    note: truncateText(exported?.note ?? buildNote(item), MAX_NOTE_LENGTH),
    geometry: JSON.stringify(geometry),
    positionCount: countPositions(geometry),
  };
}

export function convertItem(item: SourceItem): (ImportedShape | SkippedItem)[] {
  const skipItem = (reason: string): SkippedItem => ({
    name: getName(item) ?? "Unnamed",
    reason,
  });
  if (item.skipReason) return [skipItem(item.skipReason)];
  // The geometry is still unvalidated here; a malformed one throws.
  const [, groups] = attempt(() =>
    item.geometry ? groupByKind(item.geometry as Geometry) : [],
  );
  if (!groups) return [skipItem("Its shape is damaged")];
  if (groups.length === 0) return [skipItem("It has no shape")];

  return groups.map(([kind, candidate]) => {
    const { data: geometry, error } = geometrySchema.safeParse(candidate);
    if (!geometry) {
      const isOutOfRange = error.issues.some(
        (issue) => "origin" in issue && issue.origin === "number",
      );
      return skipItem(
        isOutOfRange
          ? "Its positions are not longitude and latitude; a shapefile needs its .prj"
          : "Its shape is damaged or has too few points",
      );
    }
    const shape = buildShape(item, kind, geometry);
    return shape.positionCount > MAX_FEATURE_POSITIONS
      ? skipItem(
          `It has more than ${formatCount(MAX_FEATURE_POSITIONS, "position")}`,
        )
      : shape;
  });
}
