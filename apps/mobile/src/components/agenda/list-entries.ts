import type { AgendaEntry } from "@/lib/agenda/agenda-model";

/**
 * The list holds its first visible entry still when others arrive above it. With this one always
 * first, a list that is at its top stays at its top.
 */
const TOP = { type: "top", key: "top" } as const;
const NOW = { type: "now", key: "now" } as const;

export type ListEntry = AgendaEntry | typeof TOP | typeof NOW;

export function listEntries(
  entries: readonly AgendaEntry[],
  nowIndex: number | undefined,
): ListEntry[] {
  return nowIndex === undefined
    ? [TOP, ...entries]
    : [TOP, ...entries.slice(0, nowIndex), NOW, ...entries.slice(nowIndex)];
}
