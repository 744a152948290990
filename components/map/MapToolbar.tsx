import { DrawerActions, useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { IconName } from "@/constants/icons";
import { SHADOWS } from "@/constants/tones";
import { useUnacknowledgedRows } from "@/hooks/useAlerts";
import { useMenuBadges } from "@/hooks/useMenuBadges";
import { useEditors } from "@/hooks/useRecords";
import { CountBadge } from "../ui/CountBadge";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

function ToolbarButton({
  icon,
  label,
  count = 0,
  onPress,
}: {
  icon: IconName;
  label: string;
  count?: number;
  onPress: () => void;
}) {
  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${count} waiting` : label}
      onPress={onPress}
      className="min-h-[68px] min-w-14 grow items-center justify-center gap-1"
    >
      <View>
        <Icon name={icon} size={26} />
        <View className="absolute -top-1.5 left-4">
          <CountBadge count={count} />
        </View>
      </View>
      <Text variant="tab" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

export function MapToolbar() {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const { openDrawing, openReading } = useEditors();
  const alertCount = useUnacknowledgedRows().length;
  const { joinRequestCount, partnerRequestCount } = useMenuBadges();
  return (
    <View
      className="bg-card"
      style={[SHADOWS.bottomBar, { paddingBottom: bottom }]}
    >
      <View className="w-full max-w-column flex-row self-center px-1">
        <ToolbarButton
          icon="vector-polyline"
          label="Draw"
          onPress={openDrawing}
        />
        <ToolbarButton
          icon="map-marker-plus-outline"
          label="Add reading"
          onPress={openReading}
        />
        <ToolbarButton
          icon="access-point"
          label="Sensors"
          onPress={() => navigation.navigate("Sensors")}
        />
        <ToolbarButton
          icon="bell-outline"
          label="Alerts"
          count={alertCount}
          onPress={() => navigation.navigate("Alerts")}
        />
        <ToolbarButton
          icon="menu"
          label="Menu"
          count={joinRequestCount + partnerRequestCount}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      </View>
    </View>
  );
}
