import { chunk, range } from "es-toolkit";
import {
  createStore,
  del,
  delMany,
  get,
  keys,
  set,
  setMany,
  values,
} from "idb-keyval";
import { UserFacingError } from "@/domain/errors";
import { getTileRange } from "@/domain/offlineAreas/areaEstimate";
import type { PackRequest, TilePacks } from "@/services/map/TilePacks";
import { hasSignal } from "../BrowserSignal";
import { generateHeights, MAX_TERRAIN_ZOOM, TILE_SIZE } from "./terrain";

const TILE_BYTES = TILE_SIZE * TILE_SIZE * Float32Array.BYTES_PER_ELEMENT;
const MAX_CACHED_TILES = 1500;

const tileStore = createStore("flankvane-tiles", "tiles");
const packStore = createStore("flankvane-packs", "packs");
const recentTiles = new Map<string, Float32Array>();

/** Generating a tile stands for downloading it, so without a signal only stored and recent tiles exist. */
export async function loadHeights(tileKey: string): Promise<Float32Array> {
  const heights =
    recentTiles.get(tileKey) ??
    (hasSignal()
      ? generateHeights(tileKey)
      : await get<Float32Array>(tileKey, tileStore));
  if (!heights)
    throw Object.assign(new Error(`Tile ${tileKey} is not stored`), {
      status: 404,
    });
  if (recentTiles.size > MAX_CACHED_TILES) recentTiles.clear();
  recentTiles.set(tileKey, heights);
  return heights;
}

/** With a margin of one tile, which contour lines need. */
function listTileKeys({ bounds, minZoom, maxZoom }: PackRequest): string[] {
  return range(minZoom, Math.min(maxZoom + 1, MAX_TERRAIN_ZOOM) + 1).flatMap(
    (zoom) => {
      const { minX, maxX, minY, maxY } = getTileRange(bounds, zoom);
      return range(minX - 1, maxX + 2).flatMap((x) =>
        range(minY - 1, maxY + 2).map((y) => `${zoom}/${x}/${y}`),
      );
    },
  );
}

export const browserTilePacks: TilePacks = {
  async download(request, onProgress, signal) {
    const tileKeys = listTileKeys(request);
    await set(request.id, tileKeys, packStore);
    let storedCount = 0;
    for (const batch of chunk(tileKeys, 8)) {
      if (signal.aborted || !hasSignal())
        throw new UserFacingError(
          "The download stopped. Check your signal and retry.",
        );
      await setMany(
        batch.map((tileKey) => [tileKey, generateHeights(tileKey)]),
        tileStore,
      );
      storedCount += batch.length;
      onProgress({
        fraction: storedCount / tileKeys.length,
        byteCount: storedCount * TILE_BYTES,
      });
    }
    return storedCount * TILE_BYTES;
  },
  listPackIds: () => keys<string>(packStore),
  async remove(id) {
    await del(id, packStore);
    const keptKeys = new Set((await values<string[]>(packStore)).flat());
    await delMany(
      (await keys<string>(tileStore)).filter(
        (tileKey) => !keptKeys.has(tileKey),
      ),
      tileStore,
    );
  },
};
