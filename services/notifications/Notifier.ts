import type { Unsubscribe } from "@/domain/types";
import type { SoundName } from "../sound/AlarmSound";

export type NotificationPermission = "granted" | "denied" | "undetermined";

export interface LocalNotification {
  /** Posting an id again replaces the notification that has it. */
  id: string;
  title: string;
  body: string;
  /** iOS plays it only while the app is off screen. */
  sound?: SoundName;
  /** Delivered by the system, even if the app has stopped by then. */
  schedule?: { delayMs: number; repeats?: boolean };
}

export interface Notifier {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  post: (notification: LocalNotification) => Promise<void>;
  /** Removes it whether it is scheduled or shown. */
  cancel: (id: string) => Promise<void>;
  /** Includes the tap that launched the app. */
  subscribeToTaps: (listener: (id: string) => void) => Unsubscribe;
}
