/** Sort indexes start far apart, so that a moved tag fits between two others. */
export const SORT_STEP = 1024;

interface Sorted {
  id: string;
  sortIndex: number;
}

/**
 * New sort indexes, by id, that put tag `id` at `position` among the `others`. Each one is an edit
 * that could beat a rename made on another device, so neighbours move only when there is no room.
 */
export function sortIndexesToPlace(
  id: string,
  position: number,
  others: readonly Sorted[],
): Map<string, number> {
  // Ends at the latest when every tag moves, since nothing bounds the run then.
  for (let neighbours = 0; ; neighbours += 1) {
    const lastStart = Math.min(position, others.length - neighbours);
    for (let start = Math.max(0, position - neighbours); start <= lastStart; start += 1) {
      const gaps = neighbours + 2;
      const before = others[start - 1]?.sortIndex;
      const after = others[start + neighbours]?.sortIndex;
      const low = before ?? (after ?? 0) - gaps * SORT_STEP;
      const high = after ?? low + gaps * SORT_STEP;
      const step = Math.floor((high - low) / gaps);
      if (step < 1 || ![low, high, high - low].every(Number.isSafeInteger)) continue;

      const run = others.slice(start, start + neighbours).map((other) => other.id);
      run.splice(position - start, 0, id);
      return new Map(run.map((moved, index) => [moved, low + (index + 1) * step]));
    }
  }
}
