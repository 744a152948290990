import { clamp } from "es-toolkit";
import type { ReadingValues } from "@/domain/readings/reading";
import { SECOND_MS } from "@/domain/time";
import { normalizeDegrees } from "@/domain/weather/wind";
import { computeWeather, RIDGE_WEATHER } from "../seed/weather";
import type { SimulatorState } from "./simulatorState";

/** What each script adds to the calm weather, once it has fully built up. */
const SCRIPT_CHANGES = {
  calm: {
    seconds: 1,
    tempC: 0,
    rhPct: 0,
    windSpeedMs: 0,
    windDirDeg: 0,
    pm25: 0,
  },
  drying: {
    seconds: 90,
    tempC: 6,
    rhPct: -20,
    windSpeedMs: 0,
    windDirDeg: 0,
    pm25: 0,
  },
  gustFront: {
    seconds: 30,
    tempC: -4,
    rhPct: 5,
    windSpeedMs: 11,
    windDirDeg: 160,
    pm25: 0,
  },
  smoke: {
    seconds: 60,
    tempC: 0,
    rhPct: 0,
    windSpeedMs: 0,
    windDirDeg: 0,
    pm25: 240,
  },
};

/** The weather at the scripted sensors now. Undefined while a file plays or the sensors are frozen. */
export function computeScriptedWeather({
  script,
  scriptStartedAt,
  manualValues,
}: SimulatorState): ReadingValues | undefined {
  if (script === "frozen" || script === "file") return undefined;
  if (script === "manual") return manualValues;

  const now = Date.now();
  const calm = computeWeather(now, now, RIDGE_WEATHER);
  const { seconds, ...changes } = SCRIPT_CHANGES[script];
  const fraction = clamp((now - scriptStartedAt) / (seconds * SECOND_MS), 0, 1);
  const applyChange = (field: keyof typeof changes) =>
    (calm[field] ?? 0) + changes[field] * fraction;
  return {
    windSpeedMs: applyChange("windSpeedMs"),
    windDirDeg: normalizeDegrees(applyChange("windDirDeg")),
    tempC: applyChange("tempC"),
    rhPct: applyChange("rhPct"),
    pm25: applyChange("pm25"),
    pm10: applyChange("pm25") * 1.6,
    batteryPct: calm.batteryPct,
  };
}
