import { MINUTE_MS } from "@/domain/time";
import { createCrew, server } from "../emulator/createCrew";
import { buildFireline, buildSmokeColumn } from "../support/records";
import { expect, test } from "./support/fixtures";
import { addCloudSensor, addRecord } from "./support/scenes";

test("acceptance 9: a public sensor has a link, which answers not found once it is private again", async ({
  openPhone,
  page,
}) => {
  const { admin } = await createCrew();
  await addCloudSensor(admin.id, "Barn");
  const phone = await openPhone(admin);
  await phone.openSensor("Barn");
  await phone.chooseOption(/^Public page/, "switch");
  const link = await phone.getText(/^http/).innerText();
  await page.goto(link);
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Barn");

  await phone.chooseOption(/^Public page/, "switch");
  await expect(phone.getButton("Share link")).toBeHidden();
  expect((await page.goto(link)).status()).toBe(404);
  await expect(page.getByRole("heading", { level: 1 })).toHaveText(
    "Sensor not found",
  );
});

test("a public page left open without a connection turns stale", async ({
  page,
  context,
}) => {
  const { admin } = await createCrew();
  const { sensorId } = await addCloudSensor(admin.id, "Barn");
  await server.callAs(admin.id, "setSensorPublic", {
    sensorId,
    isPublic: true,
  });
  await page.clock.install();
  await page.goto((await server.readOrgOf(admin.id)).publicLinks[sensorId]);
  await expect(page.getByText("ignition risk")).toBeVisible();

  await context.setOffline(true);
  await page.clock.fastForward(6 * MINUTE_MS);
  await expect(page.getByText("These readings are stale")).toBeVisible();
  await expect(page.getByText("ignition risk")).toBeHidden();
});

test("a collaboration shares its chosen layers from acceptance until it is revoked", async ({
  openPhone,
}) => {
  const [county, forest] = await Promise.all([
    createCrew("County Fire"),
    createCrew("Forest Crew"),
  ]);
  await addRecord(forest.admin.id, "features", buildFireline());
  await addRecord(
    forest.admin.id,
    "fieldReadings",
    buildSmokeColumn(Date.now()),
  );
  const [requester, accepter] = await Promise.all([
    openPhone(county.admin),
    openPhone(forest.admin),
  ]);

  await requester.openMenuItem("Partners");
  await requester.pressButton("Add partner");
  await requester.fillFields({ "Their partner code": forest.org.partnerCode });
  await requester.chooseOption("Field readings", "checkbox");
  await requester.pressButton("Send request");
  await expect(requester.getGroup("Forest Crew")).toContainText(
    "Waiting for them to accept",
  );
  await requester.pressButton("Back");

  await accepter.openMenuItem("Partners");
  await accepter.pressButton("Accept");
  await requester.map.expectDrawn("drawings-line", { category: "fireline" });
  await requester.map.expectNothingDrawn("pins");

  await accepter.pressButton("Revoke");
  await accepter.pressSheetButton("Stop sharing");
  await requester.map.expectNothingDrawn("drawings-line");
});
