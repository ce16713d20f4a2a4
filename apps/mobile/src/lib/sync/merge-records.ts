import type { RecordWriter } from "@/lib/storage/record-store";
import { selectTags, selectTasksById } from "@/lib/storage/record-tables";
import type { Tag } from "@/lib/tags/tag-model";
import type { Task } from "@/lib/tasks/task-model";

import { otherVersionBetween, supersedes } from "./merge";

export interface RecordSet {
  tasks: readonly Task[];
  tags: readonly Tag[];
}

/** Few enough that merging them never holds up a tap. */
export const RECORDS_AT_ONCE = 200;

/**
 * Stores the records that are new or win, and keeps each concurrent loser as an other version.
 * Resolves to how many of `incoming` were stored. Merging them again changes nothing.
 */
export async function mergeRecords(
  writer: RecordWriter,
  incoming: RecordSet,
): Promise<{ tasks: number; tags: number }> {
  const tags = new Map((await selectTags(writer.sql)).map((tag) => [tag.id, tag]));
  const wonTags = new Map<string, Tag>();
  for (const tag of incoming.tags) {
    if (!supersedes(tag, tags.get(tag.id))) continue;
    tags.set(tag.id, tag);
    wonTags.set(tag.id, tag);
  }
  await writer.putTags([...wonTags.values()]);

  let wonTasks = 0;
  for (let start = 0; start < incoming.tasks.length; start += RECORDS_AT_ONCE) {
    const chunk = incoming.tasks.slice(start, start + RECORDS_AT_ONCE);
    wonTasks += await mergeTasks(writer, chunk, [...tags.values()]);
  }
  return { tasks: wonTasks, tags: wonTags.size };
}

async function mergeTasks(writer: RecordWriter, tasks: Task[], tags: Tag[]): Promise<number> {
  const stored = await selectTasksById(
    writer.sql,
    tasks.map(({ id }) => id),
  );
  const won = new Map<string, Task>();
  const losers: Task[] = [];
  for (const task of tasks) {
    const held = won.get(task.id) ?? stored.get(task.id);
    const loser = held && otherVersionBetween(task, held, tags);
    if (loser) losers.push(loser);
    if (supersedes(task, held)) won.set(task.id, task);
  }
  await writer.putTasks([...won.values()]);
  // They merge like any record, so one that was dismissed stays dismissed.
  if (losers.length > 0) await mergeTasks(writer, losers, tags);
  return won.size;
}
