import { formatOrgCode } from "@/domain/orgs/orgCode";
import { createCrew } from "../emulator/createCrew";
import {
  buildFireline,
  buildSmokeColumn,
  INCIDENT_CENTER,
} from "../support/records";
import { buildIrregularRing } from "../support/shapes";
import { expect, test } from "./support/fixtures";
import { addRecord } from "./support/scenes";

test("acceptance 1: a new user creates an organisation, and lands on its empty map as admin with an invite code", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.signUp("Kim Founder");
  await phone.fillFields({ "Organisation name": "Pine Valley Crew" });
  await phone.pressButton("Create organisation");

  await phone.expectScreen("Pine Valley Crew");
  await expect(phone.getText("Your map is empty")).toBeVisible();
  await expect(phone.getText("You are an admin")).toBeVisible();
  await expect(phone.getText(/^[A-Z0-9]{4}-[A-Z0-9]{4}$/)).toBeVisible();
});

test("acceptance 2: a second user waits for approval, and then sees the organisation's features", async ({
  openPhone,
}) => {
  const { org, admin } = await createCrew();
  await addRecord(admin.id, "features", buildFireline());
  const [adminPhone, recruitPhone] = await Promise.all([
    openPhone(admin),
    openPhone(),
  ]);
  await recruitPhone.signUp("Rae Recruit");
  await recruitPhone.fillFields({
    "Invite code": formatOrgCode(org.inviteCode).toLowerCase(),
  });
  await recruitPhone.pressButton("Ask to join");
  await recruitPhone.expectScreen("Waiting for approval");

  await adminPhone.openMenuItem("Organisation");
  await adminPhone.pressButton("Approve");
  await recruitPhone.expectScreen(org.name);
  await recruitPhone.map.expectDrawn("drawings-line", { category: "fireline" });
});

test("acceptance 3: work saved in airplane mode is pending, and reaches another member once online", async ({
  openPhone,
}) => {
  const { admin, member } = await createCrew();
  const [author, teammate] = await Promise.all([
    openPhone(member),
    openPhone(admin),
  ]);
  await author.expectSynced();
  await author.map.jumpTo(INCIDENT_CENTER, 12);
  await teammate.map.jumpTo(INCIDENT_CENTER, 11);

  await author.updateSimulator({ signal: "offline" });
  await author.drawFireline();
  await author.addPin("Smoke column");
  await expect(author.getButton("Sync: 2 pending")).toBeVisible();
  await author.map.expectDrawn("drawings-line", { category: "fireline" });
  await author.map.expectDrawn("pins", { image: "pin-smokeColumn" });
  await teammate.map.expectNothingDrawn("drawings-line");

  await author.updateSimulator({ signal: "online" });
  await author.expectSynced();
  await teammate.map.expectDrawn("drawings-line", { category: "fireline" });
  await teammate.map.expectDrawn("pins", { image: "pin-smokeColumn" });
});

test("acceptance 11: a pin deleted by its author disappears for everyone", async ({
  openPhone,
}) => {
  const { admin, member } = await createCrew();
  await addRecord(member.id, "fieldReadings", buildSmokeColumn(Date.now()));
  const [author, teammate] = await Promise.all([
    openPhone(member),
    openPhone(admin),
  ]);
  await teammate.map.expectDrawn("pins");
  await author.map.expectDrawn("pins");

  await author.map.tapPosition(INCIDENT_CENTER);
  await author.pressButton("Delete");
  await author.pressSheetButton("Delete");
  await author.map.expectNothingDrawn("pins");
  await teammate.map.expectNothingDrawn("pins");
});

test("pending work and an unfinished drawing survive a restart without a signal", async ({
  openPhone,
}) => {
  const phone = await openPhone((await createCrew()).member);
  await phone.expectSynced();
  await phone.updateSimulator({ signal: "offline" });
  await phone.drawFireline();
  await phone.pressButton("Draw");
  await phone.map.tapPoints([80, 200], [220, 240]);
  await expect(phone.getText(/^2 points/)).toBeVisible();

  await phone.page.reload();
  await expect(phone.getButton("Sync: 1 pending")).toBeVisible();
  await phone.pressButton("Unsaved drawing");
  await expect(phone.getText(/^2 points/)).toBeVisible();
});

test("a zone that crosses itself cannot be saved", async ({ openPhone }) => {
  const phone = await openPhone((await createCrew()).member);
  await phone.pressButton("Draw");
  await phone.chooseOption("Zone", "tab");
  await phone.map.tapPoints([60, 60], [300, 260], [320, 40], [40, 300]);
  await expect(phone.getText("This zone crosses itself")).toBeVisible();
  await expect(phone.getButton("Save")).toBeDisabled();
});

test("a safety zone flagged unsafe shows as such to its author", async ({
  openPhone,
}) => {
  const { admin, member } = await createCrew();
  const geometry = JSON.stringify({
    type: "Polygon",
    coordinates: [buildIrregularRing(INCIDENT_CENTER, 0.002, 12, 1)],
  });
  await addRecord(admin.id, "features", {
    ...buildFireline(),
    kind: "zone",
    category: "safetyZone",
    geometry,
  });
  const [author, teammate] = await Promise.all([
    openPhone(admin),
    openPhone(member),
  ]);
  await teammate.map.expectDrawn("drawings-fill");
  await teammate.map.tapPosition(INCIDENT_CENTER);
  await teammate.pressButton("Flag");
  await teammate.fillFields({ Note: "Reburn on the east side" });
  await teammate.pressButton("Add flag");

  await author.map.expectDrawn("drawings-flag-line", { flag: "unsafe" });
  await author.map.tapPosition(INCIDENT_CENTER);
  await expect(author.selectionCard).toContainText("Reburn on the east side");
});

test("belt weather turns the two bulbs into humidity and a radio line", async ({
  openPhone,
}) => {
  const phone = await openPhone((await createCrew()).member);
  await phone.pressButton("Add reading");
  await phone.chooseOption("Weather reading");
  await phone.chooseOption("Wet bulb");
  await phone.fillFields({
    "Wind speed": "12,0",
    "Wind from": "sw",
    "Dry bulb": "61",
    "Wet bulb": "45",
    Elevation: "0",
  });
  await expect(phone.getGroup("RH: 23 %")).toBeVisible();
  await expect(phone.getText("RH 23%. Wind 12 mph from SW.")).toBeVisible();
});
