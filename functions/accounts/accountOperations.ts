import { minBy } from "es-toolkit";
import { classifyDeparture, LAST_ADMIN_MESSAGE } from "@/domain/orgs/org";
import { nameSchema } from "@/domain/schemas";
import { MINUTE_MS } from "@/domain/time";
import { createRefusal, type Operation } from "../api/access";
import { deleteOrgData, listMemberships } from "../orgs/departure";
import type { ServerContext } from "../ServerContext";

const MAX_AUTHENTICATION_AGE_MS = 5 * MINUTE_MS;

/** The user's drawings and readings stay. They hold no name, and the membership that did is deleted. */
async function removeUserData(
  context: ServerContext,
  userId: string,
  lastAdminPolicy: "refuse" | "promoteSuccessor",
): Promise<void> {
  const { firestore, collections } = context;
  const emptyOrgId = await firestore.runTransaction(async (transaction) => {
    const membership = (
      await transaction.get(collections.memberships.doc(userId))
    ).data();
    if (!membership) return undefined;
    const members = await listMemberships(
      context,
      transaction,
      membership.orgId,
    );
    const departure = classifyDeparture(membership, members);
    if (departure === "soleMember") return membership.orgId;

    if (departure === "lastAdmin") {
      const successor = minBy(
        members.filter(
          ({ id, status }) => id !== userId && status === "active",
        ),
        ({ joinedAt }) => joinedAt,
      );
      if (lastAdminPolicy === "refuse" || !successor)
        throw createRefusal(LAST_ADMIN_MESSAGE);
      transaction.update(collections.memberships.doc(successor.id), {
        role: "admin",
      });
    }
    transaction.delete(collections.memberships.doc(userId));
    return undefined;
  });
  if (emptyOrgId !== undefined) await deleteOrgData(context, emptyOrgId);
  await collections.users.doc(userId).delete();
}

export const deleteAccountData: Operation<"deleteAccountData"> = async (
  context,
) => {
  if (context.getTime() - context.authenticatedAt > MAX_AUTHENTICATION_AGE_MS)
    throw createRefusal("Enter your password again first.");
  await removeUserData(context, context.userId, "refuse");
};

/** An account can also be deleted outside the app, with no chance to hand over. */
export async function removeDeletedUser(
  context: ServerContext,
  userId: string,
): Promise<void> {
  await removeUserData(context, userId, "promoteSuccessor");
  await context.collections.codeAttempts.doc(userId).delete();
}

/** Reads the profile again, because triggers arrive in any order. */
export function copyDisplayName(
  { firestore, collections }: ServerContext,
  userId: string,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const displayName = nameSchema.safeParse(
      (await transaction.get(collections.users.doc(userId))).data()
        ?.displayName,
    ).data;
    const membership = await transaction.get(
      collections.memberships.doc(userId),
    );
    const { status = "removed", displayName: storedName } =
      membership.data() ?? {};
    if (displayName && status !== "removed" && storedName !== displayName)
      transaction.update(membership.ref, { displayName });
  });
}
