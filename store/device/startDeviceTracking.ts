import { combineUnsubscribes } from "@/domain/emitter";
import { logError } from "@/domain/errors";
import type { Unsubscribe } from "@/domain/types";
import type { AppContext } from "../runtime/context";
import { deviceChanged } from "./deviceSlice";
import { selectPreferences } from "./preferencesSlice";

export function advanceClock({ dispatch, serverClock }: AppContext): void {
  dispatch(deviceChanged({ now: serverClock.getTime() }));
}

export function startDeviceTracking(context: AppContext): Unsubscribe {
  const { services, deviceDatabase, serverClock, dispatch, observe } = context;
  return combineUnsubscribes([
    services.clock.subscribeToTicks(() => advanceClock(context)),
    services.device.subscribeToForeground((isForeground) => {
      // The time changes in the same action, so nothing old is drawn as live after a sleep.
      dispatch(deviceChanged({ isForeground, now: serverClock.getTime() }));
      services.notifier
        .getPermission()
        .then(
          (notificationPermission) =>
            dispatch(deviceChanged({ notificationPermission })),
          logError,
        );
    }),
    observe(selectPreferences, deviceDatabase.preferences.write, {
      skipInitial: true,
    }),
  ]);
}
