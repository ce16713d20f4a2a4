import { shiftDate, type PlainDate } from "@/lib/clock/dates";
import { instantAt, wallClockAt } from "@/lib/clock/zones";
import { TAG_COLORS } from "@/lib/tags/tag-colors";
import { dateSchema } from "@/lib/tasks/task-model";

import type { ExternalItem, Source } from "./calendar-model";

/** Other apps wrote these records, so any field but the named ones may be missing. */
type Untidy<Shape, Known extends keyof Shape> = Pick<Shape, Known> & {
  [Key in Exclude<keyof Shape, Known>]?: Shape[Key] | null;
};

export type UntidyItem = Untidy<ExternalItem, "id" | "kind" | "sourceId">;
export type UntidySource = Untidy<Source, "id" | "kind">;

type Timing = Pick<ExternalItem, "allDay" | "start" | "end" | "due">;

function tidyText(text: string | null | undefined): string | undefined {
  return text?.trim() || undefined;
}

function parseDate(text: string | null | undefined): PlainDate | undefined {
  return dateSchema.safeParse(text?.slice(0, 10)).data;
}

/** Only ISO text counts: `Date.parse` alone finds a date in almost anything. */
export function parseInstant(text: string | null | undefined): number | undefined {
  const instant = text && /^\d{4}-\d\d-\d\dT/.test(text) ? Date.parse(text) : NaN;
  return Number.isNaN(instant) ? undefined : instant;
}

function eventTiming({ allDay, start, end }: UntidyItem): Timing | undefined {
  if (allDay) {
    const first = parseDate(start);
    if (!first) return undefined;
    const after = parseDate(end) ?? first;
    return { allDay, start: first, end: after > first ? after : shiftDate(first, 1) };
  }
  const from = parseInstant(start);
  if (from === undefined) return undefined;
  const to = Math.max(from, parseInstant(end) ?? from);
  return { allDay: false, start: new Date(from).toISOString(), end: new Date(to).toISOString() };
}

function reminderTiming({ allDay, due }: UntidyItem, zone: string): Timing | undefined {
  const instant = allDay ? undefined : parseInstant(due);
  if (instant === undefined) {
    const date = parseDate(due);
    return date === undefined ? undefined : { allDay: true, due: date };
  }
  // iOS reports a reminder with no time as due at the start of the local day.
  const { date } = wallClockAt(instant, zone);
  return instant === instantAt(date, "00:00", zone)
    ? { allDay: true, due: date }
    : { allDay: false, due: new Date(instant).toISOString() };
}

/** An item that any view can draw, or undefined if nothing says when it happens. */
export function tidyItem(item: UntidyItem, zone: string): ExternalItem | undefined {
  const { id, kind, sourceId } = item;
  const timing = kind === "event" ? eventTiming(item) : reminderTiming(item, zone);
  return (
    timing && {
      id,
      kind,
      sourceId,
      title: tidyText(item.title) ?? "(No title)",
      ...timing,
      completed: false,
      location: tidyText(item.location),
      notes: tidyText(item.notes),
      repeats: item.repeats || undefined,
    }
  );
}

export function tidySource({ id, kind, name, color, account, hidden }: UntidySource): Source {
  return {
    id,
    kind,
    name: tidyText(name) ?? "(No name)",
    color: color && /^#([0-9a-f]{3}){1,2}$/i.test(color) ? color : TAG_COLORS.Grey,
    account: tidyText(account),
    hidden: hidden || undefined,
  };
}
