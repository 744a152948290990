import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";
import { SheetProvider } from "@/components/ui/SheetProvider";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectAppStage } from "@/store/session/sessionSelectors";
import { AlarmCheckScreen } from "../alerts/alarm-check";
import { AlertDetailScreen } from "../alerts/alert-detail";
import { AlertFeedScreen } from "../alerts/alert-feed";
import { SendWarningScreen } from "../alerts/send-warning";
import { ResetPasswordScreen } from "../auth/reset-password";
import { SignInScreen } from "../auth/sign-in";
import { SignUpScreen } from "../auth/sign-up";
import { ExportScreen } from "../files/export";
import { MapFilesScreen } from "../files/map-files";
import { MembershipGateScreen } from "../gates/membership-gate";
import { DrawScreen } from "../map/draw";
import { FieldReadingScreen } from "../map/field-reading";
import { LogScreen } from "../map/log";
import { MapHomeScreen } from "../map/map-home";
import { NewOfflineAreaScreen } from "../map/new-offline-area";
import { OfflineAreasScreen } from "../map/offline-areas";
import { OrgSettingsScreen } from "../org/org-settings";
import { PartnersScreen } from "../org/partners";
import { MovePinScreen } from "../sensors/move-pin";
import { PairSensorScreen } from "../sensors/pair-sensor";
import { SensorDetailScreen } from "../sensors/sensor-detail";
import { SensorListScreen } from "../sensors/sensor-list";
import { SensorPairedScreen } from "../sensors/sensor-paired";
import { ThresholdsScreen } from "../sensors/thresholds";
import { WifiSetupScreen } from "../sensors/wifi-setup";
import { DeleteAccountScreen } from "../settings/delete-account";
import { PrivacyScreen } from "../settings/privacy";
import { SettingsScreen } from "../settings/settings";
import { SyncScreen } from "../settings/sync";
import type { RootStackParamList } from "./routes";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function ScreenStack() {
  const stage = useAppSelector(selectAppStage);
  const animation = useReducedMotion() ? "none" : "default";
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation }}
      screenLayout={({ children }) => <SheetProvider>{children}</SheetProvider>}
    >
      {stage === "signedOut" && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </>
      )}
      {stage === "nonMember" && (
        <Stack.Screen name="MembershipGate" component={MembershipGateScreen} />
      )}
      {stage === "member" && (
        <>
          <Stack.Screen name="Map" component={MapHomeScreen} />
          <Stack.Group screenOptions={{ gestureEnabled: false }}>
            <Stack.Screen name="Draw" component={DrawScreen} />
            <Stack.Screen name="FieldReading" component={FieldReadingScreen} />
            <Stack.Screen
              name="NewOfflineArea"
              component={NewOfflineAreaScreen}
            />
            <Stack.Screen name="PairSensor" component={PairSensorScreen} />
            <Stack.Screen name="MovePin" component={MovePinScreen} />
            <Stack.Screen name="SendWarning" component={SendWarningScreen} />
          </Stack.Group>
          <Stack.Screen name="Log" component={LogScreen} />
          <Stack.Screen name="MapFiles" component={MapFilesScreen} />
          <Stack.Screen name="OfflineAreas" component={OfflineAreasScreen} />
          <Stack.Screen name="Sensors" component={SensorListScreen} />
          <Stack.Screen name="SensorPaired" component={SensorPairedScreen} />
          <Stack.Screen name="SensorDetail" component={SensorDetailScreen} />
          <Stack.Screen name="Thresholds" component={ThresholdsScreen} />
          <Stack.Screen name="WifiSetup" component={WifiSetupScreen} />
          <Stack.Screen name="Alerts" component={AlertFeedScreen} />
          <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
          <Stack.Screen name="AlarmCheck" component={AlarmCheckScreen} />
          <Stack.Screen name="OrgSettings" component={OrgSettingsScreen} />
          <Stack.Screen name="Partners" component={PartnersScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
        </>
      )}
      {stage !== "signedOut" && (
        <>
          <Stack.Screen name="Sync" component={SyncScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
