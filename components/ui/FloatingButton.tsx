import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { IconName } from "@/constants/icons";
import { SHADOWS } from "@/constants/tones";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function FloatingButton({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Touchable
      onPress={onPress}
      className="absolute right-5 min-h-14 flex-row items-center gap-2 rounded-full bg-accent pl-5 pr-6"
      style={[SHADOWS.floating, { bottom: bottom + 20 }]}
    >
      <Icon name={icon} color="onAccent" />
      <Text variant="strong" color="onAccent">
        {label}
      </Text>
    </Touchable>
  );
}
