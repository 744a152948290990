import type { OutboxEntry, RecordEntry } from "./outboxEntry";

const MAX_BATCH_WRITES = 250;
export const MAX_BATCH_BYTES = 256_000;

/** Lower goes first: a bar of signal may last only seconds. */
function getPriority(entry: OutboxEntry): number {
  if (entry.kind === "command") return 1;
  if (entry.kind === "profile") return 3;
  if (entry.collection === "features")
    return "importId" in entry.record ? 4 : 2;
  return entry.collection === "fieldReadings" ? 2 : 0;
}

export function compareSendOrder(
  first: OutboxEntry,
  second: OutboxEntry,
): number {
  return (
    getPriority(first) - getPriority(second) || first.sequence - second.sequence
  );
}

/** Takes the leading entries of one priority that fit one write. An oversized entry goes alone. */
export function takeBatch(entries: readonly RecordEntry[]): RecordEntry[] {
  const batch: RecordEntry[] = [];
  let byteCount = 0;
  for (const entry of entries) {
    byteCount += new TextEncoder().encode(JSON.stringify(entry.record)).length;
    const [first] = batch;
    const isFull =
      batch.length === MAX_BATCH_WRITES || byteCount > MAX_BATCH_BYTES;
    if (first && (isFull || getPriority(entry) !== getPriority(first))) break;
    batch.push(entry);
  }
  return batch;
}
