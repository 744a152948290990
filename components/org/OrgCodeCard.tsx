import { View } from "react-native";
import type { Org } from "@/domain/orgs/org";
import {
  formatCodeInvitation,
  formatOrgCode,
  type OrgCodeKind,
} from "@/domain/orgs/orgCode";
import { useServices } from "@/hooks/useServices";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { useConfirm } from "../ui/ConfirmSheet";
import { ShareButton } from "../ui/ShareButton";
import { Text } from "../ui/Text";

const CODE_TEXTS: Record<OrgCodeKind, { label: string; hint: string }> = {
  inviteCode: {
    label: "Invite code",
    hint: "People who enter it wait for an admin's approval.",
  },
  partnerCode: {
    label: "Your partner code",
    hint: "Another organisation's admin enters it to ask to share maps.",
  },
};

export function OrgCodeCard({
  org,
  kind,
  canRotate,
}: {
  org: Org;
  kind: OrgCodeKind;
  canRotate: boolean;
}) {
  const { api } = useServices();
  const confirm = useConfirm();
  const { label, hint } = CODE_TEXTS[kind];
  const confirmRotation = () =>
    confirm({
      title: "Make a new code?",
      message:
        "The current code stops working. Those who have used it are not affected.",
      confirmLabel: "Make new code",
      onConfirm: () => api.call("rotateCode", { kind }),
    });

  return (
    <Card>
      <View>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text selectable variant="display">
          {formatOrgCode(org[kind])}
        </Text>
        <Text variant="detail" color="muted">
          {hint}
        </Text>
      </View>
      <View className="flex-row gap-2">
        {canRotate && (
          <Button
            label="New code"
            icon="refresh"
            variant="secondary"
            onPress={confirmRotation}
            className="grow"
          />
        )}
        <ShareButton
          label="Share"
          text={formatCodeInvitation(org, kind)}
          className="grow"
        />
      </View>
    </Card>
  );
}
