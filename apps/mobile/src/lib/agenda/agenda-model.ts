import type { ExternalItem, Source } from "@/lib/calendar/calendar-model";
import type { PlainDate, PlainTime } from "@/lib/clock/dates";
import type { WallClock } from "@/lib/clock/zones";
import type { DayPartSettings } from "@/lib/preferences/day-parts";
import type { ShownTag } from "@/lib/tags/tag-model";
import type { DayPart, Task } from "@/lib/tasks/task-model";

export const VIEWS = ["todo", "today", "later"] as const;
export type ViewName = (typeof VIEWS)[number];

export const VIEW_TITLES: Record<ViewName, string> = {
  todo: "To-do",
  today: "Today",
  later: "Later",
};

/** The day that is being planned. */
export interface AgendaDay {
  today: PlainDate;
  zone: string;
  dayParts: DayPartSettings;
}

export interface AgendaInput extends AgendaDay {
  tasks: readonly Task[];
  items: readonly ExternalItem[];
  sources: readonly Source[];
  tags: readonly ShownTag[];
  groupBy: "time" | "tag";
}

export interface RowBase {
  type: "row";
  /** Unique within one list. */
  key: string;
  view: ViewName;
  title: string;
  /** The item's own date. In Today it can be earlier (overdue) or later (urgent) than today. */
  date?: PlainDate;
  /** Where the row stands in its day. A row that is pinned to the top of Morning has none. */
  time?: PlainTime;
  dayPart: DayPart;
  /** Timed before the morning starts. */
  night: boolean;
  done: boolean;
  overdue: boolean;
  /** Rows sort by rank, then by tieBreak, then by key. */
  rank: number;
  tieBreak: string;
}

export interface TaskRowData extends RowBase {
  kind: "task";
  taskId: string;
  urgent: boolean;
  hasNotes: boolean;
  tagIds: readonly string[];
}

export interface ReminderRowData extends RowBase {
  kind: "reminder";
  item: ExternalItem;
  source?: Source;
}

/** One day of an event. */
export interface EventRowData extends RowBase {
  kind: "event";
  item: ExternalItem;
  source?: Source;
  dayNumber: number;
  dayCount: number;
  /** Absent on an all-day event. */
  span?: { startsAt: number; endsAt: number; end: WallClock };
}

export type RowData = TaskRowData | ReminderRowData | EventRowData;

export interface DateHeading {
  type: "date";
  key: string;
  date: PlainDate;
}

export interface DayPartHeading {
  type: "day-part";
  key: string;
  dayPart: DayPart;
  /** Left out in Later, where it would repeat for each day. */
  startsAt?: PlainTime;
}

export interface GroupHeading {
  type: "group";
  key: string;
  name: string;
  color?: string;
}

/** Points from the end of a day to what is timed in the night after it. */
export interface AfterMidnightNote {
  type: "after-midnight";
  key: string;
  time: PlainTime;
  title: string;
  /** How many more there are after this first one. */
  others: number;
}

export type AgendaEntry = RowData | DateHeading | DayPartHeading | GroupHeading | AfterMidnightNote;

export interface Agenda {
  /** Top to bottom. */
  entries: AgendaEntry[];
  /** Each row once and in time order, however it is grouped. */
  rows: RowData[];
}
