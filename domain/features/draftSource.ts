import type { Feature, FeatureCollection } from "geojson";
import {
  createCollection,
  createFeature,
  createPointFeature,
} from "../geo/geometry";
import { toCoordinates, toLatLon } from "../geo/position";
import { buildDraftContent, type DrawingDraft } from "./drawingDraft";
import { buildDrawingFeatures } from "./featureSource";

function buildMidpointHandles({ kind, vertices }: DrawingDraft): Feature[] {
  return vertices.flatMap((vertex, index) => {
    const next =
      vertices[index + 1] ?? (kind === "zone" ? vertices[0] : undefined);
    if (!next) return [];
    const midpoint = toLatLon([
      (vertex.lon + next.lon) / 2,
      (vertex.lat + next.lat) / 2,
    ]);
    return createPointFeature(midpoint, {
      kind: "midpoint",
      index: index + 1,
      ...midpoint,
    });
  });
}

/** The draft as it will look when saved, with a handle on each vertex. */
export function buildDraftSource(draft: DrawingDraft): FeatureCollection {
  const { vertices, selectedIndex } = draft;
  const content = buildDraftContent(draft);
  const unfinishedEdges =
    vertices.length > 1
      ? [
          createFeature(
            { type: "LineString", coordinates: vertices.map(toCoordinates) },
            { shape: "line", symbol: "line-other" },
          ),
        ]
      : [];
  return createCollection([
    ...(content ? buildDrawingFeatures(content) : unfinishedEdges),
    // Hidden while drawing, where a tap near the line means "next point".
    ...(draft.isEdit || selectedIndex !== undefined
      ? buildMidpointHandles(draft)
      : []),
    ...(draft.kind === "marker" ? [] : vertices).map((vertex, index) =>
      createPointFeature(vertex, {
        kind: "vertex",
        index,
        isSelected: index === selectedIndex,
      }),
    ),
  ]);
}
