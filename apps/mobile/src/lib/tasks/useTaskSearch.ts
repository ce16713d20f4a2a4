import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { FROM_TASKS } from "@/lib/planner/record-queries";
import { usePlanner } from "@/lib/planner/usePlanner";
import { useTags } from "@/lib/tags/useTags";

import type { Task } from "./task-model";
import { searchTasks, searchWords } from "./task-search";

/** `found` is undefined until something is typed and has been looked up. */
export function useTaskSearch(query: string): { found: Task[] | undefined; failed: boolean } {
  const { records } = usePlanner();
  const tags = useTags();
  const words = searchWords(query);
  const { data, isError } = useQuery({
    queryKey: [FROM_TASKS, "search", words, tags],
    // A search that the next keystroke overtook while it waited its turn is skipped.
    queryFn: ({ signal }) =>
      records.read(async (sql) => (signal.aborted ? [] : searchTasks(sql, words, tags))),
    enabled: words.length > 0,
    placeholderData: (previous) => (words.length > 0 ? keepPreviousData(previous) : undefined),
    gcTime: 0,
  });
  return { found: data, failed: isError };
}
