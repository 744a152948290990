import { z } from "zod";
import { idSchema, timestampSchema } from "../schemas";

const versionFields = {
  id: idSchema,
  orgId: idSchema,
  createdBy: idSchema,
  /** Random for each user and phone. Tells a phone's own writes from those of the author's other phones. */
  writerId: idSchema,
  /** Identifies one save by `writerId`. Unlike `updatedAt`, a clock correction leaves it unchanged. */
  revision: z.int().min(1),
  /** Server-corrected edit time; the last writer wins. */
  updatedAt: timestampSchema,
  /** When the server stored this version. */
  syncedAt: timestampSchema.optional(),
};

/** The fields of every document that its author writes directly. */
export const ownedRecordSchema = z.object({
  ...versionFields,
  deleted: z.literal(false),
  createdAt: timestampSchema,
});
export type OwnedRecord = z.infer<typeof ownedRecordSchema>;

export const tombstoneSchema = z.object({
  ...versionFields,
  deleted: z.literal(true),
  /** The server version that the deleting phone had seen. */
  seenUpdatedAt: timestampSchema,
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

export type ContentOf<Owned extends OwnedRecord> = Omit<
  Owned,
  keyof OwnedRecord
>;

export type SyncState = "pending" | "synced" | "refused" | "conflict";
