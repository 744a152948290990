import type { Unsubscribe } from "@/domain/types";

export interface Clock {
  /** The phone's own time, which can be wrong and can jump. */
  getWallTime: () => number;
  /** Unaffected by changes to the phone's time. May pause while the phone sleeps. */
  getMonotonicTime: () => number;
  /** Fires each second while the system runs the app's timers. */
  subscribeToTicks: (listener: () => void) => Unsubscribe;
}
