import { View } from "react-native";
import { useAction } from "@/hooks/useAction";
import { Button } from "../ui/Button";
import { ErrorMessage } from "../ui/ErrorMessage";

interface DecisionButtonsProps {
  acceptLabel: string;
  onAccept: () => Promise<unknown>;
  onDecline: () => Promise<unknown>;
}

export function DecisionButtons({
  acceptLabel,
  onAccept,
  onDecline,
}: DecisionButtonsProps) {
  const accept = useAction(onAccept);
  const decline = useAction(onDecline);
  return (
    <>
      <ErrorMessage message={accept.error ?? decline.error} />
      <View className="flex-row gap-2">
        <Button
          label="Decline"
          variant="secondary"
          onPress={decline.run}
          isBusy={decline.isBusy}
          className="flex-1"
        />
        <Button
          label={acceptLabel}
          onPress={accept.run}
          isBusy={accept.isBusy}
          className="flex-1"
        />
      </View>
    </>
  );
}
