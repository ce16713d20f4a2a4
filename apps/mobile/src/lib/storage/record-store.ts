import type { Tag } from "@/lib/tags/tag-model";
import type { Task } from "@/lib/tasks/task-model";

import type { Database, Sql } from "./database";
import { upsertTags, upsertTasks } from "./record-tables";

export type ChangeOrigin = "edit" | "import" | "sync";

export interface RecordChange {
  origin: ChangeOrigin;
  tasks: Task[];
  tags: Tag[];
}

export interface RecordWriter {
  sql: Sql;
  putTasks: (tasks: readonly Task[]) => Promise<void>;
  putTags: (tags: readonly Tag[]) => Promise<void>;
}

export interface StampSource {
  now: () => number;
  /** A random UUID. */
  newId: () => string;
}

/** The one path by which tasks and tags are written. Listeners hear of each commit. */
export interface RecordStore extends StampSource {
  read: Database["read"];
  write: <T>(origin: ChangeOrigin, work: (writer: RecordWriter) => Promise<T>) => Promise<T>;
  subscribe: (listener: (change: RecordChange) => void) => () => void;
}

export function createRecordStore(database: Database, stamps: StampSource): RecordStore {
  const listeners = new Set<(change: RecordChange) => void>();
  return {
    ...stamps,
    read: database.read,
    async write(origin, work) {
      const change: RecordChange = { origin, tasks: [], tags: [] };
      const result = await database.transaction((sql) =>
        work({
          sql,
          putTasks(tasks) {
            tasks.forEach((task) => change.tasks.push(task));
            return upsertTasks(sql, tasks);
          },
          putTags(tags) {
            tags.forEach((tag) => change.tags.push(tag));
            return upsertTags(sql, tags);
          },
        }),
      );
      if (change.tasks.length + change.tags.length > 0) {
        listeners.forEach((listener) => listener(change));
      }
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
