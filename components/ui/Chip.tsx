import { clsx } from "clsx";
import type { IconName } from "@/constants/icons";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  role?: "radio" | "checkbox";
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  role = "radio",
}: ChipProps) {
  const color = isSelected ? "onPrimary" : "text";
  const shownIcon = isSelected ? "check" : icon;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        "min-h-12 min-w-12 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5",
        isSelected ? "border-primary bg-primary" : "border-line bg-card",
      )}
    >
      {shownIcon && <Icon name={shownIcon} size={18} color={color} />}
      <Text variant="detailStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
