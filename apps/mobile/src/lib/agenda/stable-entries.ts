import { replaceEqualDeep } from "@tanstack/react-query";

/**
 * Gives a function that swaps each entry for the equal one of its previous call, so that only what
 * changed renders again. If nothing changed it returns the previous list itself.
 */
export function createEntryKeeper<Entry extends { key: string }>(): (entries: Entry[]) => Entry[] {
  let previous: Entry[] = [];
  return (entries) => {
    let byKey: Map<string, Entry> | undefined;
    const kept = entries.map((entry, index) => {
      const old =
        previous[index]?.key === entry.key
          ? previous[index]
          : (byKey ??= new Map(previous.map((each) => [each.key, each]))).get(entry.key);
      return replaceEqualDeep(old, entry);
    });
    if (kept.length !== previous.length || kept.some((entry, index) => entry !== previous[index])) {
      previous = kept;
    }
    return previous;
  };
}
