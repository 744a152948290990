import { randomUUID } from "node:crypto";
import { range } from "es-toolkit";
import { getApps } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getCollaborationId } from "@/domain/orgs/collaboration";
import { runOperation } from "@/functions/api/handleApiRequest";
import { createCrew, server, serverContext } from "../emulator/createCrew";
import { buildFireline, buildOwnedFields } from "../support/records";
import { waitUntil } from "../support/waitUntil";
import { createAccessWorld } from "./accessWorld";

const { firestore, collections } = serverContext;
const readMembership = async (userId) =>
  (await collections.memberships.doc(userId).get()).data();
const joinWithCode = (userId, code) =>
  server.callAs(userId, "joinOrg", { code, displayName: "Jo" });

describe("membership", () => {
  test("a code typed in lower case with a dash makes a pending member", async () => {
    const { org } = await createCrew();
    const userId = randomUUID();
    await joinWithCode(
      userId,
      org.inviteCode.toLowerCase().replace(/.{4}/, "$&-"),
    );
    expect(await readMembership(userId)).toMatchObject({
      orgId: org.id,
      status: "pending",
      role: "member",
    });
  });

  test("after five wrong codes even the right one must wait", async () => {
    const { org } = await createCrew();
    const userId = randomUUID();
    for (const index of range(5))
      await expect(joinWithCode(userId, `WRONG00${index}`)).rejects.toThrow(
        /No organisation/,
      );
    await expect(joinWithCode(userId, org.inviteCode)).rejects.toThrow(
      /Too many wrong codes/,
    );
  });

  test("a rotated code stops working", async () => {
    const { org, admin } = await createCrew();
    await server.callAs(admin.id, "rotateCode", { kind: "inviteCode" });
    await expect(joinWithCode(randomUUID(), org.inviteCode)).rejects.toThrow(
      /No organisation/,
    );
  });

  test("a partner code is not an invite code", async () => {
    await expect(
      joinWithCode(randomUUID(), (await createCrew()).org.partnerCode),
    ).rejects.toThrow(/No organisation/);
  });

  test.each(["leaveOrg", "updateMember", "removeMember", "deleteAccountData"])(
    "the last admin is refused %s",
    async (operation) => {
      const { admin } = await createCrew();
      await expect(
        server.callAs(admin.id, operation, {
          userId: admin.id,
          role: "member",
        }),
      ).rejects.toThrow(/needs an admin/);
    },
  );

  test.each(["leaveOrg", "updateMember"])(
    "when two admins call %s at once, one stays an admin",
    async (operation) => {
      const { admin, member } = await createCrew();
      await server.callAs(admin.id, "updateMember", {
        userId: member.id,
        role: "admin",
      });
      await Promise.allSettled(
        [
          [admin, member],
          [member, admin],
        ].map(([caller, other]) =>
          server.callAs(caller.id, operation, {
            userId: other.id,
            role: "member",
          }),
        ),
      );
      const memberships = await Promise.all(
        [admin.id, member.id].map(readMembership),
      );
      expect(
        memberships.filter((membership) => membership?.role === "admin"),
      ).toHaveLength(1);
    },
  );

  test("a new display name reaches the membership", async () => {
    const { member } = await createCrew();
    await collections.users.doc(member.id).update({ displayName: "Maxine" });
    expect(
      await waitUntil(
        async () => (await readMembership(member.id)).displayName === "Maxine",
      ),
    ).toBe(true);
  });
});

describe("collaborations", () => {
  async function proposeLayers(layers) {
    const [ours, theirs] = await Promise.all([createCrew(), createCrew()]);
    await server.connectPartners(ours.admin.id, theirs.admin.id, [
      "sensors",
      "features",
    ]);
    await server.callAs(ours.admin.id, "setSharedLayers", {
      partnerOrgId: theirs.org.id,
      layers,
    });
    const readLayers = async () =>
      (
        await collections.collaborations
          .doc(getCollaborationId(ours.org.id, theirs.org.id))
          .get()
      ).data().layers;
    const acceptAs = (crew, other) =>
      server.callAs(crew.admin.id, "acceptProposal", {
        partnerOrgId: other.org.id,
        layers,
      });
    return { ours, theirs, readLayers, acceptAs };
  }

  test("a dropped layer ends at once, and an added one waits", async () => {
    expect(
      await (await proposeLayers(["features", "readings"])).readLayers(),
    ).toEqual(["features"]);
  });

  test("the other side's acceptance widens it", async () => {
    const { ours, theirs, readLayers, acceptAs } = await proposeLayers([
      "features",
      "readings",
    ]);
    await acceptAs(theirs, ours);
    expect(await readLayers()).toEqual(["features", "readings"]);
  });

  test("a side cannot accept its own proposal", async () => {
    const { ours, theirs, acceptAs } = await proposeLayers([
      "features",
      "readings",
    ]);
    await expect(acceptAs(ours, theirs)).rejects.toThrow(/has changed/);
  });
});

describe("deleting an account", () => {
  test("needs a recent password", async () => {
    await expect(
      runOperation(
        { ...serverContext, userId: randomUUID(), authenticatedAt: 0 },
        "deleteAccountData",
        {},
      ),
    ).rejects.toThrow(/password again/);
  });

  test("leaves a member's drawings, and no document with their name", async () => {
    const { org, member } = await createCrew();
    await server.storeRecords("features", [
      {
        ...buildOwnedFields(member.id, org.id, member.id, 1),
        ...buildFireline(),
      },
    ]);
    await server.callAs(member.id, "deleteAccountData", {});
    const documents = await firestore.getAll(
      ...["features", "users", "memberships"].map((name) =>
        firestore.doc(`${name}/${member.id}`),
      ),
    );
    expect(documents.map(({ exists }) => exists)).toEqual([true, false, false]);
  });

  test("takes a sole member's organisation, data and public links", async () => {
    const { org, users, sensorId } = await createAccessWorld();
    for (const userId of [users.member, users.author])
      await server.callAs(userId, "leaveOrg", {});
    await server.callAs(users.admin, "deleteAccountData", {});

    const queries = [
      ...(await firestore.listCollections()),
      collections.openReadings(sensorId),
    ].map((collection) => collection.where("orgId", "==", org.id));
    const snapshots = await Promise.all(
      [
        ...queries,
        collections.collaborations.where("orgIds", "array-contains", org.id),
      ].map((query) => query.get()),
    );
    expect(
      [
        ...snapshots.flatMap(({ docs }) => docs),
        await collections.orgs.doc(org.id).get(),
      ]
        .filter(({ exists }) => exists)
        .map(({ ref }) => ref.path),
    ).toEqual([]);
  });

  test("outside the app, promotes a successor to the last admin", async () => {
    const { admin, member } = await createCrew();
    await getAuth(getApps()[0]).deleteUser(admin.id);
    expect(
      await waitUntil(
        async () => (await readMembership(member.id)).role === "admin",
      ),
    ).toBe(true);
  });
});
