import { isEqual } from "es-toolkit";
import type { LatLon } from "../geo/position";
import { CATEGORIES_BY_KIND, type FeatureKind } from "./categories";
import { MAX_DRAFT_VERTICES, type DrawingDraft } from "./drawingDraft";

const MAX_UNDO_STEPS = 20;

function replaceVertices(
  draft: DrawingDraft,
  vertices: LatLon[],
): DrawingDraft {
  // A double tap would otherwise make a zone touch itself.
  const distinct = vertices.filter(
    (vertex, index) => !isEqual(vertex, vertices[index - 1]),
  );
  if (distinct.length > MAX_DRAFT_VERTICES || isEqual(distinct, draft.vertices))
    return { ...draft, selectedIndex: undefined };
  return {
    ...draft,
    vertices: distinct,
    selectedIndex: undefined,
    undoStack: [...draft.undoStack, draft.vertices].slice(-MAX_UNDO_STEPS),
  };
}

/** Moves the selected vertex to `position`, or appends one if none is selected. */
export function placeVertex(
  draft: DrawingDraft,
  position: LatLon,
): DrawingDraft {
  const { kind, vertices, selectedIndex } = draft;
  if (kind === "marker") return replaceVertices(draft, [position]);
  if (selectedIndex === undefined)
    return replaceVertices(draft, [...vertices, position]);
  return replaceVertices(
    draft,
    vertices.map((vertex, index) =>
      index === selectedIndex ? position : vertex,
    ),
  );
}

/** The new vertex is selected, ready to be moved. */
export function insertVertex(
  draft: DrawingDraft,
  index: number,
  position: LatLon,
): DrawingDraft {
  const { vertices } = draft;
  return {
    ...replaceVertices(draft, [
      ...vertices.slice(0, index),
      position,
      ...vertices.slice(index),
    ]),
    selectedIndex: index,
  };
}

export function toggleVertexSelection(
  draft: DrawingDraft,
  index: number,
): DrawingDraft {
  return {
    ...draft,
    selectedIndex: draft.selectedIndex === index ? undefined : index,
  };
}

export function removeSelectedVertex(draft: DrawingDraft): DrawingDraft {
  return replaceVertices(
    draft,
    draft.vertices.filter((_vertex, index) => index !== draft.selectedIndex),
  );
}

export function canUndo(draft: DrawingDraft): boolean {
  return (
    draft.undoStack.length > 0 || (!draft.isEdit && draft.vertices.length > 0)
  );
}

/** Past the undo stack, it removes the last vertex. */
export function undoVertex(draft: DrawingDraft): DrawingDraft {
  const vertices = draft.undoStack.at(-1) ?? draft.vertices.slice(0, -1);
  return {
    ...draft,
    vertices,
    selectedIndex: undefined,
    undoStack: draft.undoStack.slice(0, -1),
  };
}

export function changeKind(
  draft: DrawingDraft,
  kind: FeatureKind,
): DrawingDraft {
  const categories = CATEGORIES_BY_KIND[kind];
  return {
    ...draft,
    kind,
    selectedIndex: undefined,
    category: categories.includes(draft.category)
      ? draft.category
      : categories[0],
  };
}
