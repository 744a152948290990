import { range } from "es-toolkit";
import { strToU8, zipSync } from "fflate";
import { formatMapExport } from "@/domain/exports/mapExport";
import { parseGeometry } from "@/domain/features/mapFeature";
import { readMapFile } from "@/domain/mapFiles/readMapFile";
import {
  buildPointShapefile,
  UTM_10N_PROJECTION,
} from "../support/buildShapefile";
import { buildFireline } from "../support/records";

const readText = (name, text) => readMapFile({ name, bytes: strToU8(text) });
const wrapKml = (content) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2">\n<Document>${content}</Document>\n</kml>`;
const buildLineKml = (coordinates) =>
  wrapKml(
    `<Placemark><name>Cañada</name><LineString><coordinates>${coordinates}</coordinates></LineString></Placemark>`,
  );
const CLEAN_KML = buildLineKml("-120.6,39.2,0 -120.5,39.3,0");
const RING = [
  [0, 0],
  [3, 0],
  [3, 3],
  [0, 0],
];

test.each([
  ["clean", "line.kml", strToU8(CLEAN_KML)],
  ["with a byte-order mark", "line.kml", strToU8(`\uFEFF${CLEAN_KML}`)],
  [
    "in UTF-16",
    "line.kml",
    new Uint8Array(Buffer.from(`\uFEFF${CLEAN_KML}`, "utf16le")),
  ],
  [
    "with Windows line ends",
    "LINE.KML",
    strToU8(CLEAN_KML.replaceAll("\n", "\r\n")),
  ],
  ["with decomposed accents", "line.kml", strToU8(CLEAN_KML.normalize("NFD"))],
  [
    "with padded coordinates",
    "line.kml",
    strToU8(buildLineKml("\n\t-120.6, 39.2 , 0\n\t-120.5,  39.3, 0\n")),
  ],
  [
    "with triples joined by commas",
    "line.kml",
    strToU8(buildLineKml("-120.6,39.2,0,-120.5,39.3,0")),
  ],
  [
    "zipped",
    "line.kmz",
    zipSync({
      "doc.kml": strToU8(CLEAN_KML),
      "__MACOSX/._doc.kml": strToU8("junk"),
    }),
  ],
])("a KML line reads the same %s", (_variant, name, bytes) => {
  expect(readMapFile({ name, bytes }).shapes).toMatchObject([
    {
      kind: "line",
      note: "Cañada",
      geometry:
        '{"type":"LineString","coordinates":[[-120.6,39.2],[-120.5,39.3]]}',
    },
  ]);
});

test("GPX waypoints become markers, and routes lines", () => {
  const gpx =
    '<gpx><rte><rtept lat="1" lon="2"/><rtept lat="2" lon="2"/></rte><wpt lat="1" lon="2"><name><![CDATA[DP-3]]></name></wpt></gpx>';
  expect(readText("day.gpx", gpx).shapes).toMatchObject([
    { kind: "line" },
    { kind: "marker", note: "DP-3" },
  ]);
});

test("a MultiPolygon keeps its parts and holes", () => {
  const geometry = {
    type: "MultiPolygon",
    coordinates: [
      [
        RING,
        [
          [2, 1],
          [2.5, 1],
          [2.5, 2],
          [2, 1],
        ],
      ],
      [RING],
    ],
  };
  expect(
    readText("FIRE.JSON", JSON.stringify(geometry)).shapes.map(parseGeometry),
  ).toEqual([geometry]);
});

describe("shapefiles", () => {
  const files = buildPointShapefile("site", [500_000, 4_316_776.58], "Cañada");

  test("projected positions and Windows-1252 names are converted", () => {
    const [shape] = readMapFile({
      name: "site.zip",
      bytes: zipSync({ ...files, "site.prj": strToU8(UTM_10N_PROJECTION) }),
    }).shapes;
    expect([shape.note, ...parseGeometry(shape).coordinates]).toEqual([
      "Cañada",
      expect.closeTo(-123, 4),
      expect.closeTo(39, 4),
    ]);
  });

  test("projected positions without a .prj are skipped with the cause", () => {
    expect(
      readMapFile({ name: "site.zip", bytes: zipSync(files) }).skipped,
    ).toEqual([{ name: "Cañada", reason: expect.stringContaining(".prj") }]);
  });
});

test.each([
  [
    "<NetworkLink><name>Live</name><Link><href>https://example.org/live.kml</href></Link></NetworkLink>",
    /links are not followed/,
  ],
  ["<Placemark><name>Live</name></Placemark>", /no shape/],
])("%s is skipped with its reason", (content, reason) => {
  expect(readText("map.kml", wrapKml(content))).toMatchObject({
    shapes: [],
    skipped: [{ name: "Live", reason: expect.stringMatching(reason) }],
  });
});

test.each([
  ["an unknown type", "map.pdf", () => strToU8("%PDF"), /Choose a \.kml/],
  [
    "a cut KML",
    "map.kml",
    () => strToU8(CLEAN_KML.slice(0, 200)),
    /not valid KML/,
  ],
  [
    "a cut archive",
    "map.kmz",
    () => zipSync({ "doc.kml": strToU8(CLEAN_KML) }).slice(0, 90),
    /cut short/,
  ],
  [
    "JSON that is not GeoJSON",
    "map.json",
    () => strToU8('{"rows":[]}'),
    /not valid JSON/,
  ],
  [
    "an oversized file",
    "map.kml",
    () => new Uint8Array(21e6),
    /limit is 20 MB/,
  ],
  [
    "a zip bomb",
    "map.kmz",
    () => zipSync({ "doc.kml": new Uint8Array(45e6) }, { level: 1 }),
    /more than 40 MB/,
  ],
  [
    "too many shapes",
    "map.gpx",
    () =>
      strToU8(
        `<gpx>${range(2001)
          .map(() => '<wpt lat="1" lon="2"/>')
          .join("")}</gpx>`,
      ),
    /limit is 2,000 shapes/,
  ],
])(
  "%s is refused with its cause",
  (_description, name, buildBytes, message) => {
    expect(() => readMapFile({ name, bytes: buildBytes() })).toThrow(message);
  },
);

describe.each(["geojson", "kml"])("our own %s", (format) => {
  const features = [
    {
      ...buildFireline('=1+1 <script> Cañada "Rd", 2 ]]> &'),
      category: "dozerGuard",
      isPlanned: true,
    },
    { ...buildFireline(), kind: "vector", category: "smokePlume" },
  ];

  test("comes back with its categories and notes", () => {
    const text = formatMapExport(
      {
        drawings: features.map((feature) => ({ feature })),
        readings: [],
        sensors: [],
      },
      format,
    );
    expect(readText(`map.${format}`, text).shapes).toMatchObject(features);
  });
});
