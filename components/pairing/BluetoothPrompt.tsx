import type { RadioState } from "@/domain/bluetooth/gatt";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useServices";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";

const PROMPTS = {
  off: {
    title: "Bluetooth is off",
    message: "Switch it on to find sensors nearby.",
    action: "Enable Bluetooth",
  },
  denied: {
    title: "Bluetooth is not allowed",
    message: "Allow Flankvane to use Bluetooth in the phone's settings.",
    action: "Enable Bluetooth",
  },
  unsupported: {
    title: "This phone has no Bluetooth",
    message: "Pair the sensor from another phone, and it shows here too.",
    action: undefined,
  },
};

export function BluetoothPrompt({
  state,
}: {
  state: Exclude<RadioState, "ready" | "unknown">;
}) {
  const { radio } = useServices();
  const openSettings = useAction(radio.openSettings, {
    showsErrorAsToast: true,
  });
  const { title, message, action } = PROMPTS[state];
  return (
    <EmptyState
      icon="bluetooth-off"
      tone="accent"
      title={title}
      message={`${message} Everything else works without it.`}
    >
      {action && <Button label={action} onPress={openSettings.run} />}
    </EmptyState>
  );
}
