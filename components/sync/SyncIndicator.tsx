import { useNavigation } from "@react-navigation/native";
import type { IconName } from "@/constants/icons";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

function describeStatus({
  status,
  isDisconnected,
  pendingCount,
  problemCount,
}: ReturnType<typeof useSyncStatus>): { icon: IconName; text: string } {
  const text = pendingCount > 0 ? String(pendingCount) : "Check";
  if (problemCount > 0) return { icon: "cloud-alert", text };
  if (pendingCount > 0) return { icon: "cloud-upload-outline", text };
  if (isDisconnected) return { icon: "cloud-off-outline", text: "Offline" };
  return status === "connected"
    ? { icon: "cloud-check-outline", text: "Synced" }
    : { icon: "cloud-sync-outline", text: "Syncing" };
}

export function SyncIndicator() {
  const navigation = useNavigation();
  const syncStatus = useSyncStatus();
  const { pendingCount, problemCount, isDisconnected } = syncStatus;
  const { icon, text } = describeStatus(syncStatus);
  return (
    <Touchable
      aria-label={`Sync: ${pendingCount > 0 ? `${pendingCount} pending` : text}`}
      onPress={() => navigation.navigate("Sync")}
      className="min-h-12 flex-row items-center gap-1.5 rounded-full bg-chrome-raised px-3.5"
    >
      <Icon
        name={icon}
        size={20}
        color={
          problemCount > 0 || isDisconnected ? "chromeAccent" : "chromeLive"
        }
      />
      <Text
        variant={pendingCount > 0 ? "detailStrong" : "caption"}
        color="onChrome"
      >
        {text}
      </Text>
    </Touchable>
  );
}
