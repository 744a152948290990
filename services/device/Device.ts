import type { Unsubscribe } from "@/domain/types";

export interface Device {
  createUuid: () => string;
  /** Reports the current state at once, and then each change. */
  subscribeToForeground: (
    listener: (isForeground: boolean) => void,
  ) => Unsubscribe;
  openAppSettings: () => Promise<void>;
}
