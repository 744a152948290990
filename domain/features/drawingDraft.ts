import { kinks } from "@turf/kinks";
import { coordAll } from "@turf/meta";
import { z } from "zod";
import type { SimpleGeometry } from "../geo/geometry";
import { latLonSchema, toCoordinates, toLatLon } from "../geo/position";
import { idSchema } from "../schemas";
import {
  canBePlanned,
  FEATURE_CATEGORIES,
  FEATURE_KINDS,
  type FeatureKind,
} from "./categories";
import {
  parseGeometry,
  type FeatureContent,
  type MapFeature,
} from "./mapFeature";

export const MAX_DRAFT_VERTICES = 500;

const MIN_VERTEX_COUNTS: Record<FeatureKind, number> = {
  marker: 1,
  line: 2,
  vector: 2,
  zone: 3,
};

const verticesSchema = z.array(latLonSchema);

export const drawingDraftSchema = z.object({
  /** Fixed when the draft starts, so that saving it twice stores one drawing. */
  featureId: idSchema,
  isEdit: z.boolean(),
  kind: z.enum(FEATURE_KINDS),
  category: z.enum(FEATURE_CATEGORIES),
  isPlanned: z.boolean(),
  note: z.string(),
  vertices: verticesSchema,
  selectedIndex: z.int().optional(),
  undoStack: z.array(verticesSchema),
  /** An imported shape that is too complex to edit point by point. */
  lockedGeometry: z.string().optional(),
});
export type DrawingDraft = z.infer<typeof drawingDraftSchema>;

export function createDraft(featureId: string): DrawingDraft {
  return {
    featureId,
    isEdit: false,
    kind: "line",
    category: "fireline",
    isPlanned: false,
    note: "",
    vertices: [],
    undoStack: [],
  };
}

export function createDraftFromFeature(feature: MapFeature): DrawingDraft {
  const { id, kind, category, isPlanned, note } = feature;
  const draft = {
    ...createDraft(id),
    isEdit: true,
    kind,
    category,
    isPlanned,
    note,
  };
  const geometry = parseGeometry(feature);
  const positions = coordAll(geometry);
  const isSinglePart =
    geometry.type === "Polygon"
      ? geometry.coordinates.length === 1
      : !geometry.type.startsWith("Multi");
  if (!isSinglePart || positions.length > MAX_DRAFT_VERTICES)
    return { ...draft, lockedGeometry: feature.geometry };
  return {
    ...draft,
    vertices: (kind === "zone" ? positions.slice(0, -1) : positions).map(
      toLatLon,
    ),
  };
}

/** Undefined until the draft has enough points. */
export function buildDraftGeometry({
  kind,
  vertices,
  lockedGeometry,
}: DrawingDraft): SimpleGeometry | undefined {
  if (lockedGeometry) return parseGeometry({ geometry: lockedGeometry });
  const coordinates = vertices.map(toCoordinates);
  const [first] = coordinates;
  if (!first || coordinates.length < MIN_VERTEX_COUNTS[kind]) return undefined;
  if (kind === "marker") return { type: "Point", coordinates: first };
  return kind === "zone"
    ? { type: "Polygon", coordinates: [[...coordinates, first]] }
    : { type: "LineString", coordinates };
}

export function isSelfCrossingZone(draft: DrawingDraft): boolean {
  const geometry = draft.lockedGeometry ? undefined : buildDraftGeometry(draft);
  return geometry?.type === "Polygon" && kinks(geometry).features.length > 0;
}

export function buildDraftContent(
  draft: DrawingDraft,
): FeatureContent | undefined {
  const geometry = buildDraftGeometry(draft);
  if (!geometry) return undefined;
  const { kind, category } = draft;
  return {
    kind,
    category,
    isPlanned: draft.isPlanned && canBePlanned(category),
    note: draft.note.trim(),
    geometry: JSON.stringify(geometry),
  };
}
