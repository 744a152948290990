import {
  COLLECTION_SCHEMAS,
  type OwnedCollection,
  type Records,
} from "@/domain/sync/collections";
import { getRecordEntryId, type RecordEntry } from "@/domain/sync/outboxEntry";
import type { ContentOf, OwnedRecord } from "@/domain/sync/ownedRecord";
import { formatRecordLabel } from "@/domain/sync/recordLabel";
import { getNextVersion } from "@/domain/sync/versions";
import type { AppThunk, ThunkDependencies } from "../runtime/context";
import type { UpdateOptions } from "./Outbox";
import { selectEntriesById } from "./outboxSlice";

/** Finds what the phone knows of a record, and stamps its next version. */
function prepareNextVersion(
  { session, serverClock, getState }: ThunkDependencies,
  collection: OwnedCollection,
  id: string,
) {
  const { userId, writerId, orgId } = session.requireOrg().context;
  const entryId = getRecordEntryId(collection, id);
  const entry = selectEntriesById(getState())[entryId];
  const unsent = entry?.kind === "record" ? entry : undefined;
  const acknowledged = getState().replica.records[collection][id];
  const previous = unsent?.record ?? acknowledged;
  const baseUpdatedAt = acknowledged?.updatedAt ?? unsent?.baseUpdatedAt ?? 0;
  const updatedAt = getNextVersion(
    { updatedAt: baseUpdatedAt },
    serverClock.getTime(),
  );

  return {
    previous: previous?.deleted ? undefined : previous,
    baseUpdatedAt,
    version: {
      id,
      orgId,
      createdBy: userId,
      writerId,
      updatedAt,
      // Seeded from the time, so that it does not repeat when `previous` is missing from the replica.
      revision: Math.max(updatedAt, (previous?.revision ?? 0) + 1),
    } satisfies Partial<OwnedRecord>,
    createEntry: (
      record: RecordEntry["record"],
      label: string,
    ): RecordEntry => ({
      ...session.requireUser().outbox.createEntryFields(entryId, label),
      kind: "record",
      orgId,
      collection,
      record,
      baseUpdatedAt,
      unverifiedOffsetMs: serverClock.getUnverifiedOffsetMs(),
    }),
  };
}

interface RecordInput<Name extends OwnedCollection> {
  /** A new id is made when this is absent. */
  id?: string;
  content: ContentOf<Records[Name]>;
}

/** Resolves once the records are stored on the phone. Sending follows by itself. */
export const saveRecords =
  <Name extends OwnedCollection>(
    collection: Name,
    inputs: RecordInput<Name>[],
    options?: UpdateOptions,
  ): AppThunk =>
  async (_dispatch, _getState, dependencies) => {
    function buildEntry({
      id = dependencies.services.device.createUuid(),
      content,
    }: RecordInput<Name>) {
      const { previous, version, createEntry } = prepareNextVersion(
        dependencies,
        collection,
        id,
      );
      const createdAt = previous?.createdAt ?? version.updatedAt;
      const record = COLLECTION_SCHEMAS[collection].parse({
        ...content,
        ...version,
        createdAt,
        deleted: false,
        syncedAt: undefined,
      });
      return createEntry(record, formatRecordLabel(record));
    }
    await dependencies.session
      .requireUser()
      .outbox.update(() => ({ put: inputs.map(buildEntry) }), options);
  };

export const deleteRecords =
  (collection: OwnedCollection, ids: string[]): AppThunk =>
  async (_dispatch, _getState, dependencies) => {
    function buildEntries(id: string) {
      const { previous, version, baseUpdatedAt, createEntry } =
        prepareNextVersion(dependencies, collection, id);
      return previous
        ? [
            createEntry(
              { ...version, deleted: true, seenUpdatedAt: baseUpdatedAt },
              `Delete: ${formatRecordLabel(previous)}`,
            ),
          ]
        : [];
    }
    await dependencies.session
      .requireUser()
      .outbox.update(() => ({ put: ids.flatMap(buildEntries) }));
  };
