import { decodeReadings, type StoredReading } from "@/domain/readings/history";
import { applyNorthOffset } from "@/domain/readings/reading";
import { mergeByTimestamp, thinReadings } from "@/domain/readings/thinning";
import type { Sensor } from "@/domain/sensors/sensor";
import { buildHistoryQuery } from "@/domain/sync/queries";
import type { TimeRange } from "@/domain/time";
import type { AppThunk } from "../runtime/context";
import { selectSensor } from "./sensorSelectors";

type SensorKey = Pick<Sensor, "id" | "orgId">;

const isInRange = ({ ts }: StoredReading, { from, to }: TimeRange) =>
  ts >= from && ts <= to;

/** What this phone has received and not yet relayed, thinned as the server will store it. */
export const listUnsentReadings =
  (sensorId: string, range: TimeRange): AppThunk<StoredReading[]> =>
  (_dispatch, getState, { session }) => {
    const { northOffsetDeg = 0 } = selectSensor(getState(), sensorId) ?? {};
    return thinReadings(session.requireOrg().backlog.listReadings(sensorId))
      .filter((reading) => isInRange(reading, range))
      .map((reading) => applyNorthOffset(reading, northOffsetDeg));
  };

/** The server's history and this phone's unsent readings, in time order. */
export const fetchHistory =
  (sensor: SensorKey, range: TimeRange): AppThunk<Promise<StoredReading[]>> =>
  async (dispatch, _getState, { services }) => {
    // Listed first: a reading that is relayed during the fetch is then in one list or both.
    const unsent = dispatch(listUnsentReadings(sensor.id, range));
    const buckets = await services.records.fetch(
      buildHistoryQuery(sensor, range),
    );
    const stored = buckets
      .flatMap(decodeReadings)
      .filter((reading) => isInRange(reading, range));
    return unsent.length === 0
      ? stored
      : mergeByTimestamp([...stored, ...unsent]);
  };
