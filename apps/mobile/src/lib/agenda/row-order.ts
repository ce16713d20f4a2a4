import type { PlainTime } from "@/lib/clock/dates";
import { dayPartAt, type DayPartSettings } from "@/lib/preferences/day-parts";
import type { DayPart } from "@/lib/tasks/task-model";
import { compareText } from "@/lib/text/text";

import type { RowBase, RowData } from "./agenda-model";
import type { Week } from "./view-week";

export const PART_RANKS: Record<DayPart, number> = { morning: 0, midday: 1, evening: 2 };

const KIND_RANKS: Record<RowData["kind"], number> = { event: 0, reminder: 1, task: 2 };

/** Within a part: what lasts all day, then a slot for each minute, then untimed tasks. */
const SLOTS = 1 + 24 * 60 + 1;

type RowFacts = Pick<RowBase, "key" | "view" | "title" | "date" | "time" | "done" | "tieBreak"> & {
  /** The part that an untimed task asked for. */
  dayPart?: DayPart;
};

export function dayPartOf(
  item: Pick<RowFacts, "time" | "dayPart">,
  starts: DayPartSettings,
): DayPart {
  return item.time ? dayPartAt(item.time, starts) : (item.dayPart ?? "morning");
}

function slotOf(kind: RowData["kind"], time: PlainTime | undefined): number {
  if (time) return 1 + Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return kind === "task" ? SLOTS - 1 : 0;
}

/** What every kind of row has, its place in the list included. */
export function placeRow<Kind extends RowData["kind"]>(
  kind: Kind,
  facts: RowFacts,
  week: Week,
): RowBase & { kind: Kind } {
  const { key, view, title, date, time, done, tieBreak } = facts;
  const dayPart = dayPartOf(facts, week.dayParts);
  const day = view === "later" && date ? week.dates.indexOf(date) : 0;
  return {
    type: "row",
    kind,
    key,
    view,
    title,
    date,
    time,
    dayPart,
    done,
    night: time !== undefined && time < week.dayParts.morningStart,
    overdue: !done && date !== undefined && date < week.today,
    rank: ((day * 3 + PART_RANKS[dayPart]) * SLOTS + slotOf(kind, time)) * 3 + KIND_RANKS[kind],
    tieBreak,
  };
}

/** The same on every device. */
export function byRowOrder(a: RowData, b: RowData): number {
  return a.rank - b.rank || compareText(a.tieBreak, b.tieBreak) || compareText(a.key, b.key);
}
