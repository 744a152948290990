import { ALERT_RETENTION_MS } from "@/domain/alerts/alert";
import { combineUnsubscribes } from "@/domain/emitter";
import {
  logError,
  logUnlessUnreachable,
  RequestRefusedError,
} from "@/domain/errors";
import {
  isOwnedCollection,
  type ReplicatedCollection,
} from "@/domain/sync/collections";
import { buildScopeQuery, type ReplicaScope } from "@/domain/sync/queries";
import { getScopeKey, listReplicaScopes } from "@/domain/sync/replicaScopes";
import { MINUTE_MS } from "@/domain/time";
import type { Unsubscribe } from "@/domain/types";
import type { RecordSnapshot } from "@/services/records/SharedRecords";
import { selectActiveOrgId, selectCollaborations } from "../org/orgSelectors";
import type { UserContext } from "../runtime/context";
import { createSelector, DEEP_EQUAL_RESULT } from "../runtime/memoize";
import { runEvery } from "../runtime/observe";
import { SYNC_INTERVAL_MS, type ConnectionMonitor } from "./ConnectionMonitor";
import { selectRetryCount } from "./connectionSlice";
import type { Replica } from "./Replica";
import { selectCursors } from "./replicaSlice";

/** `syncedAt` is the time of the request, not of the commit, so writes can appear out of order. */
const CURSOR_OVERLAP_MS = 5 * MINUTE_MS;

/** The SDK holds and walks a listener's whole result for each change, so a larger one restarts from the cursor. */
const MAX_LISTENER_RESULT_SIZE = 100;

const RETENTION_MS: Partial<Record<ReplicatedCollection, number>> = {
  receipts: ALERT_RETENTION_MS,
  warnings: ALERT_RETENTION_MS,
};

/** These stand for the connection: the profile's listener is always open, and the others carry the alarms. */
const MONITORED_COLLECTIONS: ReplicatedCollection[] = [
  "users",
  "alerts",
  "warnings",
];

const getSyncedAt = (record: { id: string; syncedAt?: number }) =>
  record.syncedAt;

/** Keeps one listener open for each scope that the user may read. */
export function startReplication(
  context: UserContext,
  replica: Replica,
  connection: ConnectionMonitor,
): Unsubscribe {
  const { userId, services, serverClock, getState, observe } = context;
  const subscriptions = new Map<
    string,
    { scope: ReplicaScope; unsubscribe: Unsubscribe }
  >();
  const selectScopes = createSelector(
    [selectActiveOrgId, selectCollaborations],
    (orgId, collaborations) => listReplicaScopes(userId, orgId, collaborations),
    DEEP_EQUAL_RESULT,
  );

  const interruptedKeys = new Set<string>();

  function reportListener(scope: ReplicaScope, isInterrupted: boolean) {
    if (!MONITORED_COLLECTIONS.includes(scope.collection)) return;
    if (isInterrupted) interruptedKeys.add(getScopeKey(scope));
    else interruptedKeys.delete(getScopeKey(scope));
    connection.reportListening(interruptedKeys.size === 0);
  }

  function subscribeToScope(scope: ReplicaScope) {
    const { collection } = scope;
    const key = getScopeKey(scope);
    const cursor = selectCursors(getState())[key] ?? 0;
    const retainedSince =
      serverClock.getTime() - (RETENTION_MS[collection] ?? Infinity);
    // An owned record leaves by tombstone or by age; any other leaves when a snapshot lacks it.
    let removableIds = replica
      .listRecords(scope)
      .filter(
        (record) =>
          !isOwnedCollection(collection) ||
          (getSyncedAt(record) ?? Infinity) < retainedSince,
      )
      .map(({ id }) => id);

    async function applySnapshot({
      records,
      ids,
    }: RecordSnapshot<ReplicatedCollection>) {
      const removedIds = removableIds.filter((id) => !ids.has(id));
      removableIds = isOwnedCollection(collection) ? [] : [...ids];
      await replica.receive(collection, records, removedIds).catch(logError);
      if (!subscriptions.has(key)) return;

      const nextCursor = records.reduce(
        (newest, record) => Math.max(newest, getSyncedAt(record) ?? 0),
        0,
      );
      await replica.advanceCursor(scope, nextCursor);
      const canNarrow =
        ids.size > MAX_LISTENER_RESULT_SIZE &&
        nextCursor - cursor > 2 * CURSOR_OVERLAP_MS;
      if (canNarrow && subscriptions.get(key)?.unsubscribe === unsubscribe) {
        unsubscribe();
        subscribeToScope(scope);
      }
    }

    const unsubscribe = services.records.subscribe(
      buildScopeQuery(
        scope,
        Math.max(0, cursor - CURSOR_OVERLAP_MS, retainedSince),
      ),
      {
        onSnapshot(snapshot) {
          applySnapshot(snapshot).catch(logError);
          reportListener(scope, false);
        },
        onDisconnected: () => reportListener(scope, true),
        onError(error) {
          // A refusal follows a lost membership or collaboration, whose own document then ends the scope.
          const isRefusal = error instanceof RequestRefusedError;
          if (!isRefusal) logUnlessUnreachable(error);
          reportListener(scope, !isRefusal);
          subscriptions.delete(key);
        },
      },
    );
    subscriptions.set(key, { scope, unsubscribe });
  }

  function closeSubscriptions(shouldClose: (scope: ReplicaScope) => boolean) {
    for (const [key, { scope, unsubscribe }] of subscriptions) {
      if (!shouldClose(scope)) continue;
      subscriptions.delete(key);
      unsubscribe();
    }
  }

  function openMissingSubscriptions() {
    selectScopes(getState())
      .filter((scope) => !subscriptions.has(getScopeKey(scope)))
      .forEach(subscribeToScope);
  }

  return combineUnsubscribes([
    observe(selectScopes, (scopes) => {
      const scopeKeys = scopes.map(getScopeKey);
      closeSubscriptions((scope) => !scopeKeys.includes(getScopeKey(scope)));
      for (const key of interruptedKeys)
        if (!scopeKeys.includes(key)) interruptedKeys.delete(key);
      openMissingSubscriptions();
      return replica.purgeOutside(scopes);
    }),
    // A resumed listener is billed for its whole result, so changes restart from the newest cursor.
    observe(
      selectRetryCount,
      () => {
        closeSubscriptions(({ collection }) => isOwnedCollection(collection));
        openMissingSubscriptions();
      },
      { skipInitial: true },
    ),
    runEvery(context, SYNC_INTERVAL_MS, openMissingSubscriptions),
    () => closeSubscriptions(() => true),
  ]);
}
