import { shiftDate, type PlainDate } from "@/lib/clock/dates";
import type { Sql } from "@/lib/storage/database";
import { selectRecords } from "@/lib/storage/record-tables";

import type { Task } from "./task-model";

/** Later shows this many days after today. */
export const LATER_DAYS = 7;

/** Bounds that hold every task a view could show on a date, in any zone. */
export interface LiveWindow {
  lastDate: PlainDate;
  completedFrom: string;
  completedBefore: string;
}

export function liveWindowOn(today: PlainDate): LiveWindow {
  return {
    lastDate: shiftDate(today, LATER_DAYS),
    completedFrom: shiftDate(today, -1),
    completedBefore: shiftDate(today, 2),
  };
}

export const LIVE_TASKS_QUERY = `
  SELECT body FROM tasks WHERE open_from <= ?
  UNION ALL
  SELECT body FROM tasks WHERE completed_at >= ? AND completed_at < ?`;

export function selectLiveTasks(sql: Sql, window: LiveWindow): Promise<Task[]> {
  const { lastDate, completedFrom, completedBefore } = window;
  return selectRecords<Task>(sql, LIVE_TASKS_QUERY, [lastDate, completedFrom, completedBefore]);
}

function isLive(task: Task, window: LiveWindow): boolean {
  if (task.deleted || task.versionOf !== undefined) return false;
  return task.completedAt === undefined
    ? task.urgent || (task.date ?? "") <= window.lastDate
    : task.completedAt >= window.completedFrom && task.completedAt < window.completedBefore;
}

/** Brings the window up to date after `changed` was written, without reading it again. */
export function patchLiveTasks(
  tasks: Task[],
  changed: readonly Task[],
  window: LiveWindow,
): Task[] {
  const latest = new Map(changed.map((task) => [task.id, task]));
  const patched = tasks.flatMap((task) => {
    const next = latest.get(task.id) ?? task;
    latest.delete(task.id);
    // A task that was just deleted stays, unseen, so that Undo can draw it at once.
    return next === task || next.deleted || isLive(next, window) ? next : [];
  });
  for (const task of latest.values()) if (isLive(task, window)) patched.push(task);
  const same = patched.length === tasks.length && patched.every((task, at) => task === tasks[at]);
  return same ? tasks : patched;
}
