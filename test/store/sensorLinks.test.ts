import { DEFAULT_THRESHOLDS } from "@/domain/alerts/thresholds";
import { computeDistanceM, toLatLon } from "@/domain/geo/position";
import { decodeReadings } from "@/domain/readings/history";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/domain/time";
import { selectActiveRows } from "@/store/alerts/alertSelectors";
import { selectMapSources } from "@/store/map/mapSources";
import { releaseSensor } from "@/store/radio/pairingThunks";
import { selectBacklogCount } from "@/store/radio/radioSlice";
import {
  selectSensorSnapshot,
  selectThresholds,
} from "@/store/sensors/sensorSelectors";
import { editSensor, queueSensorCommand } from "@/store/sensors/sensorThunks";
import { selectPendingCount } from "@/store/sync/syncSelectors";
import {
  ScriptedCalypso,
  ScriptedRuuviTag,
  ScriptedWs90,
} from "../radio/retailSensors";
import { ScriptedSensor } from "../radio/ScriptedSensor";
import { INCIDENT_CENTER } from "../support/records";
import { createLookout, Simulation } from "../support/Simulation";

const MILD = { windSpeedMs: 3, windDirDeg: 270, tempC: 25, rhPct: 40 };
const listOpenMetrics = (phone) =>
  selectActiveRows(phone.state)
    .filter(({ clearedAt }) => !clearedAt)
    .map(({ metric }) => metric)
    .sort();

async function pairPeripheral(peripheral) {
  const simulation = new Simulation();
  const phone = await simulation.addPhone("ana", [peripheral]);
  peripheral.emitReading(MILD);
  return { simulation, phone, sensorId: await phone.pairSensor(peripheral) };
}

describe("profiles", () => {
  test.each([
    ["a standard sensor", new ScriptedSensor("WX-1"), MILD],
    [
      "a sensor that must be polled",
      new ScriptedSensor("WX-2", {
        access: { canRead: true, canNotify: false },
      }),
      MILD,
    ],
    [
      "a Calypso",
      new ScriptedCalypso(),
      { windSpeedMs: 3, windDirDeg: 270, batteryPct: 90 },
    ],
    ["a RuuviTag", new ScriptedRuuviTag(), { tempC: 25, rhPct: 40 }],
    ["a WS90", new ScriptedWs90(), { ...MILD, gustMs: 3 }],
  ])("%s streams its values", async (_name, peripheral, values) => {
    const { simulation, phone, sensorId } = await pairPeripheral(peripheral);
    await simulation.advanceTime(3 * SECOND_MS, () =>
      peripheral.emitReading(MILD),
    );
    expect(selectSensorSnapshot(phone.state, sensorId)).toEqual(
      expect.objectContaining({ status: "live", values }),
    );
  });

  test("a Calypso is slowed to 1 Hz", async () => {
    const calypso = new ScriptedCalypso();
    await pairPeripheral(calypso);
    expect(calypso.rateHz).toBe(1);
  });

  test("a repeated advertisement is not a second reading", async () => {
    const station = new ScriptedWs90();
    const { simulation, phone } = await pairPeripheral(station);
    station.emitReading({ ...MILD, tempC: 50 });
    await simulation.advanceTime(5 * SECOND_MS, () => station.advertise());
    expect(phone.output.sounds).toEqual([]);
  });

  test("a broadcasting sensor gives one notice, and no alarm, when the screen locks", async () => {
    const station = new ScriptedWs90();
    const { simulation, phone, sensorId } = await pairPeripheral(station);
    station.emitReading(MILD);
    phone.setLocked(true);
    await simulation.advanceTime(5 * MINUTE_MS);
    const { notifications, sounds } = phone.output;
    expect(notifications.get(`paused-${sensorId}`).postCount).toBe(1);

    phone.setLocked(false);
    expect([notifications.has(`paused-${sensorId}`), sounds]).toEqual([
      false,
      [],
    ]);
  });
});

describe("status", () => {
  test("live ends within 30 s, with a sound, when samples stop on an open link", async () => {
    const { simulation, phone, sensorId, streamValues } = await createLookout();
    await phone.setLink("down");
    await streamValues(MILD);
    await simulation.advanceTime(30 * SECOND_MS);
    expect([
      selectSensorSnapshot(phone.state, sensorId).status,
      phone.output.sounds,
    ]).toEqual(["stale", ["warning"]]);
  });

  test("silence leaves a critical alert open", async () => {
    const { simulation, phone, streamValues } = await createLookout();
    await streamValues({ windSpeedMs: 10 });
    await simulation.advanceTime(MINUTE_MS);
    expect(listOpenMetrics(phone)).toEqual(["silence", "windSpeed"]);
  });

  test("a field that stops becomes unknown while the others stay live", async () => {
    const { phone, sensorId, streamValues } = await createLookout();
    await streamValues({ windSpeedMs: 3, tempC: 25 });
    await streamValues({ tempC: 25 }, 31 * SECOND_MS);
    expect(selectSensorSnapshot(phone.state, sensorId)).toEqual(
      expect.objectContaining({
        status: "live",
        values: { tempC: 25 },
        stoppedFields: ["windSpeedMs"],
      }),
    );
  });

  test.each([
    [5, "cloud", 1],
    [6, "stale", 0],
    [31, "offline", 0],
  ])(
    "a cloud reading %d min old is %s, with %d halos",
    async (minutes, status, haloCount) => {
      const simulation = new Simulation();
      const phone = await simulation.addPhone();
      simulation.addWifiSensor("barn");
      simulation.postWifiReading("barn", MILD);
      await simulation.advanceTime(minutes * MINUTE_MS, undefined, MINUTE_MS);
      expect([
        selectSensorSnapshot(phone.state, "barn").status,
        selectMapSources(phone.state).halos.features.length,
      ]).toEqual([status, haloCount]);
    },
  );

  test("a phone that wakes shows nothing old as live", async () => {
    const { simulation, phone, sensorId, streamValues } = await createLookout();
    await streamValues(MILD);
    phone.setLocked(true);
    await simulation.advanceTime(HOUR_MS, undefined, HOUR_MS);
    phone.setLocked(false);
    expect(selectSensorSnapshot(phone.state, sensorId).status).toBe("offline");
  });

  test.each(["disconnect", "packUp", "remove"])(
    "%s raises no silence alert",
    async (action) => {
      const { simulation, phone, sensorId, streamValues } =
        await createLookout();
      await streamValues(MILD);
      await phone.dispatch(releaseSensor(sensorId, action));
      await simulation.advanceTime(MINUTE_MS);
      expect(phone.output.sounds).toEqual([]);
    },
  );
});

describe("reconnecting", () => {
  test("five walks out of range leave it live, with no leaked subscription", async () => {
    const { sensor, phone, sensorId, streamValues } = await createLookout();
    const subscriptionCount = sensor.countSubscriptions();
    for (let walkCount = 0; walkCount < 5; walkCount++) {
      sensor.setInRange(false);
      await streamValues(MILD, 15 * SECOND_MS);
      sensor.setInRange(true);
      await streamValues(MILD);
    }
    expect([
      selectSensorSnapshot(phone.state, sensorId).status,
      sensor.countSubscriptions(),
      listOpenMetrics(phone),
    ]).toEqual(["live", subscriptionCount, []]);
  });

  test("switching Bluetooth off raises silence, and switching it on resumes", async () => {
    const { phone, streamValues } = await createLookout();
    await streamValues(MILD);
    phone.app.hardware.radio.setState("off");
    await streamValues(MILD, 10 * SECOND_MS);
    expect(listOpenMetrics(phone)).toEqual(["silence"]);
    phone.app.hardware.radio.setState("ready");
    await streamValues(MILD);
    expect(listOpenMetrics(phone)).toEqual([]);
  });

  test("several sensors reconnect after a restart", async () => {
    const sensors = [new ScriptedSensor("WX-1"), new ScriptedSensor("WX-2")];
    const simulation = new Simulation();
    const phone = await simulation.addPhone("ana", sensors);
    const sensorIds = [
      await phone.pairSensor(sensors[0]),
      await phone.pairSensor(sensors[1]),
    ];
    await phone.restart();
    sensors.forEach((sensor) => sensor.emitReading(MILD));
    expect(
      sensorIds.map((id) => selectSensorSnapshot(phone.state, id).status),
    ).toEqual(["live", "live"]);
  });
});

describe("relaying", () => {
  const CUSTOM_WIND = {
    warning: 8,
    critical: 12,
    emergency: 16,
    enabled: true,
  };

  async function addSecondPhone() {
    const lookout = await createLookout();
    await lookout.phone.dispatch(
      queueSensorCommand({
        type: "setThresholds",
        sensorId: lookout.sensorId,
        metrics: { windSpeed: CUSTOM_WIND },
      }),
    );
    const secondPhone = await lookout.simulation.addPhone("ben", [
      lookout.sensor,
    ]);
    await secondPhone.pairSensor(lookout.sensor);
    return { ...lookout, secondPhone };
  }

  test("pairing a second phone keeps the thresholds", async () => {
    const { secondPhone, sensorId } = await addSecondPhone();
    expect(selectThresholds(secondPhone.state, sensorId)).toEqual({
      ...DEFAULT_THRESHOLDS,
      windSpeed: CUSTOM_WIND,
    });
  });

  test("one spike heard by two phones raises no alert", async () => {
    const { simulation, secondPhone, streamValues } = await addSecondPhone();
    secondPhone.clockSkewMs = 300;
    for (let relayCount = 0; relayCount < 3; relayCount++) {
      await streamValues(MILD, 29 * SECOND_MS);
      await streamValues({ windSpeedMs: 20 }, SECOND_MS);
    }
    expect(simulation.server.listRecords("alerts")).toEqual([]);
  });

  test("an offline backlog is thinned, survives a restart, and fills the history", async () => {
    const { simulation, phone, sensorId, streamValues } = await createLookout();
    await phone.setLink("down");
    await streamValues(MILD, HOUR_MS);
    await phone.restart();
    expect(selectBacklogCount(phone.state)).toBeLessThan(1500);
    await phone.setLink("up");
    expect(
      simulation.server
        .listRecords("readings", sensorId)
        .flatMap(decodeReadings),
    ).toHaveLength(361);
  });

  test("a sensor paired and set up with no signal alarms at once, and syncs later", async () => {
    const sensor = new ScriptedSensor("WX-1");
    const simulation = new Simulation();
    const phone = await simulation.addPhone("ana", [sensor]);
    await phone.setLink("down");
    const sensorId = await phone.pairSensor(sensor);
    await phone.dispatch(
      queueSensorCommand({
        type: "setThresholds",
        sensorId,
        metrics: { windSpeed: CUSTOM_WIND },
      }),
    );
    await simulation.advanceTime(2 * SECOND_MS, () =>
      sensor.emitReading({ windSpeedMs: 9 }),
    );
    expect([phone.output.sounds, selectPendingCount(phone.state)]).toEqual([
      ["warning"],
      2,
    ]);

    await phone.setLink("up");
    expect([
      simulation.server.listRecords("alerts"),
      selectPendingCount(phone.state),
    ]).toMatchObject([[{ level: "warning" }], 0]);
  });
});

describe("on the map", () => {
  test("wind from 270° points east", async () => {
    const { phone, streamValues } = await createLookout();
    await streamValues(MILD);
    expect(
      selectMapSources(phone.state).sensors.features[0].properties.arrowDeg,
    ).toBe(90);
  });

  test("the north offset turns the direction", async () => {
    const { phone, sensorId, streamValues } = await createLookout();
    await phone.dispatch(editSensor(sensorId, { northOffsetDeg: 100 }));
    await streamValues(MILD);
    expect(selectSensorSnapshot(phone.state, sensorId).values.windDirDeg).toBe(
      10,
    );
  });

  test("the halo has a radius of 250 m", async () => {
    const { phone, streamValues } = await createLookout();
    await streamValues(MILD);
    const [ring] = selectMapSources(phone.state).halos.features[0].geometry
      .coordinates;
    expect(
      new Set(
        ring.map((position) =>
          Math.round(computeDistanceM(toLatLon(position), INCIDENT_CENTER)),
        ),
      ),
    ).toEqual(new Set([250]));
  });

  test("a new reading rebuilds no source but the sensors'", async () => {
    const { phone, streamValues } = await createLookout();
    await phone.saveDrawing("line");
    await streamValues(MILD);
    const before = selectMapSources(phone.state);
    await streamValues({ ...MILD, windSpeedMs: 5 });
    const after = selectMapSources(phone.state);
    expect(Object.keys(after).filter((id) => after[id] !== before[id])).toEqual(
      ["sensors"],
    );
  });
});
