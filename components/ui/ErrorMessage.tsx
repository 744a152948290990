import { View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function ErrorMessage({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <View role="alert" className="flex-row gap-2">
      <Icon name="alert-circle-outline" size={20} color="accent" />
      <Text variant="detailStrong" color="accent" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
