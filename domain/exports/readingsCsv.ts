import type { StoredReading } from "../readings/history";
import { UNITS } from "../units/units";
import {
  buildWeatherCells,
  convertToCell,
  formatUtcTime,
  WEATHER_HEADERS,
} from "./weatherColumns";

export const READINGS_CSV_HEADER = `${["ts", ...WEATHER_HEADERS, "gustMs", "gustMph", "pm25UgM3", "pm10UgM3", "source"].join(",")}\r\n`;

/** No cell holds user text, so none needs quoting. */
export function formatReadingRows(readings: readonly StoredReading[]): string {
  const rows = readings.map((reading) => {
    const { ts, gustMs, pm25, pm10, source } = reading;
    const cells = [
      formatUtcTime(ts),
      ...buildWeatherCells(reading),
      gustMs,
      convertToCell(gustMs, UNITS.imperial.speed),
      pm25,
      pm10,
      source,
    ];
    return `${cells.join(",")}\r\n`;
  });
  return rows.join("");
}
