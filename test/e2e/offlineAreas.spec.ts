import { createCrew } from "../emulator/createCrew";
import { INCIDENT_CENTER } from "../support/records";
import { expect, test } from "./support/fixtures";

/** The development providers' Cedar Fire. */
const FIRE_CENTER = { lat: 39.21, lon: -120.601 };

async function startDownload(phone) {
  await phone.map.jumpTo(FIRE_CENTER, 13);
  await phone.openMenuItem("Offline areas");
  await phone.pressButton("New area");
  await expect(phone.getText(/^Roughly/)).toBeVisible();
  await phone.pressButton("Download");
  await phone.pressButton("Start download");
}

test("acceptance 10: after a restart offline, a downloaded area still draws its map, hotspots and perimeters", async ({
  openPhone,
}) => {
  const phone = await openPhone((await createCrew()).member);
  await startDownload(phone);
  await expect(phone.getGroup("Area 1")).toContainText("Ready", {
    timeout: 90_000,
  });
  await expect(phone.getGroup("Area 1")).not.toContainText("not stored yet");

  await phone.updateSimulator({ signal: "offline" });
  await phone.page.reload();
  await expect(phone.getText("Offline.")).toBeVisible();
  await phone.map.jumpTo(FIRE_CENTER, 13.5);
  await phone.map.expectDrawn("contour-lines");
  await phone.map.expectDrawn("hotspots");
  await phone.map.expectDrawn("perimeter-fill", { name: "Cedar Fire" });
  await phone.pressButton("Layers");
  await expect(phone.getGroup("Hotspots layer")).toContainText(
    /fetched .*\d:\d\d/,
  );
  await expect(phone.getGroup(/erimeters layer$/)).toContainText(
    /fetched .*\d:\d\d/,
  );
  await phone.pressButton("Close");

  await phone.map.jumpTo(
    { lat: INCIDENT_CENTER.lat + 3, lon: INCIDENT_CENTER.lon + 6 },
    13.5,
  );
  await phone.map.expectNothingDrawn("contour-lines");
});

test("a download that failed without a signal can be retried", async ({
  openPhone,
}) => {
  const phone = await openPhone((await createCrew()).member);
  await phone.expectSynced();
  await phone.updateSimulator({ signal: "deadLink" });
  await startDownload(phone);
  await expect(phone.getGroup("Area 1")).toContainText("Failed");

  await phone.updateSimulator({ signal: "online" });
  await phone.pressButton("Retry");
  await expect(phone.getGroup("Area 1")).toContainText("Ready", {
    timeout: 90_000,
  });
});
