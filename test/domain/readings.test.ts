import { range } from "es-toolkit";
import fc from "fast-check";
import Papa from "papaparse";
import { formatFieldReadingsCsv } from "@/domain/exports/logCsv";
import {
  formatReadingRows,
  READINGS_CSV_HEADER,
} from "@/domain/exports/readingsCsv";
import { buildChart } from "@/domain/readings/chart";
import { decodeReadings, encodeReadings } from "@/domain/readings/history";
import { parseReadingsCsv } from "@/domain/readings/parseReadingsCsv";
import { thinReadings } from "@/domain/readings/thinning";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@/domain/time";
import { buildSmokeColumn } from "../support/records";

const START_TS = Date.UTC(2027, 7, 15, 20);
const buildSeries = (speeds, intervalMs) =>
  speeds.map((windSpeedMs, index) => ({
    ts: START_TS + index * intervalMs,
    windSpeedMs,
    source: "ble",
  }));
const seriesArbitrary = fc
  .tuple(
    fc.array(fc.nat(30), { maxLength: 60 }),
    fc.integer({ min: 100, max: 20_000 }),
  )
  .map(([speeds, intervalMs]) => buildSeries(speeds, intervalMs));
const parseCsv = (text) =>
  Papa.parse(text, { header: true, skipEmptyLines: true }).data;

describe("history", () => {
  test("readings 10 s apart are all kept", () => {
    const readings = buildSeries([1, 2, 3], 10 * SECOND_MS);
    expect(thinReadings(readings)).toEqual(readings);
  });

  test("a faster stream keeps one in 10 s with the peak gust", () => {
    expect(thinReadings(buildSeries([3, 9, 4], SECOND_MS))).toEqual([
      { ts: START_TS, windSpeedMs: 3, gustMs: 9, source: "ble" },
    ]);
  });

  test("a pinned reading survives thinning", () => {
    const [first, second] = buildSeries([3, 9], SECOND_MS);
    expect(
      thinReadings([first, second, { ...second, isPinned: true }]),
    ).toHaveLength(2);
  });

  test("merging the same readings again changes nothing", () => {
    fc.assert(
      fc.property(seriesArbitrary, (readings) => {
        expect(thinReadings([...thinReadings(readings), ...readings])).toEqual(
          thinReadings(readings),
        );
      }),
    );
  });

  test("encoded readings decode to themselves", () => {
    fc.assert(
      fc.property(seriesArbitrary, (readings) => {
        expect(decodeReadings(encodeReadings(readings, START_TS))).toEqual(
          readings,
        );
      }),
    );
  });
});

describe("chart", () => {
  const options = { range: { from: 0, to: DAY_MS }, width: 300, height: 100 };

  test("a gap is left as a gap", () => {
    const series = [0, MINUTE_MS, HOUR_MS, HOUR_MS + MINUTE_MS].map((ts) => ({
      ts,
      value: ts / HOUR_MS,
    }));
    expect(buildChart(series, options).linePath.match(/M/g)).toHaveLength(2);
  });

  test("a single peak survives the reduction to pixels", () => {
    const series = range(8640).map((index) => ({
      ts: index * 10 * SECOND_MS,
      value: index === 4001 ? 30 : 2,
    }));
    expect(buildChart(series, options).yScale.domain()[1]).toBe(30);
  });
});

describe("CSV", () => {
  const reading = {
    ts: START_TS,
    source: "cloud",
    windSpeedMs: 5,
    tempC: 35,
    rhPct: 10,
    pm25: 48,
  };
  const exported = READINGS_CSV_HEADER + formatReadingRows([reading]);

  test("an export has the indices, and empty cells for unknown values", () => {
    expect(parseCsv(exported)).toMatchObject([
      {
        ts: "2027-08-15T20:00:00.000Z",
        tempF: "95",
        pigPct: "100",
        fdfmPct: "2",
        biSimplified: "40",
        windDirDeg: "",
        pm10UgM3: "",
      },
    ]);
  });

  test("an export is valid input for replay", () => {
    expect(parseReadingsCsv(exported)).toMatchObject([
      { ts: START_TS, windSpeedMs: 5, tempC: 35, rhPct: 10, pm25: 48 },
    ]);
  });

  test.each([
    "\uFEFFts,windSpeedMs\r\n2027-08-15T20:00:00Z,12.5\r\n",
    "Ridge log,\r\nts,windSpeedMs\n2027-08-15T20:00:00Z,12.5\r\n",
    "TS; Wind Speed Ms\n2027-08-15T13:00:00-07:00;12,5\n\n",
    "Ridge log,\n\nts,windSpeedMs\n2027-08-15 20:00Z, 12.5 ",
  ])("%j reads as the clean file does", (text) => {
    expect(parseReadingsCsv(text)).toEqual([
      { ts: START_TS, windSpeedMs: 12.5 },
    ]);
  });

  test.each([
    ["ts,tempC\n2027-08-15T20:00:00,3", /Line 2: ts .* zone/],
    ['ts,pm25\n2027-08-15T20:00:00Z,"1,250"', /Line 2: pm25/],
    ["time,speed\n1,2", /header row with ts/],
  ])("%j is refused with its cause", (text, message) => {
    expect(() => parseReadingsCsv(text)).toThrow(message);
  });

  test.each([
    ["=1+1", "'=1+1"],
    ["=1+1\nnext", "'=1+1\nnext"],
    ["<script>", "<script>"],
    ['Cañada "Rd", 2', 'Cañada "Rd", 2'],
  ])("the note %j stays text", (note, expected) => {
    const csv = formatFieldReadingsCsv(
      [buildSmokeColumn(START_TS, note)],
      () => "Ana",
    );
    expect(parseCsv(csv)).toMatchObject([{ note: expected, lon: "-120.6" }]);
  });
});
