import type { ExternalItem, Source } from "@/lib/calendar/calendar-model";
import type { Task } from "@/lib/tasks/task-model";

import type { AgendaInput, RowData } from "./agenda-model";
import { externalRows } from "./external-rows";
import { taskRows } from "./task-rows";
import { weekOf, type Week } from "./view-week";

/** Gives the rows of all three views, unsorted. */
export type RowPlacer = (input: AgendaInput) => { week: Week; rows: RowData[] };

type ListPlacer<Thing> = (things: readonly Thing[]) => RowData[];

interface Memory {
  week: Week;
  sources: readonly Source[];
  placeTasks: ListPlacer<Task>;
  placeItems: ListPlacer<ExternalItem>;
}

/** Places only the things that weren't in the list of its previous call. */
function createListPlacer<Thing>(rowsOf: (thing: Thing) => RowData[]): ListPlacer<Thing> {
  let placed: readonly Thing[] | undefined;
  let rowsByThing = new Map<Thing, RowData[]>();
  let rows: RowData[] = [];
  return (things) => {
    if (things === placed) return rows;
    const known = rowsByThing;
    [placed, rowsByThing, rows] = [things, new Map(), []];
    for (const thing of things) {
      const own = known.get(thing) ?? rowsOf(thing);
      rowsByThing.set(thing, own);
      for (const row of own) rows.push(row);
    }
    return rows;
  };
}

function createMemory(input: AgendaInput): Memory {
  const week = weekOf(input);
  const { sources } = input;
  const sourcesById = new Map(sources.map((source) => [source.id, source]));
  return {
    week,
    sources,
    placeTasks: createListPlacer((task) => taskRows(task, week)),
    placeItems: createListPlacer((item) =>
      externalRows(item, sourcesById.get(item.sourceId), week),
    ),
  };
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
    if (!memory || !holdsFor(memory, input)) memory = createMemory(input);
    const { week, placeTasks, placeItems } = memory;
    return { week, rows: placeTasks(input.tasks).concat(placeItems(input.items)) };
  };
}
