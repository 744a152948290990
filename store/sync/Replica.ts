import { mapValues, pickBy } from "es-toolkit";
import { hasChanges, type Changes } from "@/domain/changes";
import {
  isOwnedCollection,
  isTombstone,
  REPLICATED_COLLECTIONS,
  type Records,
  type ReplicatedCollection,
  type ServerRecord,
} from "@/domain/sync/collections";
import { getRecordEntryId } from "@/domain/sync/outboxEntry";
import type { ReplicaScope } from "@/domain/sync/queries";
import { getScopeKey, isInScope } from "@/domain/sync/replicaScopes";
import { isNewerVersion } from "@/domain/sync/versions";
import type { UserContext } from "../runtime/context";
import { connectionChanged } from "./connectionSlice";
import type { Outbox } from "./Outbox";
import { reconcileOutbox, reportOverriddenEdits } from "./reconcileOutbox";
import {
  cursorsChanged,
  recordsChanged,
  selectCursors,
  type ReplicatedRecord,
} from "./replicaSlice";

async function restoreRecords({
  userDatabase,
  dispatch,
}: UserContext): Promise<void> {
  const [storedCursors = {}, lastContactAt, tables] = await Promise.all([
    userDatabase.cursors.read(),
    userDatabase.lastContactAt.read(),
    Promise.all(
      REPLICATED_COLLECTIONS.map(async (collection) => ({
        collection,
        ...(await userDatabase.replica[collection].load()),
      })),
    ),
  ]);
  const damagedTables = tables.filter(
    ({ damagedRowCount }) => damagedRowCount > 0,
  );
  const cursors =
    damagedTables.length > 0
      ? mapValues(storedCursors, () => 0)
      : storedCursors;
  if (damagedTables.length > 0) {
    await userDatabase.cursors.write(cursors);
    await Promise.all(
      damagedTables.map(({ collection }) =>
        userDatabase.replica[collection].removeDamagedRows(),
      ),
    );
  }
  for (const { collection, items } of tables)
    dispatch(recordsChanged({ collection, put: items }));
  dispatch(cursorsChanged(cursors));
  dispatch(connectionChanged({ lastContactAt }));
}

/** The phone's copy of the server's records, in the store and in storage. */
export async function loadReplica(context: UserContext, outbox: Outbox) {
  const { userDatabase, dispatch, getState } = context;
  await restoreRecords(context);
  /** Keeps a late acknowledgement from reviving a deleted record. */
  const deletedEntryIds = new Set<string>();
  let hasUnsavedRows = false;
  let isClosed = false;

  const getRecords = <Name extends ReplicatedCollection>(collection: Name) =>
    getState().replica.records[collection];

  const isDeleted = (collection: ReplicatedCollection, id: string) =>
    isOwnedCollection(collection) &&
    deletedEntryIds.has(getRecordEntryId(collection, id));

  async function writeChanges<Name extends ReplicatedCollection>(
    collection: Name,
    changes: Changes<Records[Name]>,
  ) {
    if (hasChanges(changes))
      dispatch(recordsChanged({ collection, ...changes }));
    // Awaited even without changes, so that a cursor never overtakes earlier rows.
    await userDatabase.replica[collection]
      .write(changes)
      .catch((error: unknown) => {
        hasUnsavedRows = true;
        throw error;
      });
  }

  async function writeCursors(cursors: Record<string, number>) {
    if (isClosed) return;
    dispatch(cursorsChanged(cursors));
    await userDatabase.cursors.write(
      hasUnsavedRows ? mapValues(cursors, () => 0) : cursors,
    );
  }

  return {
    /** Takes records that the server has confirmed, and settles the outbox entries that they decide. */
    async receive<Name extends ReplicatedCollection>(
      collection: Name,
      records: ServerRecord<Name>[],
      removedIds: string[] = [],
    ) {
      if (isClosed) return;
      const existing = getRecords(collection);
      const tombstones = records.flatMap((record: object) =>
        isTombstone(record) ? [record] : [],
      );
      if (isOwnedCollection(collection)) {
        for (const { id } of tombstones)
          deletedEntryIds.add(getRecordEntryId(collection, id));
        reportOverriddenEdits(context, collection, tombstones);
      }

      await writeChanges(collection, {
        put: records.filter(
          (record): record is Records[Name] =>
            !isDeleted(collection, record.id) &&
            isNewerVersion(record, existing[record.id]),
        ),
        removeIds: [...removedIds, ...tombstones.map(({ id }) => id)].filter(
          (id) => id in existing,
        ),
      });
      if (isOwnedCollection(collection))
        await reconcileOutbox(context, outbox, collection, records);
    },

    async advanceCursor(scope: ReplicaScope, syncedAt: number) {
      const cursors = selectCursors(getState());
      const key = getScopeKey(scope);
      if (syncedAt > (cursors[key] ?? -1))
        await writeCursors({ ...cursors, [key]: syncedAt });
    },

    listRecords: (scope: ReplicaScope) =>
      Object.values<ReplicatedRecord>(getRecords(scope.collection)).filter(
        (record) => isInScope(record, scope),
      ),

    /** Removes every record and cursor outside `scopes`. */
    async purgeOutside(scopes: readonly ReplicaScope[]) {
      const scopeKeys = scopes.map(getScopeKey);
      const cursorsWritten = writeCursors(
        pickBy(selectCursors(getState()), (_cursor, key) =>
          scopeKeys.includes(key),
        ) as Record<string, number>,
      );
      const rowsRemoved = REPLICATED_COLLECTIONS.map((collection) => {
        const isPermitted = (record: ReplicatedRecord) =>
          scopes.some(
            (scope) =>
              scope.collection === collection && isInScope(record, scope),
          );
        const removeIds = Object.values<ReplicatedRecord>(
          getRecords(collection),
        )
          .filter((record) => !isPermitted(record))
          .map(({ id }) => id);
        return writeChanges(collection, { removeIds });
      });
      await Promise.all([cursorsWritten, ...rowsRemoved]);
    },

    close() {
      isClosed = true;
    },
  };
}

export type Replica = Awaited<ReturnType<typeof loadReplica>>;
