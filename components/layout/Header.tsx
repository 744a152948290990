import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

export interface HeaderProps {
  caption: string;
  title: string;
  /** Replaces the back button. `null` leaves it out. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Tabs or a status line under the title. */
  headerFooter?: ReactNode;
}

export function Header({
  caption,
  title,
  leading,
  actions,
  headerFooter,
}: HeaderProps) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View className="bg-chrome px-4" style={{ paddingTop: top }}>
      <View className="min-h-[72px] flex-row items-center gap-3 py-2">
        {leading === undefined ? (
          <IconButton
            surface="header"
            icon="arrow-left"
            label="Back"
            onPress={() => navigation.goBack()}
          />
        ) : (
          leading
        )}
        <View className="flex-1">
          <Text variant="caption" color="onChromeMuted" numberOfLines={1}>
            {caption}
          </Text>
          <Text
            role="heading"
            aria-level={1}
            variant="title"
            color="onChrome"
            numberOfLines={3}
          >
            {title}
          </Text>
        </View>
        {actions}
      </View>
      {headerFooter}
    </View>
  );
}
