import type { SyncState } from "@/domain/sync/ownedRecord";
import { Pill, type PillProps } from "../ui/Pill";

const SYNC_STATE_PILLS: Record<SyncState, PillProps> = {
  synced: { label: "Synced", tone: "live", icon: "cloud-check-outline" },
  pending: {
    label: "Not sent yet",
    tone: "neutral",
    icon: "cloud-upload-outline",
  },
  refused: { label: "Refused", tone: "accent", icon: "cloud-alert" },
  conflict: { label: "Your edit lost", tone: "accent", icon: "call-split" },
};

export function SyncStatePill({ state }: { state: SyncState }) {
  return <Pill {...SYNC_STATE_PILLS[state]} />;
}
