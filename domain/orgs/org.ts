import { z } from "zod";
import { idSchema, nameSchema, timestampSchema } from "../schemas";

export const orgSchema = z.object({
  id: idSchema,
  name: nameSchema,
  inviteCode: z.string(),
  partnerCode: z.string(),
  /** By sensor id. Kept here because partners can read sensor documents. */
  publicLinks: z.record(idSchema, z.string()),
  createdAt: timestampSchema,
});
export type Org = z.infer<typeof orgSchema>;

export const roleSchema = z.enum(["admin", "member"]);

export const membershipSchema = z.object({
  /** The member's user id. */
  id: idSchema,
  orgId: idSchema,
  orgName: nameSchema,
  displayName: nameSchema,
  role: roleSchema,
  status: z.enum(["pending", "active", "removed"]),
  deviceRights: z.boolean(),
  joinedAt: timestampSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export function isActiveAdmin(membership: Membership | undefined): boolean {
  return membership?.status === "active" && membership.role === "admin";
}

export function hasDeviceRights(membership: Membership | undefined): boolean {
  return (
    membership?.status === "active" &&
    (membership.role === "admin" || membership.deviceRights)
  );
}

export const LAST_ADMIN_MESSAGE =
  "An organisation needs an admin. Make another member an admin first.";

type DepartureKind = "soleMember" | "lastAdmin" | "ordinary";

/** What the departure of `member` would leave of an organisation with `members`. */
export function classifyDeparture(
  member: Membership,
  members: readonly Membership[],
): DepartureKind {
  if (!isActiveAdmin(member)) return "ordinary";
  const others = members.filter(
    ({ id, status }) => id !== member.id && status === "active",
  );
  if (others.length === 0) return "soleMember";
  return others.some(isActiveAdmin) ? "ordinary" : "lastAdmin";
}
