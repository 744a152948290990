import { View } from "react-native";
import { Text } from "./Text";

export function CountBadge({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <View className="h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1.5">
      <Text variant="tab" color="onAccent">
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}
