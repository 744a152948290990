import { chunk, groupBy, sortBy, sumBy } from "es-toolkit";
import type { BacklogSegment } from "@/database/storedSchemas";
import { applyChanges, hasChanges, type Changes } from "@/domain/changes";
import { logError } from "@/domain/errors";
import {
  decodeReadings,
  encodeReadings,
  type StoredReading,
} from "@/domain/readings/history";
import { mergeByTimestamp, thinReadings } from "@/domain/readings/thinning";
import { MINUTE_MS } from "@/domain/time";
import { backlogCounted } from "../radio/radioSlice";
import type { OrgContext } from "../runtime/context";

const THIN_AFTER_MS = 15 * MINUTE_MS;
export const MAX_SEGMENT_READINGS = 1000;

/** Bluetooth readings that the server does not have yet. They gather in a buffer, then in stored segments. */
export async function loadBacklog({
  services,
  orgDatabase,
  serverClock,
  dispatch,
}: OrgContext) {
  let segments = applyChanges<BacklogSegment>(
    {},
    { put: (await orgDatabase.backlog.load()).items },
  );
  const buffers = new Map<
    string,
    {
      readings: StoredReading[];
      offsetMs: number;
      unverifiedOffsetMs: number | undefined;
    }
  >();

  const listSegments = () => sortBy(Object.values(segments), ["startTs"]);
  const publishCount = () =>
    dispatch(
      backlogCounted(
        sumBy(Object.values(segments), ({ readingCount }) => readingCount),
      ),
    );

  function changeSegments(changes: Changes<BacklogSegment>) {
    if (!hasChanges(changes)) return;
    segments = applyChanges(segments, changes);
    publishCount();
    orgDatabase.backlog.write(changes).catch(logError);
  }

  function createSegments(
    readings: StoredReading[],
    fields: Pick<
      BacklogSegment,
      "sensorId" | "isThinned" | "unverifiedOffsetMs"
    >,
  ): BacklogSegment[] {
    return chunk(readings, MAX_SEGMENT_READINGS).map((part) => ({
      ...fields,
      ...encodeReadings(part, part[0]?.ts ?? 0),
      id: services.device.createUuid(),
      readingCount: part.length,
    }));
  }

  function saveBuffers() {
    const put = [...buffers].flatMap(
      ([sensorId, { readings, unverifiedOffsetMs }]) =>
        createSegments(mergeByTimestamp(readings), {
          sensorId,
          unverifiedOffsetMs,
          isThinned: false,
        }),
    );
    buffers.clear();
    changeSegments({ put });
  }

  /** Moves the readings by as much as the clock has been corrected since they were stamped. */
  function decodeSegment({
    startTs,
    rows,
    unverifiedOffsetMs = serverClock.getOffsetMs(),
  }: BacklogSegment): StoredReading[] {
    return decodeReadings({
      rows,
      startTs: startTs + serverClock.getOffsetMs() - unverifiedOffsetMs,
    });
  }

  publishCount();
  return {
    listSegments,
    decodeSegment,
    saveBuffers,
    removeSegments: (removed: BacklogSegment[]) =>
      changeSegments({ removeIds: removed.map(({ id }) => id) }),

    addReadings(sensorId: string, readings: StoredReading[]) {
      const offsetMs = serverClock.getOffsetMs();
      if ((buffers.get(sensorId)?.offsetMs ?? offsetMs) !== offsetMs)
        saveBuffers();
      const buffer = buffers.get(sensorId) ?? {
        readings: [],
        offsetMs,
        unverifiedOffsetMs: serverClock.getUnverifiedOffsetMs(),
      };
      buffer.readings.push(...readings);
      buffers.set(sensorId, buffer);
    },

    listReadings: (sensorId: string) => [
      ...listSegments()
        .filter((segment) => segment.sensorId === sensorId)
        .flatMap(decodeSegment),
      ...(buffers.get(sensorId)?.readings ?? []),
    ],

    thinOldSegments(now: number) {
      const oldSegments = listSegments().filter(
        ({ isThinned, startTs }) => !isThinned && now - startTs > THIN_AFTER_MS,
      );
      const groups = groupBy(
        oldSegments,
        ({ sensorId, unverifiedOffsetMs }) =>
          `${sensorId}/${unverifiedOffsetMs}`,
      );
      const put = Object.values(groups).flatMap(([first, ...others]) =>
        first
          ? createSegments(
              thinReadings([first, ...others].flatMap(decodeReadings)),
              { ...first, isThinned: true },
            )
          : [],
      );
      changeSegments({ put, removeIds: oldSegments.map(({ id }) => id) });
    },
  };
}

export type Backlog = Awaited<ReturnType<typeof loadBacklog>>;
