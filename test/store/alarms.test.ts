import { formatAlertBody } from "@/domain/alerts/alertText";
import { listMemberResponses } from "@/domain/alerts/attention";
import { DEFAULT_THRESHOLDS } from "@/domain/alerts/thresholds";
import { createEmitter } from "@/domain/emitter";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/domain/time";
import {
  selectActiveRows,
  selectPastRows,
  selectRowReceipts,
} from "@/store/alerts/alertSelectors";
import {
  acknowledgeAlerts,
  callOffWarning,
  sendWarning,
} from "@/store/alerts/alertThunks";
import { FALLBACK_NOTIFICATION } from "@/store/alerts/startAlarmOutput";
import { preferencesChanged } from "@/store/device/preferencesSlice";
import { selectActiveMembers } from "@/store/org/orgSelectors";
import { queueSensorCommand } from "@/store/sensors/sensorThunks";
import { signOut } from "@/store/session/sessionThunks";
import { createLookout } from "../support/Simulation";

const CALM = { windSpeedMs: 3 };
const WARNING = { windSpeedMs: 7 };
const CRITICAL = { windSpeedMs: 10 };
const EMERGENCY = { windSpeedMs: 15 };

afterEach(() => jest.restoreAllMocks());

describe("on one phone", () => {
  test("a warning plays once a minute", async () => {
    const { phone, streamValues } = await createLookout();
    await streamValues(WARNING, 150 * SECOND_MS);
    expect(phone.output.sounds).toEqual(["warning", "warning", "warning"]);
  });

  test("a critical loops, vibrates and notifies", async () => {
    const { phone, streamValues } = await createLookout();
    await streamValues({ ...CRITICAL, windDirDeg: 270 });
    expect(phone.output).toMatchObject({
      loop: "critical",
      lastHaptic: "critical",
    });
    expect(
      phone.output.notifications.get(phone.listBannerRows()[0].id).title,
    ).toBe("Critical: Wind 22 mph from W");
  });

  test.each([
    [2, 1],
    [65, 3],
  ])(
    "after %i s of an alarm, the fallback notification has been scheduled %i times",
    async (seconds, expected) => {
      const { phone, streamValues } = await createLookout();
      await phone.setLink("down");
      await streamValues(CRITICAL, seconds * SECOND_MS);
      expect(
        phone.output.notifications.get(FALLBACK_NOTIFICATION.id).postCount,
      ).toBe(expected);
    },
  );

  test("acknowledging offline silences it, also after a restart", async () => {
    const { phone, streamValues } = await createLookout();
    await phone.setLink("down");
    await streamValues(CRITICAL);
    await phone.acknowledgeAll();
    await phone.restart();
    await streamValues(CRITICAL);
    await phone.setLink("up");
    expect(phone.output.sounds).toEqual([]);
  });

  test("an unacknowledged alarm rings again after a restart", async () => {
    const { phone, streamValues } = await createLookout();
    await phone.setLink("down");
    await streamValues(CRITICAL);
    await phone.restart();
    expect(phone.output.loop).toBe("critical");
  });

  test("a receipt for the warning does not silence the rise to critical", async () => {
    const { phone, streamValues } = await createLookout();
    await streamValues(WARNING);
    const shownRows = phone.listBannerRows();
    await streamValues(CRITICAL);
    await phone.dispatch(acknowledgeAlerts(shownRows));
    expect(phone.output.loop).toBe("critical");
  });

  test.each([
    [
      "critical after 20 min at warning",
      CRITICAL,
      WARNING,
      20 * MINUTE_MS,
      "critical",
    ],
    ["emergency after a short lull", EMERGENCY, CALM, MINUTE_MS, "emergency"],
  ])(
    "an acknowledged alert rings again for %s",
    async (_name, peak, lull, lullMs, expected) => {
      const { phone, streamValues } = await createLookout();
      await streamValues(peak);
      await phone.acknowledgeAll();
      await streamValues(lull, lullMs);
      await streamValues(peak);
      expect(phone.output.loop).toBe(expected);
    },
  );

  test("an acknowledged critical that reopens gives one short tone", async () => {
    const { phone, streamValues } = await createLookout();
    await streamValues(CRITICAL);
    await phone.acknowledgeAll();
    await streamValues(CALM);
    await streamValues(CRITICAL, 2 * MINUTE_MS);
    expect(phone.output.sounds).toEqual(["critical", "tone"]);
  });

  test("an unacknowledged wind shift is still on screen 30 min later, as missed", async () => {
    const { simulation, phone, streamValues } = await createLookout();
    await streamValues({ windSpeedMs: 5, windDirDeg: 225 }, 10 * MINUTE_MS);
    await streamValues({ windSpeedMs: 5, windDirDeg: 45 }, 33 * MINUTE_MS);
    const [row] = phone.listBannerRows();
    expect([
      row.attention,
      phone.output.loop,
      formatAlertBody(row, "metric", simulation.now),
    ]).toEqual([
      "missed",
      undefined,
      expect.stringContaining("Was SW, now NE"),
    ]);
  });

  test("600 samples at once raise one alert", async () => {
    const { simulation, sensor, phone } = await createLookout();
    for (let index = 0; index < 600; index++) sensor.emitReading(CRITICAL);
    await simulation.flushPromises();
    expect([selectActiveRows(phone.state).length, phone.output.sounds]).toEqual(
      [1, ["critical"]],
    );
  });

  test.each([
    [CRITICAL, []],
    [EMERGENCY, ["emergency"]],
  ])("with sound off, %j plays %j", async (values, expected) => {
    const { phone, streamValues } = await createLookout();
    phone.dispatch(preferencesChanged({ isAlertSoundOn: false }));
    await streamValues(values);
    expect(phone.output.sounds).toEqual(expected);
  });

  test("a failing storage stops neither the alarm nor its acknowledgement", async () => {
    jest.spyOn(console, "error").mockImplementation();
    const { phone, streamValues } = await createLookout();
    phone.app.storage.isFailing = true;
    await streamValues(CRITICAL);
    await expect(phone.acknowledgeAll()).rejects.toThrow(/could not save/);
    expect(phone.output).toMatchObject({
      sounds: ["critical"],
      loop: undefined,
    });
  });

  test("alarms still fire after the clock is set back an hour", async () => {
    const { phone, streamValues } = await createLookout();
    await phone.setLink("down");
    phone.clockSkewMs = HOUR_MS;
    await streamValues(EMERGENCY);
    await phone.acknowledgeAll();
    await streamValues(CALM);
    phone.clockSkewMs = 0;
    await streamValues(EMERGENCY, 3 * SECOND_MS);
    expect(phone.output.loop).toBe("emergency");
  });
});

describe("across the crew", () => {
  test("a Bluetooth sensor sounds each phone's alarm once", async () => {
    const { simulation, phone, streamValues } = await createLookout();
    const teammate = await simulation.addPhone("ben");
    await streamValues(WARNING, 45 * SECOND_MS);
    expect([phone.output.sounds, teammate.output.sounds]).toEqual([
      ["warning"],
      ["warning"],
    ]);
  });

  test("every emergency rings, also once the timeline has been trimmed", async () => {
    const { phone, streamValues } = await createLookout();
    for (let gustIndex = 0; gustIndex < 25; gustIndex++) {
      await streamValues({ windSpeedMs: 18 });
      expect(phone.output.loop).toBe("emergency");
      await phone.acknowledgeAll();
      await streamValues(CALM);
      if (gustIndex === 20) await phone.setLink("down");
    }
  });

  test("an emergency rings offline after lesser gusts have trimmed the earlier ones", async () => {
    const { phone, streamValues } = await createLookout();
    async function raiseAndClear(values, gustCount) {
      for (let index = 0; index < gustCount; index++) {
        await streamValues(values);
        await phone.acknowledgeAll();
        await streamValues(CALM, 10 * SECOND_MS);
      }
    }
    await raiseAndClear({ windSpeedMs: 15 }, 2);
    await phone.setLink("down");
    await raiseAndClear(WARNING, 15);
    await streamValues({ windSpeedMs: 20 });
    expect(phone.output.loop).toBe("emergency");
  });

  test("a threshold switched off and on while offline hides no later emergency", async () => {
    const { simulation, phone, sensorId, streamValues } = await createLookout();
    const teammate = await simulation.addPhone("ben");
    await streamValues(WARNING);
    await phone.setLink("down");
    for (const enabled of [false, true])
      await phone.dispatch(
        queueSensorCommand({
          type: "setThresholds",
          sensorId,
          metrics: { windSpeed: { ...DEFAULT_THRESHOLDS.windSpeed, enabled } },
        }),
      );
    await streamValues({ windSpeedMs: 15 });
    await streamValues(CALM);
    await phone.setLink("up");
    expect(teammate.output.loop).toBe("emergency");
  });

  test("signing out stops a ringing alarm", async () => {
    const { phone, streamValues } = await createLookout();
    await streamValues({ windSpeedMs: 15 });
    await phone.dispatch(signOut("keep"));
    expect([phone.output.loop, phone.output.notifications.size]).toEqual([
      undefined,
      0,
    ]);
  });

  test("an alert is only on this phone until the server has it", async () => {
    const { phone, streamValues } = await createLookout();
    await phone.setLink("down");
    await streamValues(CRITICAL);
    expect(phone.listBannerRows()).toMatchObject([{ isOnlyOnThisPhone: true }]);
    await phone.setLink("up");
    expect(phone.listBannerRows()).toMatchObject([
      { isOnlyOnThisPhone: false },
    ]);
  });

  test("an escalation that the server lacks is only on this phone", async () => {
    const { phone, streamValues } = await createLookout();
    await streamValues(WARNING);
    await phone.setLink("down");
    await streamValues(EMERGENCY);
    expect(phone.listBannerRows()).toMatchObject([{ isOnlyOnThisPhone: true }]);
  });

  test("one member's acknowledgement leaves the others ringing, and names them", async () => {
    const { simulation, phone, streamValues } = await createLookout();
    const teammate = await simulation.addPhone("ben");
    await (await simulation.addPhone("cho")).setLink("down");
    await streamValues(CRITICAL);
    await phone.acknowledgeAll();

    const [row] = teammate.listBannerRows();
    const responses = listMemberResponses(
      row,
      selectActiveMembers(teammate.state),
      selectRowReceipts(teammate.state, row),
    );
    expect(teammate.output.loop).toBe("critical");
    expect(
      responses
        .filter(({ acknowledgedAt }) => !acknowledgedAt)
        .map(({ member }) => member.id),
    ).toEqual(["ben", "cho"]);
  });

  test("an alert that cleared 6 h ago arrives as missed, without a siren", async () => {
    const { simulation, streamValues } = await createLookout();
    const teammate = await simulation.addPhone("ben");
    await teammate.setLink("down");
    await streamValues(EMERGENCY);
    await streamValues(CALM);
    await simulation.advanceTime(6 * HOUR_MS, undefined, HOUR_MS);
    await teammate.setLink("up");
    expect([
      teammate.listBannerRows().map(({ attention }) => attention),
      teammate.output.sounds,
    ]).toEqual([["missed"], []]);
  });

  test("a push and the listener's copy are one alarm", async () => {
    const messages = createEmitter();
    const push = {
      register: () => () => {},
      onMessage: messages.subscribe,
      onTap: createEmitter().subscribe,
    };
    const { simulation, streamValues } = await createLookout();
    const teammate = await simulation.addPhone("ben", [], { push });
    await teammate.setLink("down");
    await streamValues(WARNING);
    messages.emit({
      collection: "alerts",
      record: simulation.server.listRecords("alerts")[0],
    });
    expect(teammate.output.sounds).toEqual(["warning"]);
    await teammate.setLink("up");
    expect(teammate.output.sounds).toEqual(["warning"]);
  });
});

describe("crew warnings", () => {
  async function sendCriticalWarning() {
    const { simulation, phone } = await createLookout();
    const teammate = await simulation.addPhone("ben");
    await phone.dispatch(
      sendWarning({
        text: "Outflow expected",
        level: "critical",
        durationMs: HOUR_MS,
      }),
    );
    await simulation.flushPromises();
    return { simulation, phone, teammate };
  }

  test("a warning rings for the crew and not for its author", async () => {
    const { phone, teammate } = await sendCriticalWarning();
    expect([phone.output.loop, teammate.output.loop]).toEqual([
      undefined,
      "critical",
    ]);
  });

  test("calling it off stops it ringing", async () => {
    const { simulation, phone, teammate } = await sendCriticalWarning();
    await phone.dispatch(
      callOffWarning(selectActiveRows(phone.state)[0].warning),
    );
    await simulation.flushPromises();
    expect(teammate.output.loop).toBeUndefined();
  });

  test("it expires without a signal", async () => {
    const { simulation, phone } = await sendCriticalWarning();
    await phone.setLink("down");
    await simulation.advanceTime(61 * MINUTE_MS, undefined, MINUTE_MS);
    expect(selectPastRows(phone.state)[0].events.at(-1).reason).toBe("expired");
  });
});
