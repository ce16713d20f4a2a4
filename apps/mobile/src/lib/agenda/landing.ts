import { shiftDate, type PlainDate } from "@/lib/clock/dates";
import type { Formats } from "@/lib/clock/formats";
import { DAY_PART_NAMES } from "@/lib/preferences/day-parts";
import { LATER_DAYS } from "@/lib/tasks/live-window";
import type { TaskFields } from "@/lib/tasks/task-model";

import { VIEW_TITLES, type AgendaDay } from "./agenda-model";
import { dayPartOf } from "./row-order";
import { dateInWords } from "./row-words";
import { viewsOf, weekOf } from "./view-week";

export interface Landing {
  /** False for a task dated beyond the week. */
  inSight: boolean;
  words: string;
}

/** Where a task with these fields will be found. */
export function landingOf(
  task: Pick<TaskFields, "date" | "time" | "dayPart" | "urgent">,
  day: AgendaDay,
  formats: Formats,
): Landing {
  const views = viewsOf(task, weekOf(day)).map((view) => VIEW_TITLES[view]);
  const say = (date: PlainDate): string => dateInWords(date, { today: day.today, formats });
  if (views.length === 0 && task.date) {
    return {
      inSight: false,
      words: `Will appear in Later on ${say(shiftDate(task.date, -LATER_DAYS))}`,
    };
  }
  const date = task.date && task.date !== day.today ? [say(task.date)] : [];
  const part = DAY_PART_NAMES[dayPartOf(task, day.dayParts)];
  return { inSight: true, words: [`Goes to ${views.join(" and ")}`, ...date, part].join(" · ") };
}
