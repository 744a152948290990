jest.mock("@/global.css", () => ({}));

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: "key",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "demo-entry",
  EXPO_PUBLIC_FIREBASE_APP_ID: "app",
  EXPO_PUBLIC_MAPBOX_TOKEN: "pk.test",
};

/** Loads index.ts afresh, with the real adapters over mocked native modules. */
function renderEntry(settings) {
  jest.resetModules();
  Object.assign(process.env, settings);
  const registerComponent = jest
    .spyOn(jest.requireActual("react-native").AppRegistry, "registerComponent")
    .mockImplementation();
  jest.requireActual("@/index");
  const [, getRootComponent] = registerComponent.mock.lastCall;
  return jest
    .requireActual("@testing-library/react-native/pure")
    .render(jest.requireActual("react").createElement(getRootComponent()));
}

test("with its settings, the app opens on sign-in", async () => {
  const view = renderEntry(SETTINGS);
  expect(
    await view.findByText(
      "Your crew's map, weather and alarms.",
      {},
      { timeout: 30_000 },
    ),
  ).toBeTruthy();
});

test("a missing setting is named", async () => {
  const view = renderEntry({ ...SETTINGS, EXPO_PUBLIC_MAPBOX_TOKEN: "" });
  expect(
    await view.findByText("EXPO_PUBLIC_MAPBOX_TOKEN", {}, { timeout: 30_000 }),
  ).toBeTruthy();
});
