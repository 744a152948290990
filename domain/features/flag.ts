import { z } from "zod";
import { idSchema, noteSchema } from "../schemas";
import { ownedRecordSchema } from "../sync/ownedRecord";

/** In order of precedence. Only an admin can withdraw. */
export const FLAG_KINDS = ["withdrawn", "unsafe", "outdated"] as const;
export type FlagKind = (typeof FLAG_KINDS)[number];

export const FLAG_LABELS: Record<FlagKind, string> = {
  withdrawn: "Withdrawn",
  unsafe: "Unsafe",
  outdated: "Out of date",
};

export const flagFormSchema = z.object({
  kind: z.enum(FLAG_KINDS),
  note: noteSchema.trim(),
});

/** A member's own statement about a drawing that only its author can edit. */
export const flagSchema = ownedRecordSchema.extend({
  ...flagFormSchema.shape,
  /** The id of a drawing, or of another flag that this one withdraws. */
  targetId: idSchema,
});
export type Flag = z.infer<typeof flagSchema>;

export function findLeadingFlagKind(
  flags: readonly Flag[],
): FlagKind | undefined {
  return FLAG_KINDS.find((kind) => flags.some((flag) => flag.kind === kind));
}
