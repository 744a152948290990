import { createStore, delMany, entries, setMany } from "idb-keyval";
import { createTaskQueue } from "@/domain/concurrency";
import type { KeyValueStorage } from "@/services/storage/KeyValueStorage";
import { assertWithinAndroidLimits } from "@/test/support/androidStorageLimits";

/** IndexedDB, with the limits that AsyncStorage has on Android. */
export function createBrowserStorage(): KeyValueStorage {
  const store = createStore("flankvane", "rows");
  const loadedRows = entries<string, string>(store).then(
    (rows) => new Map(rows),
  );
  const runExclusive = createTaskQueue();
  const withRows = <Result>(
    task: (rows: Map<string, string>) => Result | Promise<Result>,
  ) => runExclusive(() => loadedRows.then(task));

  return {
    listKeys: () => withRows((rows) => [...rows.keys()]),
    getMany: (keys) => withRows((rows) => keys.map((key) => rows.get(key))),
    setMany: (newRows) =>
      withRows(async (rows) => {
        assertWithinAndroidLimits(rows, newRows);
        await setMany(newRows, store);
        newRows.forEach(([key, text]) => rows.set(key, text));
      }),
    removeMany: (keys) =>
      withRows(async (rows) => {
        await delMany(keys, store);
        keys.forEach((key) => rows.delete(key));
      }),
  };
}
