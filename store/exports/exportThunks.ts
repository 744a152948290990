import { keyBy, range as createRange, sumBy } from "es-toolkit";
import { ServerUnreachableError, UserFacingError } from "@/domain/errors";
import { createExportFile, type ExportFile } from "@/domain/exports/exportFile";
import { getRangeError } from "@/domain/exports/exportRange";
import {
  formatAlertLogCsv,
  formatFieldReadingsCsv,
} from "@/domain/exports/logCsv";
import { formatMapExport, type MapFormat } from "@/domain/exports/mapExport";
import {
  formatReadingRows,
  READINGS_CSV_HEADER,
} from "@/domain/exports/readingsCsv";
import type { Sensor } from "@/domain/sensors/sensor";
import { isTombstone, type Records } from "@/domain/sync/collections";
import { buildAlertLogQuery, buildScopeQuery } from "@/domain/sync/queries";
import { DAY_MS, HOUR_MS, type TimeRange } from "@/domain/time";
import type { SharedRecords } from "@/services/records/SharedRecords";
import { selectLocalAlertsById } from "../alerts/localAlertsSlice";
import {
  selectFlagKinds,
  selectOrgFeatures,
  selectOrgFieldReadings,
} from "../map/featureSelectors";
import { selectIsMapLoaded } from "../map/mapSources";
import { selectMemberNameLookup, selectOrgName } from "../org/orgSelectors";
import type { RootState } from "../rootReducer";
import type { AppThunk } from "../runtime/context";
import { fetchHistory } from "../sensors/historyThunks";
import { selectOwnSensors } from "../sensors/sensorSelectors";
import { selectIsDisconnected } from "../sync/connectionSlice";
import { selectReceiptsById, selectWarningsById } from "../sync/syncSelectors";

const FETCH_SPAN_MS = 5 * DAY_MS;
/** A fast clock can put a record's `createdAt` after its `syncedAt`. */
const CLOCK_MARGIN_MS = HOUR_MS;

type ExportThunk = AppThunk<Promise<ExportFile>>;

function assertHasRows(rowCount: number, message: string): void {
  if (rowCount === 0) throw new UserFacingError(message);
}

function assertIsMapLoaded(state: RootState): void {
  if (!selectIsMapLoaded(state)) {
    throw new UserFacingError(
      "This phone has not finished loading the crew's map. Try again with a signal.",
    );
  }
}

/** Any failed fetch fails the export, so that the file is never silently partial. */
export const buildReadingsExport =
  (
    sensor: Sensor,
    range: TimeRange,
    onProgress: (fraction: number) => void,
  ): ExportThunk =>
  async (dispatch, _getState, { serverClock }) => {
    const rangeError = getRangeError(range);
    if (rangeError) throw new UserFacingError(rangeError);

    const spanStarts = createRange(range.from, range.to + 1, FETCH_SPAN_MS);
    let finishedCount = 0;
    const spans = await Promise.all(
      spanStarts.map(async (from) => {
        const readings = await dispatch(
          fetchHistory(sensor, {
            from,
            to: Math.min(from + FETCH_SPAN_MS - 1, range.to),
          }),
        );
        onProgress(++finishedCount / spanStarts.length);
        return { rowCount: readings.length, text: formatReadingRows(readings) };
      }),
    );
    assertHasRows(
      sumBy(spans, ({ rowCount }) => rowCount),
      `${sensor.name} has no readings on these days.`,
    );
    return createExportFile(
      `${sensor.name} readings`,
      "csv",
      READINGS_CSV_HEADER + spans.map(({ text }) => text).join(""),
      serverClock.getTime(),
    );
  };

export const buildFieldReadingsExport =
  ({ from, to }: TimeRange): AppThunk<ExportFile> =>
  (_dispatch, getState, dependencies) => {
    // Without a signal the replica lacks what the crew has added since.
    if (selectIsDisconnected(getState())) throw new ServerUnreachableError();
    assertIsMapLoaded(getState());
    const readings = selectOrgFieldReadings(getState()).filter(
      ({ ts }) => ts >= from && ts <= to,
    );
    assertHasRows(
      readings.length,
      "There are no field readings on these days.",
    );
    return createExportFile(
      "field readings",
      "csv",
      formatFieldReadingsCsv(readings, selectMemberNameLookup(getState())),
      dependencies.serverClock.getTime(),
    );
  };

/** The replica keeps warnings and receipts for a week only, so an export reads them from the server. */
async function fetchRecordsSince<Name extends "warnings" | "receipts">(
  records: SharedRecords,
  collection: Name,
  orgId: string,
  from: number,
): Promise<Records[Name][]> {
  const query = buildScopeQuery({ collection, orgId }, from - CLOCK_MARGIN_MS);
  return (await records.fetch({ ...query, collection })).filter(
    (record): record is Records[Name] => !isTombstone(record),
  );
}

/** Includes what this phone has not sent yet. */
export const buildAlertLogExport =
  ({ from, to }: TimeRange): ExportThunk =>
  async (
    _dispatch,
    getState,
    { services: { records }, session, serverClock },
  ) => {
    const { orgId } = session.requireOrg().context;
    const [serverAlerts, serverWarnings, serverReceipts] = await Promise.all([
      records.fetch(buildAlertLogQuery(orgId, { from, to })),
      fetchRecordsSince(records, "warnings", orgId, from),
      fetchRecordsSince(records, "receipts", orgId, from),
    ]);
    const state = getState();
    const isInRange = (ts: number) => ts >= from && ts <= to;
    const alerts = [
      ...serverAlerts,
      ...Object.values(selectLocalAlertsById(state)),
    ].filter(({ startedAt }) => isInRange(startedAt));
    const warnings = Object.values({
      ...keyBy(serverWarnings, ({ id }) => id),
      ...selectWarningsById(state),
    }).filter(({ createdAt }) => isInRange(createdAt));
    const receipts = [
      ...serverReceipts,
      ...Object.values(selectReceiptsById(state)),
    ];
    assertHasRows(
      alerts.length + warnings.length,
      "There are no alerts on these days.",
    );
    const now = serverClock.getTime();
    return createExportFile(
      "alert log",
      "csv",
      formatAlertLogCsv(
        { alerts, warnings, receipts },
        selectMemberNameLookup(state),
        now,
      ),
      now,
    );
  };

export const buildMapExport =
  (format: MapFormat): AppThunk<ExportFile> =>
  (_dispatch, getState, dependencies) => {
    const state = getState();
    assertIsMapLoaded(state);
    const flagKinds = selectFlagKinds(state);
    const contents = {
      drawings: selectOrgFeatures(state)
        .map((feature) => ({ feature, flag: flagKinds[feature.id] }))
        .filter(({ flag }) => flag !== "withdrawn"),
      readings: selectOrgFieldReadings(state),
      sensors: selectOwnSensors(state),
    };
    assertHasRows(
      Object.values(contents).flat().length,
      "There is nothing on the map yet.",
    );
    return createExportFile(
      `${selectOrgName(state)} map`,
      format,
      formatMapExport(contents, format),
      dependencies.serverClock.getTime(),
    );
  };
