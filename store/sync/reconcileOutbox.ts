import type { OwnedCollection, ServerRecord } from "@/domain/sync/collections";
import {
  getRecordEntryId,
  type Conflict,
  type RecordEntry,
} from "@/domain/sync/outboxEntry";
import type { Tombstone } from "@/domain/sync/ownedRecord";
import { compareWithServer, rebaseEntry } from "@/domain/sync/reconcile";
import { formatRecordLabel } from "@/domain/sync/recordLabel";
import type { UserContext } from "../runtime/context";
import type { Outbox } from "./Outbox";
import { conflictsFound } from "./outboxSlice";

/** Tells the user of an edit that this phone had sent, and that another phone deleted without seeing it. */
export function reportOverriddenEdits(
  { writerId, serverClock, dispatch, getState }: UserContext,
  collection: OwnedCollection,
  tombstones: Tombstone[],
): void {
  const conflicts = tombstones.flatMap((tombstone): Conflict[] => {
    const record = getState().replica.records[collection][tombstone.id];
    const isOverridden =
      record?.writerId === writerId &&
      tombstone.writerId !== writerId &&
      record.updatedAt > tombstone.seenUpdatedAt;
    return isOverridden
      ? [
          {
            id: getRecordEntryId(collection, record.id),
            label: formatRecordLabel(record),
            cause: "deleted",
            ts: serverClock.getTime(),
          },
        ]
      : [];
  });
  if (conflicts.length > 0) dispatch(conflictsFound(conflicts));
}

/** Removes the entries that `serverRecords` acknowledge or defeat, and rebases the others. */
export function reconcileOutbox(
  { serverClock, dispatch }: UserContext,
  outbox: Outbox,
  collection: OwnedCollection,
  serverRecords: ServerRecord[],
): Promise<void> {
  return outbox.update((entries) => {
    const put: RecordEntry[] = [];
    const removeIds: string[] = [];
    for (const serverRecord of serverRecords) {
      const entry = entries[getRecordEntryId(collection, serverRecord.id)];
      if (entry?.kind !== "record" || !("writerId" in serverRecord)) continue;
      const outcome = compareWithServer(entry, serverRecord);
      if (outcome === "sendable") put.push(rebaseEntry(entry, serverRecord));
      else removeIds.push(entry.id);
      if (outcome === "deleted" || outcome === "superseded") {
        dispatch(
          conflictsFound([
            {
              id: entry.id,
              label: entry.label,
              cause: outcome,
              ts: serverClock.getTime(),
            },
          ]),
        );
      }
    }
    return { put, removeIds };
  });
}
