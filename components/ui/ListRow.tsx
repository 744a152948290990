import type { ReactNode } from "react";
import { View } from "react-native";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/tones";
import { Icon } from "./Icon";
import { IconWell } from "./IconWell";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: ListRowProps) {
  const content = (
    <View className="min-h-12 flex-row items-center gap-3">
      {leading ?? (icon && <IconWell icon={icon} tone={tone} />)}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color="muted" />)}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
