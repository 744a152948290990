import { decodeReadings } from "@/domain/readings/history";
import { selectOwnSensors } from "@/store/sensors/sensorSelectors";
import { selectPendingCount } from "@/store/sync/syncSelectors";
import version1Rows from "../fixtures/phone-rows-v1.json";
import { Simulation } from "../support/Simulation";

// These are data that a release has stored. Never record them again; add a migration.

test("a phone's version 1 rows open whole, without a signal", async () => {
  const simulation = new Simulation();
  const phone = await simulation.addPhone();
  await phone.setLink("down");
  const { rows } = phone.app.storage;
  rows.clear();
  for (const [key, text] of Object.entries(version1Rows)) rows.set(key, text);
  await phone.restart();

  const { state } = phone;
  expect(phone.getDrawingNotes()).toEqual({
    synced: "Synced line",
    unsent: "Unsent line",
  });
  expect(selectPendingCount(state)).toBe(6);
  expect(selectOwnSensors(state)).toMatchObject([{ name: "Renamed" }]);
  expect(phone.listBannerRows()).toMatchObject([
    { headlineEvent: { level: "critical" } },
  ]);
  expect(Object.values(state.radio.pairings)).toHaveLength(1);
  expect(state).toMatchObject({
    drafts: {
      drawing: { note: "Draft line" },
      reading: { type: "weatherReading" },
    },
    offlineAreas: { areas: [{ name: "Division A" }] },
    radio: { backlogCount: 9 },
  });
});

test("a version 1 history row keeps its columns", () => {
  expect(
    decodeReadings({ startTs: 1000, rows: "5,bp,1,2,3,4,5,6,7,8,9" }),
  ).toEqual([
    {
      ts: 1005,
      source: "ble",
      isPinned: true,
      windSpeedMs: 1,
      windDirDeg: 2,
      gustMs: 3,
      tempC: 4,
      rhPct: 5,
      dewPointC: 6,
      pm25: 7,
      pm10: 8,
      batteryPct: 9,
    },
  ]);
});
