import { showMessage } from "@/lib/feedback/message";
import type { Planner } from "@/lib/planner/open-planner";
import { usePlanner } from "@/lib/planner/usePlanner";
import type { TaskChanges } from "@/lib/tasks/task-edits";
import { readTask } from "@/lib/tasks/useLiveTasks";

import { VIEW_TITLES, type ViewName } from "./agenda-model";
import { moveChanges, reversalOf } from "./task-moves";

/** Each shows its result at once. If the write fails, it is taken back with a message. */
export interface TaskActions {
  setDone: (taskId: string, done: boolean) => void;
  move: (taskId: string, target: ViewName) => void;
  remove: (taskId: string) => void;
  undo: () => void;
}

function createTaskActions(planner: Planner): TaskActions {
  const { taskWriter, undoOffers, clock, preferences, records } = planner;
  const sayFailed = (): void => showMessage("Couldn't save that change");

  function editWithUndo(
    taskId: string,
    changes: TaskChanges,
    reversal: TaskChanges,
    outcome: string,
  ): void {
    const withdraw = undoOffers.offer(outcome, { taskId, changes: reversal });
    taskWriter.edit({ taskId, changes }).catch(() => {
      withdraw();
      sayFailed();
    });
  }

  return {
    setDone(taskId, done) {
      const completedAt = done ? new Date(records.now()).toISOString() : null;
      taskWriter.edit({ taskId, changes: { completedAt } }).catch(sayFailed);
    },
    move(taskId, target) {
      const task = readTask(planner, taskId);
      if (!task) return;
      const { date: today, zone } = clock.reading.get();
      const changes = moveChanges(task, target, {
        today,
        zone,
        dayParts: preferences.values.get().dayParts,
      });
      editWithUndo(taskId, changes, reversalOf(changes, task), `moved to ${VIEW_TITLES[target]}`);
    },
    remove(taskId) {
      editWithUndo(taskId, { deleted: true }, { deleted: false }, "deleted");
    },
    undo() {
      const reversals = undoOffers.take();
      if (reversals.length > 0) taskWriter.edit(...reversals).catch(sayFailed);
    },
  };
}

export function useTaskActions(): TaskActions {
  return createTaskActions(usePlanner());
}
