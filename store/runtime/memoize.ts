import { createSelectorCreator, lruMemoize } from "@reduxjs/toolkit";
import { isEqual } from "es-toolkit";
import { shallowEqual } from "react-redux";

/** Keeps one result. The default memoiser keeps one for every value of the clock, without limit. */
export const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});

/** Selector options that keep the previous result's identity while the new one is equal. */
export const SHALLOW_EQUAL_RESULT = {
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};
export const DEEP_EQUAL_RESULT = {
  memoizeOptions: { resultEqualityCheck: isEqual },
};

/** Keeps the last result for each first argument, for as long as that argument is alive. */
export function memoizeByFirstArgument<
  Args extends [object, ...unknown[]],
  Result,
>(compute: (...args: Args) => Result): (...args: Args) => Result {
  const cache = new WeakMap<object, { args: Args; result: Result }>();
  return (...args) => {
    const cached = cache.get(args[0]);
    if (
      cached?.args.length === args.length &&
      cached.args.every((arg, index) => arg === args[index])
    )
      return cached.result;
    const result = compute(...args);
    cache.set(args[0], { args, result });
    return result;
  };
}
