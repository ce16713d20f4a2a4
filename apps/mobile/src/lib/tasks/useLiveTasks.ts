import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useToday } from "@/lib/clock/useClock";
import type { Planner } from "@/lib/planner/open-planner";
import { liveTasksQuery } from "@/lib/planner/record-queries";
import { usePlanner } from "@/lib/planner/usePlanner";
import { useSignal } from "@/lib/state/useSignal";

import { applyEdit, type TaskEdit } from "./task-edits";
import type { Task } from "./task-model";

function withEdits(task: Task, edits: readonly TaskEdit[]): Task {
  return edits.reduce(
    (latest, edit) => (edit.taskId === task.id ? applyEdit(latest, edit) : latest),
    task,
  );
}

/** The tasks that a view could show today, with the edits that are still being written. */
export function useLiveTasks(): { tasks: readonly Task[]; failed: boolean } {
  const { records, taskWriter } = usePlanner();
  const { data, isError } = useQuery(liveTasksQuery(records, useToday()));
  const pending = useSignal(taskWriter.pending);

  // Yesterday's tasks stay up until today's are read, and also if that fails.
  const [lastRead, setLastRead] = useState(data ?? []);
  if (data && data !== lastRead) setLastRead(data);
  const stored = data ?? lastRead;

  const tasks = pending.length === 0 ? stored : stored.map((task) => withEdits(task, pending));
  return { tasks, failed: isError };
}

/** A task as the views show it now, without waiting for the database. */
export function readTask(
  { queries, records, clock, taskWriter }: Planner,
  id: string,
): Task | undefined {
  const { queryKey } = liveTasksQuery(records, clock.reading.get().date);
  const task = queries.getQueryData<Task[]>(queryKey)?.find((each) => each.id === id);
  const shown = task && withEdits(task, taskWriter.pending.get());
  return shown?.deleted ? undefined : shown;
}
