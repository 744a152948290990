import { createEmitter } from "@/domain/emitter";
import type {
  LocalNotification,
  Notifier,
} from "@/services/notifications/Notifier";
import {
  getSimulatorState,
  setTrayItem,
  updateSimulator,
} from "../simulator/simulatorState";

export function showInTray(
  { id, title, body }: LocalNotification,
  onTap: () => void,
): void {
  if (!getSimulatorState().areNotificationsAllowed) return;
  setTrayItem(id, {
    title,
    body,
    onPress() {
      setTrayItem(id);
      updateSimulator({ isLocked: false });
      onTap();
    },
  });
}

/** Shows notifications in the simulator's tray. */
export function createBrowserNotifier(): Notifier {
  const taps = createEmitter<string>();
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const getPermission: Notifier["getPermission"] = () =>
    Promise.resolve(
      getSimulatorState().areNotificationsAllowed ? "granted" : "denied",
    );

  return {
    getPermission,
    requestPermission: getPermission,
    subscribeToTaps: taps.subscribe,
    post(notification) {
      const { id, schedule } = notification;
      const show = () => showInTray(notification, () => taps.emit(id));
      clearTimeout(timers.get(id));
      timers.set(
        id,
        schedule?.repeats
          ? setInterval(show, schedule.delayMs)
          : setTimeout(show, schedule?.delayMs),
      );
      return Promise.resolve();
    },
    cancel(id) {
      clearTimeout(timers.get(id));
      setTrayItem(id);
      return Promise.resolve();
    },
  };
}
