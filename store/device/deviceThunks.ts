import { UserFacingError } from "@/domain/errors";
import { HOUR_MS } from "@/domain/time";
import type { AppThunk } from "../runtime/context";
import { deviceChanged } from "./deviceSlice";
import { preferencesChanged } from "./preferencesSlice";

export const WEATHER_REMINDER_ID = "weather-reminder";

export const requestNotificationPermission =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { services }) => {
    const notificationPermission = await services.notifier.requestPermission();
    dispatch(deviceChanged({ notificationPermission }));
    return notificationPermission === "granted";
  };

export const setWatchMode =
  (isWatchModeOn: boolean): AppThunk =>
  async (dispatch) => {
    dispatch(preferencesChanged({ isWatchModeOn }));
    if (isWatchModeOn) await dispatch(requestNotificationPermission());
  };

/** Switching it on again restarts the hour. */
export const setWeatherReminder =
  (isWeatherReminderOn: boolean): AppThunk =>
  async (dispatch, _getState, { services: { notifier } }) => {
    await notifier.cancel(WEATHER_REMINDER_ID);
    if (isWeatherReminderOn) {
      const isGranted = await dispatch(requestNotificationPermission());
      if (!isGranted)
        throw new UserFacingError(
          "Reminders need notifications. Allow them in the phone's settings.",
        );
      await notifier.post({
        id: WEATHER_REMINDER_ID,
        title: "Time for a weather reading",
        body: "Tap to record this hour's weather.",
        sound: "tone",
        schedule: { delayMs: HOUR_MS, repeats: true },
      });
    }
    dispatch(preferencesChanged({ isWeatherReminderOn }));
  };
