import { isActiveAdmin, type Membership } from "@/domain/orgs/org";
import {
  createDenial,
  runAsAdmin,
  type CallContext,
  type Operation,
} from "../api/access";
import { assertOtherAdminRemains } from "./departure";

function changeMember(
  context: CallContext,
  userId: string,
  getChanges: (member: Membership) => Partial<Membership>,
): Promise<void> {
  return runAsAdmin(context, async (transaction, admin) => {
    const reference = context.collections.memberships.doc(userId);
    const member = (await transaction.get(reference)).data();
    if (member?.orgId !== admin.orgId || member.status === "removed")
      throw createDenial("This person is not in your organisation.");

    const changed = { ...member, ...getChanges(member) };
    if (!isActiveAdmin(changed))
      await assertOtherAdminRemains(context, transaction, member);
    transaction.set(reference, changed);
  });
}

export const approveMember: Operation<"approveMember"> = (
  context,
  { userId },
) =>
  changeMember(context, userId, ({ status }) =>
    status === "pending"
      ? { status: "active", joinedAt: context.getTime() }
      : {},
  );

export const updateMember: Operation<"updateMember"> = (
  context,
  { userId, ...changes },
) => changeMember(context, userId, () => changes);

/** Also declines a request to join. */
export const removeMember: Operation<"removeMember"> = (context, { userId }) =>
  changeMember(context, userId, () => ({ status: "removed" }));
