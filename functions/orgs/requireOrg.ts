import type { Transaction } from "firebase-admin/firestore";
import type { Org } from "@/domain/orgs/org";
import { createRefusal } from "../api/access";
import type { ServerContext } from "../ServerContext";

export async function requireOrg(
  { collections }: ServerContext,
  transaction: Transaction,
  orgId: string,
): Promise<Org> {
  const org = (await transaction.get(collections.orgs.doc(orgId))).data();
  if (!org) throw createRefusal("This organisation no longer exists.");
  return org;
}
