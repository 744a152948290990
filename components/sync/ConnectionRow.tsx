import { formatAge } from "@/domain/time";
import { useNow } from "@/hooks/useClock";
import { useLastContactAt, useSyncStatus } from "@/hooks/useSyncStatus";
import { ListRow } from "../ui/ListRow";

const STATUS_TITLES = {
  connected: "Connected",
  connecting: "Connecting",
  unreachable: "The server is not answering",
  offline: "Offline",
};

export function ConnectionRow() {
  const { status, isDisconnected } = useSyncStatus();
  const lastContactAt = useLastContactAt();
  const now = useNow();
  return (
    <ListRow
      icon={isDisconnected ? "cloud-off-outline" : "cloud-check-outline"}
      tone={isDisconnected ? "warning" : "live"}
      title={STATUS_TITLES[status]}
      subtitle={
        lastContactAt === undefined
          ? "No contact with the server yet."
          : `Last server contact ${formatAge(lastContactAt, now)}.`
      }
    />
  );
}
