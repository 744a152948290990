import { randomUUID } from "node:crypto";
import { range } from "es-toolkit";
import type { ReadingValues } from "@/domain/readings/reading";
import type { OwnedCollection, Records } from "@/domain/sync/collections";
import type { ContentOf } from "@/domain/sync/ownedRecord";
import { MINUTE_MS } from "@/domain/time";
import { server } from "../../emulator/createCrew";
import { buildOwnedFields, INCIDENT_CENTER } from "../../support/records";

export const MILD_WEATHER: ReadingValues = {
  windSpeedMs: 3,
  windDirDeg: 225,
  tempC: 24,
  rhPct: 40,
  pm25: 8,
  pm10: 15,
};

/** A Wi-Fi sensor with an hour of readings, the last of them `ageMs` old. */
export async function addCloudSensor(
  installerId: string,
  name: string,
  ageMs = 0,
) {
  const credentials = await server.pairSensor(installerId, {
    name,
    ...INCIDENT_CENTER,
  });
  const lastTs = Date.now() - ageMs;
  await server.storeReadings(
    credentials.sensorId,
    range(-59, 1).map((minute) => ({
      ts: lastTs + minute * MINUTE_MS,
      ...MILD_WEATHER,
    })),
  );
  return credentials;
}

export async function addRecord<Name extends OwnedCollection>(
  authorId: string,
  collection: Name,
  content: ContentOf<Records[Name]>,
) {
  const org = await server.readOrgOf(authorId);
  await server.storeRecords(collection, [
    {
      ...buildOwnedFields(randomUUID(), org.id, authorId, Date.now()),
      ...content,
    } as Records[Name],
  ]);
}
