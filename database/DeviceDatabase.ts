import { z } from "zod";
import { accountSchema } from "@/domain/accounts/account";
import { offlineAreaSchema } from "@/domain/offlineAreas/offlineArea";
import { cachedCellSchema } from "@/domain/overlays/cachedCell";
import { preferencesSchema } from "@/domain/preferences";
import type { KeyValueStorage } from "@/services/storage/KeyValueStorage";
import { PagedTable } from "./PagedTable";
import { formatRow, listKeys, parseRow, writeRows } from "./storedRow";
import { createStoredValue } from "./StoredValue";

const TILE_PREFIX = "device/overlayTiles";
const getTileKey = (tileId: string) => `${TILE_PREFIX}/${tileId}`;

function createTileStore(storage: KeyValueStorage) {
  return {
    async read(tileIds: string[]) {
      const texts = await storage.getMany(tileIds.map(getTileKey));
      return texts.map((text) => parseRow(text, z.string()));
    },
    write: (tiles: { id: string; data: string }[]) =>
      writeRows(
        storage,
        tiles.map(({ id, data }) => [
          getTileKey(id),
          formatRow(JSON.stringify(data)),
        ]),
      ),
    async removeAllExcept(tileIds: string[]) {
      const keptKeys = new Set(tileIds.map(getTileKey));
      const keys = await listKeys(storage, TILE_PREFIX);
      await writeRows(
        storage,
        [],
        keys.filter((key) => !keptKeys.has(key)),
      );
    },
  };
}

/** What the phone keeps whoever is signed in. */
export function createDeviceDatabase(storage: KeyValueStorage) {
  return {
    account: createStoredValue(
      storage,
      "device/account",
      accountSchema.nullable(),
    ),
    preferences: createStoredValue(
      storage,
      "device/preferences",
      preferencesSchema,
    ),
    clockOffset: createStoredValue(storage, "device/clockOffset", z.number()),
    offlineAreas: createStoredValue(
      storage,
      "device/offlineAreas",
      z.array(offlineAreaSchema),
    ),
    overlayCells: new PagedTable(
      storage,
      "device/overlayCells",
      cachedCellSchema,
    ),
    overlayTiles: createTileStore(storage),
  };
}

export type DeviceDatabase = ReturnType<typeof createDeviceDatabase>;
