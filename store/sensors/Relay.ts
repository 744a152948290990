import { takeWhile, uniq } from "es-toolkit";
import { coalesceCalls } from "@/domain/concurrency";
import { combineUnsubscribes } from "@/domain/emitter";
import { logUnlessUnreachable, RequestRefusedError } from "@/domain/errors";
import { encodeReadings, type StoredReading } from "@/domain/readings/history";
import { MINUTE_MS, SECOND_MS } from "@/domain/time";
import type { OrgContext } from "../runtime/context";
import { runEvery } from "../runtime/observe";
import {
  selectConnectionStatus,
  selectRetryCount,
} from "../sync/connectionSlice";
import { selectIsScopeLoaded } from "../sync/replicaSlice";
import { MAX_SEGMENT_READINGS, type Backlog } from "./Backlog";
import { selectRelayableSensorIds, selectSensor } from "./sensorSelectors";

const RELAY_INTERVAL_MS = 30 * SECOND_MS;
const SAVE_INTERVAL_MS = 10 * SECOND_MS;
const COMPACTION_INTERVAL_MS = 5 * MINUTE_MS;

/** Sends this phone's Bluetooth readings to the server, oldest first. */
export function startRelay(context: OrgContext, backlog: Backlog) {
  const { orgId, writerId, services, serverClock, getState, observe } = context;
  const relayedSensorIds = new Set<string>();
  let isStopped = false;

  const canRelay = (sensorId: string) =>
    !isStopped &&
    selectConnectionStatus(getState()) !== "offline" &&
    selectRelayableSensorIds(getState()).includes(sensorId);

  async function relaySensor(sensorId: string): Promise<void> {
    let readingCount = 0;
    const segments = takeWhile(
      backlog.listSegments().filter((segment) => segment.sensorId === sensorId),
      (segment) =>
        (readingCount += segment.readingCount) <= 2 * MAX_SEGMENT_READINGS,
    );
    const [first] = segments;
    if (!first || !canRelay(sensorId)) return;

    await serverClock.ensureVerified();
    await services.api.call("relayReadings", {
      sensorId,
      writerId,
      block: encodeReadings(
        segments.flatMap(backlog.decodeSegment),
        first.startTs,
      ),
    });
    backlog.removeSegments(segments);
    return relaySensor(sensorId);
  }

  /** A refusal follows a removed sensor or a lost right, which the replica then reports. */
  function logUnexpectedError(error: unknown) {
    if (!(error instanceof RequestRefusedError)) logUnlessUnreachable(error);
  }

  const relayAll = coalesceCalls(async () => {
    const sensorIds = uniq(
      backlog.listSegments().map(({ sensorId }) => sensorId),
    );
    await Promise.all(
      sensorIds.map((sensorId) =>
        relaySensor(sensorId).catch(logUnexpectedError),
      ),
    );
  });

  function flush() {
    backlog.saveBuffers();
    void relayAll();
  }

  function compactBacklog(now: number) {
    if (selectIsScopeLoaded(getState(), { collection: "sensors", orgId })) {
      backlog.removeSegments(
        backlog
          .listSegments()
          .filter(({ sensorId }) => !selectSensor(getState(), sensorId)),
      );
    }
    backlog.thinOldSegments(now);
  }

  return {
    enqueue(sensorId: string, readings: StoredReading[], isUrgent: boolean) {
      backlog.addReadings(sensorId, readings);
      // A sensor's first reading also goes at once, so that the crew sees it come alive.
      if (isUrgent || !relayedSensorIds.has(sensorId)) flush();
      relayedSensorIds.add(sensorId);
    },
    stop: combineUnsubscribes([
      () => (isStopped = true),
      observe(selectRetryCount, flush, { skipInitial: true }),
      observe(selectRelayableSensorIds, flush),
      runEvery(context, RELAY_INTERVAL_MS, flush),
      runEvery(context, SAVE_INTERVAL_MS, backlog.saveBuffers),
      runEvery(context, COMPACTION_INTERVAL_MS, compactBacklog),
      backlog.saveBuffers,
    ]),
  };
}

export type Relay = ReturnType<typeof startRelay>;
