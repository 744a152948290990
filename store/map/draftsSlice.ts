import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Drafts } from "@/database/storedSchemas";
import type { ReadingDraft } from "@/domain/fieldReadings/readingDraft";
import { orgClosed } from "../session/sessionSlice";

const initialState: Drafts = {};

/** Unfinished forms. Every change is stored, so they survive the app being closed. */
export const draftsSlice = createSlice({
  name: "drafts",
  initialState,
  reducers: {
    draftsChanged: (state, { payload }: PayloadAction<Drafts>) =>
      void Object.assign(state, payload),
    readingDraftEdited(
      state,
      { payload }: PayloadAction<Partial<ReadingDraft>>,
    ) {
      if (state.reading) Object.assign(state.reading, payload);
    },
  },
  extraReducers: (builder) => builder.addCase(orgClosed, () => initialState),
  selectors: {
    selectDrafts: (state) => state,
    selectDrawingDraft: (state) => state.drawing,
    selectReadingDraft: (state) => state.reading,
  },
});

export const { draftsChanged, readingDraftEdited } = draftsSlice.actions;
export const { selectDrafts, selectDrawingDraft, selectReadingDraft } =
  draftsSlice.selectors;
