import type { Transaction } from "firebase-admin/firestore";
import { classifyDeparture } from "@/domain/orgs/org";
import {
  createRefusal,
  readMembership,
  runAsAdmin,
  type CallContext,
  type Operation,
} from "../api/access";
import {
  assertOtherAdminRemains,
  deleteOrgData,
  listMemberships,
} from "./departure";
import { createOrgCode, resolveOrgCode } from "./orgCodes";
import { requireOrg } from "./requireOrg";

async function assertHasNoOrg(
  context: CallContext,
  transaction: Transaction,
): Promise<void> {
  const membership = await readMembership(context, transaction);
  if (membership && membership.status !== "removed")
    throw createRefusal(`Leave ${membership.orgName} first.`);
}

export const createOrg: Operation<"createOrg"> = (
  context,
  { name, displayName },
) =>
  context.firestore.runTransaction(async (transaction) => {
    const { collections, userId } = context;
    await assertHasNoOrg(context, transaction);
    const now = context.getTime();
    const orgId = collections.orgs.doc().id;
    transaction.create(collections.orgs.doc(orgId), {
      id: orgId,
      name,
      inviteCode: createOrgCode(context, transaction, orgId, "inviteCode"),
      partnerCode: createOrgCode(context, transaction, orgId, "partnerCode"),
      publicLinks: {},
      createdAt: now,
    });
    transaction.set(collections.memberships.doc(userId), {
      id: userId,
      orgId,
      orgName: name,
      displayName,
      role: "admin",
      status: "active",
      deviceRights: true,
      joinedAt: now,
    });
  });

export const joinOrg: Operation<"joinOrg"> = async (
  context,
  { code, displayName },
) => {
  const orgId = await resolveOrgCode(context, code, "inviteCode");
  await context.firestore.runTransaction(async (transaction) => {
    await assertHasNoOrg(context, transaction);
    const { name: orgName } = await requireOrg(context, transaction, orgId);
    const id = context.userId;
    transaction.set(context.collections.memberships.doc(id), {
      id,
      orgId,
      orgName,
      displayName,
      role: "member",
      status: "pending",
      deviceRights: true,
      joinedAt: context.getTime(),
    });
  });
};

/** Also cancels a request to join. */
export const leaveOrg: Operation<"leaveOrg"> = (context) =>
  context.firestore.runTransaction(async (transaction) => {
    const membership = await readMembership(context, transaction);
    if (!membership) return;
    await assertOtherAdminRemains(context, transaction, membership);
    transaction.delete(context.collections.memberships.doc(membership.id));
  });

export const deleteOrg: Operation<"deleteOrg"> = async (context) => {
  const orgId = await runAsAdmin(context, async (transaction, admin) => {
    const members = await listMemberships(context, transaction, admin.orgId);
    if (classifyDeparture(admin, members) !== "soleMember")
      throw createRefusal(
        "An organisation can be deleted only by its last member.",
      );
    return admin.orgId;
  });
  await deleteOrgData(context, orgId);
};

export const rotateCode: Operation<"rotateCode"> = (context, { kind }) =>
  runAsAdmin(context, async (transaction, { orgId }) => {
    const org = await requireOrg(context, transaction, orgId);
    transaction.delete(context.collections.orgCodes.doc(org[kind]));
    transaction.set(context.collections.orgs.doc(orgId), {
      ...org,
      [kind]: createOrgCode(context, transaction, orgId, kind),
    });
  });
