import type { AppStore } from "@/store/createAppStore";
import { findVisibleMap } from "../standIns/map/LibreView";
import { emitReading } from "./sensors";
import { getSimulatorState, updateSimulator } from "./simulatorState";

function createSimulatorApi(store: AppStore) {
  return {
    store,
    update: updateSimulator,
    getState: getSimulatorState,
    emitReading,
    findVisibleMap,
  };
}

declare global {
  interface Window {
    simulator: ReturnType<typeof createSimulatorApi>;
  }
}

/** Lets the browser's console and the browser tests do what the panel does. */
export function exposeSimulator(store: AppStore): void {
  window.simulator = createSimulatorApi(store);
}
