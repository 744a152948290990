import { DEV_WIFI_NETWORKS } from "@/dev/logins";
import { MINUTE_MS } from "@/domain/time";
import { createCrew } from "../../emulator/createCrew";
import { addCloudSensor, MILD_WEATHER } from "../support/scenes";
import { expect, test } from "../support/tour";

const [NETWORK] = DEV_WIFI_NETWORKS;

test("invalid input", async ({ startTour }) => {
  const { admin } = await createCrew();
  const { phone, scanScreen, visitScreen } = await startTour(admin);
  await phone.openMenuItem("Map files");
  await phone.chooseFile("division.kml", "<kml><Document>");
  await expect(phone.getText("It may be damaged")).toBeVisible();
  await scanScreen("Damaged file");
  await phone.pressButton("Back");

  await phone.pairSensor("Barn");
  await phone.pressButton(/^Set up Wi-Fi/);
  await phone.fillFields({
    "Network name": NETWORK.ssid,
    "Wi-Fi password": "not-the-password",
  });
  await visitScreen("Connect", "Wi-Fi refused");
  await phone.fillFields({ "Wi-Fi password": NETWORK.password });
  await visitScreen("Try again", "Wi-Fi connected");
  await phone.pressButton("Stay connected");

  await phone.pressButton("Change thresholds");
  await phone.fillFields({ "Wind speed critical": "5" });
  await scanScreen("Thresholds out of order");
  await visitScreen("Back", "Discard changes");
});

test("denied permissions", async ({ startTour }) => {
  const { admin } = await createCrew();
  const { phone, scanScreen, visitScreen } = await startTour(admin);
  await phone.updateSimulator({
    radioState: "denied",
    location: "denied",
    areNotificationsAllowed: false,
  });
  await phone.expectSynced();
  // The app reads the notification permission when it starts or returns to the foreground.
  await phone.page.reload();
  await visitScreen("Pair a sensor", "Bluetooth denied");
  await phone.pressButton("Back");
  await phone.openMenuItem("Alarm check");
  await expect(phone.getButton(/^Notifications Not allowed/)).toBeVisible();
  await scanScreen("Notifications denied");
  await phone.pressButton("Back");
  await visitScreen("Add reading", "Location denied");
});

test("no signal, with a stale sensor and an emergency", async ({
  startTour,
}) => {
  const { admin } = await createCrew();
  await addCloudSensor(admin.id, "Creek Road", 10 * MINUTE_MS);
  const { phone, scanScreen, visitScreen } = await startTour(admin);
  await phone.openSensor("Creek Road");
  await scanScreen("Stale sensor");
  await phone.updateSimulator({ signal: "offline" });
  await visitScreen("Back", "Stale sensor list");
  await phone.pressButton("Back");

  await phone.openMenuItem("Warn the crew");
  await phone.fillFields({ Message: "Spot fire below the road" });
  await visitScreen("Send warning", "Unsent warning");
  await phone.pressButton("Back");
  await visitScreen(/^Sync:/, "Sync pending");
  await phone.pressButton("Back");

  await phone.pairSensor("Ridge");
  await phone.pressButton("Show on map");
  await phone.holdWeather({ ...MILD_WEATHER, windSpeedMs: 20, rhPct: 12 });
  await expect(phone.getButton("+1 more")).toBeVisible();
  await scanScreen("Emergency offline");
  await visitScreen("Draw", "Emergency while drawing");
  await visitScreen("+1 more", "Active alerts");
});
