import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import { applyChanges, type Changes } from "@/domain/changes";
import {
  REPLICATED_COLLECTIONS,
  type Records,
  type ReplicatedCollection,
} from "@/domain/sync/collections";
import type { ReplicaScope } from "@/domain/sync/queries";
import { getScopeKey } from "@/domain/sync/replicaScopes";
import type { ById } from "@/domain/types";
import { signedOut } from "../session/sessionSlice";

export type ReplicatedRecord = Records[ReplicatedCollection];

interface ReplicaState {
  records: { [Name in ReplicatedCollection]: ById<Records[Name]> };
  /** By scope key: the newest `syncedAt` received. A scope without one has never been loaded. */
  cursors: Record<string, number>;
}

const initialState: ReplicaState = {
  records: Object.fromEntries(
    REPLICATED_COLLECTIONS.map((collection) => [collection, {}]),
  ) as ReplicaState["records"],
  cursors: {},
};

export const replicaSlice = createSlice({
  name: "replica",
  initialState,
  reducers: {
    recordsChanged(
      draft,
      {
        payload: { collection, ...changes },
      }: PayloadAction<
        Changes<ReplicatedRecord> & { collection: ReplicatedCollection }
      >,
    ) {
      const state = original(draft) ?? initialState;
      return {
        ...state,
        records: {
          ...state.records,
          [collection]: applyChanges<ReplicatedRecord>(
            state.records[collection],
            changes,
          ),
        },
      };
    },
    cursorsChanged(state, { payload }: PayloadAction<ReplicaState["cursors"]>) {
      state.cursors = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectCursors: (state) => state.cursors,
    selectIsScopeLoaded: (state, scope: ReplicaScope) =>
      getScopeKey(scope) in state.cursors,
  },
});

export const { recordsChanged, cursorsChanged } = replicaSlice.actions;
export const { selectCursors, selectIsScopeLoaded } = replicaSlice.selectors;
