import { MINUTE_MS, type PlainDate, type PlainTime } from "@/lib/clock/dates";
import { instantAt } from "@/lib/clock/zones";
import { dayPartAt, type DayPartSettings } from "@/lib/preferences/day-parts";

import type { AgendaEntry, EventRowData, RowData } from "./agenda-model";
import { PART_RANKS } from "./row-order";

export interface Now {
  date: PlainDate;
  time: PlainTime;
  /** The instant at which this minute began. */
  minute: number;
  zone: string;
}

/** Today also lists overdue and urgent rows, whose times belong to other days. */
function timeToday({ date, time }: RowData, today: PlainDate): PlainTime | undefined {
  return (date ?? today) === today ? time : undefined;
}

/** The index of the entry that the now line stands above, or undefined if nothing is timed today. */
export function nowLineIndex(
  entries: readonly AgendaEntry[],
  now: Now,
  starts: DayPartSettings,
): number | undefined {
  if (!entries.some((entry) => entry.type === "row" && timeToday(entry, now.date)))
    return undefined;
  if (now.time < starts.morningStart) return 0;
  const part = PART_RANKS[dayPartAt(now.time, starts)];
  const index = entries.findIndex((entry) => {
    if (entry.type === "after-midnight") return true;
    if (entry.type === "day-part") return PART_RANKS[entry.dayPart] > part;
    if (entry.type !== "row" || PART_RANKS[entry.dayPart] !== part) return false;
    return entry.time ? entry.time > now.time : entry.kind === "task";
  });
  return index === -1 ? entries.length : index;
}

/** Undefined when nothing that is still to do is timed later today. */
export function minutesUntilNext(rows: readonly RowData[], now: Now): number | undefined {
  // Rows come in time order, except that the night's stand in the evening.
  const ahead = rows.filter((row) => !row.done && (timeToday(row, now.date) ?? "") > now.time);
  const next = ahead.find(({ night }) => night) ?? ahead[0];
  if (!next?.time) return undefined;
  const startsAt =
    (next.kind === "event" && next.span?.startsAt) || instantAt(now.date, next.time, now.zone);
  // In the hour that the clocks repeat, a later time of day can already have passed once.
  return Math.max(1, Math.ceil((startsAt - now.minute) / MINUTE_MS));
}

export type EventPhase = "ahead" | "running" | "finished";

export function eventPhase({ span, date }: EventRowData, now: Now): EventPhase {
  if (!span || date !== now.date || now.minute < span.startsAt) return "ahead";
  return now.minute < span.endsAt ? "running" : "finished";
}
