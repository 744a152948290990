import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BrandMark } from "../ui/BrandMark";
import { ScrollBody } from "../ui/ScrollBody";
import { Text } from "../ui/Text";
import { ThemeProvider } from "../ui/ThemeProvider";

interface BrandScreenProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  banner?: ReactNode;
  footer?: ReactNode;
}

/** The dark page without a header, for sign-in and for failures. */
export function BrandScreen({
  title,
  subtitle,
  banner,
  footer,
  children,
}: BrandScreenProps) {
  const { top } = useSafeAreaInsets();
  return (
    <ThemeProvider scheme="dark">
      <View className="flex-1 bg-page" style={{ paddingTop: top }}>
        {banner}
        <ScrollBody>
          <View className="w-full max-w-md grow justify-center gap-5 self-center px-4 py-6">
            <View className="flex-row items-center gap-3">
              <View className="size-11 items-center justify-center rounded-button bg-accent">
                <BrandMark size={28} color="onAccent" />
              </View>
              <Text variant="title">Flankvane</Text>
            </View>
            <View className="gap-1.5 pb-2">
              <Text role="heading" aria-level={1} variant="display">
                {title}
              </Text>
              <Text color="muted">{subtitle}</Text>
            </View>
            {children}
          </View>
          {footer}
        </ScrollBody>
      </View>
    </ThemeProvider>
  );
}
