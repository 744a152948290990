import { round } from "es-toolkit";
import type { Reading } from "@/domain/readings/reading";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/domain/time";

/** A site's afternoon weather, which stays inside the default thresholds. */
export interface SiteWeather {
  tempC: number;
  rhPct: number;
  windSpeedMs: number;
  windDirDeg: number;
  pm25: number;
  /** The peak of a burst of wind three hours before the afternoon. */
  burstMs?: number;
}

export const RIDGE_WEATHER: SiteWeather = {
  tempC: 30,
  rhPct: 28,
  windSpeedMs: 4.4,
  windDirDeg: 225,
  pm25: 22,
};

/** Smooth variation between about −1 and 1. */
function computeVariation(minutes: number): number {
  return (
    (Math.sin(minutes / 37) +
      Math.sin(minutes / 11.3) +
      0.6 * Math.sin(minutes / 2.9) +
      0.4 * Math.sin(minutes * 9)) /
    3
  );
}

/** A daily cycle that is warmest and driest at `afternoonTs`. */
export function computeWeather(
  ts: number,
  afternoonTs: number,
  site: SiteWeather,
): Reading {
  const nightFraction =
    (1 - Math.cos((2 * Math.PI * (ts - afternoonTs)) / DAY_MS)) / 2;
  const variation = computeVariation(ts / MINUTE_MS + site.windDirDeg);
  const burstFraction = Math.exp(
    -(((ts - afternoonTs + 3 * HOUR_MS) / (9 * MINUTE_MS)) ** 2),
  );
  const windSpeedMs =
    site.windSpeedMs * (1 - 0.55 * nightFraction) * (1 + 0.28 * variation) +
    (site.burstMs ?? 0) * burstFraction;
  const pm25 = site.pm25 * (1 + 0.6 * nightFraction + 0.15 * variation);
  return {
    ts,
    windSpeedMs: round(windSpeedMs, 1),
    gustMs: round(windSpeedMs * 1.35, 1),
    windDirDeg: Math.round(
      site.windDirDeg + 9 * variation - 40 * nightFraction,
    ),
    tempC: round(site.tempC - 13 * nightFraction + 0.4 * variation, 1),
    rhPct: round(site.rhPct + 30 * nightFraction - variation, 1),
    pm25: round(pm25, 1),
    pm10: Math.round(pm25 * 1.6),
    batteryPct: 82,
  };
}
