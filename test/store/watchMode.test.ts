import { MINUTE_MS } from "@/domain/time";
import { setWatchMode } from "@/store/device/deviceThunks";
import { releaseSensor } from "@/store/radio/pairingThunks";
import { createLookout, Simulation } from "../support/Simulation";

test("a connected sensor runs the background service, and lets the screen sleep", async () => {
  const { phone } = await createLookout();
  expect(phone.output).toMatchObject({
    isServiceRunning: true,
    isScreenAwake: false,
  });
});

test("a locked phone reposts an unacknowledged alarm as samples arrive", async () => {
  const { phone, streamValues } = await createLookout();
  phone.setLocked(true);
  await streamValues({ windSpeedMs: 10 }, MINUTE_MS);
  expect(
    phone.output.notifications.get(phone.listBannerRows()[0].id),
  ).toMatchObject({ sound: "critical", postCount: 4 });
});

test("a locked phone keeps relaying", async () => {
  const { simulation, phone, streamValues } = await createLookout();
  phone.setLocked(true);
  await streamValues({ windSpeedMs: 3 }, 10 * MINUTE_MS);
  expect(
    simulation.now - simulation.server.listRecords("sensors")[0].lastSeenAt,
  ).toBeLessThan(MINUTE_MS);
});

test("samples keep postponing the notice that monitoring has stopped", async () => {
  const { phone, streamValues } = await createLookout();
  phone.setLocked(true);
  await streamValues({ windSpeedMs: 3 }, 2 * MINUTE_MS);
  expect(phone.output.notifications.get("monitoring-stopped")).toMatchObject({
    schedule: { delayMs: 2 * MINUTE_MS },
    postCount: 5,
  });
});

test("a link that drops in a pocket alarms without waiting for a timer", async () => {
  const { simulation, sensor, phone, streamValues } = await createLookout();
  phone.setLocked(true);
  await streamValues({ windSpeedMs: 3 });
  sensor.setInRange(false);
  await simulation.flushPromises();
  expect(phone.listBannerRows()).toMatchObject([{ metric: "silence" }]);
});

test("disconnecting the last sensor ends watch mode", async () => {
  const { phone, sensorId } = await createLookout();
  await phone.dispatch(releaseSensor(sensorId, "disconnect"));
  expect([
    phone.output.isServiceRunning,
    phone.output.isScreenAwake,
    phone.output.notifications.size,
  ]).toEqual([false, false, 0]);
});

describe("without a sensor", () => {
  async function startWatching() {
    const simulation = new Simulation();
    const phone = await simulation.addPhone();
    await phone.dispatch(setWatchMode(true));
    return { simulation, phone };
  }

  test("it keeps the screen on", async () => {
    expect((await startWatching()).phone.output.isScreenAwake).toBe(true);
  });

  test.each([
    [4, []],
    [20, ["warning"]],
  ])(
    "after %d min without the server it has played %j",
    async (minutes, expected) => {
      const { simulation, phone } = await startWatching();
      await phone.setLink("down", true);
      await simulation.advanceTime(minutes * MINUTE_MS);
      expect(phone.output.sounds).toEqual(expected);
    },
  );
});
