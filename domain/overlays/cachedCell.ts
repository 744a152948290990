import { isEqual, sortBy, sumBy } from "es-toolkit";
import { z } from "zod";
import { timestampSchema } from "../schemas";
import { MEGABYTE } from "../text";
import {
  overlayCellSchema,
  overlayLayerSchema,
  type OverlayCell,
  type OverlayManifest,
} from "./overlay";

const MAX_OVERLAY_CACHE_BYTES = 24 * MEGABYTE;

export const cachedCellSchema = overlayCellSchema.extend({
  layer: overlayLayerSchema,
  /** Of the newest manifest that listed these tiles. */
  fetchedAt: timestampSchema,
  byteCount: z.int(),
  loadedAt: timestampSchema,
});
export type CachedCell = z.infer<typeof cachedCellSchema>;

export function hasSameTiles(
  first: OverlayCell | undefined,
  second: OverlayCell | undefined,
): boolean {
  return isEqual(first?.tileIds, second?.tileIds);
}

/** Compares cached cells with a new manifest. A changed cell stays until its replacement has loaded. */
export function compareWithManifest(
  cells: readonly CachedCell[],
  manifest: OverlayManifest,
) {
  const { fetchedAt = 0 } = manifest;
  const listedCells = new Map(manifest.cells.map((cell) => [cell.id, cell]));
  const olderCells = cells.filter(
    (cell) => cell.layer === manifest.id && cell.fetchedAt < fetchedAt,
  );
  return {
    confirmed: olderCells
      .filter((cell) => hasSameTiles(cell, listedCells.get(cell.id)))
      .map((cell) => ({ ...cell, fetchedAt })),
    emptied: olderCells.filter((cell) => !listedCells.has(cell.id)),
  };
}

/** The oldest unprotected cells that make room, or undefined if there is none to make. */
export function chooseEvictions(
  cells: readonly CachedCell[],
  addedBytes: number,
  isProtected: (cell: CachedCell) => boolean,
): CachedCell[] | undefined {
  let excessBytes =
    sumBy(cells, (cell) => cell.byteCount) +
    addedBytes -
    MAX_OVERLAY_CACHE_BYTES;
  const evictions: CachedCell[] = [];
  for (const cell of sortBy(cells, ["loadedAt"])) {
    if (excessBytes <= 0) break;
    if (isProtected(cell)) continue;
    evictions.push(cell);
    excessBytes -= cell.byteCount;
  }
  return excessBytes > 0 ? undefined : evictions;
}
