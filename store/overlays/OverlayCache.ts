import { attempt, sumBy } from "es-toolkit";
import { hasChanges, type Changes } from "@/domain/changes";
import { createTaskQueue } from "@/domain/concurrency";
import { UserFacingError } from "@/domain/errors";
import { chooseEvictions, type CachedCell } from "@/domain/overlays/cachedCell";
import { decodeTile } from "@/domain/overlays/tileCodec";
import type { AppContext } from "../runtime/context";
import {
  cachedCellsChanged,
  selectCachedCells,
  type DecodedCell,
} from "./overlaysSlice";

/** Overlay tiles in the phone's storage, bounded so that they cannot crowd out the outbox. */
export async function loadOverlayCache({
  deviceDatabase: { overlayCells, overlayTiles },
  serverClock,
  dispatch,
  getState,
}: AppContext) {
  dispatch(cachedCellsChanged({ put: (await overlayCells.load()).items }));
  const runExclusive = createTaskQueue();
  const listCells = () => Object.values(selectCachedCells(getState()));

  async function writeChanges(changes: Changes<CachedCell>) {
    if (!hasChanges(changes)) return;
    await overlayCells.write(changes);
    dispatch(cachedCellsChanged(changes));
  }

  return {
    listCells,
    changeCells: (changes: Changes<CachedCell>) =>
      runExclusive(() => writeChanges(changes)),

    /** Reads the index from the table, since the store's copy is emptied at sign-out. */
    removeUnusedTiles: () =>
      runExclusive(() =>
        overlayTiles.removeAllExcept(
          overlayCells.listItems().flatMap(({ tileIds }) => tileIds),
        ),
      ),

    storeCell: (
      cell: Omit<CachedCell, "byteCount" | "loadedAt">,
      tiles: { id: string; data: string }[],
      isProtected: (cell: CachedCell) => boolean,
    ) =>
      runExclusive(async () => {
        const byteCount = sumBy(tiles, ({ data }) => data.length);
        const evictions = chooseEvictions(
          listCells().filter(({ id }) => id !== cell.id),
          byteCount,
          isProtected,
        );
        if (!evictions)
          throw new UserFacingError(
            "There is no room for more overlay data. Delete an offline area.",
          );
        await overlayTiles.write(tiles);
        await writeChanges({
          put: [{ ...cell, byteCount, loadedAt: serverClock.getTime() }],
          removeIds: evictions.map(({ id }) => id),
        });
      }),

    /** Resolves with undefined if a tile is missing or damaged. */
    async decodeCell(cell: CachedCell): Promise<DecodedCell | undefined> {
      const texts = await overlayTiles.read(cell.tileIds);
      const [, features] = attempt(() =>
        texts.flatMap((text) => decodeTile(cell.layer, text ?? "")),
      );
      return features ? { ...cell, features } : undefined;
    },
  };
}

export type OverlayCache = Awaited<ReturnType<typeof loadOverlayCache>>;
