import { SECOND_MS } from "@/domain/time";
import type { Clock } from "./Clock";

export const systemClock: Clock = {
  getWallTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  subscribeToTicks(listener) {
    const timer = setInterval(listener, SECOND_MS);
    return () => clearInterval(timer);
  },
};
