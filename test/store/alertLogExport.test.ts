import Papa from "papaparse";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/domain/time";
import { callOffWarning, sendWarning } from "@/store/alerts/alertThunks";
import { buildAlertLogExport } from "@/store/exports/exportThunks";
import { selectWarningsById } from "@/store/sync/syncSelectors";
import { INCIDENT_CENTER } from "../support/records";
import { createLookout, Simulation } from "../support/Simulation";

const START_TS = new Simulation().now;
const RANGE = { from: START_TS, to: START_TS + DAY_MS };
const WARNING = { text: "Pull back", level: "critical", durationMs: HOUR_MS };

async function createWarnedCrew(changes = {}) {
  const simulation = new Simulation();
  const phone = await simulation.addPhone("ana");
  const warningId = await phone.dispatch(
    sendWarning({ ...WARNING, ...changes }),
  );
  await simulation.flushPromises();
  return { simulation, phone, warningId };
}

async function exportRows(phone, range = RANGE) {
  const { text } = await phone.dispatch(buildAlertLogExport(range));
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

test("a crew warning's row says who sent what, when and where", async () => {
  const { phone } = await createWarnedCrew({ position: INCIDENT_CENTER });
  expect(await exportRows(phone)).toMatchObject([
    {
      startedAt: "2027-08-15T20:00:00.000Z",
      clearedAt: "",
      sensor: "",
      metric: "crew",
      highestLevel: "critical",
      peak: "",
      sentBy: "ana",
      message: "Pull back",
      lat: "39.2",
      lon: "-120.6",
    },
  ]);
});

test("warnings and sensor alerts are in one time order", async () => {
  const { phone, streamValues } = await createLookout();
  await phone.dispatch(sendWarning({ ...WARNING, text: "Before" }));
  await streamValues({ windSpeedMs: 10 }, MINUTE_MS);
  await phone.dispatch(sendWarning({ ...WARNING, text: "After" }));
  expect(await exportRows(phone)).toMatchObject([
    { message: "Before" },
    { sensor: "Ridge", metric: "windSpeed", peak: "10", message: "" },
    { message: "After" },
  ]);
});

test("acknowledgements are listed earliest first", async () => {
  const { simulation, phone } = await createWarnedCrew();
  for (const userId of ["cy", "ben"]) {
    const teammate = await simulation.addPhone(userId);
    await simulation.advanceTime(MINUTE_MS);
    await teammate.acknowledgeAll();
  }
  expect(await exportRows(phone)).toMatchObject([
    {
      firstAcknowledgedBy: "cy",
      acknowledgements:
        "2027-08-15T20:01:00.000Z cy; 2027-08-15T20:02:00.000Z ben",
    },
  ]);
});

test("a warning that was called off ends at that time", async () => {
  const { simulation, phone, warningId } = await createWarnedCrew();
  await simulation.advanceTime(MINUTE_MS);
  await phone.dispatch(
    callOffWarning(selectWarningsById(phone.state)[warningId]),
  );
  expect(await exportRows(phone)).toMatchObject([
    { clearedAt: "2027-08-15T20:01:00.000Z", closeReason: "calledOff" },
  ]);
});

test("a warning and a receipt too old for the replica come from the server", async () => {
  const { simulation } = await createWarnedCrew();
  await (await simulation.addPhone("ben")).acknowledgeAll();
  simulation.now += 20 * DAY_MS;
  const phone = await simulation.addPhone("cy");
  expect(selectWarningsById(phone.state)).toEqual({});
  expect(await exportRows(phone)).toMatchObject([
    { closeReason: "expired", firstAcknowledgedBy: "ben" },
  ]);
});

test("a warning outside the range is left out", async () => {
  const { phone } = await createWarnedCrew();
  await expect(
    exportRows(phone, { from: START_TS - DAY_MS, to: START_TS - 1 }),
  ).rejects.toThrow(/no alerts/);
});

test.each(["=1+1", "+2 engines", "-5 RH", "@all"])(
  "the message %j stays text",
  async (text) => {
    const { phone } = await createWarnedCrew({ text });
    expect(await exportRows(phone)).toMatchObject([{ message: `'${text}` }]);
  },
);
