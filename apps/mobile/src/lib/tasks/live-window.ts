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

/** What reading the window again would give after `changed` was written. */
export function patchLiveTasks(
  tasks: Task[],
  changed: readonly Task[],
  window: LiveWindow,
): Task[] {
  const latest = new Map(changed.map((task) => [task.id, task]));
  const kept = tasks.filter(({ id }) => !latest.has(id));
  const entering = [...latest.values()].filter((task) => isLive(task, window));
  return kept.length === tasks.length && entering.length === 0 ? tasks : [...kept, ...entering];
}
