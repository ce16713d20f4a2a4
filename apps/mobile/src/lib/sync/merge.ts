import { lastEditId, versionRank, type Stamp } from "@/lib/storage/stamp";
import { withoutDeletedTags, type Tag } from "@/lib/tags/tag-model";
import { otherVersionId, type Task, type TaskFields } from "@/lib/tasks/task-model";

export type TaskField = keyof TaskFields;

/** Each field, reduced to what the user can tell apart. */
const AS_SEEN: Record<TaskField, (task: TaskFields, tags: readonly Tag[]) => unknown> = {
  title: (task) => task.title,
  notes: (task) => task.notes ?? "",
  date: (task) => task.date,
  time: (task) => task.time,
  dayPart: (task) => task.dayPart,
  urgent: (task) => task.urgent,
  tagIds: (task, tags) =>
    JSON.stringify([...new Set(withoutDeletedTags(task, tags).tagIds)].sort()),
  completedAt: (task) => task.completedAt !== undefined,
  deleted: (task) => task.deleted,
};

export const TASK_FIELDS = Object.keys(AS_SEEN) as TaskField[];

export function differingFields(a: TaskFields, b: TaskFields, tags: readonly Tag[]): TaskField[] {
  return TASK_FIELDS.filter((field) => AS_SEEN[field](a, tags) !== AS_SEEN[field](b, tags));
}

export function supersedes(version: Stamp, held: Stamp | undefined): boolean {
  return !held || versionRank(version) > versionRank(held);
}

/** Every device makes the same record from the same version. */
export function asOtherVersion(task: Task): Task {
  return { ...task, id: otherVersionId(task.id, lastEditId(task)), versionOf: task.id };
}

/** The loser of two versions of a task, if the winner was made without it and hides something. */
export function otherVersionBetween(a: Task, b: Task, tags: readonly Tag[]): Task | undefined {
  const [winner, loser] = supersedes(a, b) ? [a, b] : [b, a];
  const concurrent = !winner.ancestry.includes(lastEditId(loser));
  const restorable = !loser.deleted && loser.versionOf === undefined;
  return concurrent && restorable && differingFields(winner, loser, tags).length > 0
    ? asOtherVersion(loser)
    : undefined;
}
