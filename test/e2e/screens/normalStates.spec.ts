import { getDevEmail } from "@/dev/logins";
import { createCrew, createUser, server } from "../../emulator/createCrew";
import { addCloudSensor, MILD_WEATHER } from "../support/scenes";
import { expect, scanPage, test } from "../support/tour";

const MENU_ITEMS = [
  "Warn the crew",
  "Alarm check",
  "Log",
  "Offline areas",
  "Map files",
  "Export CSV",
  "Organisation",
  "Partners",
  "Sync",
  "Settings",
];

test("signing in and joining", async ({ startTour }) => {
  const { phone, scanScreen, visitScreen } = await startTour();
  await visitScreen("Sign in");
  await visitScreen("Forgot password?");
  await phone.pressButton(/Sign in/);
  await visitScreen(/Create an account/, "Sign up");
  await phone.pressButton(/Sign in/);

  const [{ org, admin }, recruit] = await Promise.all([
    createCrew("Upper Sacramento River Volunteer Fire"),
    createUser("Rae Recruit"),
  ]);
  await phone.signIn(recruit.email);
  await phone.fillFields({ "Invite code": org.inviteCode });
  await scanScreen("Join");
  await phone.pressButton("Ask to join");
  await phone.expectScreen("Waiting for approval");
  await scanScreen("Waiting");
  await server.callAs(admin.id, "approveMember", { userId: recruit.id });
  await expect(phone.getText("Your map is empty")).toBeVisible();
  await scanScreen("Empty map");
  await visitScreen("Sensors", "No sensors");
});

test("the map", async ({ startTour }) => {
  const { phone, scanScreen, visitScreen } = await startTour({
    email: getDevEmail("supervisor"),
  });
  await phone.map.expectDrawn("hotspots");
  await scanScreen("Map");
  await visitScreen("Layers");
  await visitScreen(/^Legend/, "Legend");
  await phone.pressButton("Close");
  await visitScreen("Draw");
  await phone.pressButton("Cancel");
  await visitScreen("Add reading");
  await phone.pressButton("Back");
  for (const title of ["Weather reading", "Fireline", "Safety zone"]) {
    await phone.openMenuItem("Log");
    await visitScreen(new RegExp(`^${title}`), `${title} card`);
  }
  await phone.openMenuItem("Offline areas");
  await visitScreen("New area");
  await visitScreen("Download", "Name area");
  await visitScreen("Start download", "Area card");
});

test("the menu", async ({ startTour }) => {
  const { phone, scanScreen, visitScreen } = await startTour({
    email: getDevEmail("supervisor"),
  });
  for (const title of MENU_ITEMS) {
    await phone.openMenuItem(title);
    await scanScreen(title);
    await phone.pressButton("Back");
  }
  await visitScreen(/^Menu/, "Menu");
  await phone.pressButton("Settings");
  await visitScreen(/^Privacy/, "Privacy");
  await phone.pressButton("Back");
  await visitScreen("Delete account");
});

test("sheets", async ({ startTour }) => {
  const { phone, scanScreen, visitScreen } = await startTour({
    email: getDevEmail("supervisor"),
  });
  for (const [menuItem, buttonName] of [
    ["Organisation", /Mei Tanaka/],
    ["Partners", "Add partner"],
    ["Settings", "Sign out"],
  ]) {
    await phone.openMenuItem(menuItem);
    await visitScreen(buttonName, `${menuItem} sheet`);
    await phone.pressButton("Close");
    await phone.pressButton("Back");
  }
  await phone.openMenuItem("Map files");
  await phone.chooseFile(
    "helispot.geojson",
    JSON.stringify({ type: "Point", coordinates: [-120.6, 39.2] }),
  );
  await expect(phone.sheet).toBeVisible();
  await scanScreen("Import sheet");
});

test("sensors and alerts", async ({ startTour }) => {
  const { admin } = await createCrew();
  await addCloudSensor(admin.id, "Barn");
  const { phone, scanScreen, visitScreen } = await startTour(admin);
  await visitScreen("Sensors");
  await phone.pressButton("Pair sensor");
  await expect(phone.getButton(/^Vane WX-0107/)).toBeVisible();
  await scanScreen("Pair sensor");
  await phone.pressButton(/^Vane WX-0107/);
  await expect(phone.getButton("Continue")).toBeEnabled();
  await scanScreen("Live stream");
  await visitScreen("Continue", "New sensor");
  await phone.fillFields({ "Sensor name": "Ridge" });
  await visitScreen("Save sensor", "Sensor paired");
  await visitScreen(/^Set up Wi-Fi/, "Wi-Fi");
  await phone.pressButton("Back");
  await visitScreen("Change thresholds", "Thresholds");
  await phone.pressButton("Back");
  await visitScreen("Show on map", "Sensor card");
  await visitScreen(/^Ridge/, "Sensor detail");
  await visitScreen("More actions");
  await visitScreen("Move pin");

  await phone.holdWeather({ ...MILD_WEATHER, windSpeedMs: 10 });
  await expect(phone.banner).toBeVisible();
  await scanScreen("Banner");
  await phone.pressButton("Details");
  await visitScreen("Acknowledge", "Alert detail");
  await phone.page.reload();
  await phone.pressButton("Alerts");
  await phone.chooseOption("Past 1", "tab");
  await scanScreen("Alerts");
});

test("the public page", async ({ page }) => {
  await page.goto(
    Object.values((await server.readOrgOf("owner")).publicLinks)[0],
  );
  await scanPage(page, "Public page");
});
