import type { Tag } from "@/lib/tags/tag-model";
import type { Task } from "@/lib/tasks/task-model";
import { foldText } from "@/lib/text/text";

import type { Sql, SqlValue } from "./database";
import { versionRank } from "./stamp";

/** Any number of rows in one statement: each call crosses to another thread. */
async function upsert(sql: Sql, table: string, rows: Record<string, SqlValue>[]): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  await sql.runAsync(
    `INSERT INTO ${table} (${columns.join(", ")})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join(", ")} FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`).join(", ")}`,
    [JSON.stringify(rows.map((row) => Object.values(row)))],
  );
}

/** Whatever is written waits to be synced, until a file is known to hold that version. */
function recordRow(record: Task | Tag): Record<string, SqlValue> {
  return { id: record.id, version: versionRank(record), waiting: 1, body: JSON.stringify(record) };
}

function taskRow(task: Task): Record<string, SqlValue> {
  const listed = !task.deleted && task.versionOf === undefined;
  const open = listed && task.completedAt === undefined;
  return {
    ...recordRow(task),
    // The empty string sorts before every date: urgent and dateless tasks are always in the window.
    open_from: open ? (task.urgent ? "" : (task.date ?? "")) : null,
    completed_at: listed ? (task.completedAt ?? null) : null,
    // Read in descending order: open tasks, then the most recently completed.
    search_rank: listed ? (task.completedAt ?? `open ${task.createdAt}`) : null,
    search_text: listed ? foldText(`${task.title}\n${task.notes ?? ""}`) : null,
    tag_ids: listed ? JSON.stringify(task.tagIds) : null,
    version_of: task.versionOf ?? null,
  };
}

export function upsertTasks(sql: Sql, tasks: readonly Task[]): Promise<void> {
  return upsert(sql, "tasks", tasks.map(taskRow));
}

export function upsertTags(sql: Sql, tags: readonly Tag[]): Promise<void> {
  return upsert(sql, "tags", tags.map(recordRow));
}

/** Runs a query for `body`. Records were validated on their way in. */
export async function selectRecords<T extends Task | Tag>(
  sql: Sql,
  query: string,
  params: SqlValue[] = [],
): Promise<T[]> {
  const rows = await sql.getAllAsync<{ body: string }>(query, params);
  return rows.map(({ body }) => JSON.parse(body) as T);
}

/** As stored: tombstones and other versions too. */
export async function selectTasksById(
  sql: Sql,
  ids: readonly string[],
): Promise<Map<string, Task>> {
  const tasks = await selectRecords<Task>(
    sql,
    "SELECT body FROM tasks WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(ids)],
  );
  return new Map(tasks.map((task) => [task.id, task]));
}

/** As stored: tombstones too. */
export function selectTags(sql: Sql): Promise<Tag[]> {
  return selectRecords<Tag>(sql, "SELECT body FROM tags");
}
