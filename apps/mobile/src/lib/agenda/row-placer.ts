import type { Source } from "@/lib/calendar/calendar-model";

import type { AgendaInput, RowData } from "./agenda-model";
import { externalRows } from "./external-rows";
import { taskRows } from "./task-rows";
import { weekOf, type Week } from "./view-week";

/** Gives the rows of all three views, unsorted. */
export type RowPlacer = (input: AgendaInput) => { week: Week; rows: RowData[] };

interface Memory {
  week: Week;
  sources: readonly Source[];
  sourcesById: Map<string, Source>;
  rows: WeakMap<object, RowData[]>;
}

function holdsFor({ week, sources }: Memory, input: AgendaInput): boolean {
  return (
    week.today === input.today &&
    week.zone === input.zone &&
    week.dayParts === input.dayParts &&
    sources === input.sources
  );
}

/** Remembers each task's and item's rows while the day is the same, so a tick places one task. */
export function createRowPlacer(): RowPlacer {
  let memory: Memory | undefined;
  return (input) => {
    if (!memory || !holdsFor(memory, input)) {
      const { sources } = input;
      const sourcesById = new Map(sources.map((source) => [source.id, source]));
      memory = { week: weekOf(input), sources, sourcesById, rows: new WeakMap() };
    }
    const { week, sourcesById, rows: known } = memory;
    const rows: RowData[] = [];

    function place<T extends object>(things: readonly T[], rowsOf: (thing: T) => RowData[]): void {
      for (const thing of things) {
        let own = known.get(thing);
        if (!own) known.set(thing, (own = rowsOf(thing)));
        for (const row of own) rows.push(row);
      }
    }

    place(input.tasks, (task) => taskRows(task, week));
    place(input.items, (item) => externalRows(item, sourcesById.get(item.sourceId), week));
    return { week, rows };
  };
}
