import * as z from "zod/mini";

import type { PlainDate, PlainTime } from "@/lib/clock/dates";
import {
  instantSchema,
  RECORD_ID_LIMIT,
  recordIdSchema,
  storableRecord,
  syncedRecordShape,
  type Stamp,
} from "@/lib/storage/stamp";
import { countCharacters } from "@/lib/text/text";

export const DAY_PARTS = ["morning", "midday", "evening"] as const;
export type DayPart = (typeof DAY_PARTS)[number];

export const TITLE_LIMIT = 200;
export const NOTES_LIMIT = 2000;

/** What a user can change. */
export interface TaskFields {
  title: string;
  notes?: string;
  date?: PlainDate;
  time?: PlainTime;
  dayPart?: DayPart;
  urgent: boolean;
  tagIds: string[];
  completedAt?: string;
  deleted: boolean;
}

/** At run time a task also carries any fields that a newer version of the app gave it. */
export interface Task extends TaskFields, Stamp {
  id: string;
  createdAt: string;
  /** Set on an other version: a losing edit of that task, which syncs but is in no view. */
  versionOf?: string;
}

function withinLimit(limit: number): z.core.$ZodCheck<string> {
  return z.refine<string>((text) => text.length <= limit || countCharacters(text) <= limit, {
    error: ({ input }) => `Too long: ${countCharacters(String(input))} of ${limit} characters`,
  });
}

export const titleSchema = z
  .string()
  .check(z.trim(), z.minLength(1, "Enter a title"), withinLimit(TITLE_LIMIT));
export const notesSchema = z.string().check(z.trim(), withinLimit(NOTES_LIMIT));
export const dateSchema = z.iso.date("Enter a real date");
export const timeSchema = z.iso.time({ precision: -1, error: "Enter a real time" });

/** JSON writers spell "no value" as null or leave the key out. */
function optional<T>(schema: z.ZodMiniType<T>): z.ZodMiniType<T | undefined> {
  return z.optional(
    z.pipe(
      z.nullable(schema),
      z.transform((value) => value ?? undefined),
    ),
  );
}

export function otherVersionId(taskId: string, editId: string): string {
  return `${taskId}~${editId}`;
}

function hasFittingId({ id, versionOf, ancestry }: Task): boolean {
  if (versionOf === undefined) return id.length <= RECORD_ID_LIMIT;
  return ancestry.some((editId) => id === otherVersionId(versionOf, editId));
}

/** Checks a task that comes from outside. Unknown fields pass through. */
export const taskSchema: z.ZodMiniType<Task> = z
  .looseObject({
    ...syncedRecordShape,
    id: z.string().check(z.minLength(1)),
    title: titleSchema,
    notes: optional(notesSchema),
    date: optional(dateSchema),
    time: optional(timeSchema),
    dayPart: optional(z.enum(DAY_PARTS)),
    urgent: z.boolean(),
    tagIds: z.array(recordIdSchema),
    completedAt: optional(instantSchema),
    versionOf: optional(recordIdSchema),
  })
  .check(storableRecord, z.refine(hasFittingId, { path: ["id"], error: "Not a valid id" }));
