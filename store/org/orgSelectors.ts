import { sortBy } from "es-toolkit";
import type { Profile } from "@/domain/accounts/account";
import { getPartner } from "@/domain/orgs/collaboration";
import {
  hasDeviceRights,
  isActiveAdmin,
  type Membership,
} from "@/domain/orgs/org";
import { MAX_NAME_LENGTH } from "@/domain/schemas";
import { getRecordEntryId } from "@/domain/sync/outboxEntry";
import type { ById } from "@/domain/types";
import type { RootState } from "../rootReducer";
import { createSelector, SHALLOW_EQUAL_RESULT } from "../runtime/memoize";
import { selectUserId } from "../session/sessionSlice";
import { selectEntriesById } from "../sync/outboxSlice";

const selectMembershipsById = (state: RootState) =>
  state.replica.records.memberships;

export const selectMembership = (state: RootState): Membership | undefined =>
  selectMembershipsById(state)[selectUserId(state) ?? ""];

export function selectActiveOrgId(state: RootState): string | undefined {
  const membership = selectMembership(state);
  return membership?.status === "active" ? membership.orgId : undefined;
}

export const selectOrg = (state: RootState) =>
  state.replica.records.orgs[selectActiveOrgId(state) ?? ""];
export const selectOrgName = (state: RootState) =>
  selectMembership(state)?.orgName ?? "";
export const selectIsAdmin = (state: RootState) =>
  isActiveAdmin(selectMembership(state));
export const selectHasDeviceRights = (state: RootState) =>
  hasDeviceRights(selectMembership(state));

function createMembersSelector(status: Membership["status"]) {
  return createSelector([selectMembershipsById], (memberships) =>
    sortBy(
      Object.values(memberships).filter(
        (membership) => membership.status === status,
      ),
      [({ displayName }) => displayName.toLowerCase()],
    ),
  );
}

export const selectActiveMembers = createMembersSelector("active");
export const selectPendingMembers = createMembersSelector("pending");

/** Records hold no names, so a person who has left becomes anonymous everywhere. */
export const selectMemberNameLookup = createSelector(
  [selectMembershipsById],
  (memberships) => (userId: string) =>
    memberships[userId]?.displayName ?? "Former member",
);

export const selectCollaborations = createSelector(
  [(state: RootState) => state.replica.records.collaborations],
  (collaborations) =>
    Object.values(collaborations).filter(({ status }) => status !== "revoked"),
);

/** Partner organisations' names by their id. */
export const selectPartnerNames = createSelector(
  [selectCollaborations, selectActiveOrgId],
  (collaborations, orgId): ById<string> =>
    Object.fromEntries(
      collaborations
        .map((collaboration) => getPartner(collaboration, orgId))
        .map((partner) => [partner.orgId, partner.name]),
    ),
  SHALLOW_EQUAL_RESULT,
);

export const selectIncomingProposalCount = (state: RootState) =>
  selectCollaborations(state).filter(
    ({ proposal }) => proposal && proposal.byOrgId !== selectActiveOrgId(state),
  ).length;

/** "You", a member's name, or the name of the partner organisation. */
export function selectAuthorName(
  state: RootState,
  { orgId, createdBy }: { orgId: string; createdBy: string },
): string {
  return (
    selectPartnerNames(state)[orgId] ??
    (createdBy === selectUserId(state)
      ? "You"
      : selectMemberNameLookup(state)(createdBy))
  );
}

function selectSavedProfile(state: RootState): Profile | undefined {
  const userId = selectUserId(state) ?? "";
  const entry = selectEntriesById(state)[getRecordEntryId("users", userId)];
  return entry?.kind === "profile"
    ? entry.profile
    : state.replica.records.users[userId];
}

export const selectProfile = createSelector(
  [selectSavedProfile, (state: RootState) => state.session.account],
  (profile, account): Omit<Profile, "id"> =>
    profile ?? {
      displayName:
        account?.email.split("@")[0]?.slice(0, MAX_NAME_LENGTH) || "Member",
      units: "imperial",
    },
);

export const selectUnits = (state: RootState) => selectProfile(state).units;
