import { DEV_PASSWORD } from "@/dev/logins";
import { HOST, PORTS, PROJECT_ID } from "../emulator/addresses";
import { createCrew, createUser } from "../emulator/createCrew";
import { buildFireline } from "../support/records";
import { expect, test } from "./support/fixtures";
import { addCloudSensor, addRecord } from "./support/scenes";

test("a padded, mixed-case e-mail signs in", async ({ openPhone }) => {
  const user = await createUser("Kim");
  const phone = await openPhone({ email: ` ${user.email.toUpperCase()} ` });
  await phone.expectScreen("Join your crew");
});

test("a wrong password is named, and leaves nobody signed in", async ({
  openPhone,
}) => {
  const user = await createUser("Kim");
  const phone = await openPhone();
  await phone.fillFields({
    "E-mail": user.email,
    Password: "not-the-password",
  });
  await phone.pressButton("Sign in");
  await expect(phone.getText("Wrong e-mail or password.")).toBeVisible();
  await phone.page.reload();
  await expect(phone.getButton("Sign in")).toBeVisible();
});

test("a password reset sends a link", async ({ openPhone, request }) => {
  const { email } = await createUser("Kim");
  const phone = await openPhone();
  await phone.fillFields({ "E-mail": email });
  await phone.pressButton("Forgot password?");
  await phone.pressButton("Send reset link");
  await expect(phone.getText("the link is on its way")).toBeVisible();

  const response = await request.get(
    `http://${HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: "PASSWORD_RESET" }),
  );
});

test("a change of units reaches the sensor list", async ({ openPhone }) => {
  const { admin } = await createCrew();
  await addCloudSensor(admin.id, "Barn");
  const phone = await openPhone(admin);
  await phone.openMenuItem("Settings");
  await phone.chooseOption(/^Metric/);
  await phone.pressButton("Back");
  await phone.pressButton("Sensors");
  await expect(phone.getGroup("Temp: 24 °C")).toBeVisible();
});

test("the next user of a phone sees none of the last one's unsent work", async ({
  openPhone,
}) => {
  const { admin, member } = await createCrew();
  const phone = await openPhone(admin);
  await phone.expectSynced();
  await phone.updateSimulator({ signal: "offline" });
  await phone.drawFireline();
  await phone.openMenuItem("Settings");
  await phone.pressButton("Sign out");
  await phone.pressButton("Keep it for my next sign-in");
  await expect(phone.getButton("Sign in")).toBeVisible();

  await phone.updateSimulator({ signal: "online" });
  await phone.signIn(member.email);
  await phone.expectSynced();
  await expect(phone.getText("Your map is empty")).toBeVisible();
});

test("a deleted account cannot sign in, and its drawings stay without its name", async ({
  openPhone,
}) => {
  const { admin, member } = await createCrew();
  await addRecord(member.id, "features", buildFireline("Tied in to the road"));
  const leaver = await openPhone(member);
  await leaver.openMenuItem("Settings");
  await leaver.pressButton("Delete account");
  await leaver.fillFields({ "Your password": DEV_PASSWORD });
  await leaver.pressButton("Delete my account");
  await expect(leaver.getText("Account deleted")).toBeVisible();
  await leaver.signIn(member.email);
  await expect(leaver.getText("Wrong e-mail or password.")).toBeVisible();

  await leaver.signIn(admin.email);
  await leaver.openMenuItem("Log");
  await expect(
    leaver.getButton(/Former member.*Tied in to the road/),
  ).toBeVisible();
});
