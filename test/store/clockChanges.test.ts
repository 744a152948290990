import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/domain/time";
import { releaseSensor } from "@/store/radio/pairingThunks";
import { selectSensorSnapshot } from "@/store/sensors/sensorSelectors";
import { createLookout } from "../support/Simulation";

test.each([15 * SECOND_MS, HOUR_MS])(
  "an alarm keeps ringing when the clock goes back %i ms",
  async (stepMs) => {
    const { phone, streamValues } = await createLookout();
    await phone.setLink("down");
    await streamValues({ windSpeedMs: 18 });
    phone.clockSkewMs = -stepMs;
    await streamValues({ windSpeedMs: 3 });
    expect(phone.output.loop).toBe("emergency");

    await phone.acknowledgeAll();
    expect(phone.output.loop).toBeUndefined();
  },
);

test("the server's alarm can be acknowledged under a slow clock", async () => {
  const { simulation, phone } = await createLookout();
  simulation.addWifiSensor("barn");
  await simulation.advanceTime(2 * SECOND_MS, () =>
    simulation.postWifiReading("barn", { windSpeedMs: 18 }),
  );
  await phone.setLink("down");
  phone.clockSkewMs = -HOUR_MS;
  await simulation.advanceTime(20 * SECOND_MS);
  await phone.acknowledgeAll();
  expect([phone.output.sounds, phone.output.loop]).toEqual([
    ["emergency"],
    undefined,
  ]);
});

test("a sensor packed up under a slow clock stays packed up", async () => {
  const { simulation, phone, sensorId, streamValues } = await createLookout();
  await phone.setLink("down");
  phone.clockSkewMs = -20 * SECOND_MS;
  await streamValues({ windSpeedMs: 3 }, MINUTE_MS);
  await phone.dispatch(releaseSensor(sensorId, "packUp"));
  await phone.setLink("up");
  await simulation.advanceTime(5 * SECOND_MS);
  expect(selectSensorSnapshot(phone.state, sensorId).status).toBe("packedUp");
});
