import type { PlainDate } from "@/lib/clock/dates";
import type { Formats } from "@/lib/clock/formats";

import type { EventRowData, RowData } from "./agenda-model";

export interface WordsContext {
  today: PlainDate;
  formats: Formats;
  /** True where no heading above the row names its day. */
  dayUnsaid: boolean;
}

export function dateInWords(
  date: PlainDate,
  { today, formats }: Omit<WordsContext, "dayUnsaid">,
): string {
  return date.slice(0, 4) === today.slice(0, 4)
    ? formats.shortDate(date)
    : formats.dateWithYear(date);
}

function eventWords(row: EventRowData, context: WordsContext): (string | false)[] {
  const { span, time, dayNumber, dayCount } = row;
  const { formats } = context;
  if (!span) return ["all day", dayCount > 1 && `day ${dayNumber} of ${dayCount}`];
  // An end in the small hours of the next day needs no date.
  const endIsNear =
    dayNumber === dayCount || (dayCount === 2 && time !== undefined && span.end.time < time);
  const end = `${endIsNear ? "" : `${dateInWords(span.end.date, context)} `}${formats.time(span.end.time)}`;
  if (!time) return [`until ${end}`];
  return [span.endsAt === span.startsAt ? formats.time(time) : `${formats.time(time)}–${end}`];
}

/** The phrases that say when a row is, such as "Overdue", "Mon 4 Jan" and "09:30". */
export function whenWords(row: RowData, context: WordsContext): string[] {
  const { date, time, kind } = row;
  const showDate = context.dayUnsaid || (row.view === "today" && date !== context.today);
  const clock = time
    ? context.formats.time(time)
    : kind === "reminder" && !row.overdue && "all day";
  return [
    row.overdue && "Overdue",
    showDate && date !== undefined && dateInWords(date, context),
    ...(row.kind === "event" ? eventWords(row, context) : [clock]),
    row.night && "night",
  ].filter((words) => words !== false);
}

export function durationInWords(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  return [hours > 0 && `${hours} h`, minutes % 60 > 0 && `${minutes % 60} min`]
    .filter(Boolean)
    .join(" ");
}
