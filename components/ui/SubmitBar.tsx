import { BottomBar } from "./BottomBar";
import { Button, type ButtonProps } from "./Button";
import { ErrorMessage } from "./ErrorMessage";

interface SubmitBarProps extends ButtonProps {
  /** Disables the button, and says why. */
  blockedReason?: string;
  /** Why the last attempt failed. */
  error?: string;
}

export function SubmitBar({ blockedReason, error, ...button }: SubmitBarProps) {
  return (
    <BottomBar>
      <ErrorMessage message={blockedReason ?? error} />
      <Button isDisabled={blockedReason !== undefined} {...button} />
    </BottomBar>
  );
}
