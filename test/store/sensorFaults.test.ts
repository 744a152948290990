import { MINUTE_MS, SECOND_MS } from "@/domain/time";
import { releaseSensor } from "@/store/radio/pairingThunks";
import { selectSensorSnapshot } from "@/store/sensors/sensorSelectors";
import { editSensor } from "@/store/sensors/sensorThunks";
import { ScriptedSensor } from "../radio/ScriptedSensor";
import { createLookout, ORG_ID, Simulation } from "../support/Simulation";

const CALM = { windSpeedMs: 3 };
/** Encodes as 0xFFFF. */
const UNKNOWN = { windSpeedMs: 655.35 };

describe("unknown values", () => {
  test("a sensor that sends nothing else raises silence", async () => {
    const { phone, streamValues } = await createLookout();
    await streamValues(CALM, MINUTE_MS);
    await streamValues(UNKNOWN, MINUTE_MS);
    expect(phone.listBannerRows()).toMatchObject([{ metric: "silence" }]);
  });

  test("they close no alert", async () => {
    const { phone, sensorId, streamValues } = await createLookout();
    await streamValues(CALM);
    await phone.setLink("down");
    await streamValues({ windSpeedMs: 10 });
    await streamValues(UNKNOWN);
    await phone.dispatch(editSensor(sensorId, { name: "Renamed" }));
    expect(phone.listBannerRows()).toMatchObject([
      { metric: "windSpeed", clearedAt: undefined },
    ]);
  });
});

describe("a sensor that can also be read", () => {
  async function pairReadableSensor() {
    const simulation = new Simulation();
    const sensor = new ScriptedSensor("WX-1", {
      access: { canRead: true, canNotify: true },
    });
    const phone = await simulation.addPhone("ana", [sensor]);
    return {
      simulation,
      sensor,
      phone,
      sensorId: await phone.pairSensor(sensor),
    };
  }

  test("a value that is notified once and then holds raises its alert", async () => {
    const { simulation, sensor, phone } = await pairReadableSensor();
    sensor.emitReading({ rhPct: 8 });
    await simulation.advanceTime(30 * SECOND_MS);
    expect(phone.listBannerRows()).toMatchObject([{ metric: "rh" }]);
  });

  test("one spike between notifications 15 s apart raises nothing", async () => {
    const { simulation, sensor, phone } = await pairReadableSensor();
    for (const windSpeedMs of [3, 3, 15, 3]) {
      sensor.emitReading({ windSpeedMs });
      await simulation.advanceTime(15 * SECOND_MS);
    }
    expect(phone.listBannerRows()).toEqual([]);
  });

  test("firmware that notified on a timer is stale 30 s after it hangs, with a sound", async () => {
    const { simulation, sensor, phone, sensorId } = await pairReadableSensor();
    await phone.setLink("down");
    await simulation.advanceTime(10 * SECOND_MS, () =>
      sensor.emitReading(CALM),
    );
    await simulation.advanceTime(30 * SECOND_MS);
    expect([
      selectSensorSnapshot(phone.state, sensorId).status,
      phone.output.sounds,
    ]).toEqual(["stale", ["warning"]]);
  });

  test("firmware that notifies only changes stays live in steady weather", async () => {
    const { simulation, sensor, phone, sensorId } = await pairReadableSensor();
    for (const windSpeedMs of [3, 2, 2, 1, 2, 1, 0]) {
      sensor.emitReading({ windSpeedMs });
      await simulation.advanceTime(SECOND_MS);
    }
    await simulation.advanceTime(2 * MINUTE_MS);
    expect([
      selectSensorSnapshot(phone.state, sensorId).status,
      phone.output.sounds,
    ]).toEqual(["live", []]);
  });

  test("a steady value stays current beside one that is notified on a timer", async () => {
    const { simulation, sensor, phone, sensorId } = await pairReadableSensor();
    sensor.emitReading({ tempC: 20 });
    await simulation.advanceTime(5 * MINUTE_MS, () => sensor.emitReading(CALM));
    expect(selectSensorSnapshot(phone.state, sensorId).values).toEqual({
      ...CALM,
      tempC: 20,
    });
  });

  test("hung firmware raises one silence alert, and is never live again", async () => {
    const { simulation, sensor, phone, sensorId } = await pairReadableSensor();
    sensor.emitReading(CALM);
    await simulation.advanceTime(20 * MINUTE_MS);
    expect(phone.listBannerRows()).toMatchObject([
      { metric: "silence", clearedAt: undefined },
    ]);
    expect(selectSensorSnapshot(phone.state, sensorId).status).toBe("stale");
  });
});

test("a sensor that does not return after a restart raises silence", async () => {
  const { simulation, phone, streamValues } = await createLookout();
  await streamValues(CALM, MINUTE_MS);
  await phone.restart();
  await simulation.advanceTime(MINUTE_MS);
  expect(phone.listBannerRows()).toMatchObject([{ metric: "silence" }]);
});

test("packing up during an acknowledged alert rings nobody again", async () => {
  const { simulation, phone, sensorId, streamValues } = await createLookout();
  await streamValues({ rhPct: 14 });
  await phone.acknowledgeAll();
  await streamValues({ rhPct: 14 }, 10 * MINUTE_MS + 10 * SECOND_MS);
  await phone.dispatch(releaseSensor(sensorId, "packUp"));
  await simulation.advanceTime(5 * SECOND_MS);
  expect([
    phone.listBannerRows(),
    simulation.server.listRecords("alerts").length,
  ]).toEqual([[], 1]);
});

test("a new north offset is not a wind shift", async () => {
  const { phone, sensorId, streamValues } = await createLookout();
  const wind = { windSpeedMs: 4, windDirDeg: 90 };
  await streamValues(wind, 130 * SECOND_MS);
  await phone.dispatch(editSensor(sensorId, { northOffsetDeg: 150 }));
  await streamValues(wind, 10 * MINUTE_MS);
  expect(phone.listBannerRows()).toEqual([]);
});

test.each([
  [
    "the lookout",
    ({ simulation }) => simulation.setMembership("ana", { status: "removed" }),
  ],
  [
    "their sensor",
    ({ simulation, sensorId }) =>
      simulation.server.applyCommand("ben", ORG_ID, {
        type: "remove",
        sensorId,
      }),
  ],
])("an admin's removal of %s is heard in a pocket", async (_name, remove) => {
  const lookout = await createLookout();
  await lookout.streamValues(CALM);
  lookout.phone.setLocked(true);
  remove(lookout);
  await lookout.streamValues(CALM);
  expect(lookout.phone.output.sounds).toEqual(["warning"]);
});
