import { isEqual } from "es-toolkit";

interface Versioned {
  id: string;
  updatedAt?: number;
  syncedAt?: number;
}

/** Always later than the version it replaces, whatever the clock says. */
export function getNextVersion(
  previous: { updatedAt: number } | undefined,
  now: number,
): number {
  return Math.max(now, (previous?.updatedAt ?? 0) + 1);
}

/** Listeners, acknowledgements and pushes can arrive in any order. Between equal versions the later arrival wins. */
export function isNewerVersion(
  record: Versioned,
  existing: Versioned | undefined,
): boolean {
  if (!existing) return true;
  const difference =
    (record.updatedAt ?? 0) - (existing.updatedAt ?? 0) ||
    (record.syncedAt ?? 0) - (existing.syncedAt ?? 0);
  return difference === 0 ? !isEqual(record, existing) : difference > 0;
}
