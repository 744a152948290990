import { useEffect, useMemo, useRef, useState } from "react";
import { logUnlessUnreachable, RequestRefusedError } from "@/domain/errors";
import type { StoredReading } from "@/domain/readings/history";
import { mergeByTimestamp } from "@/domain/readings/thinning";
import type { Sensor } from "@/domain/sensors/sensor";
import { MINUTE_MS, type TimeRange } from "@/domain/time";
import { selectBacklogCount } from "@/store/radio/radioSlice";
import {
  fetchHistory,
  listUnsentReadings,
} from "@/store/sensors/historyThunks";
import { selectRetryCount } from "@/store/sync/connectionSlice";
import { useAppDispatch, useAppSelector } from "./useAppStore";

/** Loads `range` once, and after that only what follows the newest reading that the server had. */
export function useSensorHistory(
  { id, orgId, lastSeenAt = 0 }: Sensor,
  { from, to }: TimeRange,
) {
  const dispatch = useAppDispatch();
  const retryCount = useAppSelector(selectRetryCount);
  const backlogCount = useAppSelector(selectBacklogCount);
  const [attemptCount, setAttemptCount] = useState(0);
  const [stored, setStored] = useState<StoredReading[]>([]);
  const [status, setStatus] = useState<"loading" | "ready" | "failed">(
    "loading",
  );
  const loadedUntilRef = useRef(0);

  useEffect(() => {
    let isCurrent = true;
    const start = Math.max(from, loadedUntilRef.current - MINUTE_MS);
    dispatch(fetchHistory({ id, orgId }, { from: start, to })).then(
      (readings) => {
        if (!isCurrent) return;
        loadedUntilRef.current = Math.min(lastSeenAt, to);
        setStored((previous) => [
          ...previous.filter(({ ts }) => ts >= from && ts < start),
          ...readings,
        ]);
        setStatus("ready");
      },
      (error: unknown) => {
        if (!(error instanceof RequestRefusedError))
          logUnlessUnreachable(error);
        if (isCurrent) setStatus("failed");
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, id, orgId, from, to, lastSeenAt, retryCount, attemptCount]);

  const readings = useMemo(
    () =>
      (backlogCount === 0
        ? stored
        : mergeByTimestamp([
            ...stored,
            ...dispatch(listUnsentReadings(id, { from, to })),
          ])
      ).filter(({ ts }) => ts >= from),
    [dispatch, stored, backlogCount, id, from, to],
  );
  return { readings, status, retry: () => setAttemptCount(attemptCount + 1) };
}
