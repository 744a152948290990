import type { Account } from "@/domain/accounts/account";
import {
  OPERATION_SCHEMAS,
  type OperationInputs,
  type OperationName,
} from "@/domain/api/operations";
import { combineUnsubscribes, createEmitter } from "@/domain/emitter";
import { ServerUnreachableError } from "@/domain/errors";
import { decodeReadings } from "@/domain/readings/history";
import { getCollectionPath } from "@/domain/sync/collections";
import type { Backend } from "@/services/firebase/FirebaseBackend";
import type { SharedRecords } from "@/services/records/SharedRecords";
import { matchesQuery, type MemoryServer } from "./MemoryServer";

/** On "sendOnly", requests reach the server and nothing comes back. */
export type LinkMode = "up" | "down" | "sendOnly";

/** One app process's connection to a `MemoryServer`. Like the SDK, it holds writes while the link is down. */
export function createMemoryClient(
  server: MemoryServer,
  initialAccount: Account | undefined,
  initialMode: LinkMode,
) {
  const modeChanges = createEmitter();
  const accountChanges = createEmitter<Account | undefined>();
  const state = { account: initialAccount, mode: initialMode, readCount: 0 };
  const getUserId = () => state.account?.userId ?? "";

  function waitForMode(...modes: LinkMode[]): Promise<void> {
    return new Promise((resolve) => {
      const checkMode = () =>
        modes.includes(state.mode) && resolve(unsubscribe());
      const unsubscribe = modeChanges.subscribe(checkMode);
      checkMode();
    });
  }

  async function sendRequest<Result>(handle: () => Result): Promise<Result> {
    await Promise.resolve();
    if (state.mode === "down") throw new ServerUnreachableError();
    const result = handle();
    if (state.mode === "sendOnly") throw new ServerUnreachableError();
    return result;
  }

  const subscribe: SharedRecords["subscribe"] = (query, listener) => {
    const table = server.getTable(query.collection, query.parentId);
    const queryPath = getCollectionPath(query.collection, query.parentId);
    const ids = new Set(
      [...table.values()]
        .filter((record) => matchesQuery(record, query))
        .map(({ id }) => id),
    );
    let changedIds: Set<string> | undefined = new Set(ids);

    function deliverChanges() {
      if (state.mode !== "up") {
        // The SDK reports its return with a snapshot, even an empty one.
        changedIds ??= new Set();
        return listener.onDisconnected();
      }
      if (!changedIds) return;
      const records = [...changedIds]
        .map((id) => table.get(id))
        .filter((record) => record !== undefined);
      changedIds = undefined;
      state.readCount += records.length;
      listener.onSnapshot({ records, ids });
    }

    queueMicrotask(deliverChanges);
    return combineUnsubscribes([
      modeChanges.subscribe(deliverChanges),
      server.changes.subscribe(({ path, id, record }) => {
        if (path !== queryPath) return;
        if (record && matchesQuery(record, query)) ids.add(id);
        else if (!ids.delete(id)) return;
        changedIds = (changedIds ?? new Set<string>()).add(id);
        if (state.mode === "up") queueMicrotask(deliverChanges);
      }),
      () => (changedIds = undefined),
    ]);
  };

  const operations: {
    [Name in OperationName]?: (input: OperationInputs[Name]) => unknown;
  } = {
    getServerTime: () => ({ now: server.getTime() }),
    applySensorCommand: ({ orgId, command }) =>
      server.applyCommand(getUserId(), orgId, command),
    relayReadings: ({ sensorId, writerId, block }) =>
      server.ingestReadings(
        sensorId,
        decodeReadings(block),
        writerId,
        getUserId(),
      ),
    issueSensorKey: ({ sensorId }) => ({
      ingestUrl: "https://ingest.example.org",
      token: `${sensorId}.secret`,
    }),
  };

  function setAccount<Next extends Account | undefined>(
    account: Next,
  ): Promise<Next> {
    state.account = account;
    accountChanges.emit(account);
    return Promise.resolve(account);
  }
  const signIn = ({ email }: { email: string }) =>
    setAccount({ userId: email.replace(/@.*/, ""), email });

  const backend: Backend = {
    accounts: {
      subscribe(listener) {
        if (state.mode === "up") queueMicrotask(() => listener(state.account));
        return accountChanges.subscribe(listener);
      },
      signIn,
      signUp: signIn,
      signOut: () => setAccount(undefined),
      deleteAccount: () => setAccount(undefined),
      sendPasswordReset: () => Promise.resolve(),
      reauthenticate: () => Promise.resolve(),
    },
    api: {
      call: (operation, input) =>
        sendRequest(() =>
          OPERATION_SCHEMAS[operation].output.parse(
            operations[operation]?.(input) ?? {},
          ),
        ),
    },
    records: {
      subscribe,
      fetch: (query) =>
        sendRequest(() =>
          server
            .listRecords(query.collection, query.parentId)
            .filter((record) => matchesQuery(record, query)),
        ),
      async write(writes) {
        const userId = getUserId();
        await waitForMode("up", "sendOnly");
        server.commitWrites(userId, writes);
        await waitForMode("up");
      },
      resetConnection: () => Promise.resolve(),
    },
  };

  function setMode(mode: LinkMode) {
    state.mode = mode;
    modeChanges.emit();
  }
  return { backend, state, setMode };
}
