import type { ExpoCalendarEvent, ExpoCalendarReminder } from "expo-calendar";

import { shiftDate } from "@/lib/clock/dates";
import { wallClockAt } from "@/lib/clock/zones";

import type { ExternalItem } from "./calendar-model";
import { phoneRules } from "./phone-rules";
import { parseInstant, tidyItem, type UntidyItem } from "./tidy";

/**
 * Android writes dates in the locale's digits. In Unicode each script's ten digits are in a row,
 * from a code point that ends in 6 for the Indic scripts and in 0 for the rest.
 */
function withLatinDigits(date: string | Date | null): string {
  return String(date).replace(/[^ -~]/g, (digit) => {
    const code = digit.charCodeAt(0);
    return String((code >= 0x966 && code <= 0xdef ? code - 6 : code) % 16);
  });
}

/** iOS ends an all-day event a second before midnight and Android on it. Both give the same days. */
function allDayDates(start: string, end: string, zone: string): Pick<UntidyItem, "start" | "end"> {
  const [from, to] = [parseInstant(start), parseInstant(end)];
  return {
    start: from === undefined ? undefined : wallClockAt(from, zone).date,
    end: to === undefined ? undefined : shiftDate(wallClockAt(to - 1, zone).date, 1),
  };
}

/** iOS spells it one way and Android the other. */
export function isCancelled(event: ExpoCalendarEvent): boolean {
  return /^cancell?ed$/.test(event.status);
}

// Each field of these objects is a call into native code, so each is read once.

export function copyEvent(
  { id, title, location, allDay, startDate, endDate }: ExpoCalendarEvent,
  sourceId: string,
  zone: string,
): ExternalItem | undefined {
  const [start, end] = [withLatinDigits(startDate), withLatinDigits(endDate)];
  const timing = allDay ? allDayDates(start, end, phoneRules.allDayZone(zone)) : { start, end };
  return tidyItem({ id, kind: "event", sourceId, title, location, allDay, ...timing }, zone);
}

/** Its own `allDay` is left out: that is false for a reminder with no time. */
export function copyReminder(
  { id = "", title, location, notes, dueDate, recurrenceRule }: ExpoCalendarReminder,
  sourceId: string,
  zone: string,
): ExternalItem | undefined {
  const [due, repeats] = [String(dueDate), !!recurrenceRule];
  return tidyItem({ id, kind: "reminder", sourceId, title, location, notes, due, repeats }, zone);
}
