import { NavigationContainer } from "@react-navigation/native";
import { MapView, ShapeSource } from "@rnmapbox/maps";
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from "@testing-library/react-native";
import { Profiler } from "react";
import { Provider } from "react-redux";
import { App } from "@/app/app";
import { SensorSummary } from "@/components/sensors/SensorSummary";
import { MAP_IMAGES } from "@/constants/map/mapImages";
import { MAP_LAYERS } from "@/constants/map/mapStyle";
import {
  CATEGORIES_BY_KIND,
  getSymbolName,
} from "@/domain/features/categories";
import { MapboxView } from "@/services/map/MapboxView";
import { createFakeHardware } from "../support/createFakeHardware";
import { createLookout, ORG_ID } from "../support/Simulation";

// The drawer is revealed by a UI-thread animation, which does not run under Jest.
configure({ defaultIncludeHiddenElements: true });

async function renderApp(services = { MapView: MapboxView }) {
  const lookout = await createLookout(services);
  const { simulation, phone } = lookout;
  simulation.server.putRecord("orgs", {
    id: ORG_ID,
    name: "Test Crew",
    inviteCode: "ABCD2345",
    partnerCode: "EFGH6789",
    publicLinks: {},
    createdAt: 0,
  });
  await lookout.streamValues({
    windSpeedMs: 3,
    windDirDeg: 270,
    tempC: 25,
    rhPct: 40,
  });
  render(<App services={phone.app.services} store={phone.app.store} />);
  await act(simulation.flushPromises);
  return lookout;
}

async function pressButtons(...names) {
  for (const name of names) {
    const buttons = await screen.findAllByRole("button", { name });
    await act(async () => fireEvent.press(buttons.at(-1)));
  }
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [["Draw", "Add point"], "1 point"],
  [["Add reading"], /From GPS/],
  [["Layers"], "Red Flag areas"],
  [["Sensors", /Ridge/], "Wind from W · 270°"],
  [["Sensors", /Ridge/, "Thresholds"], "Save thresholds"],
  [["Sensors", /Ridge/, "Export CSV"], "Export and share"],
  [["Sensors", /Ridge/, "More actions", "Move pin"], "Save position"],
  [["Sensors", "Pair sensor"], "Sensors nearby"],
  [["Alerts", "Alarm check"], /do not wake a closed app/],
  [["Alerts", "Warn the crew"], "Send warning"],
  [["Menu", "Log"], "Nothing logged yet"],
  [["Menu", "Offline areas", "New area"], "Zoom range"],
  [["Menu", "Map files"], "Choose a file"],
  [["Menu", "Organisation"], "ABCD-2345"],
  [["Menu", "Partners"], "EFGH-6789"],
  [["Menu", "Settings", /Privacy/], "What leaves this phone"],
  [["Menu", "Settings", "Delete account"], "Test Crew is deleted"],
  [["Sync: Synced"], "Nothing is waiting"],
])("pressing %j shows %s", async (buttonNames, expectedText) => {
  await renderApp();
  await pressButtons(...buttonNames);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("the alarm check opens the exact-alarm setting where there is one", async () => {
  const openExactAlarmSettings = jest.fn(async () => {});
  await renderApp({
    device: { ...createFakeHardware().services.device, openExactAlarmSettings },
  });
  await pressButtons("Alerts", "Alarm check", /Alarms & reminders/);
  expect(openExactAlarmSettings).toHaveBeenCalledTimes(1);
});

test("a form stays open, and says why, when the storage fails", async () => {
  jest.spyOn(console, "error").mockImplementation();
  const { phone } = await renderApp();
  await pressButtons("Add reading");
  fireEvent.changeText(screen.getByLabelText("Note"), "Torching");
  phone.app.storage.isFailing = true;
  await pressButtons("Save reading");
  expect(screen.getByText(/could not save it/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Torching")).toBeOnTheScreen();
});

test("after a screen crashes, an alarm still rings and can be acknowledged", async () => {
  jest.spyOn(console, "error").mockImplementation();
  const { phone, streamValues } = await renderApp({
    MapView() {
      throw new Error("Simulated render failure");
    },
  });
  await act(() => streamValues({ windSpeedMs: 10 }));
  expect([
    screen.queryByText("This screen stopped working") !== null,
    phone.output.loop,
  ]).toEqual([true, "critical"]);
  await pressButtons("Acknowledge");
  expect(phone.output.loop).toBeUndefined();
});

test("a new reading renders no other sensor's row", async () => {
  const { simulation, sensor, phone, sensorId } = await createLookout();
  simulation.addWifiSensor("barn");
  await simulation.flushPromises();
  const onRender = jest.fn();
  const rows = [sensorId, "barn"].map((id) => (
    <Profiler key={id} id={id} onRender={onRender}>
      <SensorSummary sensorId={id} />
    </Profiler>
  ));
  render(
    <Provider store={phone.app.store}>
      <NavigationContainer>{rows}</NavigationContainer>
    </Provider>,
  );
  await act(simulation.flushPromises);

  onRender.mockClear();
  await act(async () => sensor.emitReading({ windSpeedMs: 4 }));
  await screen.findByLabelText("Wind: 9 mph");
  expect(new Set(onRender.mock.calls.map(([id]) => id))).toEqual(
    new Set([sensorId]),
  );
});

test("Mapbox accepts every layer, and gets every layer's source", async () => {
  await renderApp();
  fireEvent(screen.UNSAFE_getByType(MapView).children[0], "layout", {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  const sourceIds = screen
    .UNSAFE_getAllByType(ShapeSource)
    .map(({ props }) => props.id);
  for (const { id, source } of MAP_LAYERS) {
    expect(
      screen.UNSAFE_getAllByProps({ id, sourceID: source }),
    ).not.toHaveLength(0);
    expect(sourceIds).toContain(source);
  }
});

test("every drawing category has a map image", () => {
  const styles = Object.entries(CATEGORIES_BY_KIND).flatMap(
    ([kind, categories]) =>
      categories.flatMap((category) =>
        [true, false].map((isPlanned) => ({ kind, category, isPlanned })),
      ),
  );
  expect(Object.keys(MAP_IMAGES)).toEqual(
    expect.arrayContaining(styles.map(getSymbolName)),
  );
});
