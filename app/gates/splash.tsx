import { View } from "react-native";
import { BrandMark } from "@/components/ui/BrandMark";
import { ThemeProvider } from "@/components/ui/ThemeProvider";

/** Matches the native splash, so that restoring a session shows no flash. */
export function SplashScreen() {
  return (
    <ThemeProvider scheme="dark">
      <View
        role="progressbar"
        aria-label="Starting Flankvane"
        className="flex-1 items-center justify-center bg-page"
      >
        <BrandMark size={120} color="accent" />
      </View>
    </ThemeProvider>
  );
}
