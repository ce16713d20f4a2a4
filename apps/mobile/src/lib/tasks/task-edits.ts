import type { RecordStore, RecordWriter } from "@/lib/storage/record-store";
import { selectTags, selectTasksById } from "@/lib/storage/record-tables";
import { nextStamp, toInstant, type EditMark } from "@/lib/storage/stamp";
import { asOtherVersion, differingFields } from "@/lib/sync/merge";
import { withoutDeletedTags, type Tag } from "@/lib/tags/tag-model";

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
    createdAt: toInstant(edit.at),
    urgent: false,
    tagIds: [],
    deleted: false,
  };
  // Saving a task that was deleted under its editor brings it back, or the edit would vanish.
  const revival = edit.basedOn?.deleted === false && { deleted: false };
  return taskSchema.parse({ ...base, ...revival, ...edit.changes, ...nextStamp(current, edit) });
}

/** Whether saving hides a change that arrived while the editor was open. */
function overwritesUnseen(current: Task, saved: Task, basedOn: Task, tags: Tag[]): boolean {
  if (current.deleted) return false;
  const overwritten = differingFields(current, saved, tags);
  return differingFields(basedOn, current, tags).some(
    (field) => saved.deleted || overwritten.includes(field),
  );
}

/** Writes each edit onto the record as it is now, inside the caller's transaction. */
async function writeTaskEdits(
  { sql, putTasks }: RecordWriter,
  edits: readonly TaskEdit[],
): Promise<void> {
  const stored = await selectTasksById(
    sql,
    edits.map(({ taskId }) => taskId),
  );
  const tags = await selectTags(sql);
  const written = new Map<string, Task>();
  for (const edit of edits) {
    const current = written.get(edit.taskId) ?? stored.get(edit.taskId);
    const edited = applyEdit(current, edit);
    if (edited === current) continue;
    written.set(edit.taskId, withoutDeletedTags(edited, tags));
    if (current && edit.basedOn && overwritesUnseen(current, edited, edit.basedOn, tags)) {
      // It needs an edit id of its own: one in the task's ancestry counts as already seen.
      const stamp = nextStamp(current, { ...edit, editId: `${edit.editId}-under` });
      const kept = asOtherVersion({ ...current, ...stamp });
      written.set(kept.id, kept);
    }
  }
  await putTasks([...written.values()]);
}

/** Stores all of the edits or none. */
export function saveTaskEdits(records: RecordStore, edits: readonly TaskEdit[]): Promise<void> {
  return records.write("edit", (writer) => writeTaskEdits(writer, edits));
}
