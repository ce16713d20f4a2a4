import type { RecordStore } from "@/lib/storage/record-store";
import { selectTags, selectTasksById } from "@/lib/storage/record-tables";
import { nextStamp, type EditMark } from "@/lib/storage/stamp";
import { withoutDeletedTags } from "@/lib/tags/tag-model";

import { taskSchema, type Task, type TaskFields } from "./task-model";

/** Only the fields that change. Null clears one, since undefined wouldn't survive JSON. */
export type TaskChanges = {
  [Field in keyof TaskFields]?: undefined extends TaskFields[Field]
    ? TaskFields[Field] | null
    : TaskFields[Field];
};

/** One change to one task. It creates the task if there is none. */
export interface TaskEdit extends EditMark {
  taskId: string;
  changes: TaskChanges;
  /** The task as an open editor saw it, which may since have changed underneath. */
  basedOn?: Task;
}

/** Applying an edit twice is the same as applying it once. */
export function applyEdit(current: Task | undefined, edit: TaskEdit): Task {
  if (current?.ancestry.includes(edit.editId)) return current;
  const base = current ?? {
    id: edit.taskId,
    createdAt: new Date(edit.at).toISOString(),
    urgent: false,
    tagIds: [],
    deleted: false,
  };
  return taskSchema.parse({ ...base, ...edit.changes, ...nextStamp(current, edit) });
}

/** Stores all of the edits or none, each onto the record as it is now. */
export function saveTaskEdits(records: RecordStore, edits: readonly TaskEdit[]): Promise<void> {
  return records.write("edit", async ({ sql, putTasks }) => {
    const tasks = await selectTasksById(
      sql,
      edits.map(({ taskId }) => taskId),
    );
    const tags = await selectTags(sql);
    for (const edit of edits) {
      tasks.set(edit.taskId, withoutDeletedTags(applyEdit(tasks.get(edit.taskId), edit), tags));
    }
    await putTasks([...tasks.values()]);
  });
}
