import type { Task } from "@/lib/tasks/task-model";

import type { TaskRowData, ViewName } from "./agenda-model";
import { position } from "./row-order";
import { viewsOf, type Week } from "./view-week";

export function taskRow(view: ViewName, task: Task, week: Week): TaskRowData {
  const { id, title, date, time, urgent, tagIds } = task;
  const key = `task:${id}`;
  const done = task.completedAt !== undefined;
  const { dayPart, night, order } = position(
    { kind: "task", view, date, time, dayPart: task.dayPart, tieBreak: task.createdAt, key },
    week.dayParts,
  );
  const overdue = !done && date !== undefined && date < week.today;
  return {
    type: "row",
    kind: "task",
    key,
    view,
    taskId: id,
    title,
    date,
    time,
    dayPart,
    night,
    order,
    done,
    overdue,
    urgent,
    hasNotes: Boolean(task.notes),
    tagIds,
  };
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
