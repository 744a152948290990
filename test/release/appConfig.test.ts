import { runExpo } from "./runExpo";

const { ios, android } = JSON.parse(
  runExpo("config", "--type", "introspect", "--json"),
)._internal.modResults;
const { manifest } = android.manifest;

test("Android asks for no background location and no recording", () => {
  const permissions = [
    ...manifest["uses-permission"],
    ...manifest["uses-permission-sdk-23"],
  ].filter(({ $ }) => $["tools:node"] !== "remove");
  expect(
    permissions
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort(),
  ).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "BLUETOOTH",
    "BLUETOOTH_ADMIN",
    "BLUETOOTH_CONNECT",
    "BLUETOOTH_SCAN",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_CONNECTED_DEVICE",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
    "WAKE_LOCK",
  ]);
});

test("Android's only service is for a connected device", () => {
  expect(
    manifest.application[0].service.map(
      ({ $ }) => $["android:foregroundServiceType"],
    ),
  ).toEqual(["connectedDevice"]);
});

test("Android's storage limit is 64 MB", () => {
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "64",
  });
});

test("iOS runs in the background for Bluetooth only", () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(["bluetooth-central"]);
});

test("iOS asks for location only while in use", () => {
  expect(
    Object.keys(ios.infoPlist).filter((key) => key.startsWith("NSLocation")),
  ).toEqual(["NSLocationWhenInUseUsageDescription"]);
});
