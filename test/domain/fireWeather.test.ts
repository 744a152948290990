import fc from "fast-check";
import { UNITS } from "@/domain/units/units";
import { computeAirQuality } from "@/domain/weather/airQuality";
import {
  computeFireIndices,
  lookUpPig,
  lookUpReferenceFuelMoisture,
} from "@/domain/weather/fireIndices";
import { computeFuelMoistureWorksheet } from "@/domain/weather/fuelMoistureWorksheet";
import { computeDewPointC } from "@/domain/weather/humidity";
import {
  computePsychrometerRhPct,
  getTablePressureInHg,
} from "@/domain/weather/psychrometer";
import { readCsvFixture } from "../support/readFixture";

const { toStored: toCelsius, fromStored: toFahrenheit } =
  UNITS.imperial.temperature;
const listCells = (row, pattern) =>
  Object.entries(row).filter(([name]) => pattern.test(name));
const listRowEdges = (row) =>
  [row.temp_f_min, row.temp_f_max || 130].map((tempF) =>
    toCelsius(Number(tempF)),
  );

describe("published tables", () => {
  test.each(readCsvFixture("reference-fuel-moisture-day"))(
    "Table A matches from $temp_f_min °F",
    (row) => {
      for (const [column, expected] of listCells(row, /^rh_/)) {
        const results = listRowEdges(row).flatMap((tempC) =>
          column
            .match(/\d+/g)
            .map((rhPct) => lookUpReferenceFuelMoisture(tempC, Number(rhPct))),
        );
        expect(new Set(results)).toEqual(new Set([Number(expected)]));
      }
    },
  );

  test.each(readCsvFixture("probability-of-ignition"))(
    "$shading PIG matches from $temp_f_min °F",
    (row) => {
      for (const [column, expected] of listCells(row, /^fdfm_/)) {
        const results = listRowEdges(row).map((tempC) =>
          lookUpPig(row.shading, tempC, Number(column.slice(5))),
        );
        expect(results).toEqual([Number(expected), Number(expected)]);
      }
    },
  );

  test.each(readCsvFixture("fuel-moisture-corrections"))(
    "Table $table matches for $shading $aspect $slope_pct",
    (row) => {
      for (const month of row.months.split(" ")) {
        for (const [column, expected] of listCells(row, /^\d{4}_/)) {
          const ts = new Date(
            2027,
            Number(month) - 1,
            15,
            Number(column.slice(0, 2)) + 1,
            59,
          ).getTime();
          const site = {
            shading: row.shading,
            aspect: row.aspect,
            slope: row.slope_pct === "31+" ? "steep" : "gentle",
            relativeElevation: { B: "below", L: "level", A: "above" }[
              column.at(-1)
            ],
          };
          expect(
            computeFuelMoistureWorksheet({ ts, tempC: 30, rhPct: 20 }, site),
          ).toMatchObject({
            table: { name: row.table },
            correctionPct: Number(expected),
          });
        }
      }
    },
  );

  test.each(readCsvFixture("aqi-breakpoints"))(
    "the $category band matches at both edges",
    (row) => {
      for (const [column, value] of listCells(row, /^pm/)) {
        const [pollutant, edge] = column.split("_");
        expect(computeAirQuality({ [pollutant]: Number(value) })).toEqual({
          label: row.category,
          aqiText: row[`aqi_${edge}`],
        });
      }
    },
  );

  test.each(readCsvFixture("psychrometer"))(
    "the psychrometer matches $dry_f/$wet_f °F",
    (row) => {
      const dryBulbC = toCelsius(Number(row.dry_f));
      const rhPct = computePsychrometerRhPct(
        dryBulbC,
        toCelsius(Number(row.wet_f)),
        Number(row.pressure_inhg),
      );
      const comparisons = [
        [rhPct, row.published_rh],
        [toFahrenheit(computeDewPointC(dryBulbC, rhPct)), row.published_dew_f],
      ];
      for (const [actual, published] of comparisons.filter(
        ([, text]) => text !== "",
      ))
        expect(Math.abs(actual - Number(published))).toBeLessThanOrEqual(1);
    },
  );
});

describe("fire indices", () => {
  test.each(readCsvFixture("fire-indices"))(
    "$temp_c °C and $rh_pct % give PIG $pig",
    (row) => {
      const indices = computeFireIndices({
        tempC: Number(row.temp_c),
        rhPct: Number(row.rh_pct),
        windSpeedMs: Number(row.wind_ms),
      });
      expect(indices).toMatchObject({
        fdfmPct: Number(row.fdfm),
        pigPct: Number(row.pig),
        burningIndex: Number(row.bi),
      });
    },
  );

  test.each([
    [15, 80, "low"],
    [50, 100, "moderate"],
    [25, 30, "high"],
    [35, 25, "extreme"],
  ])("%d °C and %d percent is %s risk", (tempC, rhPct, expected) => {
    expect(computeFireIndices({ tempC, rhPct }).riskLevel).toBe(expected);
  });

  test("missing humidity gives no indices", () => {
    expect(computeFireIndices({ tempC: 20 })).toBeUndefined();
  });

  test("the worst-case PIG is never below a corrected one", () => {
    const weather = fc.record({
      ts: fc.integer({ min: 0, max: 4e10 }),
      tempC: fc.integer({ min: 5, max: 50 }),
      rhPct: fc.integer({ min: 0, max: 100 }),
    });
    fc.assert(
      fc.property(weather, (values) => {
        expect(computeFireIndices(values).pigPct).toBeGreaterThanOrEqual(
          computeFuelMoistureWorksheet(values, {}).unshadedPigPct,
        );
      }),
    );
  });

  test("the night correction is 5", () => {
    const ts = new Date(2027, 6, 1, 22).getTime();
    expect(
      computeFuelMoistureWorksheet({ ts, tempC: 35, rhPct: 10 }, {}),
    ).toMatchObject({ fdfmPct: 7, unshadedPigPct: 50 });
  });
});

test.each([
  [35, 10, -1.17],
  [20, 50, 9.26],
  [0, 50, -9.2],
])("the dew point at %d °C and %d percent is %d", (tempC, rhPct, expected) => {
  expect(computeDewPointC(tempC, rhPct)).toBeCloseTo(expected, 2);
});

test.each([
  [500, 30],
  [501, 29],
  [3900, 27],
  [7000, 23],
  [10_000, 21],
])("%d ft uses the %d inHg table", (elevationFt, expected) => {
  expect(getTablePressureInHg(elevationFt * 0.3048)).toBe(expected);
});

test.each([
  [{ pm25: 10 }, "Moderate"],
  [{ pm25: 5, pm10: 300 }, "Unhealthy"],
  [{ pm25: 2186 }, "Hazardous"],
])("air with %j is %s", (values, expected) => {
  expect(computeAirQuality(values).label).toBe(expected);
});
