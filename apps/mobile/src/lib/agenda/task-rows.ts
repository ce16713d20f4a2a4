import type { Task } from "@/lib/tasks/task-model";

import type { TaskRowData, ViewName } from "./agenda-model";
import { placeRow } from "./row-order";
import { viewsOf, type Week } from "./view-week";

export function taskRow(view: ViewName, task: Task, week: Week): TaskRowData {
  const { id, title, date, time, dayPart, urgent, tagIds, createdAt } = task;
  const done = task.completedAt !== undefined;
  const facts = { key: `task:${id}`, view, title, date, time, dayPart, done, tieBreak: createdAt };
  const own = { taskId: id, urgent, hasNotes: Boolean(task.notes), tagIds };
  return Object.assign(placeRow("task", facts, week), own);
}

/** A completed task stays where it was until the local date changes. */
function isCurrent({ deleted, versionOf, completedAt }: Task, week: Week): boolean {
  if (deleted || versionOf !== undefined) return false;
  return (
    completedAt === undefined || (completedAt >= week.todayStart && completedAt < week.todayEnd)
  );
}

export function taskRows(task: Task, week: Week): TaskRowData[] {
  return isCurrent(task, week) ? viewsOf(task, week).map((view) => taskRow(view, task, week)) : [];
}
