import { shiftDate, type PlainDate } from "@/lib/clock/dates";
import type { TaskChanges } from "@/lib/tasks/task-edits";
import type { TaskFields } from "@/lib/tasks/task-model";

import { VIEWS, type AgendaDay, type TaskRowData, type ViewName } from "./agenda-model";
import { dayPartOf } from "./row-order";

/** The date that puts a task in a view. */
export function dateForView(view: ViewName, today: PlainDate): PlainDate | undefined {
  return { todo: undefined, today, later: shiftDate(today, 1) }[view];
}

/** An overdue task is in Today already, but moving it there gives it today's date. */
export function moveTargets({ view, overdue }: TaskRowData): ViewName[] {
  return VIEWS.filter((target) => target !== view || overdue);
}

export function moveChanges(
  task: TaskFields,
  target: ViewName,
  { today, dayParts }: AgendaDay,
): TaskChanges {
  const date = dateForView(target, today) ?? null;
  if (target === "today") return { date };
  if (target === "later") return { date, urgent: false };
  const dayPart = task.time ? dayPartOf(task, dayParts) : (task.dayPart ?? null);
  return { date, time: null, dayPart, urgent: false };
}

/** The changes that put those same fields back as they are in `task`. */
export function reversalOf(changes: TaskChanges, task: TaskFields): TaskChanges {
  const fields = Object.keys(changes) as (keyof TaskFields)[];
  return Object.fromEntries(fields.map((field) => [field, task[field] ?? null]));
}
