import { readMapFile } from "@/domain/mapFiles/readMapFile";
import { buildMapExport } from "@/store/exports/exportThunks";
import { importShapes } from "@/store/map/drawingThunks";
import { selectFlagKinds } from "@/store/map/featureSelectors";
import { deleteRecords, saveRecords } from "@/store/sync/recordThunks";
import { Simulation } from "../support/Simulation";

async function createFlaggedLine() {
  const simulation = new Simulation();
  const phone = await simulation.addPhone();
  const addFlag = (id, kind, targetId) =>
    phone.dispatch(
      saveRecords("flags", [{ id, content: { kind, targetId, note: "" } }]),
    );
  await phone.saveDrawing("line");
  await addFlag("first", "unsafe", "line");
  return { simulation, phone, addFlag };
}

test("withdrawing one flag leaves the others", async () => {
  const { phone, addFlag } = await createFlaggedLine();
  await addFlag("second", "outdated", "line");
  await addFlag("third", "withdrawn", "first");
  expect(selectFlagKinds(phone.state)).toEqual({ line: "outdated" });
});

test.each(["geojson", "kml"])(
  "an unsafe drawing is still unsafe after a round trip through %s",
  async (format) => {
    const { name, text } = (await createFlaggedLine()).phone.dispatch(
      buildMapExport(format),
    );
    const importer = await new Simulation().addPhone();
    await importer.dispatch(
      importShapes(
        readMapFile({ name, bytes: new TextEncoder().encode(text) }),
        {},
      ),
    );
    expect(Object.values(selectFlagKinds(importer.state))).toEqual(["unsafe"]);
  },
);

test("a deleted flag hides no drawing that has the same id", async () => {
  const { simulation, phone } = await createFlaggedLine();
  await phone.dispatch(deleteRecords("flags", ["first"]));
  await simulation.flushPromises();
  await phone.saveDrawing("first", "Kept");
  expect(phone.getDrawingNotes()).toMatchObject({ first: "Kept" });
});
