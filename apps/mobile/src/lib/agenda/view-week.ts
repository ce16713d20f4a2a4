import { instantAt } from "@/lib/clock/zones";
import { shiftDate, type PlainDate } from "@/lib/clock/dates";
import { LATER_DAYS } from "@/lib/tasks/live-window";

import type { AgendaDay, ViewName } from "./agenda-model";

/** What is worked out once, so that placing an item takes only comparisons. */
export interface Week extends AgendaDay {
  /** Today, then the days of Later. */
  dates: PlainDate[];
  lastDate: PlainDate;
  /** Today as ISO instants. The end is exclusive. */
  todayStart: string;
  todayEnd: string;
}

export function laterDatesAfter(today: PlainDate): PlainDate[] {
  return Array.from({ length: LATER_DAYS }, (_, index) => shiftDate(today, index + 1));
}

export function weekOf({ today, zone, dayParts }: AgendaDay): Week {
  const startOf = (date: PlainDate): string =>
    new Date(instantAt(date, "00:00", zone)).toISOString();
  return {
    today,
    zone,
    dayParts,
    lastDate: shiftDate(today, LATER_DAYS),
    dates: [today, ...laterDatesAfter(today)],
    todayStart: startOf(today),
    todayEnd: startOf(shiftDate(today, 1)),
  };
}

/** The three rules are independent: an urgent task can be in two views. */
export function viewsOf(
  { date, urgent }: { date?: PlainDate; urgent?: boolean },
  week: Week,
): ViewName[] {
  const views: ViewName[] = [];
  if (date === undefined) views.push("todo");
  if (urgent || (date !== undefined && date <= week.today)) views.push("today");
  if (date !== undefined && date > week.today && date <= week.lastDate) views.push("later");
  return views;
}
