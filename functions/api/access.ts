import type { Transaction } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/v2/https";
import type {
  OperationInputs,
  OperationName,
  OperationOutputs,
} from "@/domain/api/operations";
import {
  hasDeviceRights,
  isActiveAdmin,
  type Membership,
} from "@/domain/orgs/org";
import type { ServerContext } from "../ServerContext";

export interface CallContext extends ServerContext {
  userId: string;
  /** When the caller last gave their password. */
  authenticatedAt: number;
}

export type Operation<Name extends OperationName> = (
  context: CallContext,
  input: OperationInputs[Name],
) => Promise<OperationOutputs[Name] | void>;

/** The caller lacks a right. `message` is shown to them. */
export function createDenial(message: string): HttpsError {
  return new HttpsError("permission-denied", message);
}

/** The request does not fit the current state. `message` is shown to the caller. */
export function createRefusal(message: string): HttpsError {
  return new HttpsError("failed-precondition", message);
}

export async function readMembership(
  { collections, userId }: CallContext,
  transaction?: Transaction,
): Promise<Membership | undefined> {
  const reference = collections.memberships.doc(userId);
  return (
    await (transaction ? transaction.get(reference) : reference.get())
  ).data();
}

export async function requireMember(
  context: CallContext,
  transaction?: Transaction,
): Promise<Membership> {
  const membership = await readMembership(context, transaction);
  if (membership?.status !== "active")
    throw createDenial("You are not a member of this organisation.");
  return membership;
}

export function assertDeviceRights(membership: Membership): void {
  if (!hasDeviceRights(membership))
    throw createDenial("You need device rights for this. Ask an admin.");
}

/** The role is read inside the transaction, so that two admins cannot remove each other. */
export function runAsAdmin<Result>(
  context: CallContext,
  update: (transaction: Transaction, admin: Membership) => Promise<Result>,
): Promise<Result> {
  return context.firestore.runTransaction(async (transaction) => {
    const membership = await requireMember(context, transaction);
    if (!isActiveAdmin(membership))
      throw createDenial("Only an admin can do this.");
    return update(transaction, membership);
  });
}
