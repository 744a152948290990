import { View } from "react-native";
import { Screen } from "@/components/layout/Screen";
import { DecisionButtons } from "@/components/org/DecisionButtons";
import { MemberSheet } from "@/components/org/MemberSheet";
import { OrgCodeCard } from "@/components/org/OrgCodeCard";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { useConfirm } from "@/components/ui/ConfirmSheet";
import { ListRow } from "@/components/ui/ListRow";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import {
  classifyDeparture,
  hasDeviceRights,
  isActiveAdmin,
} from "@/domain/orgs/org";
import { formatCount, joinDetails } from "@/domain/text";
import { formatAge } from "@/domain/time";
import { useAppSelector } from "@/hooks/useAppStore";
import { useMinute } from "@/hooks/useClock";
import { useServices } from "@/hooks/useServices";
import { useSheet } from "@/hooks/useSheet";
import {
  selectActiveMembers,
  selectMembership,
  selectOrg,
  selectPendingMembers,
} from "@/store/org/orgSelectors";

export function OrgSettingsScreen() {
  const { api } = useServices();
  const { openSheet } = useSheet();
  const confirm = useConfirm();
  const now = useMinute();
  const org = useAppSelector(selectOrg);
  const self = useAppSelector(selectMembership);
  const members = useAppSelector(selectActiveMembers);
  const applicants = useAppSelector(selectPendingMembers);
  if (!self) return null;
  const isAdmin = isActiveAdmin(self);
  const departure = classifyDeparture(self, members);

  const confirmLeaving = () =>
    confirm({
      title: `Leave ${self.orgName}?`,
      message:
        "Its map and alarms leave this phone. Your drawings and readings stay with the crew.",
      confirmLabel: "Leave",
      onConfirm: () => api.call("leaveOrg", {}),
    });

  const confirmDeletion = () =>
    confirm({
      title: `Delete ${self.orgName}?`,
      message:
        "Its drawings, readings, sensors, history and public links are deleted for good.",
      confirmLabel: "Delete for good",
      onConfirm: () => api.call("deleteOrg", {}),
    });

  return (
    <Screen caption="Organisation" title={self.orgName}>
      <ScrollBody>
        {isAdmin && (
          <Section title="Asking to join">
            {applicants.map(({ id: userId, displayName, joinedAt }) => (
              <View
                key={userId}
                role="group"
                aria-label={displayName}
                className="gap-3"
              >
                <ListRow
                  leading={<Avatar name={displayName} />}
                  title={displayName}
                  subtitle={`Asked ${formatAge(joinedAt, now)}`}
                />
                <DecisionButtons
                  acceptLabel="Approve"
                  onAccept={() => api.call("approveMember", { userId })}
                  onDecline={() => api.call("removeMember", { userId })}
                />
              </View>
            ))}
          </Section>
        )}
        {org ? (
          <OrgCodeCard org={org} kind="inviteCode" canRotate={isAdmin} />
        ) : (
          <Skeleton count={1} height={170} />
        )}
        <Section title={formatCount(members.length, "member")}>
          {members.map((member) => (
            <ListRow
              key={member.id}
              leading={<Avatar name={member.displayName} />}
              title={member.displayName}
              subtitle={joinDetails(
                member.role === "admin" ? "Admin" : "Member",
                !hasDeviceRights(member) && "No device rights",
                member.id === self.id && "You",
              )}
              onPress={
                isAdmin
                  ? () =>
                      openSheet(
                        <MemberSheet
                          userId={member.id}
                          isSelf={member.id === self.id}
                        />,
                      )
                  : undefined
              }
            />
          ))}
        </Section>
        {departure === "ordinary" && (
          <Button
            label="Leave organisation"
            variant="text"
            onPress={confirmLeaving}
          />
        )}
        {departure === "soleMember" && (
          <Button
            label="Delete organisation"
            variant="text"
            onPress={confirmDeletion}
          />
        )}
        {departure === "lastAdmin" && (
          <Text variant="detail" color="muted" className="p-2 text-center">
            You are the only admin. To leave, make another member an admin
            first.
          </Text>
        )}
      </ScrollBody>
    </Screen>
  );
}
