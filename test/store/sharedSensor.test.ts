import { listMemberResponses } from "@/domain/alerts/attention";
import { MINUTE_MS, SECOND_MS } from "@/domain/time";
import {
  selectActiveRows,
  selectRowReceipts,
} from "@/store/alerts/alertSelectors";
import { selectActiveMembers } from "@/store/org/orgSelectors";
import { selectSensorSnapshot } from "@/store/sensors/sensorSelectors";
import { editSensor } from "@/store/sensors/sensorThunks";
import { createLookout } from "../support/Simulation";

const CALM = { windSpeedMs: 3 };
const EMERGENCY = { windSpeedMs: 18 };

/** Ana's phone is the server's source. Ben's hears the same sensor, and Cal's only the server. */
async function createSharedSensor(clockSkewMs) {
  const lookout = await createLookout();
  const { simulation, sensor, streamValues } = lookout;
  await streamValues(CALM, 5 * SECOND_MS);
  const ben = await simulation.addPhone("ben", [sensor]);
  ben.clockSkewMs = clockSkewMs;
  await ben.pairSensor(sensor);
  await streamValues(CALM, 56 * SECOND_MS);
  return { ...lookout, ben, cal: await simulation.addPhone("cal") };
}

test("an emergency reaches the crew when the source phone has just lost its signal", async () => {
  const { phone, cal, streamValues } = await createSharedSensor(0);
  await phone.setLink("down");
  await streamValues(CALM, 10 * SECOND_MS);
  await streamValues(EMERGENCY);
  expect(cal.output.sounds).toEqual(["emergency"]);
});

test("an emergency reaches the crew when the Wi-Fi feed has just died", async () => {
  const { simulation, sensorId, streamValues } = await createLookout();
  const cal = await simulation.addPhone("cal");
  simulation.postWifiReading(sensorId, CALM);
  await streamValues(EMERGENCY, 31 * SECOND_MS);
  expect(cal.output.sounds).toEqual(["emergency"]);
});

test.each([-20, 20])(
  "with clocks %i ms apart, one spike during a warning is no emergency",
  async (clockSkewMs) => {
    const { cal, streamValues } = await createSharedSensor(clockSkewMs);
    await streamValues({ windSpeedMs: 7 }, SECOND_MS);
    await streamValues(EMERGENCY, SECOND_MS);
    await streamValues(CALM, 40 * SECOND_MS);
    expect(cal.output.sounds).toEqual(["warning"]);
  },
);

test("a north offset set while the relaying phone is offline is not a wind shift", async () => {
  const { simulation, phone, sensorId, streamValues } = await createLookout();
  const ben = await simulation.addPhone("ben");
  const wind = { windSpeedMs: 4, windDirDeg: 90 };
  await phone.setLink("down");
  await ben.dispatch(editSensor(sensorId, { northOffsetDeg: 100 }));
  await streamValues(wind, 6 * MINUTE_MS);
  await phone.setLink("up");
  await streamValues(wind, 7 * MINUTE_MS);
  expect(ben.listBannerRows()).toEqual([]);
  expect(selectSensorSnapshot(ben.state, sensorId).values.windDirDeg).toBe(190);
});

test("both phones raise silence when the sensor dies", async () => {
  const { simulation, phone, ben } = await createSharedSensor(20);
  await simulation.advanceTime(MINUTE_MS);
  expect([...phone.listBannerRows(), ...ben.listBannerRows()]).toMatchObject([
    { metric: "silence" },
    { metric: "silence" },
  ]);
});

test("the crew sees a receipt for a member's own, earlier copy of the alarm", async () => {
  const { ben, cal, streamValues } = await createSharedSensor(-20);
  await streamValues(EMERGENCY);
  await ben.acknowledgeAll();
  const [row] = selectActiveRows(cal.state);
  const responses = listMemberResponses(
    row,
    selectActiveMembers(cal.state),
    selectRowReceipts(cal.state, row),
  );
  expect(
    responses
      .filter(({ acknowledgedAt }) => acknowledgedAt)
      .map(({ member }) => member.id),
  ).toEqual(["ben"]);
});
