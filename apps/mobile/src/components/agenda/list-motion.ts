/** A change to a list that is small enough to be worth showing. */
export interface ListChange<Entry> {
  /** The new entries, with the removed ones still in their places. */
  entries: Entry[];
  entering: ReadonlySet<string>;
  leaving: ReadonlySet<string>;
}

/** More than this is a new list, such as after regrouping, and just appears. */
const MOST_CHANGES = 6;

/** The first index at which the keys differ, or -1. */
export function firstDifference(
  before: readonly { key: string }[],
  after: readonly { key: string }[],
): number {
  const index = after.findIndex(({ key }, at) => before[at]?.key !== key);
  return index === -1 && before.length > after.length ? after.length : index;
}

export function describeChange<Entry extends { key: string }>(
  before: readonly Entry[],
  after: readonly Entry[],
): ListChange<Entry> | undefined {
  const keysBefore = new Set(before.map(({ key }) => key));
  const keysAfter = new Set(after.map(({ key }) => key));
  const entering = new Set([...keysAfter].filter((key) => !keysBefore.has(key)));
  const leaving = new Set([...keysBefore].filter((key) => !keysAfter.has(key)));
  if (entering.size + leaving.size > MOST_CHANGES) return undefined;

  const entries = [...after];
  before.forEach((entry, index) => {
    if (!leaving.has(entry.key)) return;
    const above = before[index - 1]?.key;
    entries.splice(entries.findIndex(({ key }) => key === above) + 1, 0, entry);
  });
  return { entries, entering, leaving };
}
