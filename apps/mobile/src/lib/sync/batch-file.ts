import * as z from "zod/mini";

import { tagSchema, type Tag } from "@/lib/tags/tag-model";
import { taskSchema, type Task } from "@/lib/tasks/task-model";

import type { RecordSet } from "./merge-records";

/** Raising it needs a migration that empties the ledger, so that skipped files are read again. */
const FORMAT = 1;

export const MOST_RECORDS = 999;
export const MOST_BYTES = 3_999_999;
/** Leaves room for the rest of a file. */
export const MOST_RECORD_BYTES = MOST_BYTES - 1000;

/** A file's content, with its records not yet checked. */
export interface Batch {
  /** `understood` is false if it has parts that only a later version of the app knows. */
  understood: boolean;
  replaces: string[];
  tasks: unknown[];
  tags: unknown[];
}

const formatSchema = z.object({ format: z.int().check(z.gte(FORMAT)) });
const recordsSchema = z.custom<unknown[]>(Array.isArray);
const batchSchema = z.looseObject({
  format: z.literal(FORMAT),
  replaces: z.array(z.string()),
  tasks: recordsSchema,
  tags: recordsSchema,
});

export function batchName(uuid: string): string {
  return `planner-${uuid.replaceAll("-", "")}.json`;
}

/** A drive may add to a name when it copies a file. The user's own files are never opened. */
export function isBatchName(name: string): boolean {
  return /planner-[0-9a-f]{32}.*\.json$/.test(name);
}

export function recordCount({ tasks, tags }: Record<keyof RecordSet, readonly unknown[]>): number {
  return tasks.length + tags.length;
}

export function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function encodeBatch({ tasks, tags }: RecordSet, replaces: string[] = []): string {
  return JSON.stringify({ format: FORMAT, replaces, tasks, tags });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function decodeBatch(text: string): Batch | "newer-format" | "unreadable" {
  const json = parseJson(text);
  const format = formatSchema.safeParse(json).data?.format;
  if (format !== undefined && format > FORMAT) return "newer-format";
  const file = batchSchema.safeParse(json).data;
  if (!file || recordCount(file) > MOST_RECORDS) return "unreadable";
  const { format: _, replaces, tasks, tags, ...unknown } = file;
  return { understood: Object.keys(unknown).length === 0, replaces, tasks, tags };
}

export function validTasks(records: unknown[]): Task[] {
  return records.flatMap((record) => taskSchema.safeParse(record).data ?? []);
}

export function validTags(records: unknown[]): Tag[] {
  return records.flatMap((record) => tagSchema.safeParse(record).data ?? []);
}

/** Records `start` up to `end`, counting tags first. */
export function sliceRecords<A, B>(
  { tasks, tags }: { tasks: readonly A[]; tags: readonly B[] },
  start: number,
  end: number,
): { tasks: A[]; tags: B[] } {
  const pastTags = (index: number): number => Math.max(0, index - tags.length);
  return { tasks: tasks.slice(pastTags(start), pastTags(end)), tags: tags.slice(start, end) };
}

/** Cuts records into as many files as the limits need. */
export function* packBatches(set: RecordSet): Generator<{ set: RecordSet; text: string }> {
  const count = recordCount(set);
  const text = count <= MOST_RECORDS && encodeBatch(set);
  if (text && byteLength(text) <= MOST_BYTES) {
    yield { set, text };
    return;
  }
  if (count === 1) throw new RangeError("A record is too large for a sync file");
  const cut = Math.min(MOST_RECORDS, text ? Math.ceil(count / 2) : count);
  yield* packBatches(sliceRecords(set, 0, cut));
  yield* packBatches(sliceRecords(set, cut, count));
}
