import { externalKey, type ExternalItem, type Source } from "@/lib/calendar/calendar-model";
import { daysFrom, type PlainDate } from "@/lib/clock/dates";
import { wallClockAt } from "@/lib/clock/zones";

import type { EventRowData, ReminderRowData, RowData } from "./agenda-model";
import { placeRow } from "./row-order";
import { viewsOf, type Week } from "./view-week";

/** An all-day date parses as midnight UTC, and read back in UTC it never shifts. */
function zoneOf(item: ExternalItem, week: Week): string {
  return item.allDay ? "UTC" : week.zone;
}

function dayNumberOn(date: PlainDate, firstDate: PlainDate): number {
  return date === firstDate ? 1 : daysFrom(firstDate, date) + 1;
}

function eventRows(item: ExternalItem, source: Source | undefined, week: Week): EventRowData[] {
  const startsAt = Date.parse(item.start ?? "");
  if (Number.isNaN(startsAt)) return [];
  const endsAt = Math.max(startsAt, Date.parse(item.end ?? "") || startsAt);
  const zone = zoneOf(item, week);
  const start = wallClockAt(startsAt, zone);
  // The end is exclusive, but an event of no length is on the day that it starts.
  const lastDate = wallClockAt(Math.max(startsAt, endsAt - 1), zone).date;
  const span = item.allDay ? undefined : { startsAt, endsAt, end: wallClockAt(endsAt, zone) };
  const dayCount = dayNumberOn(lastDate, start.date);
  const { title } = item;

  const rows: EventRowData[] = [];
  for (const date of week.dates) {
    if (date > lastDate) break;
    if (date < start.date) continue;
    const view = date === week.today ? "today" : "later";
    const key = [externalKey(item), date].join(":");
    const time = span && date === start.date ? start.time : undefined;
    const row = placeRow(
      "event",
      { key, view, title, date, time, done: false, tieBreak: title },
      week,
    );
    const dayNumber = dayNumberOn(date, start.date);
    rows.push(Object.assign(row, { item, source, span, dayNumber, dayCount }));
  }
  return rows;
}

function reminderRows(
  item: ExternalItem,
  source: Source | undefined,
  week: Week,
): ReminderRowData[] {
  const dueAt = Date.parse(item.due ?? "");
  if (Number.isNaN(dueAt)) return [];
  const due = wallClockAt(dueAt, zoneOf(item, week));
  const { title, completed: done } = item;
  const { date } = due;
  const key = externalKey(item);
  const time = item.allDay ? undefined : due.time;

  return viewsOf(due, week).map((view) => {
    const row = placeRow("reminder", { key, view, title, date, time, done, tieBreak: title }, week);
    return Object.assign(row, { item, source });
  });
}

/** The item's rows in every view. One whose date won't parse has none. */
export function externalRows(
  item: ExternalItem,
  source: Source | undefined,
  week: Week,
): RowData[] {
  return item.kind === "event" ? eventRows(item, source, week) : reminderRows(item, source, week);
}
