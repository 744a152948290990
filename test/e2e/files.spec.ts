import { parseReadingsCsv } from "@/domain/readings/parseReadingsCsv";
import { createCrew } from "../emulator/createCrew";
import { expect, test } from "./support/fixtures";
import { addCloudSensor, MILD_WEATHER } from "./support/scenes";

const KML = `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>
  <Placemark><name>Cañada Road</name><LineString><coordinates>-120.6,39.2 -120.59,39.21</coordinates></LineString></Placemark>
  <Placemark><name>DP-3</name><Point><coordinates>-120.595,39.2</coordinates></Point></Placemark>
</Document></kml>`;

test("a sensor's export holds every reading, and can be read back", async ({
  openPhone,
}) => {
  const { admin } = await createCrew();
  await addCloudSensor(admin.id, "Barn");
  const phone = await openPhone(admin);
  await phone.openSensor("Barn");
  await phone.pressButton("Export CSV");
  await phone.chooseOption("7 days");
  const csv = await phone.readDownload("Export and share");

  expect(csv).toContain("pigPct,fdfmPct,biSimplified");
  expect(parseReadingsCsv(csv)).toEqual(
    Array(60).fill(expect.objectContaining(MILD_WEATHER)),
  );
});

test("without a signal, an export is refused and not cut short", async ({
  openPhone,
}) => {
  const { admin } = await createCrew();
  await addCloudSensor(admin.id, "Barn");
  const phone = await openPhone(admin);
  await phone.openSensor("Barn");
  await phone.pressButton("Export CSV");
  await phone.updateSimulator({ signal: "offline" });
  await phone.pressButton("Export and share");
  await expect(phone.page.getByRole("alert")).toContainText(/signal/);
});

test("an imported file is previewed, drawn, exported and removed as a whole", async ({
  openPhone,
}) => {
  const phone = await openPhone((await createCrew()).member);
  await phone.openMenuItem("Map files");
  await phone.chooseFile("division.KML", KML);
  await expect(phone.sheet).toContainText("Found 1 line and 1 marker.");
  await phone.chooseOption("Escape route");
  await phone.pressButton("Import 2 shapes");
  await phone.map.expectDrawn("drawings-line", { category: "escapeRoute" });

  await phone.openMenuItem("Map files");
  expect(await phone.readDownload(/^GeoJSON/)).toContain("Cañada Road");
  await phone.pressButton("Remove division.KML");
  await phone.pressSheetButton("Remove import");
  await phone.pressButton("Back");
  await phone.map.expectNothingDrawn("drawings-line");
});

test("a damaged file is refused with its cause", async ({ openPhone }) => {
  const phone = await openPhone((await createCrew()).member);
  await phone.openMenuItem("Map files");
  await phone.chooseFile("division.kml", KML.slice(0, 200));
  await expect(phone.getText("It may be damaged or cut short.")).toBeVisible();
});
