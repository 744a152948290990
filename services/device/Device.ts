import type { Unsubscribe } from "@/domain/types";

export interface Device {
  createUuid: () => string;
  /** Reports the current state at once, and then each change. */
  subscribeToForeground: (
    listener: (isForeground: boolean) => void,
  ) => Unsubscribe;
  openAppSettings: () => Promise<void>;
  /** Present where the user must allow exact alarms, without which a scheduled notification can be late. */
  openExactAlarmSettings?: () => Promise<void>;
}
