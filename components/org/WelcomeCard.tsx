import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { hasDeviceRights, type Membership, type Org } from "@/domain/orgs/org";
import { formatCodeInvitation, formatOrgCode } from "@/domain/orgs/orgCode";
import { MapCard } from "../map/MapCard";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { ListRow } from "../ui/ListRow";
import { ShareButton } from "../ui/ShareButton";
import { Text } from "../ui/Text";

/** The first steps, shown while an organisation's map is empty. */
export function WelcomeCard({
  org,
  membership,
  onClose,
}: {
  org: Org;
  membership: Membership;
  onClose: () => void;
}) {
  const navigation = useNavigation();
  return (
    <MapCard label="Getting started">
      <ListRow
        title="Your map is empty"
        subtitle={`You are ${membership.role === "admin" ? "an admin" : "a member"}. Pair a sensor, draw a line, or invite your crew.`}
        trailing={<IconButton icon="close" label="Close" onPress={onClose} />}
      />
      <View className="flex-row items-center justify-between gap-2 rounded-field bg-page p-3">
        <View>
          <Text variant="caption" color="muted">
            Invite code
          </Text>
          <Text selectable variant="value">
            {formatOrgCode(org.inviteCode)}
          </Text>
        </View>
        <ShareButton
          isIconOnly
          label="Share invite code"
          variant="secondary"
          text={formatCodeInvitation(org, "inviteCode")}
        />
      </View>
      {hasDeviceRights(membership) && (
        <Button
          label="Pair a sensor"
          icon="bluetooth"
          onPress={() => navigation.navigate("PairSensor")}
        />
      )}
    </MapCard>
  );
}
