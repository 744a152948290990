import { randomUUID } from "node:crypto";
import { zipObject } from "es-toolkit";
import {
  OWNED_COLLECTIONS,
  type OwnedCollection,
  type Records,
} from "@/domain/sync/collections";
import type { ContentOf } from "@/domain/sync/ownedRecord";
import { HOUR_MS } from "@/domain/time";
import { server, serverContext } from "../emulator/createCrew";
import {
  buildFireline,
  buildOwnedFields,
  buildSmokeColumn,
  INCIDENT_CENTER,
} from "../support/records";

/** "author" wrote the records and installed the sensor. Each partner is the admin of another organisation. */
export const ROLES = [
  "stranger",
  "pending",
  "removed",
  "member",
  "author",
  "admin",
  "sensorPartner",
  "featurePartner",
  "readingPartner",
  "revokedPartner",
  "partnersPartner",
] as const;

export const SAMPLE_CONTENT: {
  [Name in OwnedCollection]: ContentOf<Records[Name]>;
} = {
  features: buildFireline(),
  flags: { targetId: "line", kind: "unsafe", note: "" },
  fieldReadings: buildSmokeColumn(1),
  warnings: { text: "Outflow", level: "warning", durationMs: HOUR_MS },
  receipts: {
    sourceId: "sensor",
    metric: "windSpeed",
    level: "warning",
    alarmTs: 1,
  },
};

/** An organisation with one document of every kind, and one user in every relation to it. */
export async function createAccessWorld() {
  const users = zipObject(
    ROLES,
    ROLES.map(() => randomUUID()),
  );
  const org = await server.createOrg(users.admin, "Ours");
  for (const role of ["pending", "removed", "member", "author"] as const)
    await server.addMember(
      users.admin,
      users[role],
      role,
      role === "pending" ? "pending" : "active",
    );
  await server.callAs(users.admin, "removeMember", { userId: users.removed });

  await Promise.all(
    ROLES.filter((role) => role.endsWith("Partner")).map((role) =>
      server.createOrg(users[role], role),
    ),
  );
  await server.connectPartners(users.admin, users.sensorPartner, ["sensors"]);
  await server.connectPartners(users.admin, users.featurePartner, ["features"]);
  await server.connectPartners(users.readingPartner, users.admin, ["readings"]);
  await server.connectPartners(users.sensorPartner, users.partnersPartner, [
    "sensors",
    "features",
    "readings",
  ]);
  await server.connectPartners(users.admin, users.revokedPartner, [
    "sensors",
    "features",
    "readings",
  ]);
  await server.callAs(users.revokedPartner, "revokeCollaboration", {
    partnerOrgId: org.id,
  });

  const now = Date.now();
  const { sensorId } = await server.pairSensor(users.author, {
    name: "Ridge",
    ...INCIDENT_CENTER,
  });
  await server.storeReadings(sensorId, [
    { ts: now - 1, windSpeedMs: 20 },
    { ts: now, windSpeedMs: 20 },
  ]);
  await server.callAs(users.admin, "setSensorPublic", {
    sensorId,
    isPublic: true,
  });

  await serverContext.firestore
    .doc(`users/${users.author}`)
    .set({ displayName: "Author", units: "metric" });

  const recordId = randomUUID();
  for (const collection of OWNED_COLLECTIONS) {
    await server.storeRecords(collection, [
      {
        ...buildOwnedFields(recordId, org.id, users.author, now),
        ...SAMPLE_CONTENT[collection],
      },
    ]);
  }
  return {
    users,
    org,
    sensorId,
    recordId,
    now,
    partnerOrgId: (await server.readOrgOf(users.sensorPartner)).id,
  };
}
