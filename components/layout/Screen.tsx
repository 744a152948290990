import { useIsFocused } from "@react-navigation/native";
import { use, type PropsWithChildren } from "react";
import { View } from "react-native";
import { OpenSheetContext } from "@/hooks/useSheet";
import { NavigatingAlertBanner } from "../alerts/AlertBanner";
import { OfflineStrip } from "../sync/OfflineStrip";
import { Header, type HeaderProps } from "./Header";

/** The frame of every signed-in screen. Nothing in it, sheets included, covers the alarm banner. */
export function Screen({
  children,
  ...header
}: PropsWithChildren<HeaderProps>) {
  const isFocused = useIsFocused();
  const sheet = use(OpenSheetContext);
  return (
    <View className="flex-1 bg-page">
      <Header {...header} />
      <OfflineStrip />
      {isFocused && <NavigatingAlertBanner />}
      <View className="flex-1 overflow-hidden">
        <View
          // Otherwise Fabric flattens this view until a sheet opens, which detaches the map.
          collapsable={false}
          accessibilityElementsHidden={sheet !== undefined}
          importantForAccessibility={sheet ? "no-hide-descendants" : "auto"}
          className="flex-1"
        >
          {children}
        </View>
        {sheet}
      </View>
    </View>
  );
}
