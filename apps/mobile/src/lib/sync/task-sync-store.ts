import type { Tag } from "@/lib/tags/tag-model";
import type { Task } from "@/lib/tasks/task-model";

/** A place that keeps whole records, tombstones included. A sync is pull, push, then tidy. */
export interface TaskSyncStore {
  /** Merges what the place has gained since the last pull, and resolves to the tasks among it. */
  pull: () => Promise<Task[]>;
  /** Only after a pull. If it rejects, the records go on waiting. */
  push: (tasks: readonly Task[], tags?: readonly Tag[]) => Promise<void>;
  /** Gives back the space that old versions take. Only once nothing waits. */
  tidy: () => Promise<void>;
}
