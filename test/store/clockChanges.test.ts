import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@/domain/time";
import { sendWarning } from "@/store/alerts/alertThunks";
import { releaseSensor } from "@/store/radio/pairingThunks";
import { selectSensorSnapshot } from "@/store/sensors/sensorSelectors";
import { createLookout, Simulation } from "../support/Simulation";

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

describe("a crew warning", () => {
  const WARNING = {
    text: "Outflow expected",
    level: "critical",
    durationMs: 30 * MINUTE_MS,
  };

  async function createCrew() {
    const simulation = new Simulation();
    return {
      simulation,
      author: await simulation.addPhone("ana"),
      teammate: await simulation.addPhone("ben"),
    };
  }

  test.each([
    ["is set back before it is saved", -HOUR_MS, -HOUR_MS],
    ["is set back, and is restored before it is sent", -HOUR_MS, 0],
    ["is set forward before it is saved", HOUR_MS, HOUR_MS],
    ["is set forward, and is restored before it is sent", HOUR_MS, 0],
    ["is set back after it is saved", 0, -HOUR_MS],
    ["is set forward after it is saved", 0, HOUR_MS],
  ])(
    "rings when its author's clock %s",
    async (_name, skewAtSaveMs, skewAtSendMs) => {
      const { simulation, author, teammate } = await createCrew();
      await author.setLink("down");
      await author.restart();
      author.clockSkewMs = skewAtSaveMs;
      await author.dispatch(sendWarning(WARNING));
      await simulation.advanceTime(MINUTE_MS);
      author.clockSkewMs = skewAtSendMs;
      await author.setLink("up");
      expect(teammate.output.loop).toBe("critical");
    },
  );

  test("arrives as missed when it expired in the outbox", async () => {
    const { simulation, author, teammate } = await createCrew();
    await author.setLink("down");
    author.clockSkewMs = -HOUR_MS;
    await author.dispatch(sendWarning(WARNING));
    await simulation.advanceTime(31 * MINUTE_MS, undefined, MINUTE_MS);
    await author.setLink("up");
    expect(teammate.listBannerRows()).toMatchObject([{ attention: "missed" }]);
  });

  test.each([HOUR_MS, 30 * DAY_MS])(
    "rings on a locked phone whose clock was set forward %i ms",
    async (skewMs) => {
      const { simulation, author, teammate } = await createCrew();
      await teammate.setLink("down");
      teammate.clockSkewMs = skewMs;
      teammate.setLocked(true);
      await author.dispatch(sendWarning(WARNING));
      await simulation.flushPromises();
      // The server's time arrives after the listeners have reopened.
      const { api } = teammate.app.services;
      const { call } = api;
      api.call = (...args) =>
        simulation.flushPromises().then(() => call(...args));
      await teammate.setLink("up");
      await simulation.flushPromises();
      expect(teammate.output.loop).toBe("critical");
    },
  );
});

describe("an acknowledged alarm stays silent", () => {
  const CRITICAL = { windSpeedMs: 10 };

  async function acknowledgeOffline(clockSkewMs) {
    const lookout = await createLookout();
    const { phone, streamValues } = lookout;
    await phone.setLink("down");
    phone.clockSkewMs = clockSkewMs;
    await streamValues(CRITICAL);
    await phone.acknowledgeAll();
    return lookout;
  }

  test("when the clock is set back", async () => {
    const { phone, streamValues } = await acknowledgeOffline(0);
    phone.clockSkewMs = -HOUR_MS;
    await streamValues(CRITICAL, MINUTE_MS);
    expect(phone.output.sounds).toEqual(["critical"]);
  });

  test("when the clock is set back while the app is closed", async () => {
    const { phone, streamValues } = await acknowledgeOffline(0);
    phone.clockSkewMs = -HOUR_MS;
    await phone.restart();
    await streamValues(CRITICAL, MINUTE_MS);
    expect(phone.output.sounds).toEqual([]);
  });

  test.each([-HOUR_MS, HOUR_MS, MINUTE_MS])(
    "when the server corrects a skew of %i ms",
    async (clockSkewMs) => {
      const { phone, streamValues } = await acknowledgeOffline(clockSkewMs);
      await phone.setLink("up");
      await streamValues(CRITICAL, MINUTE_MS);
      expect([phone.output.sounds, phone.listBannerRows()]).toEqual([
        ["critical"],
        [],
      ]);
    },
  );
});

describe("a receipt covers no later emergency", () => {
  const CALM = { windSpeedMs: 3 };
  const EMERGENCY = { windSpeedMs: 18 };

  test.each([
    ["running", false],
    ["closed", true],
  ])(
    "when the clock is set back while the app is %s",
    async (_name, isRestarted) => {
      const { phone, streamValues } = await createLookout();
      await streamValues(EMERGENCY);
      await phone.acknowledgeAll();
      await phone.setLink("down");
      phone.clockSkewMs = -HOUR_MS;
      if (isRestarted) await phone.restart();
      await streamValues(CALM, 10 * MINUTE_MS);
      await streamValues(EMERGENCY);
      expect(phone.output.loop).toBe("emergency");
    },
  );

  test("when the clock is set back a minute while the app is closed", async () => {
    const { phone, streamValues } = await createLookout();
    await phone.setLink("down");
    await streamValues(EMERGENCY);
    await phone.acknowledgeAll();
    phone.clockSkewMs = -MINUTE_MS;
    await phone.restart();
    await streamValues(CALM, 10 * SECOND_MS);
    await streamValues(EMERGENCY);
    expect(phone.output.loop).toBe("emergency");
  });

  test.each([MINUTE_MS, HOUR_MS])(
    "when the server corrects a skew of %i ms",
    async (clockSkewMs) => {
      const { phone, streamValues } = await createLookout();
      await phone.setLink("down");
      phone.clockSkewMs = clockSkewMs;
      await streamValues(EMERGENCY);
      await phone.acknowledgeAll();
      await streamValues(CALM, 10 * SECOND_MS);
      await streamValues(EMERGENCY);
      await phone.setLink("up");
      await streamValues(CALM);
      expect(phone.output.loop).toBe("emergency");
    },
  );
});
