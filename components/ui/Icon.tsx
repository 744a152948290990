import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour from outside the palette, such as an alert level's. */
  tint?: string;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 22, color = "text", tint }: IconProps) {
  const palette = usePalette();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={tint ?? palette[color]}
    />
  );
}
