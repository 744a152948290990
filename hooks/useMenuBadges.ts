import {
  selectIncomingProposalCount,
  selectIsAdmin,
  selectPendingMembers,
} from "@/store/org/orgSelectors";
import { useAppSelector } from "./useAppStore";

/** Requests that wait for this user's answer. */
export function useMenuBadges() {
  return {
    joinRequestCount: useAppSelector((state) =>
      selectIsAdmin(state) ? selectPendingMembers(state).length : 0,
    ),
    partnerRequestCount: useAppSelector((state) =>
      selectIsAdmin(state) ? selectIncomingProposalCount(state) : 0,
    ),
  };
}
