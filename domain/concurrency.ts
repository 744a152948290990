import { Mutex } from "es-toolkit";

type RunExclusive = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in call order. */
export function createTaskQueue(): RunExclusive {
  const mutex = new Mutex();
  return async (task) => {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  };
}

/** Runs `task` one at a time. All calls made during a run share one further run. */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const runExclusive = createTaskQueue();
  let nextRun: Promise<void> | undefined;
  return () => {
    nextRun ??= runExclusive(() => {
      nextRun = undefined;
      return task();
    });
    return nextRun;
  };
}
