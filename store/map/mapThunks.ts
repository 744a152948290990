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

/** The GPS position, or the map's centre when there is none in time. */
export const findCurrentPosition =
  (): AppThunk<Promise<PositionInput>> =>
  async (_dispatch, getState, { services }) => {
    const fix = await withTimeout(
      services.location.getCurrentFix,
      LOCATION_TIMEOUT_MS,
    ).catch(() => undefined);
    return fix
      ? createPositionInput(fix, "gps", fix.accuracyM)
      : createPositionInput(selectCamera(getState()).center, "mapCenter");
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
