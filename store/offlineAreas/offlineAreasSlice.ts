import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { OfflineArea } from "@/domain/offlineAreas/offlineArea";
import type { PackProgress } from "@/services/map/TilePacks";

interface OfflineAreasState {
  areas: OfflineArea[];
  /** By area id, while a download or a refresh runs. */
  progress: Record<string, PackProgress | undefined>;
}

const initialState: OfflineAreasState = { areas: [], progress: {} };

export const offlineAreasSlice = createSlice({
  name: "offlineAreas",
  initialState,
  reducers: {
    areasChanged(state, { payload }: PayloadAction<OfflineArea[]>) {
      state.areas = payload;
    },
    progressChanged(
      state,
      {
        payload: { id, progress },
      }: PayloadAction<{ id: string; progress?: PackProgress }>,
    ) {
      state.progress[id] = progress;
    },
  },
  selectors: {
    selectOfflineAreas: (state) => state.areas,
    selectAreaProgress: (state, areaId: string) => state.progress[areaId],
  },
});

export const { areasChanged, progressChanged } = offlineAreasSlice.actions;
export const { selectOfflineAreas, selectAreaProgress } =
  offlineAreasSlice.selectors;
