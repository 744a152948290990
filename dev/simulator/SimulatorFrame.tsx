import { clsx } from "clsx";
import { useState, type PropsWithChildren } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { ThemeProvider } from "@/components/ui/ThemeProvider";
import { Touchable } from "@/components/ui/Touchable";
import type { AppStore } from "@/store/createAppStore";
import { BackendPanel } from "./BackendPanel";
import { LoginPanel } from "./LoginPanel";
import { PhonePanel, TrayPanel } from "./PhonePanel";
import { WeatherPanel } from "./WeatherPanel";

const MIN_SIDE_BY_SIDE_WIDTH = 900;

/** The app in a phone-sized frame beside the simulator. In a narrow window the simulator opens from a handle at the top. */
export function SimulatorFrame({
  store,
  children,
}: PropsWithChildren<{ store: AppStore }>) {
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <ThemeProvider scheme="dark">
      <View
        className={clsx(
          "flex-1 flex-row justify-center bg-chrome",
          isWide && "gap-8 px-6",
        )}
      >
        <View
          nativeID="phone"
          className={clsx(
            // A hidden overflow can still be scrolled sideways, to the closed drawer.
            "overflow-clip",
            isWide
              ? "my-4 max-h-[846px] w-[392px] rounded-[28px] border border-line"
              : "flex-1",
          )}
        >
          {children}
        </View>
        {(isWide || isOpen) && (
          <ScrollView
            role="complementary"
            aria-label="Simulator"
            className={
              isWide ? "max-w-[860px] flex-1" : "absolute inset-0 bg-chrome"
            }
            contentContainerClassName="gap-2 p-4"
          >
            {isWide ? (
              <Text variant="title">Simulator</Text>
            ) : (
              <Button
                label="Back to the app"
                onPress={() => setIsOpen(false)}
              />
            )}
            <View className="flex-row flex-wrap gap-x-4 gap-y-2">
              <View className="flex-1 basis-[340px] gap-2">
                <LoginPanel store={store} onSignedIn={() => setIsOpen(false)} />
                <WeatherPanel />
                <TrayPanel />
              </View>
              <View className="flex-1 basis-[340px] gap-2">
                <PhonePanel />
                <BackendPanel />
              </View>
            </View>
          </ScrollView>
        )}
        {!isWide && !isOpen && (
          <Touchable
            aria-label="Open the simulator"
            onPress={() => setIsOpen(true)}
            className="absolute top-0 h-4 w-20 items-center pt-1"
          >
            <View className="h-1 w-10 rounded-full bg-line" />
          </Touchable>
        )}
      </View>
    </ThemeProvider>
  );
}
