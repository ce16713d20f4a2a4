import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { FROM_TASKS } from "@/lib/planner/record-queries";
import { usePlanner } from "@/lib/planner/usePlanner";

import { selectOtherVersions, type OtherVersion } from "./other-versions";

export function useOtherVersions(taskIds: string[]): UseQueryResult<OtherVersion[]> {
  const { records } = usePlanner();
  return useQuery({
    queryKey: [FROM_TASKS, "other-versions", taskIds],
    queryFn: () => records.read((sql) => selectOtherVersions(sql, taskIds)),
    placeholderData: keepPreviousData,
    // A closed editor's answer would flash when it next opens, and offer a version that is gone.
    gcTime: 0,
  });
}
