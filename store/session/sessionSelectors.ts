import { selectActiveOrgId } from "../org/orgSelectors";
import type { RootState } from "../rootReducer";
import { selectSession } from "./sessionSlice";

export function selectAppStage(
  state: RootState,
): "restoring" | "storageFailed" | "signedOut" | "nonMember" | "member" {
  const { status, openOrgId } = selectSession(state);
  if (status !== "signedIn") return status;
  const activeOrgId = selectActiveOrgId(state);
  if (activeOrgId === undefined) return "nonMember";
  return activeOrgId === openOrgId ? "member" : "restoring";
}
