import { range } from "es-toolkit";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@/domain/time";
import { selectDrawingDraft } from "@/store/map/draftsSlice";
import { editDrawingDraft, openDrawingDraft } from "@/store/map/drawingThunks";
import { findCurrentPosition } from "@/store/map/mapThunks";
import { selectAppStage } from "@/store/session/sessionSelectors";
import {
  deleteAccount,
  restoreSession,
  signIn,
  signOut,
} from "@/store/session/sessionThunks";
import {
  selectPendingCount,
  selectRefusedEntries,
} from "@/store/sync/syncSelectors";
import {
  buildFireline,
  buildOwnedFields,
  INCIDENT_CENTER,
} from "../support/records";
import { createLookout, ORG_ID, Simulation } from "../support/Simulation";

let simulation;
let phone;

beforeEach(async () => {
  simulation = new Simulation();
  phone = await simulation.addPhone();
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const getStoredText = () => [...phone.app.storage.rows.values()].join();

async function putServerDrawing(id, orgId = ORG_ID, ts = simulation.now) {
  simulation.server.putRecord("features", {
    ...buildOwnedFields(id, orgId, "ben", ts),
    ...buildFireline(id),
    syncedAt: ts,
  });
  await simulation.flushPromises();
}

async function signInAs(userId) {
  await phone.dispatch(
    signIn({ email: `${userId}@example.org`, password: "" }),
  );
  await simulation.flushPromises();
}

describe("the replica", () => {
  test("two minutes after an offline restart, the crew's map and the alarms work", async () => {
    const lookout = await createLookout();
    await (
      await lookout.simulation.addPhone("ben")
    ).saveDrawing("safety-zone", "meadow");
    await lookout.phone.setLink("down");
    await lookout.phone.restart();
    await lookout.streamValues({ windSpeedMs: 3 }, 2 * MINUTE_MS);
    await lookout.streamValues({ windSpeedMs: 10 });
    expect([
      selectAppStage(lookout.phone.state),
      lookout.phone.getDrawingNotes(),
      lookout.phone.output.loop,
    ]).toEqual(["member", { "safety-zone": "meadow" }, "critical"]);
  });

  test("a restart reads only recent changes", async () => {
    for (const index of range(100))
      await putServerDrawing(
        `old-${index}`,
        ORG_ID,
        simulation.now - (100 - index) * DAY_MS,
      );
    await phone.restart();
    expect([
      Object.keys(phone.getDrawingNotes()).length,
      phone.app.client.state.readCount < 10,
    ]).toEqual([100, true]);
  });

  test("a damaged row leaves the others, and is read from the server again", async () => {
    for (const index of range(300))
      await putServerDrawing(
        `old-${index}`,
        ORG_ID,
        simulation.now - (300 - index) * DAY_MS,
      );
    phone.app.storage.rows.set("user/ana/cache/features/0", "garbage");
    await phone.setLink("down");
    await phone.restart();
    expect(Object.keys(phone.getDrawingNotes()).length).toBeGreaterThan(150);
    await phone.setLink("up");
    expect(Object.keys(phone.getDrawingNotes())).toHaveLength(300);
  });

  test("losing the membership purges the crew's data, and keeps unsent work as refused", async () => {
    await putServerDrawing("crew-secret");
    await phone.setLink("down");
    await phone.saveDrawing("unsent");
    simulation.setMembership("ana", { status: "removed" });
    await phone.setLink("up");
    expect(getStoredText()).not.toContain("crew-secret");
    expect(selectRefusedEntries(phone.state)).toMatchObject([
      {
        label: "Fireline",
        refusal: expect.stringContaining("no longer a member"),
      },
    ]);
  });

  test("unsent work never goes to the user's next organisation", async () => {
    await phone.setLink("down");
    await phone.saveDrawing("unsent");
    simulation.setMembership("ana", { orgId: "other" });
    await phone.setLink("up");
    expect([
      simulation.server.listRecords("features"),
      phone.getDrawingNotes(),
    ]).toEqual([[], {}]);
  });

  test.each([{ status: "revoked", layers: [] }, { layers: ["sensors"] }])(
    "a partner's drawings are purged when the collaboration becomes %j",
    async (changes) => {
      const collaboration = {
        id: "pair",
        orgIds: [ORG_ID, "partner"],
        orgNames: ["Test Crew", "Partner"],
        status: "active",
        layers: ["sensors", "features"],
        updatedAt: 1,
      };
      simulation.server.putRecord("collaborations", collaboration);
      await putServerDrawing("partner-secret", "partner");
      expect(getStoredText()).toContain("partner-secret");

      simulation.server.putRecord("collaborations", {
        ...collaboration,
        ...changes,
        updatedAt: 2,
      });
      await simulation.flushPromises();
      expect([
        phone.getDrawingNotes(),
        getStoredText().includes("partner-secret"),
      ]).toEqual([{}, false]);
    },
  );
});

describe("signing out with unsent work", () => {
  beforeEach(async () => {
    await phone.setLink("down");
    await phone.saveDrawing("unsent");
  });

  test.each([
    ["keep", "ana", 1],
    ["keep", "ben", 0],
    ["discard", "ana", 0],
  ])("after %s, %s has %d pending", async (choice, nextUserId, expected) => {
    await phone.dispatch(signOut(choice));
    await signInAs(nextUserId);
    expect(selectPendingCount(phone.state)).toBe(expected);
  });

  test("a sign-out by the server is heard, and keeps the work", async () => {
    await phone.app.services.accounts.signOut();
    await simulation.flushPromises();
    expect([selectAppStage(phone.state), phone.output.sounds]).toEqual([
      "signedOut",
      ["warning"],
    ]);
    await signInAs("ana");
    await phone.setLink("up");
    expect(simulation.server.listRecords("features")).toHaveLength(1);
  });
});

test("deleting the account wipes the phone", async () => {
  await phone.saveDrawing("line");
  await phone.dispatch(deleteAccount("password"));
  await simulation.flushPromises();
  expect([...phone.app.storage.rows.keys()]).toEqual([]);
});

test("storage that cannot be read is reported, and not taken for empty", async () => {
  jest.spyOn(console, "error").mockImplementation();
  phone.app.storage.isFailing = true;
  await phone.dispatch(restoreSession());
  expect(selectAppStage(phone.state)).toBe("storageFailed");
});

test("a drawing draft survives the app being killed", async () => {
  phone.dispatch(openDrawingDraft());
  phone.dispatch(
    editDrawingDraft((draft) => ({ ...draft, vertices: [INCIDENT_CENTER] })),
  );
  await phone.restart();
  expect(selectDrawingDraft(phone.state).vertices).toEqual([INCIDENT_CENTER]);
});

test("a position request that never returns gives the map centre after 10 s", async () => {
  jest.useFakeTimers();
  phone.app.services.location.getCurrentFix = () => new Promise(() => {});
  const position = phone.dispatch(findCurrentPosition());
  await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
  expect((await position).source).toBe("mapCenter");
});
