import { buildChart, extractSeries } from "@/domain/readings/chart";
import type { ReadingField } from "@/domain/readings/reading";
import { DAY_MS } from "@/domain/time";
import { formatValue, UNITS, type Quantity } from "@/domain/units/units";
import type { PublicSensor } from "./publicSensor";

const WIDTH = 270;
const HEIGHT = 90;

/** Imperial values on the left axis, and metric ones on the right. */
export function renderChart(
  { history, now }: PublicSensor,
  label: string,
  field: ReadingField,
  quantity: Quantity,
): string {
  const imperial = UNITS.imperial[quantity];
  const metric = UNITS.metric[quantity];
  const series = extractSeries(history, field).map(({ ts, value }) => ({
    ts,
    value: imperial.fromStored(value),
  }));
  if (series.length === 0) return "";

  const { yScale, yTicks, linePath, areaPath } = buildChart(series, {
    range: { from: now - DAY_MS, to: now },
    width: WIDTH,
    height: HEIGHT,
  });
  const gridLines = yTicks.map(
    (tick) => `<g transform="translate(0 ${yScale(tick)})">
      <line class="grid" x2="${WIDTH}"/>
      <text x="-6" y="4" text-anchor="end">${tick}</text>
      ${imperial === metric ? "" : `<text x="${WIDTH + 6}" y="4">${formatValue(imperial.toStored(tick), metric)}</text>`}
    </g>`,
  );
  return `<section class="card">
    <h2>${label}</h2>
    <small>${imperial === metric ? imperial.symbol : `${imperial.symbol} left, ${metric.symbol} right`}</small>
    <svg viewBox="-30 -8 ${WIDTH + 64} ${HEIGHT + 28}" role="img" aria-label="${label} over the last 24 hours">
      <path class="area" d="${areaPath}"/>${gridLines.join("")}<path class="trace" d="${linePath}"/>
      <g transform="translate(0 ${HEIGHT + 17})">
        <text>24 h ago</text>
        <text x="${WIDTH / 2}" text-anchor="middle">12 h ago</text>
        <text x="${WIDTH}" text-anchor="end">Now</text>
      </g>
    </svg>
  </section>`;
}
