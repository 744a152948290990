import { floorToInterval, HOUR_MS, type TimeRange } from "../time";
import {
  isOwnedCollection,
  type CollectionName,
  type ReplicatedCollection,
} from "./collections";

const MAX_REPLICATED_ALERTS = 200;

export type QueryFilter = [
  field: string,
  operator: "==" | ">=" | "<=" | "array-contains",
  value: string | number | Date,
];

/** Every Firestore query that the app makes is built in this file. */
export interface RecordQuery<Name extends CollectionName = CollectionName> {
  collection: Name;
  parentId?: string;
  /** Selects one document. */
  id?: string;
  filters?: QueryFilter[];
  orderBy?: [field: string, direction: "asc" | "desc"];
  limit?: number;
}

/** One part of the server's data that the phone keeps a copy of. */
export interface ReplicaScope {
  collection: ReplicatedCollection;
  /** The organisation's records. */
  orgId?: string;
  /** One document. */
  id?: string;
}

/** `changedSince` applies to owned collections, which are read as changes. */
export function buildScopeQuery(
  { collection, orgId, id }: ReplicaScope,
  changedSince: number,
): RecordQuery<ReplicatedCollection> {
  if (orgId === undefined) return { collection, id };
  if (collection === "collaborations")
    return { collection, filters: [["orgIds", "array-contains", orgId]] };
  const inOrg: QueryFilter = ["orgId", "==", orgId];
  if (collection === "alerts")
    return {
      collection,
      filters: [inOrg],
      orderBy: ["activeUntil", "desc"],
      limit: MAX_REPLICATED_ALERTS,
    };
  return {
    collection,
    filters: isOwnedCollection(collection)
      ? [inOrg, ["syncedAt", ">=", new Date(changedSince)]]
      : [inOrg],
  };
}

function buildRangeFilters(
  orgId: string,
  field: string,
  { from, to }: TimeRange,
): QueryFilter[] {
  return [
    ["orgId", "==", orgId],
    [field, ">=", from],
    [field, "<=", to],
  ];
}

export function buildHistoryQuery(
  sensor: { id: string; orgId: string },
  { from, to }: TimeRange,
): RecordQuery<"readings"> {
  return {
    collection: "readings",
    parentId: sensor.id,
    filters: buildRangeFilters(sensor.orgId, "startTs", {
      from: floorToInterval(from, HOUR_MS),
      to,
    }),
  };
}

export function buildAlertLogQuery(
  orgId: string,
  range: TimeRange,
): RecordQuery<"alerts"> {
  return {
    collection: "alerts",
    filters: buildRangeFilters(orgId, "startedAt", range),
  };
}
