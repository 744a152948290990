import { selectHasUnsavedDrawing } from "@/store/map/drawingThunks";
import { selectHasUnsavedReading } from "@/store/map/fieldReadingThunks";
import { selectBacklogCount } from "@/store/radio/radioSlice";
import { signOut } from "@/store/session/sessionThunks";
import {
  selectConnectionStatus,
  selectIsDisconnected,
  selectLastContactAt,
} from "@/store/sync/connectionSlice";
import {
  selectPendingCount,
  selectSyncProblemCount,
} from "@/store/sync/syncSelectors";
import { syncNow } from "@/store/sync/syncThunks";
import { useAppDispatch, useAppSelector } from "./useAppStore";

export function useSyncStatus() {
  return {
    status: useAppSelector(selectConnectionStatus),
    isDisconnected: useAppSelector(selectIsDisconnected),
    pendingCount: useAppSelector(selectPendingCount),
    problemCount: useAppSelector(selectSyncProblemCount),
  };
}

export function useLastContactAt() {
  return useAppSelector(selectLastContactAt);
}

export function useSignOut() {
  const dispatch = useAppDispatch();
  return {
    pendingCount: useAppSelector(selectPendingCount),
    // With a signal, the backlog is only the last few seconds.
    backlogCount: useAppSelector((state) =>
      selectIsDisconnected(state) ? selectBacklogCount(state) : 0,
    ),
    hasDraft: useAppSelector(
      (state) =>
        selectHasUnsavedDrawing(state) || selectHasUnsavedReading(state),
    ),
    sendUnsentWork: () => dispatch(syncNow()),
    signOut: (unsentWork: "keep" | "discard") => dispatch(signOut(unsentWork)),
  };
}
