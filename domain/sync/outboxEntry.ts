import { z } from "zod";
import { profileSchema } from "../accounts/account";
import { idSchema, timestampSchema } from "../schemas";
import { sensorCommandSchema } from "../sensors/sensorCommand";
import { COLLECTION_SCHEMAS, type OwnedCollection } from "./collections";
import { tombstoneSchema } from "./ownedRecord";

const entryFields = {
  /** One for each document, so that a newer version replaces an unsent one. */
  id: z.string(),
  userId: idSchema,
  /** Orders entries, and tells the versions of one entry apart. */
  sequence: z.int(),
  /** What it is, in words for the sync screen. */
  label: z.string(),
  savedAt: timestampSchema,
  /** The clock offset that stamped it, if the server had not confirmed that offset. */
  unverifiedOffsetMs: z.number().optional(),
  /** Why the server refused it. It then waits for Retry or Discard. */
  refusal: z.string().optional(),
};

function createRecordEntrySchema<Name extends OwnedCollection>(
  collection: Name,
) {
  return z.object({
    ...entryFields,
    kind: z.literal("record"),
    orgId: idSchema,
    collection: z.literal(collection),
    record: z.union([COLLECTION_SCHEMAS[collection], tombstoneSchema]),
    /** The last version that the server acknowledged, or 0. */
    baseUpdatedAt: timestampSchema,
  });
}

const profileEntrySchema = z.object({
  ...entryFields,
  kind: z.literal("profile"),
  profile: profileSchema,
});

const commandEntrySchema = z.object({
  ...entryFields,
  kind: z.literal("command"),
  orgId: idSchema,
  command: sensorCommandSchema,
});

export type RecordEntry = z.infer<
  ReturnType<typeof createRecordEntrySchema<OwnedCollection>>
>;
export type ProfileEntry = z.infer<typeof profileEntrySchema>;
export type CommandEntry = z.infer<typeof commandEntrySchema>;
export type OutboxEntry = RecordEntry | ProfileEntry | CommandEntry;

export const outboxEntrySchema: z.ZodType<OutboxEntry> = z.discriminatedUnion(
  "kind",
  [
    profileEntrySchema,
    commandEntrySchema,
    z.discriminatedUnion("collection", [
      createRecordEntrySchema("features"),
      createRecordEntrySchema("flags"),
      createRecordEntrySchema("fieldReadings"),
      createRecordEntrySchema("warnings"),
      createRecordEntrySchema("receipts"),
    ]),
  ],
);

export function getRecordEntryId(
  collection: OwnedCollection | "users",
  recordId: string,
): string {
  return `${collection}/${recordId}`;
}

/** An edit that lost to a delete or a later edit on another of the author's phones. */
export const conflictSchema = z.object({
  /** The id of the entry that it concerns. */
  id: z.string(),
  label: z.string(),
  cause: z.enum(["deleted", "superseded"]),
  ts: timestampSchema,
});
export type Conflict = z.infer<typeof conflictSchema>;
