import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { LatLon } from "@/domain/geo/position";

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: { email: string };
  ResetPassword: { email: string };
  MembershipGate: undefined;

  Map: undefined;
  Draw: undefined;
  FieldReading: undefined;
  Log: undefined;
  MapFiles: undefined;
  OfflineAreas: undefined;
  NewOfflineArea: undefined;

  Sensors: undefined;
  PairSensor: undefined;
  SensorPaired: { sensorId: string };
  SensorDetail: { sensorId: string };
  Thresholds: { sensorId: string };
  MovePin: { sensorId: string };
  WifiSetup: { sensorId: string };

  Alerts: undefined;
  AlertDetail: { alertId: string };
  AlarmCheck: undefined;
  SendWarning: { text: string; position: LatLon } | undefined;

  OrgSettings: undefined;
  Partners: undefined;
  Export: { sensorId: string } | undefined;
  Sync: undefined;
  Settings: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- React Navigation types `useNavigation` through this declaration. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
