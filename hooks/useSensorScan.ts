import { useEffect, useState } from "react";
import { getUserMessage } from "@/domain/errors";
import { SECOND_MS } from "@/domain/time";
import { scanForSensors, type ScanResult } from "@/store/radio/pairingThunks";
import { selectRadioState } from "@/store/radio/radioSlice";
import { useAppDispatch, useAppSelector } from "./useAppStore";
import { useServices } from "./useServices";

const REFRESH_INTERVAL_MS = 500;
const OUT_OF_RANGE_AFTER_MS = 25 * SECOND_MS;

/** Scans while mounted. Devices keep the order they were found in, so rows do not move under a finger. */
export function useSensorScan() {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const [results, setResults] = useState<ScanResult[]>([]);
  const [error, setError] = useState<string>();

  useEffect(() => {
    const sightings = new Map<string, ScanResult & { seenAt: number }>();
    const stopScan = dispatch(
      scanForSensors(
        (result) =>
          sightings.set(result.device.peripheralId, {
            ...result,
            seenAt: clock.getMonotonicTime(),
          }),
        (cause) => setError(getUserMessage(cause)),
      ),
    );
    const timer = setInterval(
      () =>
        setResults(
          [...sightings.values()].filter(
            ({ seenAt }) =>
              clock.getMonotonicTime() - seenAt < OUT_OF_RANGE_AFTER_MS,
          ),
        ),
      REFRESH_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      stopScan();
    };
  }, [dispatch, clock]);

  return {
    results,
    error: results.length === 0 ? error : undefined,
    radioState: useAppSelector(selectRadioState),
  };
}
