import { compareText } from "@/lib/text/text";

import type { Agenda, AgendaInput, RowData, ViewName } from "./agenda-model";
import { groupByTag, groupByTime } from "./grouping";
import { createRowPlacer, type RowPlacer } from "./row-placer";

function byOrder(a: RowData, b: RowData): number {
  return compareText(a.order, b.order);
}

/** What one view shows. The result doesn't depend on the order of the tasks or the items. */
export function buildAgenda(
  view: ViewName,
  input: AgendaInput,
  place: RowPlacer = createRowPlacer(),
): Agenda {
  const { week, rows: all } = place(input);
  const rows = all.filter((row) => row.view === view).sort(byOrder);
  if (input.groupBy === "tag") return { rows, entries: groupByTag(rows, input.tags) };
  const nightRows = all
    .filter((row) => row.night && row.view === "later" && !row.done)
    .sort(byOrder);
  return { rows, entries: groupByTime(view, rows, nightRows, week) };
}
