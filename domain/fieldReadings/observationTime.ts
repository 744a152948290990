import { addDays } from "date-fns/addDays";
import { set } from "date-fns/set";
import { formatClockTime, MINUTE_MS } from "../time";

const TIME_PATTERN = /^(\d{1,2})(?:[:.h ]?(\d\d))?\s*(?:([ap])\.?m?\.?)?$/i;
const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;

/**
 * Reads "14:32", "1432" or "2:32 pm" as a time on the day of `referenceTs`, or
 * on the day before if that would be in the future.
 */
export function parseObservationTime(
  text: string,
  referenceTs: number,
  now: number,
): number | undefined {
  if (text === formatClockTime(referenceTs)) return referenceTs;
  const [, hourText, minuteText = "0", meridiem] =
    TIME_PATTERN.exec(text.trim()) ?? [];
  const hour = Number(hourText);
  const minutes = Number(minuteText);
  if (!(hour <= (meridiem ? 12 : 23) && minutes < 60)) return undefined;

  const hours = meridiem
    ? (hour % 12) + (meridiem.toLowerCase() === "p" ? 12 : 0)
    : hour;
  const sameDay = set(referenceTs, {
    hours,
    minutes,
    seconds: 0,
    milliseconds: 0,
  });
  return (
    sameDay.getTime() > now + FUTURE_TOLERANCE_MS
      ? addDays(sameDay, -1)
      : sameDay
  ).getTime();
}
