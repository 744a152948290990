import { FUNCTIONS_URL } from "../emulator/addresses";
import { server } from "../emulator/createCrew";
import { createSensorFixture } from "./sensorFixture";

let fixture;
let link;

beforeEach(async () => {
  fixture = await createSensorFixture('<script>Cañada "Rd", 2');
  await server.storeReadings(
    fixture.sensorId,
    [{ ts: Date.now(), tempC: 35, rhPct: 10, pm25: 10 }],
    fixture.member.id,
  );
  link = await fixture.setPublic(true);
});

const fetchText = async (url) => (await fetch(url)).text();

test.each([
  "95 °F",
  "35 °C",
  "Extreme ignition risk",
  "Air quality: Moderate",
  "not an evacuation notice",
  "<h1>&lt;script&gt;Cañada &quot;Rd&quot;, 2</h1>",
])("the page has %s", async (text) => {
  expect(await fetchText(link)).toContain(text);
});

test("the JSON has the name, the location and the readings", async () => {
  const body = await (await fetch(`${link}.json`)).json();
  expect(Object.keys(body)).toEqual([
    "name",
    "lat",
    "lon",
    "isStale",
    "latest",
    "readings",
  ]);
  expect(body).toMatchObject({
    latest: { tempC: 35, pigPct: 100 },
    readings: [{ rhPct: 10 }],
  });
});

test("neither form names the organisation, a member or an id", async () => {
  const text = (await fetchText(link)) + (await fetchText(`${link}.json`));
  const { org, admin, member, sensorId } = fixture;
  expect(
    [org.id, org.name, admin.id, member.id, sensorId].filter((secret) =>
      text.includes(secret),
    ),
  ).toEqual([]);
});

test.each(["", ".json"])(
  "a link made private answers %j exactly as an unknown one, uncached",
  async (suffix) => {
    await fixture.setPublic(false);
    const [revoked, unknown] = await Promise.all(
      [link, `${FUNCTIONS_URL}/publicSensor/${"0".repeat(24)}`].map((url) =>
        fetch(url + suffix),
      ),
    );
    expect([
      revoked.status,
      revoked.headers.get("Cache-Control"),
      await revoked.text(),
    ]).toEqual([404, "no-store", await unknown.text()]);
  },
);

test("publishing again does not revive the old link", async () => {
  await fixture.setPublic(false);
  const newLink = await fixture.setPublic(true);
  expect([(await fetch(link)).status, (await fetch(newLink)).status]).toEqual([
    404, 200,
  ]);
});
