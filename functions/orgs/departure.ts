import type { Transaction } from "firebase-admin/firestore";
import {
  classifyDeparture,
  LAST_ADMIN_MESSAGE,
  type Membership,
} from "@/domain/orgs/org";
import { OWNED_COLLECTIONS } from "@/domain/sync/collections";
import { createRefusal } from "../api/access";
import { deleteMatching, listData } from "../collections";
import type { ServerContext } from "../ServerContext";

export async function listMemberships(
  { collections }: ServerContext,
  transaction: Transaction,
  orgId: string,
): Promise<Membership[]> {
  return listData(
    await transaction.get(collections.memberships.where("orgId", "==", orgId)),
  );
}

export async function assertOtherAdminRemains(
  context: ServerContext,
  transaction: Transaction,
  member: Membership,
): Promise<void> {
  if (
    classifyDeparture(
      member,
      await listMemberships(context, transaction, member.orgId),
    ) !== "ordinary"
  )
    throw createRefusal(LAST_ADMIN_MESSAGE);
}

/** Outside access ends first and memberships last, so that an interrupted run leaks nothing and its admin can repeat it. */
export async function deleteOrgData(
  { firestore, collections }: ServerContext,
  orgId: string,
): Promise<void> {
  const deleteFrom = (name: string) =>
    deleteMatching(firestore.collection(name).where("orgId", "==", orgId));
  await Promise.all([
    deleteFrom("publicSlugs"),
    deleteFrom("orgCodes"),
    deleteMatching(
      collections.collaborations.where("orgIds", "array-contains", orgId),
    ),
  ]);

  for (const sensor of (
    await collections.sensors.where("orgId", "==", orgId).select().get()
  ).docs) {
    await collections.sensorMonitors.doc(sensor.id).delete();
    await firestore.recursiveDelete(sensor.ref);
  }
  await Promise.all(
    ["thresholds", "alerts", ...OWNED_COLLECTIONS].map(deleteFrom),
  );
  await collections.orgs.doc(orgId).delete();
  await deleteFrom("memberships");
}
