import type { PlainDate, PlainTime } from "@/lib/clock/dates";
import { dayPartAt, type DayPartSettings } from "@/lib/preferences/day-parts";
import type { DayPart } from "@/lib/tasks/task-model";

import type { RowData, ViewName } from "./agenda-model";

export const PART_RANKS: Record<DayPart, number> = { morning: 0, midday: 1, evening: 2 };

const KIND_RANKS: Record<RowData["kind"], number> = { event: 0, reminder: 1, task: 2 };

interface Position {
  kind: RowData["kind"];
  view: ViewName;
  date?: PlainDate;
  time?: PlainTime;
  /** The part that an untimed task asked for. */
  dayPart?: DayPart;
  tieBreak: string;
  key: string;
}

export function dayPartOf(
  item: Pick<Position, "time" | "dayPart">,
  starts: DayPartSettings,
): DayPart {
  return item.time ? dayPartAt(item.time, starts) : (item.dayPart ?? "morning");
}

/** Within a part: what lasts all day, then what is timed, then untimed tasks. */
export function position(
  item: Position,
  starts: DayPartSettings,
): Pick<RowData, "dayPart" | "night" | "order"> {
  const { kind, view, date, time, tieBreak, key } = item;
  const dayPart = dayPartOf(item, starts);
  const slot = time ? `1${time}` : kind === "task" ? "2" : "0";
  const day = view === "later" ? date : "";
  return {
    dayPart,
    night: time !== undefined && time < starts.morningStart,
    order: `${day}${PART_RANKS[dayPart]}${slot}${KIND_RANKS[kind]}${tieBreak}\u0000${key}`,
  };
}
