import { uniq } from "es-toolkit";
import fc from "fast-check";
import { applyAlertEvents, trimEvents } from "@/domain/alerts/alert";
import { isRaisingEvent } from "@/domain/alerts/alertEvent";
import {
  buildAlertRow,
  groupOverlappingAlerts,
} from "@/domain/alerts/alertRow";
import { buildReceiptContent, personalizeRow } from "@/domain/alerts/attention";
import {
  evaluateReadings,
  INITIAL_EVALUATOR_STATE,
} from "@/domain/alerts/evaluator";
import { PUSHED_EVENT_COUNT } from "@/domain/alerts/mergeEvents";
import { DEFAULT_THRESHOLDS } from "@/domain/alerts/thresholds";
import { SECOND_MS } from "@/domain/time";

const START_TS = Date.UTC(2027, 7, 15, 20);
const SENSOR = { id: "ridge", orgId: "crew", name: "Ridge" };
const CONFIG = {
  calmFloorMs: 2.2,
  thresholds: { windSpeed: DEFAULT_THRESHOLDS.windSpeed },
};
const [CALM, WARNING, CRITICAL, EMERGENCY] = [3, 7, 10, 15];

/** The phone's or the server's evaluator, with the alerts that it has stored and trimmed. */
function createEvaluator(isLocal) {
  let state = INITIAL_EVALUATOR_STATE;
  const alerts = {};
  return {
    listAlerts: () => Object.values(alerts),
    /** Returns the raises that `readings` cause. */
    addReadings(readings) {
      const evaluation = evaluateReadings(state, readings, CONFIG);
      state = evaluation.state;
      for (const alert of applyAlertEvents(alerts, SENSOR, evaluation.events))
        alerts[alert.id] = { ...alert, isLocal };
      return evaluation.events.filter(isRaisingEvent);
    },
  };
}

const buildRows = (alerts, receipts) =>
  groupOverlappingAlerts(alerts).map((group) =>
    personalizeRow(buildAlertRow(...group), "current", "ana", receipts),
  );

describe("when the two sides evaluate different samples", () => {
  function buildAlerts(speedsBySecond, isLocal) {
    const evaluator = createEvaluator(isLocal);
    evaluator.addReadings(
      Object.entries(speedsBySecond).map(([second, windSpeedMs]) => ({
        ts: START_TS + Number(second) * SECOND_MS,
        windSpeedMs,
      })),
    );
    return evaluator.listAlerts();
  }

  test.each([
    [
      "the server's later copy is dropped",
      { 0: WARNING, 1: WARNING },
      { 0: WARNING, 60: WARNING },
      [1],
    ],
    [
      "the phone's later copy is dropped",
      { 59: WARNING, 60: WARNING },
      { 0: WARNING, 1: WARNING },
      [1],
    ],
    [
      "the phone's copy of the next second is dropped",
      { 1: WARNING, 2: WARNING },
      { 0: WARNING, 1: WARNING },
      [1],
    ],
    [
      "a raise over 5 min later is kept",
      { 0: WARNING, 1: WARNING },
      { 0: WARNING, 302: WARNING },
      [1, 302],
    ],
    [
      "a higher level is kept",
      { 0: WARNING, 1: WARNING },
      { 0: CRITICAL, 60: CRITICAL },
      [1, 60],
    ],
    [
      "a second emergency is kept",
      { 20: EMERGENCY, 21: EMERGENCY, 22: CALM, 40: EMERGENCY, 41: EMERGENCY },
      { 0: EMERGENCY, 1: EMERGENCY },
      [1, 41],
    ],
    [
      "an emergency after an event that both sides recorded is kept",
      { 30: WARNING, 31: WARNING, 32: CALM, 60: EMERGENCY, 61: EMERGENCY },
      {
        0: EMERGENCY,
        1: EMERGENCY,
        2: CALM,
        30: WARNING,
        31: WARNING,
        32: CALM,
      },
      [1, 31, 61],
    ],
  ])("%s", (_name, localSpeeds, serverSpeeds, expectedSeconds) => {
    const raises = buildRows([
      ...buildAlerts(localSpeeds, true),
      ...buildAlerts(serverSpeeds),
    ]).flatMap(({ events }) => events.filter(isRaisingEvent));
    expect(raises.map(({ ts }) => (ts - START_TS) / SECOND_MS)).toEqual(
      expectedSeconds,
    );
  });
});

describe("properties", () => {
  const HANDOVER_GAP_MS = 15 * SECOND_MS;

  const createWeightedArbitrary = (...choices) =>
    fc.oneof(
      ...choices.map(([value, weight]) => ({
        arbitrary: fc.constant(value),
        weight,
      })),
    );

  const stepArbitrary = fc.record({
    speedMs: createWeightedArbitrary(
      [WARNING, 4],
      [CRITICAL, 1],
      [EMERGENCY, 2],
    ),
    isCleared: createWeightedArbitrary([true, 3], [false, 1]),
    intervalSeconds: createWeightedArbitrary(
      [1, 60],
      [4, 20],
      [40, 2],
      [500, 1],
    ),
    delivery: createWeightedArbitrary(
      ["none", 4],
      ["listener", 2],
      ["push", 1],
    ),
    /** How many of the newest readings the server still lacks at that delivery. */
    lagCount: fc.oneof(fc.constant(0), fc.nat(150)),
    isAcknowledged: fc.boolean(),
  });
  const createStepsArbitrary = (maxLength) =>
    fc.array(stepArbitrary, { maxLength, size: "max" });

  const createScenarioArbitrary = (maxSkewMs) =>
    fc.record({
      /** Not 0 when another phone relays the samples, stamped by its own clock. */
      skewMs: fc.constantFrom(0, 20, -20, 2000, -2000, maxSkewMs, -maxSkewMs),
      onlineSteps: createStepsArbitrary(30),
      offlineSteps: createStepsArbitrary(30),
      /** The phone no longer hears the sensor, and the server still does. */
      handedOverSteps: createStepsArbitrary(20),
    });

  /** Returns the phone's rows after each change, with the raises that it has received and not acknowledged. */
  function runScenario({ skewMs, onlineSteps, offlineSteps, handedOverSteps }) {
    const phone = createEvaluator(true);
    const server = createEvaluator();
    const backlog = [];
    const receipts = [];
    const snapshots = [];
    let serverAlerts = [];
    let unacknowledged = [];
    let readingCount = 0;
    let ts = START_TS;

    function takeSnapshot(newRaises = []) {
      unacknowledged = [...unacknowledged, ...newRaises];
      const rows = buildRows(
        [...phone.listAlerts(), ...serverAlerts],
        receipts,
      );
      snapshots.push({ rows, unacknowledged });
    }

    function emitReading(speedMs, isHeard) {
      // Each value is unique, so that it identifies a raise on both sides.
      const windSpeedMs = speedMs + ++readingCount / 1000;
      backlog.push({ ts: ts + skewMs, windSpeedMs, isHeard });
      takeSnapshot(isHeard ? phone.addReadings([{ ts, windSpeedMs }]) : []);
    }

    function deliverAlerts({ delivery, lagCount }) {
      const readings = backlog.splice(0, backlog.length - lagCount);
      server.addReadings(readings.filter(({ isHeard }) => isHeard));
      const newRaises = server.addReadings(
        readings.filter(({ isHeard }) => !isHeard),
      );
      serverAlerts = server
        .listAlerts()
        .map((alert) =>
          delivery === "push"
            ? { ...alert, events: trimEvents(alert.events, PUSHED_EVENT_COUNT) }
            : alert,
        );
      takeSnapshot(newRaises);
    }

    function acknowledgeRows() {
      const bannerRows = snapshots
        .at(-1)
        .rows.filter(({ attention }) => attention !== "none");
      receipts.push(...bannerRows.map(buildReceiptContent));
      unacknowledged = [];
      takeSnapshot();
    }

    function runStep({ speedMs, isCleared, isHeard = true, ...step }) {
      for (const value of [speedMs, speedMs, isCleared ? CALM : speedMs]) {
        ts += step.intervalSeconds * SECOND_MS;
        emitReading(value, isHeard);
      }
      if (step.delivery !== "none") deliverAlerts(step);
      if (step.isAcknowledged) acknowledgeRows();
    }

    for (const step of onlineSteps) runStep(step);
    for (const step of offlineSteps) runStep({ ...step, delivery: "none" });
    ts += HANDOVER_GAP_MS;
    for (const step of handedOverSteps) runStep({ ...step, isHeard: false });
    return snapshots;
  }

  const checkProperty = (holds, maxSkewMs = 4500) =>
    fc.assert(
      fc.property(createScenarioArbitrary(maxSkewMs), (scenario) => {
        expect(
          runScenario(scenario).find((snapshot) => !holds(snapshot)),
        ).toBeUndefined();
      }),
      { numRuns: 60 },
    );
  const hasAlarm = (raises) => raises.some(({ sound }) => sound === "alarm");
  const isRinging = (rows) =>
    rows.some(({ attention }) => attention === "ringing");

  test("an alarm rings until it is acknowledged", () =>
    checkProperty(
      ({ rows, unacknowledged }) =>
        isRinging(rows) || !hasAlarm(unacknowledged),
    ));

  test("an acknowledged alarm never rings again", () =>
    checkProperty(
      ({ rows, unacknowledged }) =>
        !isRinging(rows) || hasAlarm(unacknowledged),
    ));

  test("the banner announces the newest unacknowledged raise", () =>
    checkProperty(
      ({ rows, unacknowledged }) =>
        unacknowledged.length === 0 ||
        rows.some(
          ({ attention, lastRaise }) =>
            attention !== "none" &&
            lastRaise.value === unacknowledged.at(-1).value,
        ),
    ));

  // Under a skew of more than the 3 s between gusts, a trimmed gust can be listed with the next one's value.
  test("no raise is listed twice", () =>
    checkProperty(({ rows }) => {
      const values = rows
        .flatMap(({ events }) => events.filter(isRaisingEvent))
        .map(({ value }) => value);
      return uniq(values).length === values.length;
    }, 2500));
});
