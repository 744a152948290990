import { SECOND_MS } from "@/domain/time";
import { createCrew, serverContext } from "../emulator/createCrew";
import { postReadings } from "../emulator/postReadings";
import { expect, test } from "./support/fixtures";
import { addCloudSensor, MILD_WEATHER } from "./support/scenes";

test("acceptance 5: wind of 9 and 9 sounds a warning, and 13 and 13 escalates it to critical", async ({
  openPhone,
}) => {
  const phone = await openPhone(
    (await createCrew("Test Crew", "metric")).admin,
  );
  await phone.pairSensor("Ridge");
  await phone.pressButton("Change thresholds");
  await phone.fillFields({
    "Wind speed warning": "8",
    "Wind speed critical": "12",
    "Wind speed emergency": "16",
  });
  await phone.pressButton("Save thresholds");
  await phone.pressButton("Show on map");
  await phone.updateSimulator({ script: "frozen" });

  await phone.emitWindSpeeds(9, 9);
  await expect(phone.banner).toContainText(/warning.*Wind 9(\.0)? m\/s/i);
  await phone.expectSound("warning");

  await phone.emitWindSpeeds(13, 13);
  await expect(phone.banner).toContainText(/critical.*Wind 13(\.0)? m\/s/i);
  await phone.expectSound("critical");

  await phone.pressButton("Acknowledge");
  await phone.expectNoSound();
  await expect(phone.banner).toBeHidden();
});

test("with notifications denied, the banner and the sound still work", async ({
  openPhone,
}) => {
  const phone = await openPhone((await createCrew()).admin);
  await phone.updateSimulator({ areNotificationsAllowed: false });
  await phone.pairSensor("Ridge");
  await phone.holdWeather({ ...MILD_WEATHER, windSpeedMs: 20 });
  await expect(phone.banner).toContainText("Wind 45 mph from SW");
  await phone.expectSound("emergency");
});

test("one member's Bluetooth sensor sounds another's alarm, once", async ({
  openPhone,
}) => {
  const { org, admin, member } = await createCrew();
  const [lookout, teammate] = await Promise.all([
    openPhone(admin),
    openPhone(member),
  ]);
  await lookout.holdWeather(MILD_WEATHER);
  await lookout.pairSensor("Ridge");
  await lookout.holdWeather({ ...MILD_WEATHER, windSpeedMs: 10 });
  await teammate.expectSound("critical");
  await teammate.pressButton("Acknowledge");
  await expect(lookout.banner).toBeVisible();

  const acknowledgedAt = Date.now();
  const readLastSeenAt = async () =>
    (
      await serverContext.collections.sensors.where("orgId", "==", org.id).get()
    ).docs[0].data().lastSeenAt;
  await expect
    .poll(readLastSeenAt, { timeout: 60 * SECOND_MS })
    .toBeGreaterThan(acknowledgedAt);
  await teammate.pressButton("Alerts");
  await expect(
    teammate.page.getByRole("tab", { name: "Active 1" }),
  ).toBeVisible();
  await expect(teammate.banner).toBeHidden();
  await teammate.expectNoSound();
});

test("a tap on a push opens its alert", async ({ openPhone }) => {
  const { admin, member } = await createCrew();
  const { token } = await addCloudSensor(admin.id, "Barn", 10 * SECOND_MS);
  // Wide enough for the simulator's notification tray.
  const phone = await openPhone(member, {
    viewport: { width: 1280, height: 900 },
  });
  await phone.expectSynced();

  const now = Date.now();
  await postReadings(
    token,
    [now - SECOND_MS, now].map((ts) => ({
      ts,
      ...MILD_WEATHER,
      windSpeedMs: 10,
    })),
  );
  await phone.pressButton(/Critical: Wind 22 mph.*Push/);
  await phone.expectScreen("Barn");
  await expect(phone.getText("0 of 2 have acknowledged")).toBeVisible();
});

test("a crew warning sent without a signal is heard and acknowledged once it returns", async ({
  openPhone,
}) => {
  const { admin, member } = await createCrew();
  const [sender, teammate] = await Promise.all([
    openPhone(member),
    openPhone(admin),
  ]);
  await sender.expectSynced();
  await sender.updateSimulator({ signal: "offline" });
  await sender.openMenuItem("Warn the crew");
  await sender.fillFields({ Message: "Outflow expected 16:00" });
  await sender.chooseOption("Critical");
  await sender.pressButton("Send warning");
  await expect(sender.getText("Only on this phone")).toBeVisible();

  await sender.updateSimulator({ signal: "online" });
  await expect(teammate.banner).toContainText("Outflow expected 16:00");
  await teammate.expectSound("critical");
  await expect(sender.getText("Has not answered")).toBeVisible();
  await teammate.pressButton("Acknowledge");
  await expect(sender.getText("Has not answered")).toBeHidden();
});
