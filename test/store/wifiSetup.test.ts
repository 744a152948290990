import { MINUTE_MS } from "@/domain/time";
import { selectSensorLink } from "@/store/radio/radioSlice";
import { scanWifiNetworks, setUpWifi } from "@/store/radio/wifiThunks";
import { ScriptedSensor } from "../radio/ScriptedSensor";
import { addScriptedWifi } from "../radio/ScriptedWifi";
import { createLookout, Simulation } from "../support/Simulation";

const CAMP = { ssid: "Cañón fire camp", rssi: -50, password: "contraseña" };

beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ["queueMicrotask", "nextTick"] }),
);
afterEach(() => jest.useRealTimers());

async function pairWifiSensor(options = {}) {
  const sensor = new ScriptedSensor("WX-1");
  const postReading = jest.fn().mockResolvedValue(200);
  const firmware = addScriptedWifi(sensor, {
    networks: [{ ssid: "Open", rssi: -80, password: "" }, CAMP],
    postReading,
    ...options,
  });
  const phone = await new Simulation().addPhone("ana", [sensor]);
  const sensorId = await phone.pairSensor(sensor);
  const steps = [];

  /** Resolves with the error's message, or undefined on success. */
  async function runSetup(credentials) {
    const outcome = phone
      .dispatch(setUpWifi(sensorId, credentials, (step) => steps.push(step)))
      .catch((error) => error.message);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    return outcome;
  }
  return { phone, sensorId, postReading, firmware, steps, runSetup };
}

test("the sensor's scan lists networks that outgrow one notification", async () => {
  const { phone, sensorId } = await pairWifiSensor();
  expect(await phone.dispatch(scanWifiNetworks(sensorId))).toEqual([
    { ssid: CAMP.ssid, rssi: -50, isOpen: false },
    { ssid: "Open", rssi: -80, isOpen: true },
  ]);
});

test("firmware that cannot scan lists nothing", async () => {
  const { phone, sensorId } = await pairWifiSensor({ canScan: false });
  expect(await phone.dispatch(scanWifiNetworks(sensorId))).toEqual([]);
});

test("set-up gives the sensor its address and key", async () => {
  const { sensorId, postReading, steps, runSetup } = await pairWifiSensor();
  await runSetup(CAMP);
  expect(steps).toEqual(["sending", "joining", "reachingCloud", "connected"]);
  expect(postReading).toHaveBeenCalledWith(
    "https://ingest.example.org",
    `${sensorId}.secret`,
    expect.any(String),
  );
});

test("a wrong password fails, and a retry on the same connection succeeds", async () => {
  const { runSetup } = await pairWifiSensor();
  expect([
    await runSetup({ ...CAMP, password: "wrong" }),
    await runSetup(CAMP),
  ]).toEqual([
    "Sensor could not join the network. Check the password, and that the network is in range.",
    undefined,
  ]);
});

test.each([
  [
    "a refused key",
    { postReading: () => Promise.resolve(401) },
    /refused its key/,
  ],
  [
    "a network without internet",
    { postReading: () => Promise.reject(new Error("unreachable")) },
    /could not reach the server/,
  ],
  ["a button that is never pressed", { needsButton: true }, /Press the button/],
])("%s has its own message within 60 s", async (_name, options, message) => {
  expect(await (await pairWifiSensor(options)).runSetup(CAMP)).toMatch(message);
});

test("set-up continues once the button is pressed", async () => {
  const { firmware, steps, runSetup } = await pairWifiSensor({
    needsButton: true,
  });
  setTimeout(firmware.pressButton, 5000);
  await runSetup(CAMP);
  expect([steps[0], steps.at(-1)]).toEqual(["authorizing", "connected"]);
});

test("the password is in neither the state nor the storage", async () => {
  const { phone, runSetup } = await pairWifiSensor();
  await runSetup(CAMP);
  expect(
    JSON.stringify([phone.state, [...phone.app.storage.rows]]),
  ).not.toContain(CAMP.password);
});

test("a sensor without Wi-Fi is not offered it", async () => {
  const { phone, sensorId } = await createLookout();
  expect(selectSensorLink(phone.state, sensorId).supportsWifi).toBe(false);
});
