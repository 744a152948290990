import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useConfirm } from "../ui/ConfirmSheet";

interface DiscardGuardOptions {
  hasUnsavedChanges: boolean;
  /** Runs when the screen is left with its changes saved or discarded. */
  onLeave?: () => void;
}

/** Asks before a screen with unsaved changes is left. Returns a function that leaves it without asking. */
export function useDiscardGuard({
  hasUnsavedChanges,
  onLeave,
}: DiscardGuardOptions) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingRef.current) return navigation.dispatch(action);
    confirm({
      title: "Discard your changes?",
      message: "What you have entered here has not been saved.",
      confirmLabel: "Discard",
      onConfirm: () => leaveScreen(() => navigation.dispatch(action)),
    });
  });

  function leaveScreen(navigate = () => navigation.goBack()) {
    isLeavingRef.current = true;
    navigate();
    onLeave?.();
  }
  return leaveScreen;
}
