import { useAction } from "@/hooks/useAction";
import { useSheet } from "@/hooks/useSheet";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet stays open, and shows the error, if this fails. */
  onConfirm: () => unknown;
}

function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
}: ConfirmSheetProps) {
  const { closeSheet } = useSheet();
  const { run, isBusy, error } = useAction(async () => {
    await onConfirm();
    closeSheet();
  });
  return (
    <Sheet
      title={title}
      error={error}
      action={{ label: confirmLabel, variant: "danger", onPress: run, isBusy }}
    >
      <Text color="muted">{message}</Text>
    </Sheet>
  );
}

/** Returns a function that asks before a destructive action. */
export function useConfirm() {
  const { openSheet } = useSheet();
  return (props: ConfirmSheetProps) => openSheet(<ConfirmSheet {...props} />);
}
