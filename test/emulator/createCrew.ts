import { randomUUID } from "node:crypto";
import { getApps } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { DEV_DEPENDENCIES } from "@/dev/backend/dependencies";
import { DEV_PASSWORD, getDevEmail } from "@/dev/logins";
import type { UnitSystem } from "@/domain/units/units";
import { createServerContext } from "@/functions/createServerContext";
import { ADMIN_ENVIRONMENT } from "./addresses";
import { createServerActions } from "./serverActions";

Object.assign(process.env, ADMIN_ENVIRONMENT);

/** The emulated project, with the real clock and no push. */
export const serverContext = createServerContext({
  ...DEV_DEPENDENCIES,
  push: undefined,
});
export const server = createServerActions(serverContext);

export async function createUser(
  displayName: string,
  units: UnitSystem = "imperial",
) {
  const id = randomUUID();
  const email = getDevEmail(id);
  await getAuth(getApps()[0]).createUser({
    uid: id,
    email,
    password: DEV_PASSWORD,
  });
  await serverContext.collections.users.doc(id).set({ id, displayName, units });
  return { id, email, password: DEV_PASSWORD, displayName };
}

/** A new organisation with an admin and a member, so that tests share nothing. */
export async function createCrew(name = "Test Crew", units?: UnitSystem) {
  const [admin, member] = await Promise.all([
    createUser("Ada Admin", units),
    createUser("Max Member", units),
  ]);
  const org = await server.createOrg(admin.id, name, admin.displayName);
  await server.addMember(admin.id, member.id, member.displayName);
  return { org, admin, member };
}
