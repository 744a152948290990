import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SHADOWS } from "@/constants/tones";

/** Pinned to the bottom of the screen, and above the keyboard while that is open. */
export function BottomBar({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        className="bg-card"
        style={[SHADOWS.bottomBar, { paddingBottom: bottom }]}
      >
        <View className="w-full max-w-column gap-2.5 self-center px-4 py-3">
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}
