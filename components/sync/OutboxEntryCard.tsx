import { View } from "react-native";
import type { OutboxEntry } from "@/domain/sync/outboxEntry";
import { formatTimestamp } from "@/domain/time";
import { useAction } from "@/hooks/useAction";
import { useMinute } from "@/hooks/useClock";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { useConfirm } from "../ui/ConfirmSheet";
import { ErrorMessage } from "../ui/ErrorMessage";
import { ListRow } from "../ui/ListRow";

interface OutboxEntryCardProps {
  entry: OutboxEntry;
  onRetry: () => Promise<void>;
  onDiscard: () => Promise<void>;
}

export function OutboxEntryCard({
  entry: { label, savedAt, refusal },
  onRetry,
  onDiscard,
}: OutboxEntryCardProps) {
  const confirm = useConfirm();
  const retry = useAction(onRetry, { showsErrorAsToast: true });
  const isRefused = refusal !== undefined;
  const confirmDiscard = () =>
    confirm({
      title: "Discard this change?",
      message: "It exists only on this phone, and will be lost.",
      confirmLabel: "Discard",
      onConfirm: onDiscard,
    });

  return (
    <Card>
      <ListRow
        icon={isRefused ? "cloud-alert" : "cloud-upload-outline"}
        tone={isRefused ? "accent" : "neutral"}
        title={label}
        subtitle={`${isRefused ? "Refused" : "Waiting"} · saved ${formatTimestamp(savedAt, useMinute())}`}
      />
      <ErrorMessage message={refusal} />
      {isRefused && (
        <View className="flex-row gap-2">
          <Button
            label="Discard"
            variant="secondary"
            onPress={confirmDiscard}
            className="flex-1"
          />
          <Button label="Retry" onPress={retry.run} className="flex-1" />
        </View>
      )}
    </Card>
  );
}
