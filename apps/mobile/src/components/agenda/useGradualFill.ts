import { useEffect, useState } from "react";

import type { ListEntry } from "./list-entries";

const ENTRIES_AT_ONCE = 4;
/** Past this many, a list mounts no more until it scrolls. */
const SCREENFUL = 32;

/**
 * Mounting a screenful of rows at once would hold up the screen in front, as in a first sync. So an
 * empty list that isn't `watched` fills by a few entries in each frame. Once it has been whole it
 * stays whole, or it could lose its place.
 */
export function useGradualFill(entries: ListEntry[], watched: boolean): ListEntry[] {
  const [limit, setLimit] = useState(ENTRIES_AT_ONCE);
  const filled = watched || limit >= Math.min(entries.length, SCREENFUL);
  if (filled && entries.length > ENTRIES_AT_ONCE && limit !== Infinity) setLimit(Infinity);

  useEffect(() => {
    if (filled) return;
    const frame = requestAnimationFrame(() => setLimit(limit + ENTRIES_AT_ONCE));
    return () => cancelAnimationFrame(frame);
  }, [filled, limit]);

  return filled ? entries : entries.slice(0, limit);
}
