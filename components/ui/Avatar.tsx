import { View } from "react-native";
import { getInitials } from "@/domain/text";
import { Text } from "./Text";

export function Avatar({ name }: { name: string }) {
  return (
    <View
      aria-hidden
      className="size-10 items-center justify-center rounded-full bg-live-tint"
    >
      <Text variant="detailStrong" color="live" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
