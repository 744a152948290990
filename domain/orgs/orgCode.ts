import { z } from "zod";
import type { Org } from "./org";

export const ORG_CODE_LENGTH = 8;

/** Omits 0, 1, I, L and O, which are easily confused. */
export const ORG_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

export type OrgCodeKind = "inviteCode" | "partnerCode";

export function formatCodeInvitation(org: Org, kind: OrgCodeKind): string {
  const code = formatOrgCode(org[kind]);
  // The code comes first, so that pasting the whole message into the code field works.
  return `${code} is the ${kind === "inviteCode" ? "invite" : "partner"} code for ${org.name} on Flankvane.`;
}

export function normalizeOrgCode(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, "");
}

export const orgCodeSchema = z
  .string()
  .overwrite(normalizeOrgCode)
  .length(ORG_CODE_LENGTH, `A code has ${ORG_CODE_LENGTH} letters and digits.`);

export const orgCodeFormSchema = z.object({ code: orgCodeSchema });

export function formatOrgCode(code: string): string {
  const half = ORG_CODE_LENGTH / 2;
  return `${code.slice(0, half)}-${code.slice(half)}`;
}
