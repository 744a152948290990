import { DEV_WIFI_NETWORKS } from "@/dev/logins";
import { MINUTE_MS, SECOND_MS } from "@/domain/time";
import { createCrew } from "../emulator/createCrew";
import { expect, test } from "./support/fixtures";
import { addCloudSensor, MILD_WEATHER } from "./support/scenes";

const [NETWORK] = DEV_WIFI_NETWORKS;

test("acceptance 4: at 35 °C and 10 % RH, a paired sensor shows FDFM near 3, PIG of 80 or more and a red halo", async ({
  openPhone,
}) => {
  const phone = await openPhone((await createCrew()).admin);
  await phone.holdWeather({ ...MILD_WEATHER, tempC: 35, rhPct: 10 });
  await phone.pairSensor("Ridge");
  await phone.pressButton("Show on map");
  await phone.map.expectDrawn("halo-fill", { riskLevel: "extreme" });

  await phone.selectionCard.getByRole("button").click();
  // The published table gives 2 for this cell.
  await expect(phone.getGroup("FDFM: 2 %")).toBeVisible();
  await expect(phone.getGroup("PIG: 100 %")).toBeVisible();
});

test("acceptance 6: thresholds out of order cannot be saved", async ({
  openPhone,
}) => {
  const { admin } = await createCrew("Test Crew", "metric");
  await addCloudSensor(admin.id, "Barn");
  const phone = await openPhone(admin);
  await phone.openSensor("Barn");
  await phone.pressButton("Thresholds");
  await phone.fillFields({
    "Wind speed warning": "12",
    "Wind speed critical": "8",
  });
  await expect(
    phone.getText("Wind speed: critical must be above warning."),
  ).toBeVisible();
  await expect(phone.getButton("Save thresholds")).toBeDisabled();
});

test("acceptance 7: a cloud sensor whose feed has stopped turns stale, shows a badge and loses its halo", async ({
  openPhone,
}) => {
  const { admin } = await createCrew();
  const phone = await openPhone(admin);
  await phone.expectSynced();
  await addCloudSensor(admin.id, "Barn", 5 * MINUTE_MS - 15 * SECOND_MS);
  await phone.map.expectDrawn("halo-fill");
  await phone.map.expectNothingDrawn("sensor-badge");

  await phone.map.expectDrawn("sensor-badge", { badgeImage: "badge-stale" });
  await phone.map.expectNothingDrawn("halo-fill");
  await phone.pressButton("Sensors");
  await expect(phone.getButton(/^Barn.*Stale/)).toBeVisible();
});

test("acceptance 8: a wrong Wi-Fi password shows the error, and a retry connects the sensor", async ({
  openPhone,
}) => {
  const phone = await openPhone((await createCrew()).admin);
  await phone.pairSensor("Barn");
  await phone.pressButton(/^Set up Wi-Fi/);
  await phone.pressButton(new RegExp(NETWORK.ssid));
  await phone.fillFields({ "Wi-Fi password": "not-the-password" });
  await phone.pressButton("Connect");
  await expect(phone.getText("Sensor could not join the network")).toBeVisible({
    timeout: MINUTE_MS,
  });

  await phone.fillFields({ "Wi-Fi password": NETWORK.password });
  await phone.pressButton("Try again");
  await expect(phone.getText("Barn now reports by itself")).toBeVisible({
    timeout: MINUTE_MS,
  });
});

test("finishing Wi-Fi set-up disconnects the phone, and leaves the sensor reporting", async ({
  openPhone,
}) => {
  const phone = await openPhone((await createCrew()).admin);
  await phone.pairSensor("Barn");
  await phone.pressButton(/^Set up Wi-Fi/);
  await phone.fillFields({
    "Network name": NETWORK.ssid,
    "Wi-Fi password": NETWORK.password,
  });
  await phone.pressButton("Connect");
  await phone.pressButton("Disconnect and finish");
  await phone.pressButton(/^Barn.*Cloud/);
  await expect(phone.getText("Not connected to this phone.")).toBeVisible();
});

test("a sensor that leaves Bluetooth range says at once that its values are old", async ({
  openPhone,
}) => {
  const phone = await openPhone((await createCrew()).admin);
  const firstRelay = phone.page.waitForResponse(
    (response) => response.request().postData()?.includes("relayReadings"),
    { timeout: MINUTE_MS },
  );
  await phone.pairSensor("Ridge");
  await phone.pressButton("Show on map");
  await phone.pressButton(/^Ridge/);
  await firstRelay;
  await phone.updateSimulator({ isInRange: false });
  await expect(phone.getText(/lost the sensor.*not from now/)).toBeVisible();
});

test("acceptance 12: with Bluetooth denied, pairing prompts for it and drawing still works", async ({
  openPhone,
}) => {
  const phone = await openPhone((await createCrew()).admin);
  await phone.updateSimulator({ radioState: "denied" });
  await phone.pressButton("Pair a sensor");
  await expect(phone.getButton("Enable Bluetooth")).toBeVisible();

  await phone.pressButton("Back");
  await phone.drawFireline();
  await phone.map.expectDrawn("drawings-line", { category: "fireline" });
});

test("a sensor paired without a signal is live again after a restart", async ({
  openPhone,
}) => {
  const phone = await openPhone((await createCrew()).admin);
  await phone.expectSynced();
  await phone.updateSimulator({ signal: "offline" });
  await phone.pairSensor("Ridge");
  await phone.page.reload();
  await phone.pressButton("Sensors");
  await expect(phone.getButton(/^Ridge.*Live/)).toBeVisible();
});
