import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Inclusive range of epoch milliseconds. */
export interface TimeRange {
  from: number;
  to: number;
}

export function floorToInterval(ts: number, intervalMs: number): number {
  return Math.floor(ts / intervalMs) * intervalMs;
}

export function formatDuration(durationMs: number): string {
  const formatCount = (unitMs: number, symbol: string) =>
    `${Math.floor(Math.max(0, durationMs) / unitMs)} ${symbol}`;
  if (durationMs < MINUTE_MS) return formatCount(SECOND_MS, "s");
  if (durationMs < HOUR_MS) return formatCount(MINUTE_MS, "min");
  if (durationMs < 2 * DAY_MS) return formatCount(HOUR_MS, "h");
  return formatCount(DAY_MS, "days");
}

export function formatAge(ts: number, now: number): string {
  return now - ts < SECOND_MS ? "just now" : `${formatDuration(now - ts)} ago`;
}

export function formatClockTime(ts: number): string {
  return format(ts, "HH:mm");
}

/** Adds the date unless `ts` is today, so an old time never reads as recent. */
export function formatTimestamp(ts: number, now: number): string {
  return isSameDay(ts, now) ? formatClockTime(ts) : format(ts, "d MMM HH:mm");
}
