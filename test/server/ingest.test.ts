import { range } from "es-toolkit";
import { buildSensorSnapshot } from "@/domain/sensors/sensorStatus";
import { HOUR_MS, MINUTE_MS } from "@/domain/time";
import { server } from "../emulator/createCrew";
import { postReadings } from "../emulator/postReadings";
import { createSensorFixture } from "./sensorFixture";

let fixture;
let now;
let gust;

beforeEach(async () => {
  fixture = await createSensorFixture();
  now = Date.now();
  gust = [
    { ts: now - 20_000, windSpeedMs: 10 },
    { ts: now - 10_000, windSpeedMs: 10 },
  ];
});

const postBody = (body) => postReadings(fixture.token, body);

test("one reading is stored, without its impossible field", async () => {
  const response = await postBody({
    ts: new Date(now).toISOString(),
    tempC: 121,
    rhPct: 140,
  });
  expect(await response.json()).toEqual({
    accepted: 1,
    problems: [{ index: 0, message: expect.stringContaining("rhPct") }],
  });
  expect(await fixture.readHistory()).toEqual([
    { ts: now, tempC: 121, source: "cloud" },
  ]);
});

test("readings open, escalate and clear one alert", async () => {
  for (const [index, windSpeedMs] of [7, 7, 10, 10, 2].entries())
    await postBody({ ts: now - 10 + index, windSpeedMs });
  expect(
    (await fixture.readAlerts()).map(({ events }) =>
      events.map(({ event }) => event),
    ),
  ).toEqual([["opened", "escalated", "cleared"]]);
});

test("a request that is replayed, also at the same moment, doubles nothing", async () => {
  await Promise.all([postBody(gust), postBody(gust)]);
  await postBody(gust);
  expect([
    (await fixture.readHistory()).length,
    (await fixture.readAlerts()).flatMap(({ events }) => events).length,
  ]).toEqual([2, 1]);
});

test("readings that are 40 min old fill the history, and the sensor stays offline", async () => {
  await postBody(
    [41, 40].map((minutes) => ({ ts: now - minutes * MINUTE_MS, tempC: 20 })),
  );
  expect([
    (await fixture.readHistory()).length,
    buildSensorSnapshot(await fixture.readSensor(), now).status,
  ]).toEqual([2, "offline"]);
});

test("a batch can hold 100 hours from 29 days", async () => {
  await postBody(
    range(0, 29 * 24, 7).map((hours) => ({
      ts: now - hours * HOUR_MS,
      tempC: 20,
    })),
  );
  expect(await fixture.readHistory()).toHaveLength(100);
});

test("after a future reading is refused, later ones still count", async () => {
  await postBody({ ts: now + HOUR_MS, windSpeedMs: 1 });
  await postBody(gust);
  expect(await fixture.readAlerts()).toHaveLength(1);
});

test.each([
  ["a future time", () => ({ ts: now + HOUR_MS, tempC: 20 }), 422, /future/],
  [
    "a time in seconds",
    () => ({ ts: Math.round(now / 1000), tempC: 20 }),
    422,
    /milliseconds/,
  ],
  [
    "a time without a zone",
    () => ({ ts: "2027-01-01T10:00:00", tempC: 20 }),
    422,
    /zone/,
  ],
  [
    "no weather value",
    () => ({ ts: now, batteryPct: 50 }),
    422,
    /no weather value/,
  ],
  ["an empty batch", () => [], 400, /must be JSON/],
  [
    "too many readings",
    () => range(1001).map(() => ({ ts: now })),
    413,
    /limit is 1000/,
  ],
  [
    "too many hours",
    () => range(101).map((hour) => ({ ts: now - hour * HOUR_MS, tempC: 20 })),
    413,
    /limit is 100\./,
  ],
  [
    "too many bytes",
    () => ({ ts: now, padding: "x".repeat(300_000) }),
    413,
    /limit is 256000/,
  ],
])(
  "%s is refused with its cause",
  async (_name, buildBody, status, message) => {
    const response = await postBody(buildBody());
    expect([response.status, await response.text()]).toEqual([
      status,
      expect.stringMatching(message),
    ]);
  },
);

test("another sensor's key is refused", async () => {
  const other = await createSensorFixture();
  expect(
    (
      await postReadings(
        other.token.replace(other.sensorId, fixture.sensorId),
        gust,
      )
    ).status,
  ).toBe(401);
});

test("a replaced key is refused", async () => {
  await server.callAs(fixture.admin.id, "issueSensorKey", {
    sensorId: fixture.sensorId,
  });
  expect((await postBody(gust)).status).toBe(401);
});

test("the 31st request in a minute is told when to retry", async () => {
  for (const index of range(30)) await postBody({ ts: now - index, tempC: 20 });
  const response = await postBody(gust);
  expect([
    response.status,
    Number(response.headers.get("Retry-After")) > 0,
  ]).toEqual([429, true]);
});

test("removing a sensor deletes its history and closes its alert", async () => {
  await postBody(gust);
  await server.callAs(fixture.admin.id, "applySensorCommand", {
    orgId: fixture.org.id,
    command: { type: "remove", sensorId: fixture.sensorId },
  });
  expect([
    await fixture.readHistory(),
    (await fixture.readAlerts())[0].events.at(-1).reason,
  ]).toEqual([[], "sensorRemoved"]);
});
