import { z } from "zod";
import { UserFacingError } from "@/domain/errors";
import { createJsonSchema } from "@/domain/schemas";
import type { KeyValueStorage } from "@/services/storage/KeyValueStorage";

/** Raise this, with a migration in `parseRow`, when a stored shape changes incompatibly. */
const FORMAT_VERSION = 1;

const rowSchema = createJsonSchema(
  z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() }),
);

export function formatRow(dataJson: string): string {
  return `{"version":${FORMAT_VERSION},"data":${dataJson}}`;
}

/** Returns undefined for a missing or damaged row. */
export function parseRow<Value>(
  text: string | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  const row = rowSchema.safeParse(text).data;
  return row && schema.safeParse(row.data).data;
}

/** Sets before it removes, so that an interruption duplicates a record and never loses one. */
export async function writeRows(
  storage: KeyValueStorage,
  rows: [key: string, text: string][],
  removedKeys: string[] = [],
): Promise<void> {
  try {
    if (rows.length > 0) await storage.setMany(rows);
    if (removedKeys.length > 0) await storage.removeMany(removedKeys);
  } catch (cause) {
    throw new UserFacingError(
      "This phone could not save it. Free some storage, then try again.",
      { cause },
    );
  }
}

export async function listKeys(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  return (await storage.listKeys()).filter((key) =>
    key.startsWith(`${prefix}/`),
  );
}

export async function removeRows(
  storage: KeyValueStorage,
  prefix: string,
): Promise<void> {
  await writeRows(storage, [], await listKeys(storage, prefix));
}
