import { useQuery, type QueryClient } from "@tanstack/react-query";

import { usePlanner } from "@/lib/planner/usePlanner";
import type { RecordChange } from "@/lib/storage/record-store";

import { selectMarkedTaskIds } from "./other-versions";

const MARKS_KEY = ["other-version-marks"];
const NONE: ReadonlySet<string> = new Set();

/** A plain edit only adds a new id to an ancestry, which can't change the versions on offer. */
export function refreshMarks(queries: QueryClient, { origin, tasks }: RecordChange): void {
  if (origin !== "edit" || tasks.some(({ versionOf }) => versionOf !== undefined)) {
    void queries.invalidateQueries({ queryKey: MARKS_KEY });
  }
}

function toSet(ids: string[]): ReadonlySet<string> {
  return ids.length > 0 ? new Set(ids) : NONE;
}

/** The ids of the tasks that have an other version waiting. The same ids give the same set. */
export function useOtherVersionMarks(): ReadonlySet<string> {
  const { records } = usePlanner();
  const { data } = useQuery({
    queryKey: MARKS_KEY,
    queryFn: () => records.read(selectMarkedTaskIds),
    // Equal lists are shared between fetches, and `select` runs only for a new one.
    select: toSet,
  });
  return data ?? NONE;
}
