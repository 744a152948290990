import { range as createRange, sumBy } from "es-toolkit";
import { ServerUnreachableError, UserFacingError } from "@/domain/errors";
import { createExportFile, type ExportFile } from "@/domain/exports/exportFile";
import { getRangeError } from "@/domain/exports/exportRange";
import {
  formatAlertsCsv,
  formatFieldReadingsCsv,
} from "@/domain/exports/logCsv";
import { formatMapExport, type MapFormat } from "@/domain/exports/mapExport";
import {
  formatReadingRows,
  READINGS_CSV_HEADER,
} from "@/domain/exports/readingsCsv";
import type { Sensor } from "@/domain/sensors/sensor";
import { buildAlertLogQuery } from "@/domain/sync/queries";
import { DAY_MS, type TimeRange } from "@/domain/time";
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

const FETCH_SPAN_MS = 5 * DAY_MS;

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

export const buildAlertLogExport =
  (range: TimeRange): ExportThunk =>
  async (_dispatch, getState, { services, session, serverClock }) => {
    const serverAlerts = await services.records.fetch(
      buildAlertLogQuery(session.requireOrg().context.orgId, range),
    );
    const localAlerts = Object.values(selectLocalAlertsById(getState())).filter(
      ({ startedAt }) => startedAt >= range.from && startedAt <= range.to,
    );
    const alerts = [...serverAlerts, ...localAlerts];
    assertHasRows(alerts.length, "There are no alerts on these days.");
    return createExportFile(
      "alert log",
      "csv",
      formatAlertsCsv(alerts, selectMemberNameLookup(getState())),
      serverClock.getTime(),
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
