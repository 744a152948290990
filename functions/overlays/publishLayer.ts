import { difference } from "es-toolkit";
import * as logger from "firebase-functions/logger";
import type {
  OverlayCell,
  OverlayFeature,
  OverlayManifest,
} from "@/domain/overlays/overlay";
import { decodeTile } from "@/domain/overlays/tileCodec";
import { getNextVersion } from "@/domain/sync/versions";
import type { ServerContext } from "../ServerContext";
import { buildTiles } from "./buildTiles";
import type { ProviderResult } from "./OverlayProvider";

const listTileIds = (cells: OverlayCell[]) =>
  cells.flatMap(({ tileIds }) => tileIds);

export async function loadPublishedFeatures(
  { collections }: ServerContext,
  { id: layer, cells }: OverlayManifest,
): Promise<OverlayFeature[]> {
  const tiles = await Promise.all(
    listTileIds(cells).map((id) => collections.openTiles(layer).doc(id).get()),
  );
  return tiles
    .flatMap((tile) => tile.data() ?? [])
    .flatMap(({ data }) => decodeTile(layer, data));
}

/** Writes the tiles that changed, then the manifest, so that a manifest never names a missing tile. */
export async function publishLayer(
  { collections }: ServerContext,
  previous: OverlayManifest,
  { features, warning, cursors }: ProviderResult,
  now: number,
): Promise<void> {
  const layer = previous.id;
  const tileCollection = collections.openTiles(layer);
  const { cells, tiles } = buildTiles(layer, features);
  const previousIds = listTileIds(previous.cells);

  await Promise.all(
    tiles
      .filter(({ id }) => !previousIds.includes(id))
      .map((tile) => tileCollection.doc(tile.id).set(tile)),
  );
  await collections.overlays.doc(layer).set({
    id: layer,
    cells,
    fetchedAt: now,
    error: warning,
    cursors,
    updatedAt: getNextVersion(previous, now),
  });

  // The layer is published by now, so a failure here must not be recorded as a failed fetch.
  await Promise.all(
    difference(previousIds, listTileIds(cells)).map((id) =>
      tileCollection.doc(id).delete(),
    ),
  ).catch((error: unknown) =>
    logger.warn(`Deleting old tiles of ${layer} failed`, error),
  );
}
