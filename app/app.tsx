import { ErrorBoundary } from "react-error-boundary";
import { useColorScheme } from "react-native";
import { Provider } from "react-redux";
import { ThemeProvider } from "@/components/ui/ThemeProvider";
import { ToastHost } from "@/components/ui/ToastHost";
import { useAppSelector } from "@/hooks/useAppStore";
import { ServicesContext } from "@/hooks/useServices";
import type { Services } from "@/services/Services";
import type { AppStore } from "@/store/createAppStore";
import { selectPreferences } from "@/store/device/preferencesSlice";
import { AppShell } from "./app-shell";
import { CrashScreen } from "./gates/crash";
import { RootNavigator } from "./navigation/root-navigator";

function ThemedApp() {
  const theme = useAppSelector((state) => selectPreferences(state).theme);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  return (
    <ThemeProvider scheme={theme === "system" ? systemScheme : theme}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <RootNavigator />
      </ErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  );
}

export function App({
  services,
  store,
}: {
  services: Services;
  store: AppStore;
}) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <AppShell>
          <ThemedApp />
        </AppShell>
      </Provider>
    </ServicesContext>
  );
}
