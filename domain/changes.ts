import type { ById } from "./types";

export interface Changes<Item> {
  put?: readonly Item[];
  removeIds?: readonly string[];
}

export function hasChanges({
  put = [],
  removeIds = [],
}: Changes<unknown>): boolean {
  return put.length + removeIds.length > 0;
}

/** The shallow freeze stops Immer from traversing thousands of records to freeze them. */
export function applyChanges<Item extends { id: string }>(
  items: ById<Item>,
  { put = [], removeIds = [] }: Changes<Item>,
): ById<Item> {
  const next = { ...items };
  for (const item of put) next[item.id] = item;
  for (const id of removeIds) delete next[id];
  return Object.freeze(next);
}
