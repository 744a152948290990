import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import { applyChanges, type Changes } from "@/domain/changes";
import type { CachedCell } from "@/domain/overlays/cachedCell";
import type { OverlayFeature, OverlayLayer } from "@/domain/overlays/overlay";
import type { ById } from "@/domain/types";
import { orgClosed } from "../session/sessionSlice";

export interface DecodedCell extends CachedCell {
  features: OverlayFeature[];
}

interface OverlaysState {
  /** What the phone's storage holds. */
  cachedCells: ById<CachedCell>;
  /** The few cells that are on screen. */
  decodedCells: ById<DecodedCell>;
  loadErrors: Partial<Record<OverlayLayer, string>>;
}

const initialState: OverlaysState = {
  cachedCells: {},
  decodedCells: {},
  loadErrors: {},
};

export const overlaysSlice = createSlice({
  name: "overlays",
  initialState,
  reducers: {
    cachedCellsChanged(state, { payload }: PayloadAction<Changes<CachedCell>>) {
      state.cachedCells = applyChanges(
        original(state.cachedCells) ?? {},
        payload,
      );
    },
    decodedCellsChanged(
      state,
      { payload }: PayloadAction<Changes<DecodedCell>>,
    ) {
      state.decodedCells = applyChanges(
        original(state.decodedCells) ?? {},
        payload,
      );
    },
    layerLoadFinished(
      state,
      {
        payload: { layer, error },
      }: PayloadAction<{ layer: OverlayLayer; error?: string }>,
    ) {
      if (state.loadErrors[layer] !== error) state.loadErrors[layer] = error;
    },
  },
  extraReducers: (builder) => builder.addCase(orgClosed, () => initialState),
  selectors: {
    selectCachedCells: (state) => state.cachedCells,
    selectDecodedCells: (state) => state.decodedCells,
    selectLoadErrors: (state) => state.loadErrors,
  },
});

export const { cachedCellsChanged, decodedCellsChanged, layerLoadFinished } =
  overlaysSlice.actions;
export const { selectCachedCells, selectDecodedCells, selectLoadErrors } =
  overlaysSlice.selectors;
