import type { z } from "zod";
import type { KeyValueStorage } from "@/services/storage/KeyValueStorage";
import { formatRow, parseRow, writeRows } from "./storedRow";

/** One small value in one row. */
export interface StoredValue<Value> {
  read: () => Promise<Value | undefined>;
  write: (value: Value) => Promise<void>;
}

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  return {
    async read() {
      const [text] = await storage.getMany([key]);
      return parseRow(text, schema);
    },
    write: (value) =>
      writeRows(storage, [[key, formatRow(JSON.stringify(value))]]),
  };
}
