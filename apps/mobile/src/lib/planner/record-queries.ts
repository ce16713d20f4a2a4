import type { QueryClient, UseQueryOptions } from "@tanstack/react-query";

import type { PlainDate } from "@/lib/clock/dates";
import type { RecordChange, RecordStore } from "@/lib/storage/record-store";
import { selectTags } from "@/lib/storage/record-tables";
import type { Tag } from "@/lib/tags/tag-model";
import { liveWindowOn, patchLiveTasks, selectLiveTasks } from "@/lib/tasks/live-window";
import type { Task } from "@/lib/tasks/task-model";

/** A query whose key starts with this is read again whenever a task changes. */
export const FROM_TASKS = "from-tasks";

const LIVE_TASKS = "live-tasks";
const TAGS = "tags";

type StoredQuery<Data> = Pick<UseQueryOptions<Data>, "queryKey"> & {
  queryFn: () => Promise<Data>;
  structuralSharing?: boolean;
};

export function liveTasksQuery(records: RecordStore, today: PlainDate): StoredQuery<Task[]> {
  return {
    queryKey: [LIVE_TASKS, today],
    queryFn: () => records.read((sql) => selectLiveTasks(sql, liveWindowOn(today))),
    // Patches already keep untouched tasks as they are.
    structuralSharing: false,
  };
}

export function tagsQuery(records: RecordStore): StoredQuery<Tag[]> {
  return { queryKey: [TAGS], queryFn: () => records.read(selectTags) };
}

/** Brings the cache up to date with a commit. The views' data is patched, not read again. */
export function applyRecordChange(queries: QueryClient, { tasks, tags }: RecordChange): void {
  if (tasks.length > 0) {
    for (const [key, live] of queries.getQueriesData<Task[]>({ queryKey: [LIVE_TASKS] })) {
      if (live)
        queries.setQueryData(key, patchLiveTasks(live, tasks, liveWindowOn(String(key[1]))));
    }
    void queries.invalidateQueries({ queryKey: [FROM_TASKS] });
  }
  if (tags.length > 0) {
    queries.setQueryData<Tag[]>([TAGS], (stored = []) => [
      ...new Map([...stored, ...tags].map((tag) => [tag.id, tag])).values(),
    ]);
  }
}
