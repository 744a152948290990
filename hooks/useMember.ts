import { selectActiveMembers } from "@/store/org/orgSelectors";
import { useAppSelector } from "./useAppStore";

export function useActiveMember(userId: string) {
  return useAppSelector((state) =>
    selectActiveMembers(state).find(({ id }) => id === userId),
  );
}
