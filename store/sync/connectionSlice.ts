import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { signedOut } from "../session/sessionSlice";

/** "offline" is the phone's own verdict; "unreachable" is a network that does not reach the server. */
type ConnectionStatus = "connecting" | "connected" | "unreachable" | "offline";

interface ConnectionState {
  status: ConnectionStatus;
  lastContactAt?: number;
  /** Rises whenever waiting work should be tried again at once. */
  retryCount: number;
}

const initialState: ConnectionState = { status: "connecting", retryCount: 0 };

export const connectionSlice = createSlice({
  name: "connection",
  initialState,
  reducers: {
    connectionChanged: (
      state,
      { payload }: PayloadAction<Partial<Omit<ConnectionState, "retryCount">>>,
    ) => void Object.assign(state, payload),
    retryRequested(state) {
      state.retryCount += 1;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectConnectionStatus: (state) => state.status,
    selectIsDisconnected: ({ status }) =>
      status === "offline" || status === "unreachable",
    selectLastContactAt: (state) => state.lastContactAt,
    selectRetryCount: (state) => state.retryCount,
  },
});

export const { connectionChanged, retryRequested } = connectionSlice.actions;
export const {
  selectConnectionStatus,
  selectIsDisconnected,
  selectLastContactAt,
  selectRetryCount,
} = connectionSlice.selectors;
