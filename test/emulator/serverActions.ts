import { chunk } from "es-toolkit";
import { Timestamp } from "firebase-admin/firestore";
import {
  OPERATION_SCHEMAS,
  type OperationInputs,
  type OperationName,
} from "@/domain/api/operations";
import type { LatLon } from "@/domain/geo/position";
import type { SharedLayer } from "@/domain/orgs/collaboration";
import type { Org } from "@/domain/orgs/org";
import type { Reading } from "@/domain/readings/reading";
import { deriveSensorId } from "@/domain/sensors/sensor";
import type { OwnedCollection, ServerRecord } from "@/domain/sync/collections";
import { runOperation } from "@/functions/api/handleApiRequest";
import {
  listBucketIds,
  recordReadings,
  WIFI_SOURCE_ID,
} from "@/functions/sensors/recordReadings";
import { updateSensor } from "@/functions/sensors/updateSensor";
import type { ServerContext } from "@/functions/ServerContext";

export const RECORDS_PER_COMMIT = 2500;

/** Builds server-side state with the functions' own code, in this process. */
export function createServerActions(context: ServerContext) {
  const { firestore, collections } = context;

  async function callAs<Name extends OperationName>(
    userId: string,
    operation: Name,
    input: OperationInputs[Name],
  ) {
    const output = await runOperation(
      { ...context, userId, authenticatedAt: context.getTime() },
      operation,
      input,
    );
    return OPERATION_SCHEMAS[operation].output.parse(output);
  }

  async function readOrgOf(userId: string): Promise<Org> {
    const membership = (await collections.memberships.doc(userId).get()).data();
    const org =
      membership && (await collections.orgs.doc(membership.orgId).get()).data();
    if (!org) throw new Error(`User ${userId} has no organisation`);
    return org;
  }

  return {
    callAs,
    readOrgOf,

    async createOrg(adminId: string, name: string, displayName = "Admin") {
      await callAs(adminId, "createOrg", { name, displayName });
      return readOrgOf(adminId);
    },

    async addMember(
      adminId: string,
      userId: string,
      displayName = "Member",
      status: "pending" | "active" = "active",
    ) {
      await callAs(userId, "joinOrg", {
        code: (await readOrgOf(adminId)).inviteCode,
        displayName,
      });
      if (status === "active")
        await callAs(adminId, "approveMember", { userId });
    },

    async connectPartners(
      adminId: string,
      partnerAdminId: string,
      layers: SharedLayer[],
    ) {
      await callAs(adminId, "requestCollaboration", {
        code: (await readOrgOf(partnerAdminId)).partnerCode,
        layers,
      });
      await callAs(partnerAdminId, "acceptProposal", {
        partnerOrgId: (await readOrgOf(adminId)).id,
        layers,
      });
    },

    async pairSensor(
      userId: string,
      {
        name,
        hardwareId = name,
        ...position
      }: LatLon & { name: string; hardwareId?: string },
    ) {
      const { id: orgId } = await readOrgOf(userId);
      const sensorId = deriveSensorId(orgId, hardwareId);
      await callAs(userId, "applySensorCommand", {
        orgId,
        command: {
          type: "pair",
          sensorId,
          sensor: {
            ...position,
            name,
            hardwareId,
            profileId: "ess",
            firmware: "1.4.2",
          },
        },
      });
      const { token } = await callAs(userId, "issueSensorKey", { sensorId });
      return { sensorId, token };
    },

    /** As if posted over Wi-Fi, or relayed by `relayedBy`, without the request limits. */
    async storeReadings(
      sensorId: string,
      allReadings: Reading[],
      relayedBy?: string,
    ) {
      for (const part of chunk(allReadings, 5000)) {
        const readings = part.map((reading) => ({
          ...reading,
          source: relayedBy ? ("ble" as const) : ("cloud" as const),
        }));
        const delivery = {
          readings,
          relayedBy,
          sourceId: relayedBy ?? WIFI_SOURCE_ID,
          now: context.getTime(),
        };
        await updateSensor(
          context,
          sensorId,
          (state) =>
            state.sensor
              ? recordReadings(state, { ...delivery, sensor: state.sensor })
              : {},
          listBucketIds(part),
        );
      }
    },

    /** Stores records as if they had been synced at their `updatedAt`. */
    async storeRecords(
      collection: OwnedCollection,
      records: ServerRecord<OwnedCollection>[],
    ) {
      for (const part of chunk(records, RECORDS_PER_COMMIT)) {
        const batch = firestore.batch();
        for (const { id, ...fields } of part)
          batch.set(firestore.collection(collection).doc(id), {
            ...fields,
            syncedAt: Timestamp.fromMillis(fields.updatedAt),
          });
        await batch.commit();
      }
    },
  };
}

export type ServerActions = ReturnType<typeof createServerActions>;
