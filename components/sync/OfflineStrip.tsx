import { View } from "react-native";
import { formatCount } from "@/domain/text";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

export function OfflineStrip() {
  const { status, isDisconnected, pendingCount } = useSyncStatus();
  if (!isDisconnected) return null;
  const cause =
    status === "offline" ? "Offline." : "The server is not answering.";
  const effect =
    pendingCount > 0
      ? `${formatCount(pendingCount, "change")} saved on this phone.`
      : "Crew updates are paused.";
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center gap-2 bg-chrome-raised px-4 py-2"
    >
      <Icon name="cloud-off-outline" size={18} color="onChrome" />
      <Text variant="small" color="onChrome" className="flex-1">
        {cause} {effect}
      </Text>
    </View>
  );
}
