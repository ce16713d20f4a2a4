const NONE: ReadonlySet<string> = new Set();

/** The ids of the tasks that have an other version waiting. */
export function useOtherVersionMarks(): ReadonlySet<string> {
  return NONE;
}
