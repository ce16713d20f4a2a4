import { shiftDate, type PlainDate } from "@/lib/clock/dates";
import type { Formats } from "@/lib/clock/formats";
import { wallClockAt } from "@/lib/clock/zones";

import type { ExternalItem } from "./calendar-model";

export interface TimingText {
  headline: string;
  detail: string;
  overdue: boolean;
}

interface Viewpoint {
  today: PlainDate;
  zone: string;
  formats: Formats;
}

/** When an item happens, written out in full. */
export function describeTiming(
  { kind, allDay, due = "", start = due, end = start, completed }: ExternalItem,
  { today, zone, formats }: Viewpoint,
): TimingText {
  const day = (date: PlainDate): string =>
    date.slice(0, 4) === today.slice(0, 4) ? formats.longDate(date) : formats.dateWithYear(date);
  const isOverdue = (date: PlainDate): boolean => kind === "reminder" && !completed && date < today;

  if (allDay) {
    const last = end > start ? shiftDate(end, -1) : start;
    const detail = last === start ? "All day" : `All day, until ${day(last)}`;
    return { headline: day(start), detail, overdue: isOverdue(start) };
  }

  const from = wallClockAt(Date.parse(start), zone);
  const to = wallClockAt(Date.parse(end), zone);
  const until =
    to.date === from.date
      ? `–${formats.time(to.time)}`
      : `, until ${formats.time(to.time)} on ${day(to.date)}`;
  return {
    headline: day(from.date),
    detail: formats.time(from.time) + (end === start ? "" : until),
    overdue: isOverdue(from.date),
  };
}
