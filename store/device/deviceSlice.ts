import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { floorToInterval, MINUTE_MS } from "@/domain/time";
import type { NotificationPermission } from "@/services/notifications/Notifier";

interface DeviceState {
  /** Server-corrected time, advanced about once a second. */
  now: number;
  isForeground: boolean;
  notificationPermission: NotificationPermission;
}

const initialState: DeviceState = {
  now: 0,
  isForeground: true,
  notificationPermission: "undetermined",
};

export const deviceSlice = createSlice({
  name: "device",
  initialState,
  reducers: {
    deviceChanged: (
      state,
      { payload }: PayloadAction<Partial<DeviceState>>,
    ) => ({ ...state, ...payload }),
  },
  selectors: {
    selectNow: (state) => state.now,
    selectMinute: (state) => floorToInterval(state.now, MINUTE_MS),
    selectIsForeground: (state) => state.isForeground,
    selectNotificationPermission: (state) => state.notificationPermission,
  },
});

export const { deviceChanged } = deviceSlice.actions;
export const {
  selectNow,
  selectMinute,
  selectIsForeground,
  selectNotificationPermission,
} = deviceSlice.selectors;
