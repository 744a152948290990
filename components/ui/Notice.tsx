import { View } from "react-native";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/tones";
import { useToneColors } from "@/hooks/usePalette";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function Notice({
  message,
  icon = "information-outline",
  tone = "live",
}: {
  message: string;
  icon?: IconName;
  tone?: Tone;
}) {
  const { background, foreground } = useToneColors(tone);
  return (
    <View
      className="flex-row gap-2.5 rounded-card p-3"
      style={{ backgroundColor: background }}
    >
      <Icon name={icon} size={20} tint={foreground} />
      <Text variant="detail" className="flex-1" style={{ color: foreground }}>
        {message}
      </Text>
    </View>
  );
}
