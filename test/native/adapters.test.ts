import { configure } from "@react-native-community/netinfo";
import Mapbox, { offlineManager } from "@rnmapbox/maps";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import { zipSync } from "fflate";
import { Platform } from "react-native";
import BackgroundService from "react-native-background-actions";
import { readMapFile } from "@/domain/mapFiles/readMapFile";
import { installTextDecoder } from "@/services/files/installTextDecoder";
import { createPhoneKeepAlive } from "@/services/keepAlive/PhoneKeepAlive";
import { expoLocation } from "@/services/location/ExpoLocation";
import { setUpMapbox } from "@/services/map/mapboxSetup";
import { createMapboxTilePacks } from "@/services/map/MapboxTilePacks";
import { createNetInfoNetwork } from "@/services/network/NetInfoNetwork";
import { createExpoNotifier } from "@/services/notifications/ExpoNotifier";
import { createExpoAlarmSound } from "@/services/sound/ExpoAlarmSound";
import { phoneStorage } from "@/services/storage/PhoneStorage";
import { buildPointShapefile } from "../support/buildShapefile";

jest.mock("expo-location", () => ({
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getCurrentPositionAsync: jest.fn(),
  Accuracy: { High: 4 },
}));

const isAndroid = Platform.OS === "android";

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

describe("sound", () => {
  const listPlaying = () =>
    createAudioPlayer.mock.results
      .map(({ value }) => value)
      .filter(({ paused }) => !paused);

  test("plays with the ringer switched to silent", () => {
    createExpoAlarmSound();
    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ playsInSilentMode: true }),
    );
  });

  test("a new loop replaces the previous one", () => {
    const sound = createExpoAlarmSound();
    sound.setLoop("critical");
    sound.setLoop("emergency");
    expect(listPlaying()).toMatchObject([{ loop: true }]);
  });

  test("a loop that the system paused resumes", () => {
    const sound = createExpoAlarmSound();
    sound.setLoop("critical");
    listPlaying()[0].pause();
    sound.setLoop("critical");
    expect(listPlaying()).toHaveLength(1);
  });
});

describe("notifications", () => {
  test("an alarm is posted with its own sound and channel", async () => {
    await createExpoNotifier().post({
      id: "alert",
      title: "Critical",
      body: "Ridge",
      sound: "critical",
    });
    expect(
      Notifications.scheduleNotificationAsync.mock.lastCall[0],
    ).toMatchObject({
      identifier: "alert",
      content: {
        sound: "alarm_critical.wav",
        interruptionLevel: "timeSensitive",
      },
      trigger: isAndroid ? { channelId: "critical-v1" } : null,
    });
  });

  test("the tap that launched the app is reported", () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({
      notification: { request: { identifier: "alert" } },
    });
    const listener = jest.fn();
    createExpoNotifier().subscribeToTaps(listener);
    expect(listener).toHaveBeenCalledWith("alert");
  });
});

describe("offline packs", () => {
  const request = {
    id: "ridge",
    bounds: [-121, 39, -120, 40],
    minZoom: 6,
    maxZoom: 14,
  };
  const complete = {
    completedResourceCount: 4,
    requiredResourceCount: 4,
    completedResourceSize: 9000,
  };

  function startDownload(sendEvents, findPack = () => undefined) {
    jest
      .spyOn(offlineManager, "getPack")
      .mockResolvedValueOnce(undefined)
      .mockImplementation(async () => findPack());
    jest
      .spyOn(offlineManager, "createPack")
      .mockImplementation(async (_options, ...listeners) =>
        sendEvents(...listeners),
      );
    return createMapboxTilePacks(Promise.resolve()).download(
      request,
      jest.fn(),
      new AbortController().signal,
    );
  }

  test("bounds go to Mapbox north-east first", async () => {
    await startDownload((onProgress) => onProgress({}, complete));
    expect(offlineManager.createPack.mock.lastCall[0].bounds).toEqual([
      [-120, 40],
      [-121, 39],
    ]);
  });

  test("an error wins over a later completion", async () => {
    await expect(
      startDownload((onProgress, onError) => [
        onError({}, { message: "style failed" }),
        onProgress({}, complete),
      ]),
    ).rejects.toThrow(/download stopped/);
  });

  test("a download that sends no events is finished by polling", async () => {
    jest.useFakeTimers();
    const download = startDownload(
      () => {},
      () => ({ status: async () => complete }),
    );
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await download).toBe(9000);
  });
});

test("Mapbox's telemetry is switched off", async () => {
  await setUpMapbox("pk.test");
  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test("NetInfo pings no outside address", () => {
  createNetInfoNetwork();
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test("background streaming starts a connected-device service on Android only", async () => {
  await createPhoneKeepAlive().setBackgroundStreaming(true);
  expect(
    BackgroundService.start.mock.calls.flatMap(
      ([, options]) => options.foregroundServiceType,
    ),
  ).toEqual(isAndroid ? ["connectedDevice"] : []);
});

test.each([
  [33, false],
  [34, isAndroid],
])(
  "on system version %i, exact alarms need a setting: %s",
  (version, expected) => {
    jest.isolateModules(() => {
      jest
        .spyOn(jest.requireActual("react-native").Platform, "Version", "get")
        .mockReturnValue(version);
      const { expoDevice } = jest.requireActual("@/services/device/ExpoDevice");
      expect(expoDevice.openExactAlarmSettings !== undefined).toBe(expected);
    });
  },
);

test("a denied location is not read", async () => {
  expect([
    await expoLocation.getCurrentFix(),
    Location.getCurrentPositionAsync.mock.calls,
  ]).toEqual([undefined, []]);
});

describe("a cold GPS", () => {
  beforeEach(() => {
    jest.useFakeTimers();
    Location.getForegroundPermissionsAsync.mockResolvedValueOnce({
      granted: true,
    });
    Location.getCurrentPositionAsync.mockRejectedValue(new Error("No fix"));
  });

  test("is asked again after a failed request", async () => {
    const fix = expoLocation.getCurrentFix();
    await jest.advanceTimersByTimeAsync(45_000);
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 39, longitude: -120, accuracy: 8 },
    });
    await jest.advanceTimersByTimeAsync(1000);
    expect(await fix).toEqual({ lat: 39, lon: -120, accuracyM: 8 });
  });

  test("is not asked again after an abort", async () => {
    const controller = new AbortController();
    expoLocation.getCurrentFix(controller.signal).catch(() => {});
    await jest.advanceTimersByTimeAsync(500);
    controller.abort();
    await jest.advanceTimersByTimeAsync(45_000);
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
  });

  test("times out after three minutes", async () => {
    const onError = jest.fn();
    expoLocation.getCurrentFix().catch(onError);
    await jest.advanceTimersByTimeAsync(181_000);
    expect(onError).toHaveBeenCalledWith(new Error("No fix"));
  });
});

test("storage returns rows in the order asked for", async () => {
  await phoneStorage.setMany([
    ["first", "1"],
    ["second", "2"],
  ]);
  expect(await phoneStorage.getMany(["second", "missing", "first"])).toEqual([
    "2",
    undefined,
    "1",
  ]);
});

test("a shapefile's Windows-1252 text is read under Expo's runtime", () => {
  installTextDecoder();
  expect(
    readMapFile({
      name: "site.zip",
      bytes: zipSync(buildPointShapefile("site", [-120, 39], "Cañada")),
    }).shapes,
  ).toMatchObject([{ note: "Cañada" }]);
});
