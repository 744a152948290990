import { PermissionsAndroid, Platform, type Permission } from "react-native";

const ANDROID_12_API_LEVEL = 31;

function listRequiredPermissions(): Permission[] {
  if (Platform.OS !== "android") return [];
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [
        "android.permission.BLUETOOTH_SCAN",
        "android.permission.BLUETOOTH_CONNECT",
      ]
    : ["android.permission.ACCESS_FINE_LOCATION"];
}

/** Android never reports a missing permission through the adapter's state. Always true on iOS. */
export async function hasAndroidPermissions(): Promise<boolean> {
  const results = await Promise.all(
    listRequiredPermissions().map((permission) =>
      PermissionsAndroid.check(permission),
    ),
  );
  return results.every(Boolean);
}

export async function requestAndroidPermissions(): Promise<void> {
  if (!(await hasAndroidPermissions()))
    await PermissionsAndroid.requestMultiple(listRequiredPermissions());
}
