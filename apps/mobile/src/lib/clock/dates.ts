import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

/** YYYY-MM-DD on the wall calendar. Such strings sort in date order. */
export type PlainDate = string;
/** HH:mm on the wall clock. Such strings sort in time order. */
export type PlainTime = string;

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

export function shiftDate(date: PlainDate, days: number): PlainDate {
  return dayjs.utc(date).add(days, "day").format("YYYY-MM-DD");
}

export function daysFrom(from: PlainDate, to: PlainDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
