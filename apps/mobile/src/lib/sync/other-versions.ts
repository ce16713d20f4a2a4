import type { Sql } from "@/lib/storage/database";
import type { RecordStore } from "@/lib/storage/record-store";
import { selectRecords, selectTags, selectTasksById } from "@/lib/storage/record-tables";
import { markEdit } from "@/lib/storage/stamp";
import { saveTaskEdits, type TaskChanges, type TaskEdit } from "@/lib/tasks/task-edits";
import type { Task } from "@/lib/tasks/task-model";

import { differingFields, TASK_FIELDS, type TaskField } from "./merge";

export interface OtherVersion {
  taskId: string;
  version: Task;
  /** Undefined if the task itself has not reached this device. */
  task: Task | undefined;
  /** The fields in which the two differ, deletion aside. */
  differences: TaskField[];
}

/** Those not dismissed, and not built on by the task or by a later other version of it. */
const OFFERED = `
  FROM tasks AS other INDEXED BY tasks_versions
  WHERE other.version_of IS NOT NULL AND NOT other.body ->> 'deleted' AND NOT EXISTS (
    SELECT 1 FROM tasks AS later, json_each(later.body, '$.ancestry') AS edit
    WHERE (later.id = other.version_of OR later.version_of = other.version_of)
      AND later.id != other.id AND edit.value = other.body ->> '$.ancestry[#-1]')`;

/** The tasks that have an other version on offer. */
export async function selectMarkedTaskIds(sql: Sql): Promise<string[]> {
  const rows = await sql.getAllAsync<{ id: string }>(
    `SELECT DISTINCT other.version_of AS id ${OFFERED} ORDER BY 1`,
    [],
  );
  return rows.map(({ id }) => id);
}

/** The other versions on offer for these tasks, a task's newest first. */
export async function selectOtherVersions(sql: Sql, taskIds: string[]): Promise<OtherVersion[]> {
  const versions = await selectRecords<Task & { versionOf: string }>(
    sql,
    `SELECT other.body ${OFFERED} AND other.version_of IN (SELECT value FROM json_each(?))
     ORDER BY other.version_of, other.version DESC`,
    [JSON.stringify(taskIds)],
  );
  const tasks = await selectTasksById(sql, taskIds);
  const tags = await selectTags(sql);
  return versions.map((version) => {
    const task = tasks.get(version.versionOf);
    const fields = task ? differingFields(task, version, tags) : [];
    const differences = fields.filter((field) => field !== "deleted");
    return { taskId: version.versionOf, version, task, differences };
  });
}

/** What Restore brings back unless told otherwise: getting a text back shouldn't undo a tick. */
export function fieldsToRestore({ task, differences }: OtherVersion): TaskField[] {
  const keepsTick = task?.completedAt !== undefined && !task.deleted && differences.length > 1;
  return differences.filter((field) => !(keepsTick && field === "completedAt"));
}

function dismissal(records: RecordStore, { version }: OtherVersion): TaskEdit {
  return { ...markEdit(records), taskId: version.id, changes: { deleted: true } };
}

export function dismissVersion(records: RecordStore, other: OtherVersion): Promise<void> {
  return saveTaskEdits(records, [dismissal(records, other)]);
}

/** Copies `fields` onto the task as a new edit, which also brings back a deleted task. */
export function restoreVersion(
  records: RecordStore,
  other: OtherVersion,
  fields: readonly TaskField[],
): Promise<void> {
  const { taskId, task, version } = other;
  const copied: TaskChanges = Object.fromEntries(
    (task ? fields : TASK_FIELDS).map((field) => [field, version[field] ?? null]),
  );
  return saveTaskEdits(records, [
    { ...markEdit(records), taskId, basedOn: task, changes: { ...copied, deleted: false } },
    dismissal(records, other),
  ]);
}
