import { maxBy } from "es-toolkit";
import { applyChanges, hasChanges, type Changes } from "@/domain/changes";
import { createTaskQueue } from "@/domain/concurrency";
import type { OutboxEntry } from "@/domain/sync/outboxEntry";
import type { ById } from "@/domain/types";
import type { UserContext } from "../runtime/context";
import {
  entriesChanged,
  outboxRestored,
  selectConflicts,
  selectEntriesById,
} from "./outboxSlice";

export interface UpdateOptions {
  /** Applies the change even if the storage then fails. For receipts and their corrections, which must silence an alarm regardless. */
  isUrgent?: boolean;
}

/** The durable queue of one user's unsent work. A change is stored before the app shows it. */
export async function loadOutbox({
  userId,
  userDatabase,
  serverClock,
  dispatch,
  getState,
  observe,
}: UserContext) {
  const [{ items, damagedRowCount }, conflicts = []] = await Promise.all([
    userDatabase.outbox.load(),
    userDatabase.conflicts.read(),
  ]);
  dispatch(
    outboxRestored({
      entries: applyChanges({}, { put: items }),
      conflicts,
      damagedRowCount,
    }),
  );

  const stopSavingConflicts = observe(
    selectConflicts,
    userDatabase.conflicts.write,
    { skipInitial: true },
  );
  const runExclusive = createTaskQueue();
  let lastSequence = maxBy(items, ({ sequence }) => sequence)?.sequence ?? 0;
  let isClosed = false;

  function update(
    getChanges: (entries: ById<OutboxEntry>) => Changes<OutboxEntry>,
    { isUrgent }: UpdateOptions = {},
  ): Promise<void> {
    return runExclusive(async () => {
      const changes = isClosed ? {} : getChanges(selectEntriesById(getState()));
      if (!hasChanges(changes)) return;
      if (isUrgent) dispatch(entriesChanged(changes));
      await userDatabase.outbox.write(changes);
      if (!isUrgent && !isClosed) dispatch(entriesChanged(changes));
    });
  }

  /** Skips each entry that a newer version has replaced since it was read. */
  function updateIfCurrent<Entry extends OutboxEntry>(
    versions: readonly Entry[],
    getChanges: (current: Entry[]) => Changes<OutboxEntry>,
  ) {
    return update((entries) =>
      getChanges(
        versions.filter(
          ({ id, sequence }) => entries[id]?.sequence === sequence,
        ),
      ),
    );
  }

  return {
    update,
    updateIfCurrent,
    createEntryFields: (id: string, label: string) => ({
      id,
      label,
      userId,
      sequence: ++lastSequence,
      savedAt: serverClock.getTime(),
    }),
    removeEntry: (entry: OutboxEntry) =>
      updateIfCurrent([entry], (current) => ({
        removeIds: current.map(({ id }) => id),
      })),
    setRefusal: (
      entries: readonly OutboxEntry[],
      refusal: string | undefined,
    ) =>
      updateIfCurrent(entries, (current) => ({
        put: current.map((entry) => ({ ...entry, refusal })),
      })),
    /** Makes late answers from the server harmless, so that they cannot reach the next user's state. */
    close() {
      isClosed = true;
      stopSavingConflicts();
    },
  };
}

export type Outbox = Awaited<ReturnType<typeof loadOutbox>>;
