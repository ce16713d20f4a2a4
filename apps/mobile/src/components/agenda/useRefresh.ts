import { useState } from "react";

import { useCalendarActions } from "@/lib/calendar/useCalendarWeek";
import { usePlanner } from "@/lib/planner/usePlanner";
import { useSyncNow } from "@/lib/sync/useSyncNow";

/** Reads the calendar again and starts a sync, which the spinner doesn't wait for. */
export function useRefresh(): { refreshing: boolean; refresh: () => void } {
  const { queries } = usePlanner();
  const calendar = useCalendarActions();
  const syncNow = useSyncNow();
  const [refreshing, setRefreshing] = useState(false);

  function refresh(): void {
    setRefreshing(true);
    void syncNow();
    void queries.refetchQueries({ predicate: ({ state }) => state.status === "error" });
    void calendar.refresh().finally(() => setRefreshing(false));
  }

  return { refreshing, refresh };
}
