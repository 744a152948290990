import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { endOfDay } from "date-fns/endOfDay";
import { startOfDay } from "date-fns/startOfDay";
import type { TimeRange } from "../time";

export const MAX_EXPORT_DAYS = 30;

/** Whole local days, from the day of `from` to the day of `to`. */
export function expandToWholeDays({ from, to }: TimeRange): TimeRange {
  return { from: startOfDay(from).getTime(), to: endOfDay(to).getTime() };
}

export function countDays({ from, to }: TimeRange): number {
  return differenceInCalendarDays(to, from) + 1;
}

export function getRangeError(range: TimeRange): string | undefined {
  const dayCount = countDays(range);
  if (dayCount < 1) return "The first day must not be after the last.";
  return dayCount > MAX_EXPORT_DAYS
    ? `Choose at most ${MAX_EXPORT_DAYS} days.`
    : undefined;
}
