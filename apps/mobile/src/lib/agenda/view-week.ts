import { instantAt } from "@/lib/clock/zones";
import { shiftDate, type PlainDate } from "@/lib/clock/dates";
import { LATER_DAYS } from "@/lib/tasks/live-window";

import type { AgendaDay, ViewName } from "./agenda-model";

/** What is worked out once, so that placing an item takes only comparisons. */
export interface Week extends AgendaDay {
  tomorrow: PlainDate;
  lastDate: PlainDate;
  laterDates: PlainDate[];
  /** Today as ISO instants. The end is exclusive. */
  todayStart: string;
  todayEnd: string;
}

export function laterDatesAfter(today: PlainDate): PlainDate[] {
  return Array.from({ length: LATER_DAYS }, (_, index) => shiftDate(today, index + 1));
}

export function weekOf({ today, zone, dayParts }: AgendaDay): Week {
  const tomorrow = shiftDate(today, 1);
  const startOf = (date: PlainDate): string =>
    new Date(instantAt(date, "00:00", zone)).toISOString();
  return {
    today,
    zone,
    dayParts,
    tomorrow,
    lastDate: shiftDate(today, LATER_DAYS),
    laterDates: laterDatesAfter(today),
    todayStart: startOf(today),
    todayEnd: startOf(tomorrow),
  };
}

/** The three rules are independent: an urgent task can be in two views. */
export function belongsIn(
  view: ViewName,
  item: { date?: PlainDate; urgent?: boolean },
  week: Week,
): boolean {
  const { date, urgent = false } = item;
  if (view === "todo") return date === undefined;
  if (view === "today") return urgent || (date !== undefined && date <= week.today);
  return date !== undefined && date > week.today && date <= week.lastDate;
}
