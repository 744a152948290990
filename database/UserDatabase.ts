import { z } from "zod";
import { viewportSchema } from "@/domain/geo/bounds";
import { idSchema } from "@/domain/schemas";
import {
  COLLECTION_SCHEMAS,
  REPLICATED_COLLECTIONS,
  type Records,
  type ReplicatedCollection,
} from "@/domain/sync/collections";
import { conflictSchema, outboxEntrySchema } from "@/domain/sync/outboxEntry";
import type { KeyValueStorage } from "@/services/storage/KeyValueStorage";
import { PagedTable } from "./PagedTable";
import { removeRows } from "./storedRow";
import {
  backlogSegmentSchema,
  draftsSchema,
  localAlertSchema,
  monitoredSensorSchema,
  pairingSchema,
} from "./storedSchemas";
import { createStoredValue } from "./StoredValue";

type ReplicaTables = {
  [Name in ReplicatedCollection]: PagedTable<Records[Name]>;
};

/**
 * One user's rows, in three parts: `unsent` exists nowhere else, `cache` can be
 * read from the server again, and `local` is this phone's own set-up.
 */
export function createUserDatabase(storage: KeyValueStorage, userId: string) {
  const root = `user/${userId}`;
  const replicaTables = REPLICATED_COLLECTIONS.map((collection) => [
    collection,
    new PagedTable<Records[ReplicatedCollection]>(
      storage,
      `${root}/cache/${collection}`,
      COLLECTION_SCHEMAS[collection],
    ),
  ]);

  return {
    // A row for each entry, so that a damaged row costs one entry.
    outbox: new PagedTable(
      storage,
      `${root}/unsent/outbox`,
      outboxEntrySchema,
      0,
    ),
    conflicts: createStoredValue(
      storage,
      `${root}/unsent/conflicts`,
      z.array(conflictSchema),
    ),
    replica: Object.fromEntries(replicaTables) as ReplicaTables,
    cursors: createStoredValue(
      storage,
      `${root}/cache/sync/cursors`,
      z.record(z.string(), z.number()),
    ),
    lastContactAt: createStoredValue(
      storage,
      `${root}/cache/sync/lastContactAt`,
      z.number(),
    ),
    writerId: createStoredValue(storage, `${root}/local/writerId`, idSchema),

    openOrg: (orgId: string) => ({
      drafts: createStoredValue(
        storage,
        `${root}/unsent/${orgId}/drafts`,
        draftsSchema,
      ),
      backlog: new PagedTable(
        storage,
        `${root}/unsent/${orgId}/backlog`,
        backlogSegmentSchema,
      ),
      pairings: createStoredValue(
        storage,
        `${root}/local/${orgId}/pairings`,
        z.array(pairingSchema),
      ),
      viewport: createStoredValue(
        storage,
        `${root}/local/${orgId}/viewport`,
        viewportSchema.nullable(),
      ),
      localAlerts: new PagedTable(
        storage,
        `${root}/local/${orgId}/alerts`,
        localAlertSchema,
      ),
      monitoredSensors: new PagedTable(
        storage,
        `${root}/local/${orgId}/monitor`,
        monitoredSensorSchema,
        0,
      ),
      removeLocalRows: () => removeRows(storage, `${root}/local/${orgId}`),
    }),

    async removeCache() {
      // Cursors first: a cursor without its rows would hide those records for good.
      await removeRows(storage, `${root}/cache/sync`);
      await removeRows(storage, `${root}/cache`);
    },
    removeUnsent: () => removeRows(storage, `${root}/unsent`),
    removeAll: () => removeRows(storage, root),
  };
}

export type UserDatabase = ReturnType<typeof createUserDatabase>;
export type OrgDatabase = ReturnType<UserDatabase["openOrg"]>;
