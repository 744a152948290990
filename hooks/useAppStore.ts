import { useDispatch, useSelector, useStore } from "react-redux";
import type { AppStore } from "@/store/createAppStore";
import type { RootState } from "@/store/rootReducer";

export const useAppStore = useStore.withTypes<AppStore>();
export const useAppDispatch = useDispatch.withTypes<AppStore["dispatch"]>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Keeps the last value once the selector finds none, so that a closing screen does not go blank. */
export function useLastDefined<Value>(
  selector: (state: RootState) => Value | undefined,
): Value | undefined {
  return useAppSelector(
    selector,
    (previous, next) => previous === next || next === undefined,
  );
}
