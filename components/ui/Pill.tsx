import { View } from "react-native";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/tones";
import { useToneColors } from "@/hooks/usePalette";
import { Icon } from "./Icon";
import { Text } from "./Text";

export interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Pill({ label, tone, icon }: PillProps) {
  const { background, foreground } = useToneColors(tone);
  return (
    <View
      className="flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={{ backgroundColor: background }}
    >
      {icon && <Icon name={icon} size={14} tint={foreground} />}
      <Text variant="caption" style={{ color: foreground }}>
        {label}
      </Text>
    </View>
  );
}
