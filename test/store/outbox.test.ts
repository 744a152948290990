import { range } from "es-toolkit";
import { MAX_BATCH_BYTES } from "@/domain/sync/batching";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/domain/time";
import { sendWarning } from "@/store/alerts/alertThunks";
import { selectConnectionStatus } from "@/store/sync/connectionSlice";
import {
  selectConflicts,
  selectDamagedRowCount,
} from "@/store/sync/outboxSlice";
import { saveRecords } from "@/store/sync/recordThunks";
import {
  selectPendingCount,
  selectRefusedEntries,
} from "@/store/sync/syncSelectors";
import { retryEntry } from "@/store/sync/syncThunks";
import { buildFireline, buildSmokeColumn } from "../support/records";
import { Simulation } from "../support/Simulation";

let simulation;
let phone;

beforeEach(async () => {
  simulation = new Simulation();
  phone = await simulation.addPhone();
});

const listServerNotes = () =>
  simulation.server.listRecords("features").map(({ note }) => note);

describe("without a signal", () => {
  beforeEach(() => phone.setLink("down"));

  test("50 items arrive once each, with the app killed after every save", async () => {
    for (const index of range(50)) {
      await phone.saveDrawing(`line-${index}`, String(index));
      await phone.restart();
    }
    await phone.setLink("up");
    expect([listServerNotes(), selectPendingCount(phone.state)]).toEqual([
      range(50).map(String),
      0,
    ]);
  });

  test.each(range(8))(
    "nothing is lost when the app is killed after storage write %d of a flush",
    async (writeCount) => {
      await phone.saveDrawing("first", "first");
      await phone.saveDrawing("second", "second");
      phone.app.storage.remainingWriteCount = writeCount;
      await phone.setLink("up");
      await phone.setLink("down");
      await phone.restart();
      expect(phone.getDrawingNotes()).toEqual({
        first: "first",
        second: "second",
      });
      await phone.setLink("up");
      expect([listServerNotes(), selectPendingCount(phone.state)]).toEqual([
        ["first", "second"],
        0,
      ]);
    },
  );

  test("a warning is sent before the drawings that were saved earlier", async () => {
    await phone.saveDrawing("line");
    await phone.dispatch(
      sendWarning({ text: "Outflow", level: "warning", durationMs: HOUR_MS }),
    );
    await phone.setLink("up");
    expect(
      simulation.server.writeLog.map(([{ collection }]) => collection),
    ).toEqual(["warnings", "features"]);
  });

  test("no batch passes 256 kB", async () => {
    const content = buildFireline(
      "",
      range(2000).map((index) => [-120.123456, 39 + index / 1e6]),
    );
    await phone.dispatch(
      saveRecords(
        "features",
        range(20).map(() => ({ content })),
      ),
    );
    await phone.setLink("up");
    const batchSizes = simulation.server.writeLog.map(
      (writes) => JSON.stringify(writes.map(({ record }) => record)).length,
    );
    expect([
      listServerNotes().length,
      Math.max(...batchSizes) <= MAX_BATCH_BYTES,
    ]).toEqual([20, true]);
  });

  test("a refused entry blocks no other, stays counted, and can be retried", async () => {
    simulation.server.refusesWrite = ({ record }) => record.id === "refused";
    await phone.saveDrawing("refused", "refused");
    await phone.saveDrawing("accepted", "accepted");
    await phone.setLink("up");
    expect([listServerNotes(), selectPendingCount(phone.state)]).toEqual([
      ["accepted"],
      1,
    ]);

    simulation.server.refusesWrite = () => false;
    await phone.dispatch(retryEntry(selectRefusedEntries(phone.state)[0]));
    await simulation.flushPromises();
    expect(listServerNotes()).toEqual(["accepted", "refused"]);
  });

  test("a damaged outbox row is reported, and the others load", async () => {
    await phone.saveDrawing("damaged");
    await phone.saveDrawing("intact");
    const { rows } = phone.app.storage;
    rows.set(
      [...rows.keys()].find((key) => key.includes("/outbox/")),
      '{"version":1,"da',
    );
    await phone.restart();
    expect([
      phone.getDrawingNotes(),
      selectDamagedRowCount(phone.state),
    ]).toEqual([{ intact: "" }, 1]);
  });
});

test("a failed write to storage is not shown as saved", async () => {
  phone.app.storage.isFailing = true;
  await expect(phone.saveDrawing("line")).rejects.toThrow(/could not save/);
  expect(phone.getDrawingNotes()).toEqual({});
});

test("a network that never answers delays neither start-up nor a save, and retries go on", async () => {
  await phone.setLink("down", true);
  await phone.restart();
  await phone.saveDrawing("line", "kept");
  expect(selectConnectionStatus(phone.state)).toBe("unreachable");
  phone.app.client.setMode("up");
  await simulation.advanceTime(15 * SECOND_MS);
  expect([listServerNotes(), selectConnectionStatus(phone.state)]).toEqual([
    ["kept"],
    "connected",
  ]);
});

test("an edit made while the previous version is in flight is not dropped", async () => {
  await phone.setLink("sendOnly");
  await phone.saveDrawing("line", "first");
  await phone.saveDrawing("line", "second");
  await phone.setLink("up");
  expect([listServerNotes(), selectConflicts(phone.state)]).toEqual([
    ["second"],
    [],
  ]);
});

describe.each([HOUR_MS, -HOUR_MS])("with the clock off by %d ms", (skewMs) => {
  test.each(["up", "down"])(
    "the last edit stands when the link is %s",
    async (mode) => {
      await phone.saveDrawing("line", "original");
      await phone.setLink(mode);
      phone.clockSkewMs = skewMs;
      await phone.saveDrawing("line", "skewed");
      phone.clockSkewMs = 0;
      await phone.saveDrawing("line", "last");
      await phone.setLink("up");
      expect([listServerNotes(), selectPendingCount(phone.state)]).toEqual([
        ["last"],
        0,
      ]);
    },
  );

  test("offline work is restamped to the server's time", async () => {
    await phone.setLink("down");
    phone.clockSkewMs = skewMs;
    const savedAt = simulation.now;
    await phone.saveDrawing("line");
    await simulation.advanceTime(10 * MINUTE_MS, undefined, MINUTE_MS);
    await phone.setLink("up");
    expect(simulation.server.listRecords("features")).toMatchObject([
      { createdAt: savedAt, updatedAt: savedAt },
    ]);
  });
});

describe("between one author's two phones", () => {
  let otherPhone;

  beforeEach(async () => {
    otherPhone = await simulation.addPhone();
    await phone.saveDrawing("line", "original");
    await Promise.all([phone.setLink("down"), otherPhone.setLink("down")]);
    await simulation.advanceTime(SECOND_MS);
  });

  test.each(["delete", "edit"])(
    "a delete wins and the editor is told, when the %s arrives first",
    async (first) => {
      await otherPhone.deleteDrawing("line");
      await phone.saveDrawing("line", "edited");
      await phone.dispatch(
        saveRecords("fieldReadings", [
          { content: buildSmokeColumn(simulation.now) },
        ]),
      );
      for (const device of first === "delete"
        ? [otherPhone, phone]
        : [phone, otherPhone])
        await device.setLink("up");

      expect([phone.getDrawingNotes(), otherPhone.getDrawingNotes()]).toEqual([
        {},
        {},
      ]);
      expect([
        selectConflicts(phone.state),
        selectConflicts(otherPhone.state),
      ]).toMatchObject([[{ cause: "deleted", label: "Fireline" }], []]);
      expect(simulation.server.listRecords("fieldReadings")).toHaveLength(1);
    },
  );

  test("an earlier edit that arrives last is a conflict, and leaves the queue", async () => {
    await phone.saveDrawing("line", "earlier");
    await simulation.advanceTime(SECOND_MS);
    await otherPhone.saveDrawing("line", "later");
    await otherPhone.setLink("up");
    await phone.setLink("up");
    expect([
      phone.getDrawingNotes(),
      selectConflicts(phone.state),
      selectPendingCount(phone.state),
    ]).toMatchObject([{ line: "later" }, [{ cause: "superseded" }], 0]);
  });
});

test("an edit of a drawing that the replica has lost is not taken for the stored version", async () => {
  const simulation = new Simulation();
  const phone = await simulation.addPhone();
  await phone.saveDrawing("line", "old");
  await simulation.advanceTime(MINUTE_MS);
  await phone.setLink("down");
  const { rows } = phone.app.storage;
  for (const key of rows.keys())
    if (key.includes("cache/features")) rows.set(key, "{");
  await phone.restart();
  await phone.saveDrawing("line", "new");

  await phone.setLink("up", false);
  await simulation.advanceTime(2 * MINUTE_MS);
  expect(simulation.server.listRecords("features")).toMatchObject([
    { note: "new" },
  ]);
});
