import { computePositionBounds, type Bounds } from "@/domain/geo/bounds";
import { EMPTY_COLLECTION } from "@/domain/geo/geometry";
import type { LatLon } from "@/domain/geo/position";
import { AREA_OVERLAY_LAYERS } from "@/domain/offlineAreas/offlineArea";
import { getLayerStatus } from "@/domain/overlays/layerStatus";
import {
  mapOverlayLayers,
  OVERLAY_LAYERS,
  type OverlayLayer,
} from "@/domain/overlays/overlay";
import {
  buildOverlaySource,
  buildSummarySource,
  findRedFlag,
  getDetailWindow,
  isExpired,
  isInBounds,
} from "@/domain/overlays/overlayView";
import { HOUR_MS } from "@/domain/time";
import { selectMinute } from "../device/deviceSlice";
import {
  selectHiddenLayers,
  selectPreferences,
} from "../device/preferencesSlice";
import { selectViewport } from "../map/mapViewSlice";
import { selectOfflineAreas } from "../offlineAreas/offlineAreasSlice";
import { selectUnits } from "../org/orgSelectors";
import type { RootState } from "../rootReducer";
import {
  createSelector,
  DEEP_EQUAL_RESULT,
  SHALLOW_EQUAL_RESULT,
} from "../runtime/memoize";
import { selectSensorsById } from "../sensors/sensorSelectors";
import { selectIsDisconnected } from "../sync/connectionSlice";
import { selectIsScopeLoaded } from "../sync/replicaSlice";
import {
  selectCachedCells,
  selectDecodedCells,
  selectLoadErrors,
} from "./overlaysSlice";

export const NO_SIGNAL_ERROR = "No signal to load it.";

export const selectManifests = (state: RootState) =>
  state.replica.records.overlays;

const selectDetailWindow = createSelector(
  [selectViewport],
  (viewport) => viewport && getDetailWindow(viewport),
  DEEP_EQUAL_RESULT,
);

/** For each layer, the bounds to decode and the further bounds to keep in storage. */
export const selectOverlayDemand = createSelector(
  [
    selectDetailWindow,
    selectHiddenLayers,
    selectSensorsById,
    selectOfflineAreas,
  ],
  (window, hiddenLayers, sensors, areas) => ({
    displayed: mapOverlayLayers((layer): Bounds[] => [
      ...(window && !hiddenLayers.includes(layer) ? [window] : []),
      // A sensor says when it is inside a Red Flag Warning, wherever the map is.
      ...(layer === "redflag"
        ? Object.values(sensors).map((sensor) =>
            computePositionBounds([sensor]),
          )
        : []),
    ]),
    stored: mapOverlayLayers((layer): Bounds[] =>
      AREA_OVERLAY_LAYERS.includes(layer)
        ? areas.map(({ bounds }) => bounds)
        : [],
    ),
  }),
  DEEP_EQUAL_RESULT,
);

function selectLoadError(
  state: RootState,
  layer: OverlayLayer,
): string | undefined {
  if (selectIsDisconnected(state)) return NO_SIGNAL_ERROR;
  const isUnpublished =
    selectIsScopeLoaded(state, { collection: "overlays" }) &&
    !selectManifests(state)[layer];
  return isUnpublished
    ? "The server has not fetched it yet."
    : selectLoadErrors(state)[layer];
}

function createLayerSelectors(layer: OverlayLayer) {
  const selectCells = createSelector(
    [selectDecodedCells],
    (cells) => Object.values(cells).filter((cell) => cell.layer === layer),
    SHALLOW_EQUAL_RESULT,
  );
  const selectFeatures = createSelector([selectCells], (cells) =>
    cells.flatMap(({ features }) => features),
  );

  const selectWindowFeatures = createSelector(
    [
      selectFeatures,
      selectDetailWindow,
      selectMinute,
      (state: RootState) => selectPreferences(state).hotspotWindowHours,
      (state: RootState) => selectHiddenLayers(state).includes(layer),
    ],
    (features, window, now, hotspotWindowHours, isHidden) =>
      window && !isHidden
        ? features.filter(
            (feature) =>
              !isExpired(
                feature.properties,
                now,
                hotspotWindowHours * HOUR_MS,
              ) && isInBounds(feature, window),
          )
        : [],
    SHALLOW_EQUAL_RESULT,
  );

  // Only these two fade with age; the others need no rebuild as time passes.
  const selectFadeTime = (state: RootState) =>
    layer === "hotspots" || layer === "lightning" ? selectMinute(state) : 0;
  const selectSource = createSelector(
    [selectWindowFeatures, selectDetailWindow, selectFadeTime, selectUnits],
    (features, window, now, units) =>
      window
        ? buildOverlaySource(features, window, now, units)
        : EMPTY_COLLECTION,
  );

  const selectStatus = createSelector(
    [
      (state: RootState) => selectManifests(state)[layer],
      selectCachedCells,
      (state: RootState) =>
        selectDetailWindow(state) && selectViewport(state)?.bounds,
      selectWindowFeatures,
      (state: RootState) => selectLoadError(state, layer),
      selectMinute,
    ],
    (manifest, cachedCells, bounds, features, loadError, now) => {
      const visibleCount = bounds
        ? features.filter((feature) => isInBounds(feature, bounds)).length
        : 0;
      return getLayerStatus({
        layer,
        manifest,
        cachedCells,
        bounds,
        visibleCount,
        loadError,
        now,
      });
    },
    SHALLOW_EQUAL_RESULT,
  );
  return { selectFeatures, selectSource, selectStatus };
}

const LAYER_SELECTORS = mapOverlayLayers(createLayerSelectors);

const selectSummarySource = createSelector(
  [
    selectManifests,
    selectHiddenLayers,
    (state: RootState) => selectDetailWindow(state) === undefined,
  ],
  (manifests, hiddenLayers, isOverview) => {
    const layers = isOverview
      ? OVERLAY_LAYERS.filter(
          (layer) => layer !== "wind" && !hiddenLayers.includes(layer),
        )
      : [];
    return buildSummarySource(
      layers.map((layer) => [layer, manifests[layer]?.cells ?? []]),
    );
  },
);

export const selectOverlaySources = createSelector(
  [
    selectSummarySource,
    ...OVERLAY_LAYERS.map((layer) => LAYER_SELECTORS[layer].selectSource),
  ],
  (summary, ...sources) => ({
    summary,
    ...mapOverlayLayers(
      (layer) => sources[OVERLAY_LAYERS.indexOf(layer)] ?? EMPTY_COLLECTION,
    ),
  }),
);

export const selectLayerStatus = (state: RootState, layer: OverlayLayer) =>
  LAYER_SELECTORS[layer].selectStatus(state);

/** The layers that are switched on, and that the map cannot vouch for. */
export const selectTroubledLayers = createSelector(
  [
    selectHiddenLayers,
    ...OVERLAY_LAYERS.map((layer) => LAYER_SELECTORS[layer].selectStatus),
  ],
  (hiddenLayers, ...statuses) =>
    statuses.filter(
      ({ layer, state, error, isOutdated }) =>
        !hiddenLayers.includes(layer) &&
        state !== "notCovered" &&
        (error !== undefined || isOutdated),
    ),
  SHALLOW_EQUAL_RESULT,
);

export const selectRedFlagAt = createSelector(
  [
    LAYER_SELECTORS.redflag.selectFeatures,
    (_state: RootState, position: LatLon) => position,
    selectMinute,
  ],
  findRedFlag,
);
