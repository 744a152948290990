import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Account } from "@/domain/accounts/account";

interface SessionState {
  status: "restoring" | "signedOut" | "signedIn" | "storageFailed";
  account?: Account;
  /** Set once that organisation's stored state has loaded and its sensors are running. */
  openOrgId?: string;
  wasSignedOutByServer?: boolean;
}

const initialState: SessionState = { status: "restoring" };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    signedIn: (
      _state,
      { payload: account }: PayloadAction<Account>,
    ): SessionState => ({ status: "signedIn", account }),
    signedOut: (
      _state,
      { payload }: PayloadAction<{ wasSignedOutByServer: boolean }>,
    ): SessionState => ({ status: "signedOut", ...payload }),
    storageFailed(state) {
      state.status = "storageFailed";
    },
    orgOpened(state, { payload: orgId }: PayloadAction<string>) {
      state.openOrgId = orgId;
    },
    orgClosed(state) {
      state.openOrgId = undefined;
    },
  },
  selectors: {
    selectSession: (state) => state,
    selectUserId: (state) => state.account?.userId,
  },
});

export const { signedIn, signedOut, storageFailed, orgOpened, orgClosed } =
  sessionSlice.actions;
export const { selectSession, selectUserId } = sessionSlice.selectors;
