import { externalKey, type ExternalItem, type Source } from "@/lib/calendar/calendar-model";
import { daysFrom, type PlainDate, type PlainTime } from "@/lib/clock/dates";
import { wallClockAt } from "@/lib/clock/zones";

import type { EventRowData, ReminderRowData, RowData, ViewName } from "./agenda-model";
import { position } from "./row-order";
import { belongsIn, type Week } from "./view-week";

/** An all-day date parses as midnight UTC, and read back in UTC it never shifts. */
function zoneOf(item: ExternalItem, week: Week): string {
  return item.allDay ? "UTC" : week.zone;
}

function eventRows(
  view: ViewName,
  item: ExternalItem,
  source: Source | undefined,
  week: Week,
): EventRowData[] {
  const startsAt = Date.parse(item.start ?? "");
  if (Number.isNaN(startsAt)) return [];
  const endsAt = Math.max(startsAt, Date.parse(item.end ?? "") || startsAt);
  const zone = zoneOf(item, week);
  const start = wallClockAt(startsAt, zone);
  const viewDates = view === "today" ? [week.today] : week.laterDates;
  // The end is exclusive, but an event of no length is on the day that it starts.
  const lastDate = wallClockAt(Math.max(startsAt, endsAt - 1), zone).date;
  const dates = viewDates.filter((date) => date >= start.date && date <= lastDate);
  if (dates.length === 0) return [];

  const span = item.allDay ? undefined : { startsAt, endsAt, end: wallClockAt(endsAt, zone) };
  const dayNumberOf = (date: PlainDate): number =>
    date === start.date ? 1 : daysFrom(start.date, date) + 1;
  const { title } = item;
  return dates.map((date) => {
    const key = `${externalKey(item)}:${date}`;
    const time = span && date === start.date ? start.time : undefined;
    const { dayPart, night, order } = position(
      { kind: "event", view, date, time, tieBreak: title, key },
      week.dayParts,
    );
    return {
      type: "row",
      kind: "event",
      key,
      view,
      title,
      date,
      time,
      dayPart,
      night,
      order,
      done: false,
      overdue: false,
      item,
      source,
      span,
      dayNumber: dayNumberOf(date),
      dayCount: dayNumberOf(lastDate),
    };
  });
}

function reminderRows(
  view: ViewName,
  item: ExternalItem,
  source: Source | undefined,
  week: Week,
): ReminderRowData[] {
  const dueAt = Date.parse(item.due ?? "");
  if (Number.isNaN(dueAt)) return [];
  const due = wallClockAt(dueAt, zoneOf(item, week));
  if (!belongsIn(view, due, week)) return [];

  const { title, completed: done } = item;
  const { date } = due;
  const key = externalKey(item);
  const time: PlainTime | undefined = item.allDay ? undefined : due.time;
  const { dayPart, night, order } = position(
    { kind: "reminder", view, date, time, tieBreak: title, key },
    week.dayParts,
  );
  return [
    {
      type: "row",
      kind: "reminder",
      key,
      view,
      title,
      date,
      time,
      dayPart,
      night,
      order,
      done,
      overdue: !done && date < week.today,
      item,
      source,
    },
  ];
}

/** An item whose date won't parse has no row. */
export function externalRows(
  view: ViewName,
  items: readonly ExternalItem[],
  sources: readonly Source[],
  week: Week,
): RowData[] {
  if (view === "todo") return [];
  const sourcesById = new Map(sources.map((source) => [source.id, source]));
  return items.flatMap<RowData>((item) =>
    (item.kind === "event" ? eventRows : reminderRows)(
      view,
      item,
      sourcesById.get(item.sourceId),
      week,
    ),
  );
}
