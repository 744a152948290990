import { logError, logUnlessUnreachable } from "@/domain/errors";
import type { Unsubscribe } from "@/domain/types";
import { selectNow } from "../device/deviceSlice";
import type { RootState } from "../rootReducer";

type Task<Value> = (value: Value) => void | Promise<unknown>;

/** Runs `task` with the selected value at once, and again whenever that value changes. */
export type Observe = <Value>(
  selector: (state: RootState) => Value,
  task: Task<Value>,
  options?: { skipInitial: boolean },
) => Unsubscribe;

export function createObserve(
  getState: () => RootState,
  subscribe: (listener: () => void) => Unsubscribe,
): Observe {
  return (selector, task, options) => {
    let previous: unknown = options?.skipInitial
      ? selector(getState())
      : Symbol("unset");
    function checkValue() {
      // One failing observer must not keep the others, such as the alarm, from running.
      try {
        const value = selector(getState());
        if (Object.is(value, previous)) return;
        previous = value;
        task(value)?.catch(logUnlessUnreachable);
      } catch (error) {
        logError(error);
      }
    }
    const unsubscribe = subscribe(checkValue);
    checkValue();
    return unsubscribe;
  };
}

/** Follows the store's clock, which sensor packets advance when a locked phone has stopped its timers. */
export function runEvery(
  { observe, getState }: { observe: Observe; getState: () => RootState },
  intervalMs: number,
  task: Task<number>,
): Unsubscribe {
  let lastRunAt = selectNow(getState());
  return observe(selectNow, (now) => {
    if (Math.abs(now - lastRunAt) < intervalMs) return;
    lastRunAt = now;
    return task(now);
  });
}
