import { compareText } from "@/lib/text/text";

import type { Agenda, AgendaInput, RowData, ViewName } from "./agenda-model";
import { externalRows } from "./external-rows";
import { groupByTag, groupByTime } from "./grouping";
import { taskRows } from "./task-rows";
import { weekOf, type Week } from "./view-week";

function rowsOf(view: ViewName, { tasks, items, sources }: AgendaInput, week: Week): RowData[] {
  return [...taskRows(view, tasks, week), ...externalRows(view, items, sources, week)].sort(
    (a, b) => compareText(a.order, b.order),
  );
}

/** What one view shows. The result doesn't depend on the order of the tasks or the items. */
export function buildAgenda(view: ViewName, input: AgendaInput): Agenda {
  const week = weekOf(input);
  const rows = rowsOf(view, input, week);
  if (input.groupBy === "tag") return { rows, entries: groupByTag(rows, input.tags) };
  const comingRows = view === "today" ? rowsOf("later", input, week) : view === "later" ? rows : [];
  return { rows, entries: groupByTime(view, rows, comingRows, week) };
}
