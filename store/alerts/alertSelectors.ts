import { groupBy, mapValues, orderBy } from "es-toolkit";
import {
  buildAlertRow,
  buildWarningRow,
  groupOverlappingAlerts,
  type AlertRow,
} from "@/domain/alerts/alertRow";
import {
  compareUrgency,
  getRowPhase,
  personalizeRow,
  type PersonalAlertRow,
} from "@/domain/alerts/attention";
import { getExpiresAt } from "@/domain/alerts/crewWarning";
import { findHighestLevel, type AlertLevel } from "@/domain/alerts/levels";
import {
  getSubjectKey,
  isFutureDated,
  type Receipt,
} from "@/domain/alerts/receipt";
import { getRecordEntryId } from "@/domain/sync/outboxEntry";
import { floorToInterval, SECOND_MS } from "@/domain/time";
import type { ById } from "@/domain/types";
import { selectNow } from "../device/deviceSlice";
import { selectMemberNameLookup, selectMembership } from "../org/orgSelectors";
import type { RootState } from "../rootReducer";
import {
  createSelector,
  memoizeByFirstArgument,
  SHALLOW_EQUAL_RESULT,
} from "../runtime/memoize";
import { selectUserId } from "../session/sessionSlice";
import { selectEntriesById } from "../sync/outboxSlice";
import { selectReceiptsById, selectWarningsById } from "../sync/syncSelectors";
import { selectLocalAlertsById } from "./localAlertsSlice";

const getAlertRow = memoizeByFirstArgument(buildAlertRow);
const getWarningRow = memoizeByFirstArgument(buildWarningRow);
const getPersonalRow = memoizeByFirstArgument(personalizeRow);

/** Rows change with time only over minutes, so they are not rebuilt on every tick. */
const selectCoarseNow = (state: RootState) =>
  floorToInterval(selectNow(state), 10 * SECOND_MS);

const selectServerAlerts = (state: RootState) => state.replica.records.alerts;

/** A time that the server has recorded has passed, however slow this phone's clock is. */
export const selectLastServerEventTs = createSelector(
  [selectServerAlerts],
  (alerts) =>
    Math.max(0, ...Object.values(alerts).map(({ updatedAt }) => updatedAt)),
);

function createSubjectIndexSelector(
  selectReceipts: (state: RootState) => Receipt[],
) {
  const selectValidReceipts = createSelector(
    [selectReceipts, selectLastServerEventTs, selectCoarseNow],
    (receipts, lastServerEventTs, now) =>
      receipts.filter(
        (receipt) =>
          receipt.alarmTs <= lastServerEventTs || !isFutureDated(receipt, now),
      ),
    SHALLOW_EQUAL_RESULT,
  );
  return createSelector([selectValidReceipts], (receipts): ById<Receipt[]> =>
    groupBy(receipts, ({ sourceId, metric }) =>
      getSubjectKey(sourceId, metric),
    ),
  );
}

const selectAllReceipts = createSelector([selectReceiptsById], (receipts) =>
  Object.values(receipts),
);

export const selectOwnReceipts = createSelector(
  [selectAllReceipts, selectUserId],
  (receipts, userId) =>
    receipts.filter(({ createdBy }) => createdBy === userId),
  SHALLOW_EQUAL_RESULT,
);

const selectReceiptsBySubject = createSubjectIndexSelector(selectAllReceipts);

/** The alarm depends on these alone, so a teammate's receipt rebuilds no row. */
const selectOwnReceiptsBySubject =
  createSubjectIndexSelector(selectOwnReceipts);

export const selectRowReceipts = (
  state: RootState,
  { sourceId, metric }: AlertRow,
) => selectReceiptsBySubject(state)[getSubjectKey(sourceId, metric)];

const selectSensorRows = createSelector(
  [selectServerAlerts, selectLocalAlertsById],
  (serverAlerts, localAlerts) =>
    groupOverlappingAlerts([
      ...Object.values(localAlerts),
      ...Object.values(serverAlerts),
    ]).map((group) => getAlertRow(...group)),
);

const selectWarningRows = createSelector(
  [
    selectWarningsById,
    selectMemberNameLookup,
    selectEntriesById,
    selectCoarseNow,
  ],
  (warnings, getMemberName, entries, now) =>
    Object.values(warnings).map((warning) =>
      getWarningRow(
        warning,
        getMemberName(warning.createdBy),
        getExpiresAt(warning) <= now,
        getRecordEntryId("warnings", warning.id) in entries,
      ),
    ),
  SHALLOW_EQUAL_RESULT,
);

const selectAlertRows = createSelector(
  [
    selectSensorRows,
    selectWarningRows,
    selectOwnReceiptsBySubject,
    selectMembership,
    selectCoarseNow,
  ],
  (sensorRows, warningRows, receipts, membership, now) => {
    if (!membership) return [];
    return [...sensorRows, ...warningRows].map((row) =>
      getPersonalRow(
        row,
        getRowPhase(row, membership.joinedAt, now),
        membership.id,
        receipts[getSubjectKey(row.sourceId, row.metric)],
      ),
    );
  },
  SHALLOW_EQUAL_RESULT,
);

/** What the banner shows, most urgent first. */
export const selectUnacknowledgedRows = createSelector(
  [selectAlertRows],
  (rows) =>
    rows.filter(({ attention }) => attention !== "none").sort(compareUrgency),
  SHALLOW_EQUAL_RESULT,
);

const isActive = (row: PersonalAlertRow) =>
  row.clearedAt === undefined || row.attention !== "none";

export const selectActiveRows = createSelector([selectAlertRows], (rows) =>
  rows.filter(isActive).sort(compareUrgency),
);

export const selectPastRows = createSelector([selectAlertRows], (rows) =>
  orderBy(
    rows.filter((row) => !isActive(row)),
    ["clearedAt"],
    ["desc"],
  ),
);

export const selectAlertRow = (state: RootState, alertId: string) =>
  selectAlertRows(state).find(({ alertIds }) => alertIds.includes(alertId));

const selectOpenRows = createSelector(
  [selectSensorRows, selectWarningRows],
  (...rows) => rows.flat().filter(({ clearedAt }) => clearedAt === undefined),
  SHALLOW_EQUAL_RESULT,
);

export const selectOpenWarnings = createSelector(
  [selectOpenRows],
  (rows) => rows.flatMap(({ warning }) => warning ?? []),
  SHALLOW_EQUAL_RESULT,
);

function createLevelsSelector(getKey: (row: AlertRow) => string) {
  return createSelector(
    [selectOpenRows],
    (rows): ById<AlertLevel | undefined> =>
      mapValues(groupBy(rows, getKey), (group) =>
        findHighestLevel(group.map(({ lastRaise }) => lastRaise)),
      ),
    SHALLOW_EQUAL_RESULT,
  );
}

/** The highest open level, by sensor id. */
export const selectLevelsBySensor = createLevelsSelector(
  ({ sourceId }) => sourceId,
);

/** The open level, by the subject key of a sensor and a metric. */
export const selectLevelsBySubject = createLevelsSelector(
  ({ sourceId, metric }) => getSubjectKey(sourceId, metric),
);
