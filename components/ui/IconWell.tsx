import { View } from "react-native";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/tones";
import { useToneColors } from "@/hooks/usePalette";
import { Icon } from "./Icon";

export function IconWell({
  icon,
  tone = "live",
  size = 40,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}) {
  const { background, foreground } = useToneColors(tone);
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: background }}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} tint={foreground} />
    </View>
  );
}
