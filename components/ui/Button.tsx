import { clsx } from "clsx";
import { ActivityIndicator } from "react-native";
import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { classes: "bg-primary", color: "onPrimary" },
  secondary: { classes: "border border-line bg-card", color: "text" },
  danger: { classes: "bg-accent", color: "onAccent" },
  text: { classes: "", color: "accent" },
  disabled: { classes: "bg-line", color: "muted" },
} satisfies Record<string, { classes: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: Exclude<keyof typeof VARIANTS, "disabled">;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shows only the icon; screen readers still get the label. */
  isIconOnly?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = "primary",
  isBusy = false,
  isDisabled = false,
  isIconOnly,
  className,
}: ButtonProps) {
  const { classes, color } = VARIANTS[isDisabled ? "disabled" : variant];
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={clsx(
        "min-h-[52px] min-w-[52px] flex-row items-center justify-center gap-2 rounded-button px-3 py-1",
        classes,
        className,
      )}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      {!isIconOnly && (
        <Text variant="strong" color={color} className="shrink text-center">
          {label}
        </Text>
      )}
    </Touchable>
  );
}
