import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Bounds, Camera, Viewport } from "@/domain/geo/bounds";
import type { MapSelection } from "@/domain/map/mapHit";
import { orgClosed } from "../session/sessionSlice";

/** The western United States. */
const DEFAULT_CAMERA: Camera = { center: { lat: 41, lon: -116 }, zoom: 3.5 };

interface MapViewState {
  /** Undefined until the map has first been moved. */
  viewport?: Viewport;
  selection?: MapSelection;
  /** Bounds that the home map has been asked to show. */
  requestedBounds?: Bounds;
}

const initialState: MapViewState = {};

export const mapViewSlice = createSlice({
  name: "mapView",
  initialState,
  reducers: {
    viewportChanged(state, { payload }: PayloadAction<Viewport>) {
      state.viewport = payload;
    },
    selectionChanged(
      state,
      { payload }: PayloadAction<MapSelection | undefined>,
    ) {
      state.selection = payload;
    },
    boundsRequested(state, { payload }: PayloadAction<Bounds | undefined>) {
      state.requestedBounds = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(orgClosed, () => initialState),
  selectors: {
    selectViewport: (state) => state.viewport,
    selectCamera: (state): Camera => state.viewport ?? DEFAULT_CAMERA,
    selectSelection: (state) => state.selection,
    selectRequestedBounds: (state) => state.requestedBounds,
  },
});

export const { viewportChanged, selectionChanged, boundsRequested } =
  mapViewSlice.actions;
export const {
  selectViewport,
  selectCamera,
  selectSelection,
  selectRequestedBounds,
} = mapViewSlice.selectors;
