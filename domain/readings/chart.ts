import { scaleLinear, scaleTime } from "d3-scale";
import { area, line } from "d3-shape";
import { groupBy, maxBy, minBy, uniq } from "es-toolkit";
import { MINUTE_MS, type TimeRange } from "../time";
import type { TimedValue } from "./latestValues";
import {
  compareByTime,
  getDewPointC,
  type Reading,
  type ReadingField,
} from "./reading";

/** A little over the age at which a sensor turns stale. */
const MAX_JOINED_GAP_MS = 6 * MINUTE_MS;

export function extractSeries(
  readings: readonly Reading[],
  field: ReadingField,
): TimedValue[] {
  return readings.flatMap((reading) => {
    const value =
      field === "dewPointC" ? getDewPointC(reading) : reading[field];
    return value === undefined ? [] : { ts: reading.ts, value };
  });
}

function splitAtGaps(
  series: readonly TimedValue[],
  maxJump: number,
): TimedValue[][] {
  const runs: TimedValue[][] = [];
  series.forEach((point, index) => {
    const previous = series[index - 1];
    const isJoined =
      previous &&
      point.ts - previous.ts <= MAX_JOINED_GAP_MS &&
      Math.abs(point.value - previous.value) <= maxJump;
    if (isJoined) runs.at(-1)?.push(point);
    else runs.push([point]);
  });
  return runs;
}

/** Keeps the lowest and the highest point of each pixel column, so no peak is lost. */
function reduceToColumns(
  run: TimedValue[],
  getX: (ts: number) => number,
): TimedValue[] {
  return Object.values(groupBy(run, ({ ts }) => Math.floor(getX(ts))))
    .flatMap((column) =>
      uniq([
        minBy(column, ({ value }) => value),
        maxBy(column, ({ value }) => value),
      ]),
    )
    .filter((point) => point !== undefined)
    .sort(compareByTime);
}

interface ChartOptions {
  range: TimeRange;
  width: number;
  height: number;
  /** Values that the vertical axis must include, such as a threshold. */
  requiredValues?: number[];
  /** Directions use a fixed axis, and are not joined across north. */
  isDirection?: boolean;
}

/** SVG paths and scales for `series`, shared by the app and the public page. */
export function buildChart(
  series: readonly TimedValue[],
  { range, width, height, requiredValues = [], isDirection }: ChartOptions,
) {
  const xScale = scaleTime([range.from, range.to], [0, width]);
  const runs = splitAtGaps(series, isDirection ? 180 : Infinity).map((run) =>
    reduceToColumns(run, xScale),
  );
  const values = [...runs.flat().map(({ value }) => value), ...requiredValues];
  const min = Math.min(...values);
  const yScale = isDirection
    ? scaleLinear([0, 360], [height, 0])
    : scaleLinear([min, Math.max(min + 1, ...values)], [height, 0]).nice(4);

  const getX = ({ ts }: TimedValue) => xScale(ts);
  const getY = ({ value }: TimedValue) => yScale(value);
  const drawLine = line(getX, getY).digits(1);
  const drawArea = area(getX, height, getY).digits(1);
  return {
    xScale,
    yScale,
    yTicks: isDirection ? [0, 90, 180, 270, 360] : yScale.ticks(4),
    linePath: runs.map((run) => drawLine(run)).join(""),
    areaPath: isDirection ? "" : runs.map((run) => drawArea(run)).join(""),
  };
}
