import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import type { LocalAlert } from "@/domain/alerts/alertRow";
import { applyChanges, type Changes } from "@/domain/changes";
import type { ById } from "@/domain/types";
import { orgClosed } from "../session/sessionSlice";

const initialState: ById<LocalAlert> = {};

export const localAlertsSlice = createSlice({
  name: "localAlerts",
  initialState,
  reducers: {
    localAlertsChanged: (
      state,
      { payload }: PayloadAction<Changes<LocalAlert>>,
    ) => applyChanges(original(state) ?? {}, payload),
  },
  extraReducers: (builder) => builder.addCase(orgClosed, () => initialState),
  selectors: { selectLocalAlertsById: (state) => state },
});

export const { localAlertsChanged } = localAlertsSlice.actions;
export const { selectLocalAlertsById } = localAlertsSlice.selectors;
