import fc from "fast-check";
import { signInFormSchema } from "@/domain/accounts/account";
import {
  createThresholdForm,
  createThresholdFormSchema,
  listThresholdErrors,
} from "@/domain/alerts/thresholdForm";
import { DEFAULT_THRESHOLDS } from "@/domain/alerts/thresholds";
import { parseObservationTime } from "@/domain/fieldReadings/observationTime";
import { formatPosition, parsePosition } from "@/domain/geo/coordinateText";
import { computeDistanceM } from "@/domain/geo/position";
import {
  createTypedPositionInput,
  getPositionError,
} from "@/domain/geo/positionInput";
import { orgCodeSchema } from "@/domain/orgs/orgCode";
import { parseDecimal } from "@/domain/units/quantityInput";

test("an e-mail address is trimmed and lower-cased", () => {
  expect(
    signInFormSchema.parse({ email: " Crew@Example.org ", password: "x" })
      .email,
  ).toBe("crew@example.org");
});

test("an invite code is read in lower case with a dash", () => {
  expect(orgCodeSchema.parse(" abcd-2345 ")).toBe("ABCD2345");
});

test.each([
  ["12,5", 12.5],
  [" 12.5 ", 12.5],
  ["−3", -3],
  ["5,200", 5200],
  ["5 200", 5200],
  [".5", 0.5],
  ["5.200", undefined],
  ["1e3", undefined],
  ["", undefined],
  ["1,2,3", undefined],
])("the number %j is read as %s", (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

describe("thresholds", () => {
  function submitForm(stored, units, metric = "windSpeed", edits = {}) {
    const form = createThresholdForm(stored, units);
    return createThresholdFormSchema(stored, units).safeParse({
      ...form,
      [metric]: { ...form[metric], ...edits },
    });
  }

  test.each([
    [
      "windSpeed",
      { warning: "12", critical: "8" },
      "Wind speed: critical must be above warning.",
    ],
    [
      "windSpeed",
      { critical: "13.4" },
      "Wind speed: emergency must be above critical.",
    ],
    [
      "rh",
      { critical: "30" },
      "Relative humidity: critical must be below warning.",
    ],
    ["windShift", { emergency: "200" }, "Wind shift: enter 1 to 180°."],
    ["temp", { warning: "" }, "Temperature: enter a number."],
  ])("%s with %j is blocked", (metric, edits, expected) => {
    expect(
      listThresholdErrors(
        submitForm(DEFAULT_THRESHOLDS, "metric", metric, edits).error,
      )[0].message,
    ).toBe(expected);
  });

  test("the defaults read as whole imperial numbers", () => {
    expect(createThresholdForm(DEFAULT_THRESHOLDS, "imperial")).toMatchObject({
      windSpeed: { warning: "15", critical: "20", emergency: "30" },
      temp: { warning: "90", critical: "100", emergency: "110" },
    });
  });

  test("20 mph stays 8.94 m/s through ten saves in alternating units", () => {
    let stored = submitForm(DEFAULT_THRESHOLDS, "imperial", "windSpeed", {
      warning: "20 mph",
      critical: "25",
    }).data;
    for (let saveCount = 0; saveCount < 10; saveCount++) {
      stored = submitForm(stored, saveCount % 2 ? "imperial" : "metric").data;
      expect(stored.windSpeed.warning).toBe(8.94);
    }
  });
});

describe("positions", () => {
  const position = { lat: 64.84052, lon: -147.60437 };

  test.each([
    "64.84052, -147.60437",
    "64,84052; −147,60437",
    "N 64° 50.431′, W 147° 36.262′",
    "n64 50.431 w147 36.262",
    "64 50.431 -147 36.262",
    `64°50'25.9"N 147°36'15.7"W`,
    "W 147° 36.262′ N 64° 50.431′",
    "N 64.84052 W -147.60437",
  ])("%s is one place", (text) => {
    expect(computeDistanceM(parsePosition(text), position)).toBeLessThan(2);
  });

  test.each([
    "",
    "39.2",
    "-120.6, 39.2",
    "N 39° 72′ W 120° 5′",
    "39.5 10 120.5 10",
    "near the ridge",
    "N 39 N 120",
  ])("%j is rejected", (text) => {
    expect(parsePosition(text)).toBeUndefined();
  });

  test("60.000′ carries into the degree", () => {
    expect(formatPosition({ lat: 38.9999999, lon: -120.5 })).toBe(
      "N 39° 00.000′ W 120° 30.000′",
    );
  });

  test("a formatted position reads back within 2 m", () => {
    const createDegrees = (max) =>
      fc
        .integer({ min: -max * 1e5, max: max * 1e5 })
        .map((value) => value / 1e5);
    fc.assert(
      fc.property(
        fc.record({ lat: createDegrees(89), lon: createDegrees(179) }),
        (original) => {
          expect(
            computeDistanceM(parsePosition(formatPosition(original)), original),
          ).toBeLessThan(2);
        },
      ),
    );
  });

  test("a typed position over 100 km from the map's centre is queried", () => {
    expect(
      getPositionError(createTypedPositionInput("64.84 147.60", position)),
    ).toMatch(/far from the map/);
  });
});

test.each([
  ["1415", [15, 14, 15]],
  ["2:15 pm", [15, 14, 15]],
  ["930", [15, 9, 30]],
  ["23:50", [14, 23, 50]],
  ["25:00", undefined],
  ["soon", undefined],
])("at 14:32, the time %j is read as %j", (text, expected) => {
  const now = new Date(2027, 7, 15, 14, 32).getTime();
  expect(parseObservationTime(text, now, now)).toBe(
    expected && new Date(2027, 7, ...expected).getTime(),
  );
});
