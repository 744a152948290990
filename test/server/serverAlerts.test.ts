import { randomUUID } from "node:crypto";
import { MINUTE_MS } from "@/domain/time";
import { pushWarning } from "@/functions/alerts/pushAlerts";
import { checkSilence } from "@/functions/sensors/checkSilence";
import { server, serverContext } from "../emulator/createCrew";
import { createServerActions } from "../emulator/serverActions";
import { buildOwnedFields } from "../support/records";
import { waitUntil } from "../support/waitUntil";
import { createSensorFixture } from "./sensorFixture";

let fixture;
let now;

beforeEach(async () => {
  fixture = await createSensorFixture();
  now = Date.now();
});

const buildPair = (windSpeedMs, ts = now) => [
  { ts: ts - 1000, windSpeedMs },
  { ts, windSpeedMs },
];
const sendCommand = (type, user = fixture.admin) =>
  server.callAs(user.id, "applySensorCommand", {
    orgId: fixture.org.id,
    command: { type, sensorId: fixture.sensorId, ts: now },
  });
const listOpenMetrics = async () =>
  (await fixture.readAlerts())
    .filter(({ clearedAt }) => !clearedAt)
    .map(({ metric }) => metric);

describe("silence", () => {
  test.each([
    ["a calm Wi-Fi sensor after 29 min", { minutes: 29, speed: 2 }, []],
    [
      "a calm Wi-Fi sensor after 31 min",
      { minutes: 31, speed: 2 },
      ["silence"],
    ],
    [
      "a feed cut at critical, after 6 min",
      { minutes: 6, speed: 10 },
      ["silence", "windSpeed"],
    ],
    [
      "a relaying phone that left coverage",
      { minutes: 60, speed: 2, isRelayed: true },
      [],
    ],
    [
      "a relaying phone lost at critical",
      { minutes: 6, speed: 10, isRelayed: true },
      ["silence", "windSpeed"],
    ],
    [
      "a deliberate disconnect at critical",
      { minutes: 6, speed: 10, isRelayed: true, command: "disconnect" },
      ["windSpeed"],
    ],
    [
      "a packed-up Wi-Fi sensor",
      { minutes: 60, speed: 2, command: "packUp" },
      [],
    ],
  ])("%s", async (_name, { minutes, speed, isRelayed, command }, expected) => {
    if (command) await sendCommand(command);
    await server.storeReadings(
      fixture.sensorId,
      buildPair(speed, now - minutes * MINUTE_MS),
      isRelayed && fixture.admin.id,
    );
    await checkSilence(serverContext);
    await checkSilence(serverContext);
    expect(await listOpenMetrics()).toEqual(expected);
  });

  test("a second phone's disconnect does not undo the first's", async () => {
    await server.storeReadings(
      fixture.sensorId,
      buildPair(10, now - 6 * MINUTE_MS),
      fixture.admin.id,
    );
    await sendCommand("disconnect");
    await sendCommand("disconnect", fixture.member);
    await checkSilence(serverContext);
    expect(await listOpenMetrics()).toEqual(["windSpeed"]);
  });

  test("a former Wi-Fi sensor that a phone now carries raises none", async () => {
    await server.storeReadings(
      fixture.sensorId,
      buildPair(2, now - 60 * MINUTE_MS),
      fixture.admin.id,
    );
    await server.storeReadings(
      fixture.sensorId,
      buildPair(2, now - 600 * MINUTE_MS),
    );
    await checkSilence(serverContext);
    expect(await listOpenMetrics()).toEqual([]);
  });

  test("the next reading clears it", async () => {
    await server.storeReadings(
      fixture.sensorId,
      buildPair(2, now - 31 * MINUTE_MS),
    );
    await checkSilence(serverContext);
    await server.storeReadings(fixture.sensorId, buildPair(2));
    expect(await fixture.readAlerts()).toMatchObject([
      { metric: "silence", clearedAt: expect.any(Number) },
    ]);
  });
});

describe("push", () => {
  const raiseAlert = (send) =>
    createServerActions({ ...serverContext, push: { send } }).storeReadings(
      fixture.sensorId,
      buildPair(10),
    );

  test("goes to every active member, and to no pending one", async () => {
    await server.addMember(
      fixture.admin.id,
      randomUUID(),
      "Pending",
      "pending",
    );
    const send = jest.fn().mockResolvedValue();
    await raiseAlert(send);
    expect(
      new Set(
        send.mock.calls.map(([userId, { title }]) => `${userId} ${title}`),
      ),
    ).toEqual(
      new Set(
        [fixture.admin, fixture.member].map(
          ({ id }) => `${id} Critical: Wind 22 mph`,
        ),
      ),
    );
  });

  test("an alert that cleared hours ago is not pushed", async () => {
    const send = jest.fn();
    const ts = now - 360 * MINUTE_MS;
    await createServerActions({
      ...serverContext,
      push: { send },
    }).storeReadings(fixture.sensorId, [
      ...buildPair(10, ts),
      ...buildPair(2, ts + MINUTE_MS),
    ]);
    expect([(await fixture.readAlerts()).length, send.mock.calls]).toEqual([
      1,
      [],
    ]);
  });

  test("a crew warning goes to everyone but its author", async () => {
    const { org, admin, member } = fixture;
    const send = jest.fn();
    const warning = {
      ...buildOwnedFields(randomUUID(), org.id, member.id, now),
      text: "Leave the line",
      level: "emergency",
      durationMs: 30 * MINUTE_MS,
    };
    await server.storeRecords("warnings", [warning]);
    await pushWarning({ ...serverContext, push: { send } }, warning.id);
    expect(send.mock.calls).toMatchObject([
      [
        admin.id,
        { title: "Emergency: Leave the line", body: member.displayName },
      ],
    ]);
  });

  test("a failure loses no alert", async () => {
    await raiseAlert(() =>
      Promise.reject(new Error("Simulated vendor failure")),
    );
    expect(await listOpenMetrics()).toEqual(["windSpeed"]);
  });
});

test.each(["before", "after"])(
  "a receipt that arrives %s its alert becomes ackBy",
  async (order) => {
    const { org, member, sensorId } = fixture;
    const receipt = {
      ...buildOwnedFields(randomUUID(), org.id, member.id, now),
      sourceId: sensorId,
      metric: "windSpeed",
      level: "critical",
      alarmTs: now,
    };
    const writes = [
      () => server.storeRecords("receipts", [receipt]),
      () => server.storeReadings(sensorId, buildPair(10)),
    ];
    for (const write of order === "before" ? writes : writes.reverse())
      await write();
    expect(
      await waitUntil(async () => (await fixture.readAlerts())[0].ackBy),
    ).toBe(member.id);
  },
);
