import { createDrawerNavigator } from "@react-navigation/drawer";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useMemo } from "react";
import { useAppSelector } from "@/hooks/useAppStore";
import { usePalette } from "@/hooks/usePalette";
import { selectAppStage } from "@/store/session/sessionSelectors";
import { SplashScreen } from "../gates/splash";
import { StorageFailureScreen } from "../gates/storage-failure";
import { Menu } from "./menu";
import { ScreenStack } from "./screen-stack";

const Drawer = createDrawerNavigator();

export function RootNavigator() {
  const stage = useAppSelector(selectAppStage);
  const { page, card, text, line, accent } = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {
        background: page,
        card,
        text,
        border: line,
        primary: accent,
        notification: accent,
      },
    }),
    [page, card, text, line, accent],
  );

  if (stage === "restoring") return <SplashScreen />;
  if (stage === "storageFailed") return <StorageFailureScreen />;
  return (
    <NavigationContainer
      key={stage}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      {/* No swipe to open: it would fight with panning the map. */}
      <Drawer.Navigator
        drawerContent={() => stage === "member" && <Menu />}
        screenOptions={{
          headerShown: false,
          drawerPosition: "right",
          drawerType: "front",
          swipeEnabled: false,
          drawerStyle: { width: 288 },
        }}
      >
        <Drawer.Screen name="Stack" component={ScreenStack} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
