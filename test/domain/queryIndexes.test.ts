import { uniqBy } from "es-toolkit";
import {
  buildAlertLogQuery,
  buildHistoryQuery,
  buildScopeQuery,
} from "@/domain/sync/queries";
import { listReplicaScopes } from "@/domain/sync/replicaScopes";
import { indexes } from "@/firestore.indexes.json";

const RANGE = { from: 0, to: 1 };

function listIndexFields({ filters = [], orderBy }) {
  const fields = [
    ...filters.map(([name]) => [name, "asc"]),
    ...(orderBy ? [orderBy] : []),
  ];
  return uniqBy(fields, ([name]) => name).map(([fieldPath, direction]) => ({
    fieldPath,
    order: direction === "asc" ? "ASCENDING" : "DESCENDING",
  }));
}

const compositeQueries = [
  ...listReplicaScopes("user", "org", []).map((scope) =>
    buildScopeQuery(scope, 0),
  ),
  buildHistoryQuery({ id: "sensor", orgId: "org" }, RANGE),
  buildAlertLogQuery("org", RANGE),
].filter((query) => listIndexFields(query).length > 1);

// The emulator runs a query without its index; production refuses it.
test.each(compositeQueries)(
  "the query on $collection has its index",
  (query) => {
    expect(indexes).toContainEqual({
      collectionGroup: query.collection,
      queryScope: "COLLECTION",
      fields: listIndexFields(query),
    });
  },
);
