import { chunk } from "es-toolkit";
import { hasChanges } from "@/domain/changes";
import { coalesceCalls } from "@/domain/concurrency";
import { combineUnsubscribes } from "@/domain/emitter";
import { getUserMessage, ServerUnreachableError } from "@/domain/errors";
import { intersectsBounds, type Bounds } from "@/domain/geo/bounds";
import {
  compareWithManifest,
  hasSameTiles,
} from "@/domain/overlays/cachedCell";
import type {
  OverlayCell,
  OverlayLayer,
  OverlayManifest,
} from "@/domain/overlays/overlay";
import type { AppContext } from "../runtime/context";
import { runEvery } from "../runtime/observe";
import { SYNC_INTERVAL_MS } from "../sync/ConnectionMonitor";
import {
  selectConnectionStatus,
  selectRetryCount,
} from "../sync/connectionSlice";
import type { OverlayCache } from "./OverlayCache";
import {
  NO_SIGNAL_ERROR,
  selectManifests,
  selectOverlayDemand,
} from "./overlaySelectors";
import {
  decodedCellsChanged,
  layerLoadFinished,
  selectCachedCells,
  selectDecodedCells,
} from "./overlaysSlice";

const MAX_PARALLEL_CELLS = 8;

const touchesAny = (cell: OverlayCell, boundsList: Bounds[]) =>
  boundsList.some((bounds) => intersectsBounds(cell.bounds, bounds));

/** Downloads the cells for the view and the offline areas, and decodes the ones on screen. */
export function startOverlayLoader(context: AppContext, cache: OverlayCache) {
  const { services, dispatch, getState, observe } = context;

  type LayerCell = OverlayCell & { layer: OverlayLayer };
  const isDisplayed = (cell: LayerCell) =>
    touchesAny(cell, selectOverlayDemand(getState()).displayed[cell.layer]);
  const isNeeded = (cell: LayerCell) =>
    isDisplayed(cell) ||
    touchesAny(cell, selectOverlayDemand(getState()).stored[cell.layer]);

  async function downloadCell(cell: LayerCell, fetchedAt: number) {
    const tiles = (
      await Promise.all(
        cell.tileIds.map((id) =>
          services.records.fetch({
            collection: "tiles",
            parentId: cell.layer,
            id,
          }),
        ),
      )
    ).flat();
    // The server has replaced these tiles; its newer manifest is on its way.
    if (tiles.length < cell.tileIds.length) throw new ServerUnreachableError();
    await cache.storeCell({ ...cell, fetchedAt }, tiles, isNeeded);
  }

  async function updateLayer(manifest: OverlayManifest) {
    const { id: layer, fetchedAt = 0 } = manifest;
    const { confirmed, emptied } = compareWithManifest(
      cache.listCells(),
      manifest,
    );
    await cache.changeCells({ put: confirmed });

    const cachedCells = selectCachedCells(getState());
    const missingCells = manifest.cells
      .map((cell) => ({ ...cell, layer }))
      .filter(
        (cell) => isNeeded(cell) && !hasSameTiles(cell, cachedCells[cell.id]),
      );
    if (
      missingCells.length > 0 &&
      selectConnectionStatus(getState()) === "offline"
    )
      throw new ServerUnreachableError();
    for (const cells of chunk(missingCells, MAX_PARALLEL_CELLS))
      await Promise.all(cells.map((cell) => downloadCell(cell, fetchedAt)));
    // Last, because a growing perimeter can move to another cell.
    await cache.changeCells({ removeIds: emptied.map(({ id }) => id) });
    if (missingCells.length + emptied.length > 0)
      await cache.removeUnusedTiles();
  }

  const updateLayers = coalesceCalls(async () => {
    const updates = Object.values(selectManifests(getState())).map(
      async (manifest) => {
        const error = await updateLayer(manifest).then(
          () => undefined,
          (cause: unknown) =>
            cause instanceof ServerUnreachableError
              ? NO_SIGNAL_ERROR
              : getUserMessage(cause),
        );
        dispatch(layerLoadFinished({ layer: manifest.id, error }));
      },
    );
    await Promise.all(updates);
  });

  // Apart from the downloads, so that a dead link never delays what the phone already has.
  const decodeDisplayedCells = coalesceCalls(async () => {
    const decodedCells = selectDecodedCells(getState());
    const displayedCells = cache.listCells().filter(isDisplayed);
    const newCells = displayedCells.filter(
      (cell) => !hasSameTiles(cell, decodedCells[cell.id]),
    );
    const results = await Promise.all(
      newCells.map((cell) => cache.decodeCell(cell)),
    );
    const changes = {
      put: results.filter((result) => result !== undefined),
      removeIds: Object.keys(decodedCells).filter(
        (id) => !displayedCells.some((cell) => cell.id === id),
      ),
    };
    if (hasChanges(changes)) dispatch(decodedCellsChanged(changes));

    const damagedCells = newCells.filter(
      (cell, index) =>
        !results[index] &&
        hasSameTiles(cell, selectCachedCells(getState())[cell.id]),
    );
    await cache.changeCells({ removeIds: damagedCells.map(({ id }) => id) });
  });

  return {
    updateLayers,
    stop: combineUnsubscribes([
      observe(selectOverlayDemand, () =>
        Promise.all([decodeDisplayedCells(), updateLayers()]),
      ),
      observe(selectCachedCells, decodeDisplayedCells, { skipInitial: true }),
      observe(selectManifests, updateLayers, { skipInitial: true }),
      observe(selectRetryCount, updateLayers, { skipInitial: true }),
      runEvery(context, SYNC_INTERVAL_MS, updateLayers),
    ]),
  };
}
