import { intersectsBounds, getBoundsCenter, type Bounds } from "../geo/bounds";
import { HOUR_MS } from "../time";
import type { ById } from "../types";
import { hasSameTiles, type CachedCell } from "./cachedCell";
import { isCovered } from "./coverage";
import type { OverlayLayer, OverlayManifest } from "./overlay";

const OUTDATED_AFTER_MS = 3 * HOUR_MS;

/** How much of one layer the phone holds for some bounds. */
export interface StoredCoverage {
  /** False when the layer has data here that the phone has never loaded. */
  isComplete: boolean;
  isUpToDate: boolean;
  /** Of the oldest data here. */
  fetchedAt: number | undefined;
}

export function getStoredCoverage(
  manifest: OverlayManifest | undefined,
  cachedCells: ById<CachedCell>,
  bounds: Bounds,
): StoredCoverage {
  if (manifest?.fetchedAt === undefined)
    return { isComplete: false, isUpToDate: false, fetchedAt: undefined };
  const changedCells = manifest.cells
    .filter(
      (cell) =>
        intersectsBounds(cell.bounds, bounds) &&
        !hasSameTiles(cell, cachedCells[cell.id]),
    )
    .map((cell) => cachedCells[cell.id]);
  return {
    isComplete: !changedCells.includes(undefined),
    isUpToDate: changedCells.length === 0,
    fetchedAt: Math.min(
      manifest.fetchedAt,
      ...changedCells.flatMap((cell) => cell?.fetchedAt ?? []),
    ),
  };
}

export function isOutdated(
  fetchedAt: number | undefined,
  now: number,
): boolean {
  return fetchedAt !== undefined && now - fetchedAt > OUTDATED_AFTER_MS;
}

export interface LayerStatus {
  layer: OverlayLayer;
  /** An empty layer looks safe, so each reason for it is a state of its own. */
  state:
    | "shown"
    | "noneHere"
    | "notCovered"
    | "couldNotLoad"
    | "loading"
    | "overview";
  visibleCount: number;
  fetchedAt: number | undefined;
  isOutdated: boolean;
  error: string | undefined;
}

interface LayerFacts {
  layer: OverlayLayer;
  manifest: OverlayManifest | undefined;
  cachedCells: ById<CachedCell>;
  /** Undefined when the map is too far out for detail. */
  bounds: Bounds | undefined;
  visibleCount: number;
  /** Why the phone cannot load tiles at present. */
  loadError: string | undefined;
  now: number;
}

export function getLayerStatus({
  layer,
  manifest,
  cachedCells,
  bounds,
  visibleCount,
  loadError,
  now,
}: LayerFacts): LayerStatus {
  const hasManifest = manifest?.fetchedAt !== undefined;
  const stored = bounds
    ? getStoredCoverage(manifest, cachedCells, bounds)
    : {
        isComplete: hasManifest,
        isUpToDate: hasManifest,
        fetchedAt: manifest?.fetchedAt,
      };
  const error = manifest?.error ?? (stored.isUpToDate ? undefined : loadError);

  function getState(): LayerStatus["state"] {
    if (
      bounds &&
      visibleCount === 0 &&
      !isCovered(layer, getBoundsCenter(bounds))
    )
      return "notCovered";
    if (!stored.isComplete) return error ? "couldNotLoad" : "loading";
    if (!bounds) return "overview";
    if (visibleCount > 0) return "shown";
    return error ? "couldNotLoad" : "noneHere";
  }
  return {
    layer,
    state: getState(),
    visibleCount,
    error,
    fetchedAt: stored.fetchedAt,
    isOutdated: isOutdated(stored.fetchedAt, now),
  };
}
