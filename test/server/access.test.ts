import { randomUUID } from "node:crypto";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { omit } from "es-toolkit";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  where,
} from "firebase/firestore";
import { OPERATION_SCHEMAS } from "@/domain/api/operations";
import { getCollaborationId } from "@/domain/orgs/collaboration";
import { deriveSensorId } from "@/domain/sensors/sensor";
import { OWNED_COLLECTIONS } from "@/domain/sync/collections";
import { floorToInterval, HOUR_MS } from "@/domain/time";
import { FUNCTIONS_URL, PROJECT_ID } from "../emulator/addresses";
import { server, serverContext } from "../emulator/createCrew";
import { buildOwnedFields, INCIDENT_CENTER } from "../support/records";
import { createAccessWorld, ROLES, SAMPLE_CONTENT } from "./accessWorld";

const CREW = ["member", "author", "admin"];
const OTHER_ADMINS = ROLES.filter((role) => role.endsWith("Partner"));

let environment;
let world;
let clients;

beforeAll(async () => {
  setLogLevel("silent");
  environment = await initializeTestEnvironment({ projectId: PROJECT_ID });
  world = await createAccessWorld();
  const contexts = [
    ["signedOut", environment.unauthenticatedContext()],
    ...ROLES.map((role) => [
      role,
      environment.authenticatedContext(world.users[role]),
    ]),
  ];
  clients = Object.fromEntries(
    contexts.map(([role, context]) => [role, context.firestore()]),
  );
});
afterAll(() => environment.cleanup());

/** A refusal for any reason other than a missing right still counts as access. */
async function hasAccess(request) {
  const code = await request.then(
    () => "ok",
    (error) => error.code,
  );
  expect(["ok", "permission-denied", "failed-precondition"]).toContain(code);
  return code !== "permission-denied";
}

async function listAllowedRoles(sendRequest, roles = Object.keys(clients)) {
  const allowedRoles = [];
  for (const role of roles)
    if (await hasAccess(sendRequest(clients[role], role)))
      allowedRoles.push(role);
  return allowedRoles;
}

function buildDocument(collectionName, role, changes = {}) {
  const fields = buildOwnedFields(
    "",
    world.org.id,
    world.users[role] ?? "nobody",
    Date.now(),
  );
  return {
    ...omit(fields, ["id"]),
    ...SAMPLE_CONTENT[collectionName],
    syncedAt: serverTimestamp(),
    ...changes,
  };
}

describe.each([
  ["users", ({ users }) => `users/${users.author}`, ["author"]],
  ["orgs", ({ org }) => `orgs/${org.id}`, CREW],
  ["memberships", ({ users }) => `memberships/${users.author}`, CREW],
  [
    "a pending membership",
    ({ users }) => `memberships/${users.pending}`,
    ["pending", ...CREW],
  ],
  [
    "collaborations",
    ({ org, partnerOrgId }) =>
      `collaborations/${getCollaborationId(org.id, partnerOrgId)}`,
    [...CREW, "sensorPartner"],
  ],
  [
    "sensors",
    ({ sensorId }) => `sensors/${sensorId}`,
    [...CREW, "sensorPartner"],
  ],
  [
    "readings",
    ({ sensorId, now }) =>
      `sensors/${sensorId}/readings/${floorToInterval(now, HOUR_MS)}`,
    [...CREW, "sensorPartner"],
  ],
  ["thresholds", ({ sensorId }) => `thresholds/${sensorId}`, CREW],
  [
    "alerts",
    ({ sensorId, now }) => `alerts/${sensorId}_windSpeed_${now}`,
    CREW,
  ],
  [
    "features",
    ({ recordId }) => `features/${recordId}`,
    [...CREW, "featurePartner"],
  ],
  ["flags", ({ recordId }) => `flags/${recordId}`, [...CREW, "featurePartner"]],
  [
    "fieldReadings",
    ({ recordId }) => `fieldReadings/${recordId}`,
    [...CREW, "readingPartner"],
  ],
  ["warnings", ({ recordId }) => `warnings/${recordId}`, CREW],
  ["receipts", ({ recordId }) => `receipts/${recordId}`, CREW],
  ["overlays", () => "overlays/hotspots", [...CREW, ...OTHER_ADMINS]],
  ["tiles", () => "overlays/hotspots/tiles/tile", [...CREW, ...OTHER_ADMINS]],
  ["sensorMonitors", ({ sensorId }) => `sensorMonitors/${sensorId}`, []],
  ["orgCodes", ({ org }) => `orgCodes/${org.inviteCode}`, []],
  ["codeAttempts", ({ users }) => `codeAttempts/${users.stranger}`, []],
  ["publicSlugs", () => "publicSlugs/slug", []],
  ["fireZones", () => "fireZones/zone", []],
])("%s", (name, getPath, readers) => {
  test("only its readers can read it", async () => {
    expect(
      await listAllowedRoles((client) => getDoc(doc(client, getPath(world)))),
    ).toEqual(readers);
  });

  test("nobody else can list it by organisation", async () => {
    const listers = await listAllowedRoles((client) =>
      getDocs(
        query(
          doc(client, getPath(world)).parent,
          where("orgId", "==", world.org.id),
        ),
      ),
    );
    expect(readers).toEqual(expect.arrayContaining(listers));
  });

  test("only its owner can write it", async () => {
    const isOwned = OWNED_COLLECTIONS.includes(name);
    const data = isOwned
      ? buildDocument(name, "author")
      : ((await serverContext.firestore.doc(getPath(world)).get()).data() ??
        {});
    expect(
      await listAllowedRoles((client) =>
        setDoc(doc(client, getPath(world)), data),
      ),
    ).toEqual(isOwned || name === "users" ? ["author"] : []);
  });

  test("nobody can delete it outright", async () => {
    expect(
      await listAllowedRoles((client) =>
        deleteDoc(doc(client, getPath(world))),
      ),
    ).toEqual([]);
  });
});

describe.each(OWNED_COLLECTIONS)("writing %s under one's own name", (name) => {
  test("only the crew can create", async () => {
    expect(
      await listAllowedRoles((client, role) =>
        setDoc(doc(collection(client, name)), buildDocument(name, role)),
      ),
    ).toEqual(CREW);
  });

  test("nobody can take over another's record", async () => {
    expect(
      await listAllowedRoles((client, role) =>
        setDoc(doc(client, name, world.recordId), buildDocument(name, role)),
      ),
    ).toEqual(["author"]);
  });
});

describe("field rules", () => {
  const buildTombstone = () => ({
    ...omit(buildDocument("none", "author"), ["createdAt"]),
    deleted: true,
    updatedAt: 1,
    seenUpdatedAt: 0,
  });

  test.each(["role", "plan", "entitlement"])(
    "a profile cannot carry %s",
    async (field) => {
      expect(
        await hasAccess(
          setDoc(doc(clients.author, "users", world.users.author), {
            displayName: "Ana",
            units: "metric",
            [field]: "admin",
          }),
        ),
      ).toBe(false);
    },
  );

  test("only an admin can withdraw a drawing", async () => {
    expect(
      await listAllowedRoles((client, role) =>
        setDoc(
          doc(collection(client, "flags")),
          buildDocument("flags", role, { kind: "withdrawn" }),
        ),
      ),
    ).toEqual(["admin"]);
  });

  test.each([
    ["an unknown field", () => [{ plan: "paid" }], false],
    ["a note of 501 characters", () => [{ note: "x".repeat(501) }], false],
    ["a client's own syncedAt", () => [{ syncedAt: new Date(0) }], false],
    [
      "a version an hour ahead",
      () => [{ updatedAt: Date.now() + HOUR_MS }],
      false,
    ],
    ["an older version", () => [{}, { updatedAt: 5 }], false],
    ["a repeated version", () => [{ updatedAt: 5 }, { updatedAt: 5 }], true],
    ["an older delete", () => [{}, "delete"], true],
    ["an edit after a delete", () => [{}, "delete", {}], false],
    [
      "a delete that keeps its content",
      () => [{}, { deleted: true, seenUpdatedAt: 0 }],
      false,
    ],
  ])("a drawing with %s", async (_name, listWrites, expected) => {
    const reference = doc(collection(clients.author, "features"));
    const outcomes = [];
    for (const write of listWrites())
      outcomes.push(
        await hasAccess(
          setDoc(
            reference,
            write === "delete"
              ? buildTombstone()
              : buildDocument("features", "author", write),
          ),
        ),
      );
    expect(outcomes).toEqual([...outcomes.slice(1).fill(true), expected]);
  });
});

describe("callables", () => {
  const ALL_ADMINS = ["admin", ...OTHER_ADMINS];
  const buildCommand =
    (fields) =>
    ({ org, sensorId }) => ({
      orgId: org.id,
      command: { sensorId, ...fields },
    });
  const buildPairing = ({ org }) => ({
    orgId: org.id,
    command: {
      type: "pair",
      sensorId: deriveSensorId(org.id, "new"),
      sensor: {
        ...INCIDENT_CENTER,
        name: "New",
        hardwareId: "new",
        profileId: "ess",
        firmware: "",
      },
    },
  });

  // An operation that names no target acts on the caller's own account or organisation.
  const CASES = [
    ["getServerTime", () => ({}), ROLES],
    ["createOrg", () => ({ name: "New", displayName: "Ana" }), ROLES],
    [
      "joinOrg",
      ({ org }) => ({ code: org.inviteCode, displayName: "Ana" }),
      ROLES,
    ],
    ["leaveOrg", () => ({}), ROLES],
    ["deleteAccountData", () => ({}), ROLES],
    ["deleteOrg", () => ({}), ALL_ADMINS],
    ["rotateCode", () => ({ kind: "inviteCode" }), ALL_ADMINS],
    [
      "requestCollaboration",
      ({ org }) => ({ code: org.partnerCode, layers: ["sensors"] }),
      ALL_ADMINS,
    ],
    ["approveMember", ({ users }) => ({ userId: users.pending }), ["admin"]],
    [
      "updateMember",
      ({ users }) => ({ userId: users.member, role: "admin" }),
      ["admin"],
    ],
    ["removeMember", ({ users }) => ({ userId: users.member }), ["admin"]],
    [
      "setSharedLayers",
      ({ partnerOrgId }) => ({ partnerOrgId, layers: ["features"] }),
      ["admin", "partnersPartner"],
    ],
    [
      "acceptProposal",
      ({ partnerOrgId }) => ({ partnerOrgId, layers: ["features"] }),
      ["admin", "partnersPartner"],
    ],
    [
      "dropProposal",
      ({ partnerOrgId }) => ({ partnerOrgId }),
      ["admin", "partnersPartner"],
    ],
    [
      "revokeCollaboration",
      ({ partnerOrgId }) => ({ partnerOrgId }),
      ["admin", "partnersPartner"],
    ],
    ["applySensorCommand", buildPairing, CREW],
    ["applySensorCommand", buildCommand({ type: "disconnect", ts: 1 }), CREW],
    [
      "applySensorCommand",
      buildCommand({ type: "update", changes: { name: "Renamed" }, ts: 1 }),
      ["author", "admin"],
    ],
    [
      "applySensorCommand",
      buildCommand({ type: "setThresholds", metrics: {} }),
      ["author", "admin"],
    ],
    [
      "applySensorCommand",
      buildCommand({ type: "packUp", ts: 1 }),
      ["author", "admin"],
    ],
    [
      "applySensorCommand",
      buildCommand({ type: "remove" }),
      ["author", "admin"],
    ],
    [
      "relayReadings",
      ({ sensorId, now }) => ({
        sensorId,
        writerId: randomUUID(),
        block: { startTs: now, rows: "0,b,3" },
      }),
      CREW,
    ],
    ["issueSensorKey", ({ sensorId }) => ({ sensorId }), ["author", "admin"]],
    [
      "setSensorPublic",
      ({ sensorId }) => ({ sensorId, isPublic: false }),
      ["admin"],
    ],
  ];

  test("the table covers every operation", () => {
    expect(new Set(CASES.map(([operation]) => operation))).toEqual(
      new Set(Object.keys(OPERATION_SCHEMAS)),
    );
  });

  test.each(CASES)(
    "%s admits only its roles (%#)",
    async (operation, buildInput, expected) => {
      const freshWorld = await createAccessWorld();
      // Those who should be refused go first, while the target is still unchanged.
      const roles = [
        ...ROLES.filter((role) => !expected.includes(role)),
        ...expected,
      ];
      expect(
        await listAllowedRoles(
          (_client, role) =>
            server.callAs(
              freshWorld.users[role],
              operation,
              buildInput(freshWorld),
            ),
          roles,
        ),
      ).toEqual(expected);
    },
  );

  test.each(CASES)(
    "%s refuses a signed-out caller (%#)",
    async (operation, buildInput) => {
      const response = await fetch(`${FUNCTIONS_URL}/api`, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ data: { operation, input: buildInput(world) } }),
      });
      expect(response.status).toBe(401);
    },
  );

  test.each([
    ["applySensorCommand", buildPairing],
    CASES.find(([operation]) => operation === "relayReadings").slice(0, 2),
  ])("%s needs device rights", async (operation, buildInput) => {
    await server.callAs(world.users.admin, "updateMember", {
      userId: world.users.member,
      deviceRights: false,
    });
    await expect(
      server.callAs(world.users.member, operation, buildInput(world)),
    ).rejects.toThrow(/device rights/);
  });
});
