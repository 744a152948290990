import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import { uniqBy } from "es-toolkit";
import { applyChanges, type Changes } from "@/domain/changes";
import type { Conflict, OutboxEntry } from "@/domain/sync/outboxEntry";
import type { ById } from "@/domain/types";
import { signedOut } from "../session/sessionSlice";

interface OutboxState {
  entries: ById<OutboxEntry>;
  conflicts: Conflict[];
  damagedRowCount: number;
}

const initialState: OutboxState = {
  entries: {},
  conflicts: [],
  damagedRowCount: 0,
};

export const outboxSlice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    outboxRestored: (_state, { payload }: PayloadAction<OutboxState>) =>
      payload,
    entriesChanged(state, { payload }: PayloadAction<Changes<OutboxEntry>>) {
      state.entries = applyChanges(original(state.entries) ?? {}, payload);
    },
    conflictsFound(state, { payload }: PayloadAction<Conflict[]>) {
      state.conflicts = uniqBy(
        [...payload, ...state.conflicts],
        ({ id }) => id,
      );
    },
    conflictDismissed(state, { payload }: PayloadAction<string>) {
      state.conflicts = state.conflicts.filter(({ id }) => id !== payload);
    },
    damagedRowsRemoved(state) {
      state.damagedRowCount = 0;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectEntriesById: (state) => state.entries,
    selectConflicts: (state) => state.conflicts,
    selectDamagedRowCount: (state) => state.damagedRowCount,
  },
});

export const {
  outboxRestored,
  entriesChanged,
  conflictsFound,
  conflictDismissed,
  damagedRowsRemoved,
} = outboxSlice.actions;
export const { selectEntriesById, selectConflicts, selectDamagedRowCount } =
  outboxSlice.selectors;
