import { parseReadingDraft } from "@/domain/fieldReadings/parseReadingDraft";
import { createReadingDraft } from "@/domain/fieldReadings/readingDraft";
import {
  formatRadioReport,
  formatWorking,
  getWorksheet,
} from "@/domain/fieldReadings/readingText";
import { getDewPointC } from "@/domain/readings/reading";
import { UNITS } from "@/domain/units/units";
import { INCIDENT_CENTER } from "../support/records";

const NOW = new Date(2027, 7, 15, 14, 30).getTime();
const SLING_INPUT = {
  humidityMethod: "sling",
  temperature: "80",
  wetBulb: "65",
  elevation: "300",
};
const parseInput = (input) =>
  parseReadingDraft(
    {
      ...createReadingDraft(
        { id: "reading", ts: NOW, ...INCIDENT_CENTER },
        "imperial",
      ),
      ...input,
    },
    NOW,
  );

test("a wet bulb gives the paper table's humidity", () => {
  expect(parseInput(SLING_INPUT).content.rhPct).toBe(44);
});

test("a wet bulb in very dry air gives the paper table's dew point", () => {
  const dewPointC = getDewPointC(
    parseInput({ ...SLING_INPUT, temperature: "61", wetBulb: "40" }).content,
  );
  expect(
    Math.abs(UNITS.imperial.temperature.fromStored(dewPointC) + 21),
  ).toBeLessThanOrEqual(1);
});

test.each([
  [{ ...SLING_INPUT, wetBulb: "85" }, "wetBulb", /cannot be above/],
  [{ ...SLING_INPUT, wetBulb: "30" }, "wetBulb", /too far below/],
  [{ ...SLING_INPUT, elevation: "" }, "elevation", /Enter the elevation/],
  [{ humidity: "140" }, "humidity", /0 to 100%/],
  [{ windFrom: "uphill" }, "windFrom", /like SW or 225/],
  [{ note: "x".repeat(501) }, "note", /at most 500/],
])("invalid input %# is blocked beside its field", (input, field, message) => {
  expect(parseInput(input)).toMatchObject({
    content: undefined,
    errors: { [field]: expect.stringMatching(message) },
  });
});

test("weather that was not entered is absent, not zero", () => {
  expect(parseInput({ type: "smokeColumn" }).content).toEqual({
    type: "smokeColumn",
    ...INCIDENT_CENTER,
    ts: NOW,
    note: "",
  });
});

test("saving a reading again in the other units changes nothing", () => {
  const { content } = parseInput({
    ...SLING_INPUT,
    windSpeed: "7",
    windFrom: "ssw",
  });
  const stored = { ...content, id: "reading" };
  expect(
    parseReadingDraft(createReadingDraft(stored, "metric"), NOW, stored)
      .content,
  ).toEqual(content);
});

test("the working treats unset shade as unshaded", () => {
  const { content } = parseInput({
    ...SLING_INPUT,
    usesCorrections: true,
    site: { aspect: "N", slope: "steep" },
  });
  expect(formatWorking(content, getWorksheet(content))).toBe(
    "Table A, 80 °F, RH 44%: 6\nTable C, 14:00, unshaded, N, 31%+ slope, level: +3\nFDFM: 9%",
  );
});

test("the radio line gives each change since the last reading", () => {
  const previous = parseInput({
    temperature: "85",
    humidity: "22",
    windSpeed: "8",
  }).content;
  const current = parseInput({
    temperature: "88",
    humidity: "18",
    windSpeed: "8",
    windFrom: "225",
  }).content;
  expect(formatRadioReport(current, previous, "imperial")).toBe(
    "Weather at 14:30. Temperature 88 °F, up 3 °F. RH 18%, down 4%. Wind 8 mph from SW, no change. Worst-case fine dead fuel moisture 2%, PIG 100%.",
  );
});
