import { hasDeviceRights, type Membership } from "@/domain/orgs/org";
import { useAction } from "@/hooks/useAction";
import { useActiveMember } from "@/hooks/useMember";
import { useServices } from "@/hooks/useServices";
import { useConfirm } from "../ui/ConfirmSheet";
import { ListRow } from "../ui/ListRow";
import { Sheet } from "../ui/Sheet";
import { SwitchRow } from "../ui/SwitchRow";

export function MemberSheet({
  userId,
  isSelf,
}: {
  userId: string;
  isSelf: boolean;
}) {
  const { api } = useServices();
  const confirm = useConfirm();
  const member = useActiveMember(userId);
  const update = useAction(
    (changes: Partial<Pick<Membership, "role" | "deviceRights">>) =>
      api.call("updateMember", { userId, ...changes }),
  );
  if (!member) return <Sheet title="This person has left" />;

  const isAdmin = member.role === "admin";
  const confirmRemoval = () =>
    confirm({
      title: `Remove ${member.displayName}?`,
      message:
        "They lose the map and its alarms at once. Their drawings and readings stay. If they were given a sensor's key, replace it from that sensor's menu.",
      confirmLabel: "Remove member",
      onConfirm: () => api.call("removeMember", { userId }),
    });

  return (
    <Sheet title={member.displayName} error={update.error}>
      <SwitchRow
        icon="shield-account-outline"
        title="Admin"
        subtitle="Manages members, partners and every sensor."
        isOn={isAdmin}
        isDisabled={update.isBusy}
        onChange={(isOn) => update.run({ role: isOn ? "admin" : "member" })}
      />
      <SwitchRow
        icon="bluetooth"
        title="Device rights"
        subtitle="Pairs sensors, relays them and sets up Wi-Fi."
        isOn={hasDeviceRights(member)}
        isDisabled={isAdmin || update.isBusy}
        onChange={(deviceRights) => update.run({ deviceRights })}
      />
      {!isSelf && (
        <ListRow
          icon="account-remove-outline"
          tone="accent"
          title="Remove from organisation"
          onPress={confirmRemoval}
        />
      )}
    </Sheet>
  );
}
