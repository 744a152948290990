import { useDrawerStatus } from "@react-navigation/drawer";
import { DrawerActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Avatar } from "@/components/ui/Avatar";
import { CountBadge } from "@/components/ui/CountBadge";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useUnacknowledgedRows } from "@/hooks/useAlerts";
import { useAppSelector } from "@/hooks/useAppStore";
import { useMenuBadges } from "@/hooks/useMenuBadges";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import {
  selectIsAdmin,
  selectOrgName,
  selectProfile,
} from "@/store/org/orgSelectors";

const MENU_ITEMS = [
  { screen: "SendWarning", title: "Warn the crew", icon: "bullhorn-outline" },
  { screen: "AlarmCheck", title: "Alarm check", icon: "bell-check-outline" },
  { screen: "Log", title: "Log", icon: "format-list-bulleted" },
  {
    screen: "OfflineAreas",
    title: "Offline areas",
    icon: "download-box-outline",
  },
  { screen: "MapFiles", title: "Map files", icon: "folder-swap-outline" },
  { screen: "Export", title: "Export CSV", icon: "tray-arrow-up" },
  {
    screen: "OrgSettings",
    title: "Organisation",
    icon: "account-group-outline",
  },
  { screen: "Partners", title: "Partners", icon: "handshake-outline" },
  { screen: "Sync", title: "Sync", icon: "cloud-sync-outline" },
  { screen: "Settings", title: "Settings", icon: "cog-outline" },
] as const;

export function Menu() {
  const navigation = useNavigation();
  const isOpen = useDrawerStatus() === "open";
  const { top, bottom } = useSafeAreaInsets();
  const { displayName } = useAppSelector(selectProfile);
  const orgName = useAppSelector(selectOrgName);
  const isAdmin = useAppSelector(selectIsAdmin);
  const { joinRequestCount, partnerRequestCount } = useMenuBadges();
  const counts: Record<string, number> = {
    OrgSettings: joinRequestCount,
    Partners: partnerRequestCount,
    Sync: useSyncStatus().problemCount,
  };
  const newestAlarmTs = useUnacknowledgedRows()[0]?.lastRaise.ts;

  // The menu would cover the banner.
  useEffect(() => {
    if (newestAlarmTs !== undefined)
      navigation.dispatch(DrawerActions.closeDrawer());
  }, [navigation, newestAlarmTs]);

  function openScreen(screen: (typeof MENU_ITEMS)[number]["screen"]) {
    navigation.dispatch(DrawerActions.closeDrawer());
    navigation.navigate(screen);
  }

  return (
    <View aria-hidden={!isOpen} className="flex-1 bg-card">
      <View
        className="flex-row items-center gap-3 bg-chrome px-5 pb-4"
        style={{ paddingTop: top + 16 }}
      >
        <Avatar name={displayName} />
        <View className="flex-1">
          <Text variant="strong" color="onChrome">
            {displayName}
          </Text>
          <Text variant="small" color="onChromeMuted">
            {isAdmin ? "Admin" : "Member"} · {orgName}
          </Text>
        </View>
      </View>
      <ScrollView
        contentContainerStyle={{
          gap: 6,
          paddingHorizontal: 20,
          paddingTop: 12,
          paddingBottom: bottom + 12,
        }}
      >
        {MENU_ITEMS.map(({ screen, title, icon }) => (
          <ListRow
            key={screen}
            leading={<Icon name={icon} size={24} color="muted" />}
            title={title}
            trailing={<CountBadge count={counts[screen] ?? 0} />}
            onPress={isOpen ? () => openScreen(screen) : undefined}
          />
        ))}
      </ScrollView>
    </View>
  );
}
