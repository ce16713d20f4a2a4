import { useEffect, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { ARRIVE_MS } from "@/design/timing";

import type { ListEntry } from "./list-entries";
import { describeChange, firstDifference, type ListChange } from "./list-motion";

/**
 * The change that the list is showing, for as long as that takes. One that begins above the first
 * visible entry isn't shown: the list scrolls to hold its place, and nothing should seem to move.
 */
export function useListChange(
  entries: ListEntry[],
  firstVisibleIndex: () => number | undefined,
): ListChange<ListEntry> | undefined {
  const still = useReducedMotion();
  const [seen, setSeen] = useState<{ entries: ListEntry[]; change?: ListChange<ListEntry> }>({
    entries,
  });

  if (seen.entries !== entries) {
    const from = firstDifference(seen.entries, entries);
    const shows = !still && from > (firstVisibleIndex() ?? Infinity);
    setSeen({ entries, change: shows ? describeChange(seen.entries, entries) : undefined });
  }

  const { change } = seen;
  useEffect(() => {
    if (!change) return;
    const timer = setTimeout(() => setSeen((latest) => ({ entries: latest.entries })), ARRIVE_MS);
    return () => clearTimeout(timer);
  }, [change]);

  return change;
}
