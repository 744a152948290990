import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from "react-native-toast-message";
import { SHADOWS } from "@/constants/tones";
import { Icon } from "./Icon";
import { Text } from "./Text";

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  const isError = type === "error";
  if (!isVisible) return null;
  return (
    <View
      role={isError ? "alert" : "status"}
      aria-live="polite"
      pointerEvents="none"
      className="mx-[72px] max-w-md flex-row items-center gap-2 rounded-card bg-card px-4 py-3"
      style={SHADOWS.floating}
    >
      <Icon
        name={isError ? "alert-circle" : "check-circle"}
        color={isError ? "accent" : "live"}
      />
      <Text variant="detailStrong" className="shrink">
        {text1}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

/** Toasts cover the header's title, where they hide no control and no alarm. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={top + 12}
      visibilityTime={2500}
      swipeable={false}
    />
  );
}
