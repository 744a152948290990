import type { PropsWithChildren } from "react";
import { View } from "react-native";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/tones";
import { IconWell } from "./IconWell";
import { Text } from "./Text";

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <View className="w-full max-w-sm items-center gap-2 self-center px-4 py-8">
      <IconWell icon={icon} tone={tone} size={80} />
      <Text variant="title" className="pt-2 text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
      {children ? <View className="w-full gap-2 pt-4">{children}</View> : null}
    </View>
  );
}
