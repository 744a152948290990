/* global jest */

// Hermes has no Buffer, and libraries choose their Node.js code path when they find one.
delete globalThis.Buffer;
// React Native defines this at start-up.
globalThis.self = globalThis;

// Absent from the mock that @rnmapbox/maps ships.
require("react-native").NativeModules.RNMBXModule.EventTypes.CameraChanged =
  "CameraChanged";

// Each native module is replaced by the mock that its library ships, or by one of its calls.
jest.mock("react-native-worklets", () =>
  require("react-native-worklets/lib/module/mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-ble-plx", () => require("./mockBlePlx"));
jest.mock("@shopify/flash-list", () => ({
  FlashList: require("react-native").FlatList,
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
  useKeepAwake: jest.fn(),
}));
jest.mock("react-native-background-actions", () => ({
  start: jest.fn(),
  stop: jest.fn(),
  isRunning: jest.fn(() => false),
}));

jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    paused: true,
    loop: false,
    seekTo: jest.fn(async () => {}),
    play() {
      this.paused = false;
    },
    pause() {
      this.paused = true;
    },
  })),
}));

jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual(
    "expo-notifications/build/NotificationChannelManager.types",
  ),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({
    granted: false,
    canAskAgain: true,
  })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
