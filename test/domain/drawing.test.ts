import {
  changeKind,
  insertVertex,
  placeVertex,
  removeSelectedVertex,
  toggleVertexSelection,
  undoVertex,
} from "@/domain/features/draftEditing";
import {
  buildDraftContent,
  buildDraftGeometry,
  createDraft,
  createDraftFromFeature,
  isSelfCrossingZone,
} from "@/domain/features/drawingDraft";
import { formatFeatureSize } from "@/domain/features/measureFeature";
import { pickSelection } from "@/domain/map/mapHit";

const [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST] = [
  [0, 0],
  [0, 0.01],
  [0.01, 0.01],
  [0.01, 0],
].map(([lat, lon]) => ({ lat, lon }));
const drawShape = (kind, ...vertices) =>
  vertices.reduce(placeVertex, changeKind(createDraft("draft"), kind));

test.each([
  ["line", [SOUTH_WEST, SOUTH_EAST], "imperial", "55 chains"],
  ["line", [SOUTH_WEST, SOUTH_EAST], "metric", "1,112 m"],
  [
    "zone",
    [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST],
    "imperial",
    "306 acres",
  ],
  [
    "zone",
    [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST],
    "metric",
    "124 ha",
  ],
  ["vector", [SOUTH_EAST, SOUTH_WEST], "metric", "270° W · 1,112 m"],
])("a %s is measured (%#)", (kind, vertices, units, expected) => {
  expect(
    formatFeatureSize(
      kind,
      buildDraftGeometry(drawShape(kind, ...vertices)),
      units,
    ),
  ).toBe(expected);
});

test("a zone needs three points", () => {
  expect(
    buildDraftContent(drawShape("zone", SOUTH_WEST, SOUTH_EAST)),
  ).toBeUndefined();
});

test("a bow tie crosses itself", () => {
  expect(
    isSelfCrossingZone(
      drawShape("zone", SOUTH_WEST, NORTH_EAST, SOUTH_EAST, NORTH_WEST),
    ),
  ).toBe(true);
});

test("a double tap does not make a zone cross itself", () => {
  expect(
    isSelfCrossingZone(
      drawShape("zone", SOUTH_WEST, SOUTH_EAST, SOUTH_EAST, NORTH_EAST),
    ),
  ).toBe(false);
});

test("placing a point moves the selected vertex", () => {
  expect(
    placeVertex(
      toggleVertexSelection(drawShape("line", SOUTH_WEST, SOUTH_EAST), 0),
      NORTH_WEST,
    ).vertices,
  ).toEqual([NORTH_WEST, SOUTH_EAST]);
});

test("a vertex can be inserted between two others", () => {
  expect(
    insertVertex(drawShape("line", SOUTH_WEST, SOUTH_EAST), 1, NORTH_WEST)
      .vertices,
  ).toEqual([SOUTH_WEST, NORTH_WEST, SOUTH_EAST]);
});

test("undo restores a removed vertex", () => {
  const draft = drawShape("line", SOUTH_WEST, SOUTH_EAST, NORTH_EAST);
  expect(
    undoVertex(removeSelectedVertex(toggleVertexSelection(draft, 1))).vertices,
  ).toEqual(draft.vertices);
});

test("passing through the marker tab loses no point", () => {
  const draft = drawShape("line", SOUTH_WEST, SOUTH_EAST, NORTH_EAST);
  expect(changeKind(changeKind(draft, "marker"), "zone").vertices).toEqual(
    draft.vertices,
  );
});

test("editing the note of a shape with a hole keeps its geometry", () => {
  const ring = [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 0],
  ];
  const geometry = JSON.stringify({
    type: "Polygon",
    coordinates: [ring, ring],
  });
  expect(
    buildDraftContent({
      ...createDraftFromFeature({
        id: "zone",
        kind: "zone",
        category: "other",
        geometry,
      }),
      note: "new",
    }).geometry,
  ).toBe(geometry);
});

test("a tap picks the sensor over the zone under it", () => {
  expect(
    pickSelection([
      { kind: "feature", id: "zone", shape: "zone" },
      { riskLevel: "low" },
      { kind: "sensor", id: "ridge" },
    ]),
  ).toEqual({ kind: "sensor", id: "ridge" });
});
