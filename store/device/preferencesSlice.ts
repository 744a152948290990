import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { xor } from "es-toolkit";
import {
  preferencesSchema,
  type MapLayerToggle,
  type Preferences,
} from "@/domain/preferences";

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState: preferencesSchema.parse({}),
  reducers: {
    preferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => void Object.assign(state, payload),
    layerToggled(state, { payload }: PayloadAction<MapLayerToggle>) {
      state.hiddenLayers = xor(state.hiddenLayers, [payload]);
    },
  },
  selectors: {
    selectPreferences: (state) => state,
    selectHiddenLayers: (state) => state.hiddenLayers,
    selectIsWatchModeOn: (state) => state.isWatchModeOn,
    selectIsAlertSoundOn: (state) => state.isAlertSoundOn,
  },
});

export const { preferencesChanged, layerToggled } = preferencesSlice.actions;
export const {
  selectPreferences,
  selectHiddenLayers,
  selectIsWatchModeOn,
  selectIsAlertSoundOn,
} = preferencesSlice.selectors;
