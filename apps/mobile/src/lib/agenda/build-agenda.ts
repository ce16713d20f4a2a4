import type { Agenda, AgendaInput, ViewName } from "./agenda-model";
import { groupByTag, groupByTime } from "./grouping";
import { byRowOrder } from "./row-order";
import { createRowPlacer, type RowPlacer } from "./row-placer";

/** What one view shows. The result doesn't depend on the order of the tasks or the items. */
export function buildAgenda(
  view: ViewName,
  input: AgendaInput,
  place: RowPlacer = createRowPlacer(),
): Agenda {
  const { week, rows: all } = place(input);
  const rows = all.filter((row) => row.view === view).sort(byRowOrder);
  if (input.groupBy === "tag") return { rows, entries: groupByTag(rows, input.tags) };
  const nightRows = all
    .filter((row) => row.night && row.view === "later" && !row.done)
    .sort(byRowOrder);
  return { rows, entries: groupByTime(view, rows, nightRows, week) };
}
