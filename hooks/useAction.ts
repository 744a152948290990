import { useRef, useState } from "react";
import Toast from "react-native-toast-message";
import { getUserMessage } from "@/domain/errors";
import { useServices } from "./useServices";

export interface ActionOptions {
  successMessage?: string;
  /** For controls that have no room for an error beside them. */
  showsErrorAsToast?: boolean;
}

/** Runs a user's action once at a time, and keeps its progress and its error. */
export function useAction<Args extends unknown[]>(
  task: (...args: Args) => unknown,
  { successMessage, showsErrorAsToast }: ActionOptions = {},
) {
  const { haptics } = useServices();
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function runTask(args: Args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    setError(undefined);
    try {
      await task(...args);
      if (successMessage) {
        haptics.playPattern("success");
        Toast.show({ type: "success", text1: successMessage });
      }
    } catch (cause) {
      const message = getUserMessage(cause);
      haptics.playPattern("error");
      setError(message);
      if (showsErrorAsToast)
        Toast.show({ type: "error", text1: message, visibilityTime: 6000 });
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return { run: (...args: Args) => void runTask(args), isBusy, error };
}
