import {
  listMemberResponses,
  type PersonalAlertRow,
} from "@/domain/alerts/attention";
import {
  selectRowReceipts,
  selectUnacknowledgedRows,
} from "@/store/alerts/alertSelectors";
import { acknowledgeAlerts } from "@/store/alerts/alertThunks";
import { selectActiveMembers } from "@/store/org/orgSelectors";
import { selectUserId } from "@/store/session/sessionSlice";
import { useAction } from "./useAction";
import { useAppDispatch, useAppSelector } from "./useAppStore";

export function useUnacknowledgedRows() {
  return useAppSelector(selectUnacknowledgedRows);
}

export function useAcknowledge() {
  const dispatch = useAppDispatch();
  return useAction(
    (rows: PersonalAlertRow[]) => dispatch(acknowledgeAlerts(rows)),
    { showsErrorAsToast: true },
  ).run;
}

export function useMemberResponses(row: PersonalAlertRow) {
  const userId = useAppSelector(selectUserId);
  const members = useAppSelector(selectActiveMembers);
  const receipts = useAppSelector((state) => selectRowReceipts(state, row));
  const responses = listMemberResponses(row, members, receipts);
  return {
    responses,
    acknowledgedCount: responses.filter(
      ({ acknowledgedAt }) => acknowledgedAt !== undefined,
    ).length,
    ownAcknowledgedAt: responses.find(({ member }) => member.id === userId)
      ?.acknowledgedAt,
  };
}
