import { chunk, range } from "es-toolkit";
import fc from "fast-check";
import { applyAlertEvents } from "@/domain/alerts/alert";
import { closeDisabledAlerts } from "@/domain/alerts/closeAlerts";
import {
  evaluateReadings,
  evaluatorStateSchema,
  INITIAL_EVALUATOR_STATE,
} from "@/domain/alerts/evaluator";
import { DEFAULT_THRESHOLDS } from "@/domain/alerts/thresholds";
import { MINUTE_MS, SECOND_MS } from "@/domain/time";

const START_TS = Date.UTC(2027, 7, 15, 20);
const CONFIG = {
  calmFloorMs: 2.2,
  thresholds: {
    ...DEFAULT_THRESHOLDS,
    windSpeed: { warning: 8, critical: 12, emergency: 16, enabled: true },
  },
};

const repeatValue = (count, value) => range(count).flatMap(() => value);
const stampReadings = (values, intervalMs = MINUTE_MS) =>
  values.map((value, index) => ({
    ts: START_TS + index * intervalMs,
    ...value,
  }));
const evaluateValues = (values, intervalMs = MINUTE_MS) =>
  evaluateReadings(
    INITIAL_EVALUATOR_STATE,
    stampReadings(values, intervalMs),
    CONFIG,
  );
const evaluateSpeeds = (speeds, intervalMs = MINUTE_MS) =>
  evaluateValues(
    speeds.map((windSpeedMs) => ({ windSpeedMs })),
    intervalMs,
  );
const summarizeEvents = ({ events }) =>
  events.map(({ event, level, sound }) => `${event} ${level} ${sound}`);
const listAlarmMetrics = ({ events }) =>
  [
    ...new Set(
      events
        .filter(({ sound }) => sound === "alarm")
        .map(({ metric }) => metric),
    ),
  ].sort();
const createWind = (windSpeedMs, windDirDeg) => ({ windSpeedMs, windDirDeg });

describe("levels", () => {
  test.each([
    ["one reading raises nothing", [5, 20, 5], []],
    ["a value on the limit crosses it", [8, 8], ["opened warning alarm"]],
    [
      "two readings confirm the lower of their levels",
      [17, 9],
      ["opened warning alarm"],
    ],
    ["levels can be skipped", [17, 17], ["opened emergency alarm"]],
    [
      "a higher level escalates",
      [9, 9, 13, 13],
      ["opened warning alarm", "escalated critical alarm"],
    ],
    [
      "a value inside the margin does not clear",
      [9, 9, 7.61],
      ["opened warning alarm"],
    ],
    [
      "a value on the margin clears",
      [9, 9, 7.6],
      ["opened warning alarm", "cleared warning none"],
    ],
    [
      "a repeated critical is a tone",
      [13, 13, 5, 13, 13],
      [
        "opened critical alarm",
        "cleared critical none",
        "reopened critical tone",
      ],
    ],
    [
      "a repeated emergency is a full alarm",
      [17, 17, 5, 17, 17],
      [
        "opened emergency alarm",
        "cleared emergency none",
        "reopened emergency alarm",
      ],
    ],
    [
      "a level not held for 15 min alarms again",
      [13, 13, ...repeatValue(20, 9), 13, 13],
      ["opened critical alarm", "renewed critical alarm"],
    ],
    [
      "a level held within its margin does not alarm again",
      [13, 13, ...repeatValue(20, 11.5), 13, 13],
      ["opened critical alarm"],
    ],
    [
      "an alert clear for over 15 min opens anew",
      [9, 9, ...repeatValue(16, 5), 9, 9],
      ["opened warning alarm", "cleared warning none", "opened warning alarm"],
    ],
  ])("%s", (_name, speeds, expected) => {
    expect(summarizeEvents(evaluateSpeeds(speeds))).toEqual(expected);
  });

  test("readings more than 30 min apart confirm nothing", () => {
    expect(evaluateSpeeds([9, 9], 31 * MINUTE_MS).events).toEqual([]);
  });

  test("humidity alarms as it falls", () => {
    const evaluation = evaluateValues(
      [25, 24, 14, 14, 26, 27].map((rhPct) => ({ rhPct })),
    );
    expect(summarizeEvents(evaluation)).toEqual([
      "opened warning alarm",
      "escalated critical alarm",
      "cleared critical none",
    ]);
  });

  test("a reading without wind clears nothing", () => {
    expect(
      summarizeEvents(
        evaluateValues([{ windSpeedMs: 9 }, { windSpeedMs: 9 }, { tempC: 20 }]),
      ),
    ).toEqual(["opened warning alarm"]);
  });

  test("an hour of 9, 9, 7 m/s sounds one full alarm", () => {
    expect(
      evaluateSpeeds(repeatValue(120, [9, 9, 7]), 10 * SECOND_MS).events.filter(
        ({ sound }) => sound === "alarm",
      ),
    ).toHaveLength(1);
  });

  test("reopenings make one alert with a count and a peak", () => {
    const { events } = evaluateSpeeds(
      repeatValue(120, [9, 11, 7]),
      10 * SECOND_MS,
    );
    expect(
      applyAlertEvents(
        {},
        { id: "ridge", orgId: "crew", name: "Ridge" },
        events,
      ),
    ).toMatchObject([{ count: 120, peak: 11 }]);
  });

  test("disabling a threshold closes its alert with that reason", () => {
    const thresholds = {
      ...CONFIG.thresholds,
      windSpeed: { ...CONFIG.thresholds.windSpeed, enabled: false },
    };
    expect(
      closeDisabledAlerts(evaluateSpeeds([9, 9]).state, thresholds, START_TS)
        .events,
    ).toMatchObject([{ event: "closed", reason: "thresholdDisabled" }]);
  });
});

describe("wind shift", () => {
  test.each([
    [
      "SSW 12 mph turning NNE 25 mph",
      [
        ...repeatValue(15, createWind(5.4, 202)),
        ...repeatValue(6, createWind(11.2, 22)),
      ],
      ["windShift", "windSpeed"],
    ],
    [
      "a reversal after 20 calm minutes",
      [
        ...repeatValue(10, createWind(5, 225)),
        ...repeatValue(20, createWind(0, 0)),
        ...repeatValue(3, createWind(18, 45)),
      ],
      ["windShift", "windSpeed"],
    ],
    [
      "a reversal under the calm floor",
      [
        ...repeatValue(15, createWind(1.5, 225)),
        ...repeatValue(10, createWind(1.5, 45)),
      ],
      [],
    ],
    [
      "355°, 5° and 15°",
      repeatValue(
        10,
        [355, 5, 15].map((degrees) => createWind(6, degrees)),
      ),
      [],
    ],
  ])("%s alarms as expected", (_name, values, expected) => {
    expect(listAlarmMetrics(evaluateValues(values))).toEqual(expected);
  });

  test("355°, 5° and 15° average to 5°", () => {
    expect(
      evaluateValues(
        [355, 5, 15].map((degrees) => createWind(6, degrees)),
      ).state.windShift.steadyMeans.at(-1)[1],
    ).toBe(5);
  });

  test("a front is caught with readings 5 min apart", () => {
    expect(
      listAlarmMetrics(
        evaluateValues(
          [220, 220, 220, 319, 350].map((degrees) => createWind(7, degrees)),
          5 * MINUTE_MS,
        ),
      ),
    ).toEqual(["windShift"]);
  });

  test("speed and direction can arrive in separate readings", () => {
    const values = [
      ...repeatValue(30, [{ windSpeedMs: 6 }, { windDirDeg: 225 }]),
      ...repeatValue(20, [{ windSpeedMs: 6 }, { windDirDeg: 45 }]),
    ];
    expect(evaluateValues(values, 10 * SECOND_MS).events[0]).toMatchObject({
      metric: "windShift",
      previousFromDeg: 225,
      fromDeg: 45,
    });
  });

  test("moving the pin restarts detection", () => {
    const [before, after] = chunk(
      stampReadings([
        ...repeatValue(15, createWind(6, 225)),
        ...repeatValue(15, createWind(6, 45)),
      ]),
      15,
    );
    const { state } = evaluateReadings(INITIAL_EVALUATOR_STATE, before, CONFIG);
    expect(
      evaluateReadings(state, after, { ...CONFIG, siteChangedAt: after[0].ts })
        .events,
    ).toEqual([]);
  });

  test("the state stays under 8 kB after 70 minutes at 8 Hz", () => {
    const values = range(70 * 60 * 8).map((index) => ({
      ...createWind(60 + (index % 37) / 3, 190 + (index % 71)),
      tempC: 50.55,
      rhPct: 4.44,
      pm25: 3344.4,
      pm10: 3344.4,
    }));
    expect(
      JSON.stringify(evaluateValues(values, 125).state).length,
    ).toBeLessThan(8000);
  });
});

describe("properties", () => {
  const seriesArbitrary = fc
    .array(
      fc.record(
        {
          windSpeedMs: fc.integer({ min: 0, max: 20 }),
          windDirDeg: fc.integer({ min: 0, max: 359 }),
          rhPct: fc.integer({ min: 5, max: 35 }),
        },
        { requiredKeys: [] },
      ),
      { minLength: 20, maxLength: 150, size: "max" },
    )
    .map((values) => stampReadings(values, 45 * SECOND_MS));

  function expectSameEvents(
    readings,
    batches,
    restoreState = (state) => state,
  ) {
    let state = INITIAL_EVALUATOR_STATE;
    const events = batches.flatMap((batch) => {
      const evaluation = evaluateReadings(restoreState(state), batch, CONFIG);
      state = evaluation.state;
      return evaluation.events;
    });
    expect(events).toEqual(
      evaluateReadings(INITIAL_EVALUATOR_STATE, readings, CONFIG).events,
    );
  }

  test.each([
    [
      "batching",
      (readings, size) => expectSameEvents(readings, chunk(readings, size)),
    ],
    [
      "replaying",
      (readings, size) =>
        expectSameEvents(
          readings,
          chunk(readings, size).flatMap((batch) => [batch, batch]),
        ),
    ],
    [
      "restarting from stored state",
      (readings, size) =>
        expectSameEvents(readings, chunk(readings, size), (state) =>
          evaluatorStateSchema.parse(JSON.parse(JSON.stringify(state))),
        ),
    ],
  ])("%s changes no event", (_name, check) => {
    fc.assert(
      fc.property(seriesArbitrary, fc.integer({ min: 1, max: 12 }), check),
    );
  });
});
