import { z } from "zod";

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;

/** Safe as one segment of a Firestore path or a storage key. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

/** Epoch milliseconds. */
export const timestampSchema = z.int().min(0).max(Date.UTC(2200, 0));

export const nameSchema = z
  .string()
  .trim()
  .min(1, "Enter a name.")
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

export const noteSchema = z
  .string()
  .max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`);

export const nameFormSchema = z.object({ name: nameSchema });

/** Accepts JSON text whose parsed value satisfies `schema`. */
export function createJsonSchema<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess((text: string, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue("Invalid JSON");
      return z.NEVER;
    }
  }, schema);
}
