import type { Advertisement } from "@/domain/bluetooth/gatt";
import { combineUnsubscribes, createEmitter } from "@/domain/emitter";
import { MINUTE_MS, SECOND_MS } from "@/domain/time";
import type { Unsubscribe } from "@/domain/types";
import type { AppContext } from "../runtime/context";
import { runEvery } from "../runtime/observe";
import { selectRadioState } from "./radioSlice";

/** Android allows five scan starts in 30 s. */
const RETRY_INTERVAL_MS = 10 * SECOND_MS;
/** Android silently demotes a scan that has run for long. */
const RESTART_INTERVAL_MS = 4 * MINUTE_MS;

/** Shares the radio's single scan between the pairing screen and broadcasting sensors. */
export function startScanner(context: AppContext) {
  const advertisements = createEmitter<Advertisement>();
  const errors = createEmitter<unknown>();
  let cancelScan: Unsubscribe | undefined;

  function stopScan() {
    cancelScan?.();
    cancelScan = undefined;
  }

  function updateScan() {
    const isNeeded =
      advertisements.countListeners() > 0 &&
      selectRadioState(context.getState()) === "ready";
    if (!isNeeded) return stopScan();
    cancelScan ??= context.services.radio.scan(advertisements.emit, (error) => {
      stopScan();
      errors.emit(error);
    });
  }

  return {
    subscribe(
      listener: (advertisement: Advertisement) => void,
      onError: (error: unknown) => void,
    ): Unsubscribe {
      const unsubscribes = [
        advertisements.subscribe(listener),
        errors.subscribe(onError),
      ];
      updateScan();
      return combineUnsubscribes([...unsubscribes, updateScan]);
    },
    stop: combineUnsubscribes([
      context.observe(selectRadioState, updateScan),
      runEvery(context, RETRY_INTERVAL_MS, updateScan),
      runEvery(context, RESTART_INTERVAL_MS, () => {
        stopScan();
        updateScan();
      }),
      stopScan,
    ]),
  };
}

export type Scanner = ReturnType<typeof startScanner>;
