import { applyChanges } from "@/domain/changes";
import { compareSendOrder } from "@/domain/sync/batching";
import type { OwnedCollection, Records } from "@/domain/sync/collections";
import { getRecordEntryId, type OutboxEntry } from "@/domain/sync/outboxEntry";
import type { SyncState } from "@/domain/sync/ownedRecord";
import type { ById } from "@/domain/types";
import { selectActiveOrgId } from "../org/orgSelectors";
import type { RootState } from "../rootReducer";
import { createSelector, SHALLOW_EQUAL_RESULT } from "../runtime/memoize";
import {
  selectConflicts,
  selectDamagedRowCount,
  selectEntriesById,
} from "./outboxSlice";

const NOT_A_MEMBER =
  "You are no longer a member of the organisation that this was saved for.";

const isForOtherOrg = (entry: OutboxEntry, activeOrgId: string | undefined) =>
  entry.kind !== "profile" && entry.orgId !== activeOrgId;

/** In sending order. Work for another organisation counts as refused, and goes nowhere else. */
export const selectOutboxEntries = createSelector(
  [selectEntriesById, selectActiveOrgId],
  (entries, orgId) =>
    Object.values(entries)
      .map((entry) =>
        isForOtherOrg(entry, orgId)
          ? { ...entry, refusal: NOT_A_MEMBER }
          : entry,
      )
      .sort(compareSendOrder),
);

export const selectSendableEntries = createSelector(
  [selectOutboxEntries],
  (entries) => entries.filter(({ refusal }) => refusal === undefined),
);
export const selectRefusedEntries = createSelector(
  [selectOutboxEntries],
  (entries) => entries.filter(({ refusal }) => refusal !== undefined),
);

export const selectPendingCount = (state: RootState) =>
  selectOutboxEntries(state).length;

/** Everything on the sync screen that the user has to look at. */
export const selectSyncProblemCount = (state: RootState) =>
  selectRefusedEntries(state).length +
  selectConflicts(state).length +
  selectDamagedRowCount(state);

export function selectSyncState(
  state: RootState,
  collection: OwnedCollection,
  recordId: string,
): SyncState {
  const entryId = getRecordEntryId(collection, recordId);
  const entry = selectEntriesById(state)[entryId];
  if (entry) return entry.refusal === undefined ? "pending" : "refused";
  return selectConflicts(state).some(({ id }) => id === entryId)
    ? "conflict"
    : "synced";
}

/** The server's records with this phone's unsent versions over them. */
function createRecordsSelector<Name extends OwnedCollection>(
  collection: Name,
): (state: RootState) => ById<Records[Name]> {
  const selectUnsentRecords = createSelector(
    [selectEntriesById, selectActiveOrgId],
    (entries, orgId) =>
      Object.values(entries).flatMap((entry) =>
        entry.kind === "record" &&
        entry.collection === collection &&
        entry.orgId === orgId
          ? entry.record
          : [],
      ),
    SHALLOW_EQUAL_RESULT,
  );
  return createSelector(
    [
      (state: RootState): ById<Records[Name]> =>
        state.replica.records[collection],
      selectUnsentRecords,
    ],
    (records, unsentRecords) => {
      if (unsentRecords.length === 0) return records;
      const put = unsentRecords.filter(
        (record): record is Records[Name] => !record.deleted,
      );
      return applyChanges(records, {
        put,
        removeIds: unsentRecords
          .filter(({ deleted }) => deleted)
          .map(({ id }) => id),
      });
    },
  );
}

export const selectFeaturesById = createRecordsSelector("features");
export const selectFlagsById = createRecordsSelector("flags");
export const selectFieldReadingsById = createRecordsSelector("fieldReadings");
export const selectWarningsById = createRecordsSelector("warnings");
export const selectReceiptsById = createRecordsSelector("receipts");
