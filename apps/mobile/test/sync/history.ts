import { applyEdit } from "@/lib/tasks/task-edits";
import { longHistory } from "@test/backups";

import { createChance } from "./chance";

/** Stored tasks with three edits behind each. Their ids are random, as real ones are. */
export function editedHistory(count) {
  const { hex } = createChance(count);
  return longHistory(count).map(({ id: _, ...fields }) => {
    const taskId = hex().replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
    const at = Date.parse(fields.createdAt);
    const edit = (task, changes) =>
      applyEdit(task, { taskId, editId: hex().slice(-12), at, changes });
    return [fields, {}, {}].reduce(edit, undefined);
  });
}
