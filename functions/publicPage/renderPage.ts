import { capitalize, escape } from "es-toolkit";
import { formatPosition } from "@/domain/geo/coordinateText";
import { formatAge, MINUTE_MS } from "@/domain/time";
import { formatQuantity, UNITS, type Quantity } from "@/domain/units/units";
import type { RiskLevel } from "@/domain/weather/fireIndices";
import { formatCompassPoint, getWindFromDeg } from "@/domain/weather/wind";
import { PAGE_SCRIPT } from "./pageScript";
import { PAGE_STYLE } from "./pageStyle";
import type { PublicSensor } from "./publicSensor";
import { renderChart } from "./renderChart";

const RISK_DESCRIPTIONS: Record<RiskLevel, string> = {
  low: "A spark is unlikely to light dry grass here.",
  moderate: "A spark could light dry grass here.",
  high: "A spark is likely to light dry grass here.",
  extreme: "Almost any spark will light dry grass here.",
};

function renderDocument(title: string, main: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${escape(title)} · Flankvane</title>
<style>${PAGE_STYLE}</style>
${main}
<script>${PAGE_SCRIPT}</script>
</html>`;
}

function renderValue(
  label: string,
  value: number | undefined,
  quantity: Quantity,
): string {
  const imperial = formatQuantity(value, UNITS.imperial[quantity]);
  const metric = formatQuantity(value, UNITS.metric[quantity]);
  return `<div><dt class="caption">${label}</dt><dd>${imperial}${metric === imperial ? "" : `<small>${metric}</small>`}</dd></div>`;
}

function renderAssessments({ indices, airQuality }: PublicSensor): string {
  const risk =
    indices &&
    `<section class="card current ${indices.riskLevel}">
    <h2>${capitalize(indices.riskLevel)} ignition risk</h2>
    <p>${RISK_DESCRIPTIONS[indices.riskLevel]} The worst-case probability of ignition is ${indices.pigPct}%.</p>
  </section>`;
  const air =
    airQuality &&
    `<section class="card current">
    <h2>Air quality: ${airQuality.label}</h2>
    <small>From the latest reading. The official index uses a 24-hour mean.</small>
  </section>`;
  return [risk, air].join("");
}

function renderAge({ lastSeenAt, now }: PublicSensor): string {
  if (lastSeenAt === undefined) return "No readings yet";
  return `Updated <strong id="age">${now - lastSeenAt < MINUTE_MS ? "under a minute ago" : formatAge(lastSeenAt, now)}</strong>`;
}

/** The sensor's name is the only user text on the page. */
export function renderSensorPage(sensor: PublicSensor): string {
  const { name, values, lastSeenAt, isCurrent, now } = sensor;
  const fromDeg = getWindFromDeg(values);
  return renderDocument(
    name,
    `<main class="${isCurrent ? "" : "stale"}" data-age-ms="${lastSeenAt === undefined ? "" : now - lastSeenAt}">
  <header><div class="column">
    <p>${renderAge(sensor)}</p>
    <h1>${escape(name)}</h1>
    <small>${formatPosition(sensor)}</small>
  </div></header>
  <div class="column">
    <section class="card notice">
      <h2>These readings are stale</h2>
      <p>The sensor is not reporting. Conditions may have changed.</p>
    </section>
    ${renderAssessments(sensor)}
    <dl class="card">
      ${renderValue(fromDeg === undefined ? "Wind" : `Wind from ${formatCompassPoint(fromDeg)}`, values.windSpeedMs, "speed")}
      ${renderValue("Temperature", values.tempC, "temperature")}
      ${renderValue("Humidity", values.rhPct, "percent")}
      ${renderValue("Dew point", values.dewPointC, "temperature")}
      ${renderValue("Smoke, PM2.5", values.pm25, "concentration")}
      ${renderValue("Dust, PM10", values.pm10, "concentration")}
    </dl>
    <p class="card"><strong>This is not an evacuation notice.</strong> It is one sensor in one place. Follow your local authorities.</p>
    ${renderChart(sensor, "Wind", "windSpeedMs", "speed")}
    ${renderChart(sensor, "Temperature", "tempC", "temperature")}
    ${renderChart(sensor, "Humidity", "rhPct", "percent")}
    ${renderChart(sensor, "Smoke, PM2.5", "pm25", "concentration")}
    <small>Shared with Flankvane. This page refreshes itself every minute.</small>
  </div>
</main>`,
  );
}

export function renderNotFoundPage(): string {
  return renderDocument(
    "Not found",
    `<main>
  <header><div class="column"><p class="caption">Flankvane</p><h1>Sensor not found</h1></div></header>
  <div class="column"><p class="card">This link is wrong, or the sensor is no longer public.</p></div>
</main>`,
  );
}
