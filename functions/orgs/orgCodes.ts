import { randomInt } from "node:crypto";
import type { Transaction } from "firebase-admin/firestore";
import {
  ORG_CODE_ALPHABET,
  ORG_CODE_LENGTH,
  type OrgCodeKind,
} from "@/domain/orgs/orgCode";
import { formatDuration, MINUTE_MS } from "@/domain/time";
import { createRefusal, type CallContext } from "../api/access";
import { countEvent } from "../rateLimit";
import type { ServerContext } from "../ServerContext";

const WRONG_CODE_LIMIT = { maxCount: 5, windowMs: 15 * MINUTE_MS };

/** A collision fails the transaction, so a code never points at two organisations. */
export function createOrgCode(
  { collections }: ServerContext,
  transaction: Transaction,
  orgId: string,
  kind: OrgCodeKind,
): string {
  const code = Array.from(
    { length: ORG_CODE_LENGTH },
    () => ORG_CODE_ALPHABET[randomInt(ORG_CODE_ALPHABET.length)],
  ).join("");
  transaction.create(collections.orgCodes.doc(code), { id: code, orgId, kind });
  return code;
}

/** Resolves with the code's organisation id. Wrong codes count against the caller. */
export async function resolveOrgCode(
  { firestore, collections, userId, getTime }: CallContext,
  code: string,
  kind: OrgCodeKind,
): Promise<string> {
  const attemptsReference = collections.codeAttempts.doc(userId);
  const orgId = await firestore.runTransaction(async (transaction) => {
    const { window, retryAfterMs } = countEvent(
      (await transaction.get(attemptsReference)).data(),
      WRONG_CODE_LIMIT,
      getTime(),
    );
    if (retryAfterMs !== undefined)
      throw createRefusal(
        `Too many wrong codes. Try again in ${formatDuration(retryAfterMs)}.`,
      );

    const entry = (
      await transaction.get(collections.orgCodes.doc(code))
    ).data();
    if (entry?.kind === kind) return entry.orgId;
    transaction.set(attemptsReference, { id: userId, ...window });
    return undefined;
  });
  if (orgId === undefined)
    throw createRefusal(
      `No organisation has this ${kind === "inviteCode" ? "invite" : "partner"} code. Check it with their admin.`,
    );
  return orgId;
}
