import type { OwnedCollection, ServerRecord } from "./collections";
import type { RecordEntry } from "./outboxEntry";
import { getNextVersion } from "./versions";

/**
 * - acknowledged: the server holds what the entry asks for;
 * - deleted, superseded: the entry lost to another phone;
 * - sendable: the entry still wins.
 */
type EntryOutcome = "acknowledged" | "deleted" | "superseded" | "sendable";

/** Compares an unsent version with the server's: a delete wins, then the last writer. */
export function compareWithServer(
  { record }: RecordEntry,
  serverRecord: ServerRecord<OwnedCollection>,
): EntryOutcome {
  if (serverRecord.deleted) return record.deleted ? "acknowledged" : "deleted";
  if (record.deleted) return "sendable";
  // An entry is its phone's newest version, whatever that phone's clock did in between.
  if (serverRecord.writerId === record.writerId)
    return serverRecord.revision === record.revision
      ? "acknowledged"
      : "sendable";
  return serverRecord.updatedAt > record.updatedAt ? "superseded" : "sendable";
}

/** Makes the entry a successor of the server's version. */
export function rebaseEntry(
  entry: RecordEntry,
  serverRecord: { updatedAt: number },
): RecordEntry {
  const updatedAt = getNextVersion(serverRecord, entry.record.updatedAt);
  return {
    ...entry,
    baseUpdatedAt: serverRecord.updatedAt,
    record: { ...entry.record, updatedAt },
  };
}

/** Corrects the times of an entry that was stamped before the server confirmed the clock's offset. */
export function restampEntry(
  entry: RecordEntry,
  offsetMs: number,
  now: number,
): RecordEntry {
  const { record, baseUpdatedAt, unverifiedOffsetMs = offsetMs } = entry;
  const correctTime = (ts: number) =>
    Math.min(ts + offsetMs - unverifiedOffsetMs, now);
  const updatedAt = getNextVersion(
    { updatedAt: baseUpdatedAt },
    correctTime(record.updatedAt),
  );
  const isNew = !record.deleted && baseUpdatedAt === 0;
  return {
    ...entry,
    unverifiedOffsetMs: undefined,
    record: isNew
      ? { ...record, updatedAt, createdAt: correctTime(record.createdAt) }
      : { ...record, updatedAt },
  };
}
