import { withTimeout } from "es-toolkit";
import { parseGeometry } from "@/domain/features/mapFeature";
import {
  computeBounds,
  computePositionBounds,
  containsPosition,
} from "@/domain/geo/bounds";
import type { LatLon } from "@/domain/geo/position";
import {
  createPositionInput,
  type PositionInput,
} from "@/domain/geo/positionInput";
import type { LogEntry } from "@/domain/map/logEntry";
import type { MapSelection } from "@/domain/map/mapHit";
import { SECOND_MS } from "@/domain/time";
import type { AppThunk } from "../runtime/context";
import { computeContentBounds } from "./mapSources";
import {
  boundsRequested,
  selectCamera,
  selectionChanged,
  selectViewport,
} from "./mapViewSlice";

const LOCATION_TIMEOUT_MS = 10 * SECOND_MS;
const MIN_RECOGNIZABLE_ZOOM = 10;

interface PositionSearchOptions {
  /** Ends the search for a fix. */
  signal?: AbortSignal;
  /** Receives a fix that arrives after the timeout. */
  onLateFix?: (input: PositionInput) => void;
}

/** The GPS position, or the map's centre when there is none in time. */
export const findCurrentPosition =
  ({ signal, onLateFix }: PositionSearchOptions = {}): AppThunk<
    Promise<PositionInput>
  > =>
  async (_dispatch, getState, { services }) => {
    const search = services.location.getCurrentFix(signal).then(
      (fix) => fix && createPositionInput(fix, "gps", fix.accuracyM),
      () => undefined,
    );
    const input = await withTimeout(() => search, LOCATION_TIMEOUT_MS).catch(
      () => undefined,
    );
    if (input) return input;
    void search.then((lateInput) => lateInput && onLateFix?.(lateInput));
    return createPositionInput(selectCamera(getState()).center, "mapCenter");
  };

export const showAllOnMap = (): AppThunk<void> => (dispatch, getState) => {
  dispatch(boundsRequested(computeContentBounds(getState())));
};

export const showPositionOnMap =
  (position: LatLon, selection?: MapSelection): AppThunk<void> =>
  (dispatch) => {
    dispatch(selectionChanged(selection));
    dispatch(boundsRequested(computePositionBounds([position])));
  };

/** Moves the map only if `position` cannot be made out on it. */
export const revealPosition =
  (position: LatLon): AppThunk<void> =>
  (dispatch, getState) => {
    const viewport = selectViewport(getState());
    const isVisible =
      viewport &&
      viewport.zoom >= MIN_RECOGNIZABLE_ZOOM &&
      containsPosition(viewport.bounds, position);
    if (!isVisible) dispatch(showPositionOnMap(position));
  };

export const showLogEntryOnMap =
  (entry: LogEntry): AppThunk<void> =>
  (dispatch) => {
    if (!("geometry" in entry))
      return dispatch(
        showPositionOnMap(entry, { kind: "fieldReading", id: entry.id }),
      );
    dispatch(selectionChanged({ kind: "feature", id: entry.id }));
    dispatch(boundsRequested(computeBounds(parseGeometry(entry))));
  };
