import type { CaptureSuggestion } from "@/lib/capture/suggest";

import type { TaskChanges } from "./task-edits";
import {
  dateSchema,
  notesSchema,
  timeSchema,
  titleSchema,
  type DayPart,
  type Task,
} from "./task-model";

/** A task as the editor's fields hold it. An empty string is no value. */
export interface TaskDraft {
  title: string;
  notes: string;
  date: string;
  time: string;
  dayPart: DayPart | "";
  urgent: boolean;
  tagIds: string[];
}

export type DraftErrors = Partial<Record<"title" | "notes" | "date" | "time", string>>;

export function draftOf(task: Partial<Task>): TaskDraft {
  const {
    title = "",
    notes = "",
    date = "",
    time = "",
    dayPart = "",
    urgent = false,
    tagIds = [],
  } = task;
  return { title, notes, date, time, dayPart, urgent, tagIds };
}

/** A browser's date field takes "27" as the year 27. */
const EARLIEST_TYPED_DATE = "1900";

export function draftErrors({ title, notes, date, time }: TaskDraft): DraftErrors {
  const badYear = date < EARLIEST_TYPED_DATE ? "Enter the year in full" : undefined;
  return {
    title: titleSchema.safeParse(title).error?.issues[0]?.message,
    notes: notesSchema.safeParse(notes).error?.issues[0]?.message,
    date: date ? (dateSchema.safeParse(date).error?.issues[0]?.message ?? badYear) : undefined,
    time: time ? timeSchema.safeParse(time).error?.issues[0]?.message : undefined,
  };
}

function storedForm(value: TaskDraft[keyof TaskDraft]): string | boolean | string[] | null {
  return typeof value === "string" ? value.trim() || null : value;
}

function comparableForm(value: TaskDraft[keyof TaskDraft]): string {
  return JSON.stringify(Array.isArray(value) ? [...value].sort() : storedForm(value));
}

/** Only the fields that differ, so that saving can't undo what changed elsewhere meanwhile. */
export function draftChanges(draft: TaskDraft, original: TaskDraft): TaskChanges {
  const fields = Object.keys(draft) as (keyof TaskDraft)[];
  return Object.fromEntries(
    fields
      .filter((field) => comparableForm(draft[field]) !== comparableForm(original[field]))
      .map((field) => [field, storedForm(draft[field])]),
  );
}

export function suggestionAsDraft(
  suggestion: CaptureSuggestion,
  draft: TaskDraft,
): Partial<TaskDraft> {
  const { title, date, time, dayPart, tagIds } = suggestion;
  return {
    title,
    date: date ?? draft.date,
    time: time ?? (dayPart ? "" : draft.time),
    dayPart: dayPart ?? draft.dayPart,
    tagIds: [...new Set([...draft.tagIds, ...tagIds])],
  };
}
