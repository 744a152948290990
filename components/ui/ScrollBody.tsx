import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Leaves room under a focused field for its error and for the pinned submit bar. */
const FOCUSED_FIELD_CLEARANCE = 150;

/** A screen's scrolling content, as a centred column on tablets. */
export function ScrollBody({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      focusable
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
    >
      <View className="w-full max-w-column grow gap-3 self-center p-4">
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
