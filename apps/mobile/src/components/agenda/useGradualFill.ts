import { useEffect, useState } from "react";

import type { ListEntry } from "./list-entries";

const ENTRIES_AT_ONCE = 4;
/** Past this many, a list mounts no more until it scrolls. */
const SCREENFUL = 32;

/**
 * Mounting a screenful of rows at once would hold up the screen in front, as in a first sync. So a
 * list that isn't `watched` grows by a few entries in each frame.
 */
export function useGradualFill(entries: ListEntry[], watched: boolean): ListEntry[] {
  const [mounted, setMounted] = useState(entries.length);
  const limit = mounted + ENTRIES_AT_ONCE;
  const filling = !watched && mounted < SCREENFUL && entries.length > limit;
  if (!filling && mounted < Math.min(entries.length, SCREENFUL)) setMounted(entries.length);

  useEffect(() => {
    if (!filling) return;
    const frame = requestAnimationFrame(() => setMounted(limit));
    return () => cancelAnimationFrame(frame);
  }, [filling, limit]);

  return filling ? entries.slice(0, limit) : entries;
}
