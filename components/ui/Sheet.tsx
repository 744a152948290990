import type { PropsWithChildren } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MOTION_DURATION_MS } from "@/constants/theme";
import { useSheet } from "@/hooks/useSheet";
import { Button, type ButtonProps } from "./Button";
import { ErrorMessage } from "./ErrorMessage";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Pinned under the content, beside Cancel. */
  action?: ButtonProps;
  error?: string;
}

export function Sheet({ title, action, error, children }: SheetProps) {
  const { closeSheet } = useSheet();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        aria-hidden
        focusable={false}
        onPress={closeSheet}
        className="absolute inset-0 bg-black/50"
      />
      <Animated.View
        entering={FadeInDown.duration(MOTION_DURATION_MS)}
        style={{ marginTop: "auto", flexShrink: 1, paddingTop: 12 }}
      >
        <View
          role="dialog"
          aria-label={title}
          className="w-full max-w-column shrink self-center rounded-t-2xl bg-card"
          style={{ paddingBottom: bottom }}
        >
          <View className="flex-row items-center pl-4 pr-1 pt-2">
            <Text
              role="heading"
              aria-level={2}
              variant="title"
              className="flex-1"
            >
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={closeSheet} />
          </View>
          <ScrollView
            focusable
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 px-4 pb-4 pt-1"
          >
            {children}
          </ScrollView>
          {(action !== undefined || error !== undefined) && (
            <View className="gap-2.5 px-4 pb-3">
              <ErrorMessage message={error} />
              {action && (
                <View className="flex-row gap-2">
                  <Button
                    label="Cancel"
                    variant="secondary"
                    onPress={closeSheet}
                    className="px-5"
                  />
                  <Button {...action} className="flex-1" />
                </View>
              )}
            </View>
          )}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
