import { useEffect, useState } from "react";

import { usePlanner } from "@/lib/planner/usePlanner";
import { selectTasksById } from "@/lib/storage/record-tables";

import type { Task } from "./task-model";
import { readTask } from "./useLiveTasks";

export type OpenedTask = Task | "loading" | "missing" | "failed";

/** A task as it was when the editor opened. Later changes come in only through `readAgain`. */
export function useOpenedTask(id: string): [OpenedTask, readAgain: () => void] {
  const planner = usePlanner();
  const [opened, setOpened] = useState<OpenedTask>(() => readTask(planner, id) ?? "loading");

  function readAgain(): void {
    planner.records
      .read((sql) => selectTasksById(sql, [id]))
      .then(
        (found) => {
          const task = found.get(id);
          setOpened(task && !task.deleted && task.versionOf === undefined ? task : "missing");
        },
        () => setOpened("failed"),
      );
  }

  useEffect(() => {
    if (opened === "loading") readAgain();
  });

  return [opened, readAgain];
}
