import fc from "fast-check";
import { HOUR_MS, SECOND_MS } from "@/domain/time";
import { selectPendingCount } from "@/store/sync/syncSelectors";
import { Simulation } from "../support/Simulation";

/** The first two phones belong to one author. */
const OWNERS = ["ana", "ana", "ben"];

function createStepsArbitrary(skewsMs) {
  const step = fc.record({
    phoneIndex: fc.nat(OWNERS.length - 1),
    action: fc.constantFrom(
      "save",
      "save",
      "save",
      "save",
      "delete",
      "link",
      "link",
      "restart",
      "skew",
    ),
    drawingIndex: fc.nat(3),
    mode: fc.constantFrom("up", "down", "sendOnly"),
    skewMs: fc.constantFrom(...skewsMs),
  });
  return fc.array(step, { minLength: 10, maxLength: 50, size: "max" });
}

/** Runs the steps, restores every link, and returns what was saved and deleted. */
async function runSteps(steps) {
  const simulation = new Simulation();
  const phones = await Promise.all(
    OWNERS.map((owner) => simulation.addPhone(owner)),
  );
  const saves = [];
  const deletions = [];

  for (const { phoneIndex, action, drawingIndex, mode, skewMs } of steps) {
    const phone = phones[phoneIndex];
    const id = `${OWNERS[phoneIndex]}-${drawingIndex}`;
    if (action === "link") await phone.setLink(mode);
    if (action === "restart") await phone.restart();
    if (action === "skew") phone.clockSkewMs = skewMs;
    const wasDeletedHere = deletions.some(
      (deletion) => deletion.id === id && deletion.phoneIndex === phoneIndex,
    );
    if (action === "save" && !wasDeletedHere) {
      const note = `save ${saves.length}`;
      await phone.saveDrawing(id, note);
      saves.push({ id, note, phoneIndex });
    }
    if (action === "delete" && id in phone.getDrawingNotes()) {
      await phone.deleteDrawing(id);
      deletions.push({ id, phoneIndex });
    }
    await simulation.advanceTime(7 * SECOND_MS, undefined, 7 * SECOND_MS);
  }

  for (const phone of phones) await phone.setLink("up");
  await simulation.advanceTime(120 * SECOND_MS, undefined, 30 * SECOND_MS);
  const serverNotes = Object.fromEntries(
    simulation.server
      .listRecords("features")
      .filter(({ deleted }) => !deleted)
      .map(({ id, note }) => [id, note]),
  );
  return {
    phones,
    serverNotes,
    survivingSaves: saves.filter(
      ({ id }) => !deletions.some((deletion) => deletion.id === id),
    ),
  };
}

const checkProperty = (skewsMs, check) =>
  fc.assert(
    fc.asyncProperty(createStepsArbitrary(skewsMs), async (steps) =>
      check(await runSteps(steps)),
    ),
    { numRuns: 60 },
  );

test("every phone converges on the server, with nothing left pending", () =>
  checkProperty([0, HOUR_MS, -HOUR_MS], ({ phones, serverNotes }) => {
    for (const phone of phones)
      expect([
        phone.getDrawingNotes(),
        selectPendingCount(phone.state),
      ]).toEqual([serverNotes, 0]);
  }));

test("with true clocks, the last save of each undeleted drawing stands", () =>
  checkProperty([0], ({ serverNotes, survivingSaves }) => {
    expect(serverNotes).toEqual(
      Object.fromEntries(survivingSaves.map(({ id, note }) => [id, note])),
    );
  }));

// Two clocks that are changed while offline cannot be ordered against each other.
test("with changing clocks, each undeleted drawing holds one phone's last save", () =>
  checkProperty([0, HOUR_MS, -HOUR_MS], ({ serverNotes, survivingSaves }) => {
    for (const { id } of survivingSaves) {
      const lastNotes = new Map(
        survivingSaves
          .filter((save) => save.id === id)
          .map(({ phoneIndex, note }) => [phoneIndex, note]),
      );
      expect([...lastNotes.values()]).toContain(serverNotes[id]);
    }
  }));
