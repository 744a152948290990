import { omit, round } from "es-toolkit";
import { decodeReadings } from "@/domain/readings/history";
import {
  getDewPointC,
  type Reading,
  type ReadingValues,
} from "@/domain/readings/reading";
import { buildSensorSnapshot } from "@/domain/sensors/sensorStatus";
import { DAY_MS, floorToInterval, HOUR_MS } from "@/domain/time";
import { computeAirQuality } from "@/domain/weather/airQuality";
import { listData } from "../collections";
import type { ServerContext } from "../ServerContext";

function toPublicValues(values: ReadingValues): ReadingValues {
  const dewPointC = getDewPointC(values);
  return {
    ...omit(values, ["batteryPct"]),
    dewPointC: dewPointC === undefined ? undefined : round(dewPointC, 1),
  };
}

/** Everything that the public may see of a sensor. The page and the JSON are built from this alone. */
export async function loadPublicSensor(
  { collections, getTime }: ServerContext,
  slug: string,
) {
  const link = (await collections.publicSlugs.doc(slug).get()).data();
  const sensor =
    link && (await collections.sensors.doc(link.sensorId).get()).data();
  if (!sensor?.isPublic) return undefined;

  const now = getTime();
  const buckets = await collections
    .openReadings(sensor.id)
    .where("startTs", ">=", floorToInterval(now - DAY_MS, HOUR_MS))
    .get();
  const history = listData(buckets)
    .flatMap(decodeReadings)
    .filter(({ ts }) => ts >= now - DAY_MS)
    .map((reading): Reading => ({
      ts: reading.ts,
      ...toPublicValues(omit(reading, ["source", "isPinned"])),
    }));
  const { lastSeenAt, isCurrent, values, indices } = buildSensorSnapshot(
    sensor,
    now,
  );
  const { name, lat, lon } = sensor;
  return {
    name,
    lat,
    lon,
    now,
    lastSeenAt,
    isCurrent,
    values: toPublicValues(values),
    indices,
    airQuality: computeAirQuality(values),
    history,
  };
}

export type PublicSensor = NonNullable<
  Awaited<ReturnType<typeof loadPublicSensor>>
>;

export function toPublicJson({
  name,
  lat,
  lon,
  lastSeenAt,
  isCurrent,
  values,
  indices,
  airQuality,
  history,
}: PublicSensor) {
  const derived = {
    pigPct: indices?.pigPct,
    fdfmPct: indices?.fdfmPct,
    biSimplified: indices?.burningIndex,
    risk: indices?.riskLevel,
    airQuality: airQuality?.label,
  };
  return {
    name,
    lat,
    lon,
    isStale: !isCurrent,
    latest:
      lastSeenAt === undefined
        ? null
        : { ts: new Date(lastSeenAt), ...values, ...derived },
    readings: history.map((reading) => ({
      ...reading,
      ts: new Date(reading.ts),
    })),
  };
}
