import * as z from "zod/mini";

import { RECORDS_AT_ONCE } from "@/lib/sync/merge-records";
import { TAG_NAME_LIMIT, tagSchema } from "@/lib/tags/tag-model";
import { DAY_PARTS, NOTES_LIMIT, taskSchema, TITLE_LIMIT } from "@/lib/tasks/task-model";

import {
  BACKUP_FORMAT,
  BACKUP_LIMIT_BYTES,
  BACKUP_LIMIT_MB,
  BackupRefusal,
  type Backup,
  type ChosenFile,
} from "./backup-format";
import { parseJsonPaced, UnfinishedJson } from "./paced-json";
import type { Pace } from "./pacer";

const BYTES_AT_ONCE = 100_000;
const NOT_A_BACKUP = "This file isn't a Daily Planner backup";

const formatSchema = z.object({ format: z.int() });
const listSchema = z.custom<unknown[]>(Array.isArray);
const listsSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  tags: listSchema,
  tasks: listSchema,
  otherVersions: z.optional(listSchema),
});

const AN_INSTANT = "an instant like 2027-01-06T09:00:00Z";
/** What each field should hold. The schemas' own messages are worded for forms. */
const EXPECTED: Record<string, string> = {
  format: `the number ${BACKUP_FORMAT}`,
  tags: "a list",
  tasks: "a list",
  title: `text of 1 to ${TITLE_LIMIT} characters`,
  notes: `text of at most ${NOTES_LIMIT} characters`,
  date: "a real date like 2027-01-06",
  time: "a real time like 13:30",
  dayPart: `one of ${DAY_PARTS.join(", ")}`,
  urgent: "true or false",
  deleted: "true or false",
  createdAt: AN_INSTANT,
  updatedAt: AN_INSTANT,
  completedAt: AN_INSTANT,
  name: `text of 1 to ${TAG_NAME_LIMIT} characters`,
  color: "a colour like #2B9668",
  sortIndex: "a whole number",
};

async function decode(bytes: Uint8Array, pace: Pace): Promise<string> {
  // Strict, or a file saved in another encoding would import with its accents destroyed.
  const decoder = new TextDecoder("utf-8", { fatal: true });
  let text = "";
  try {
    for (let start = 0; start < bytes.length; start += BYTES_AT_ONCE) {
      text += decoder.decode(bytes.subarray(start, start + BYTES_AT_ONCE), { stream: true });
      await pace();
    }
  } catch {
    throw new BackupRefusal(`${NOT_A_BACKUP}: it isn't saved as UTF-8 text.`);
  }
  return text.trim();
}

async function parse(text: string, pace: Pace): Promise<unknown> {
  if (text === "") throw new BackupRefusal("This file is empty.");
  if (!text.startsWith("{")) throw new BackupRefusal(`${NOT_A_BACKUP}: it doesn't start with "{".`);
  return parseJsonPaced(text, pace).catch((error: unknown) => {
    throw new BackupRefusal(
      error instanceof UnfinishedJson
        ? "This backup is cut short, or a closing quote or bracket is missing."
        : "This backup is damaged: it isn't valid JSON.",
    );
  });
}

/** Gives a record the fields that only sync needs, the same ones each time it is imported. */
function withSyncFields(record: unknown): unknown {
  if (typeof record !== "object" || record === null || Array.isArray(record)) return record;
  const { createdAt, updatedAt, ancestry, deleted } = record as Record<string, unknown>;
  const stamp = updatedAt ?? createdAt;
  return {
    ...record,
    updatedAt: stamp,
    // "-" sorts before every real edit id, so at the same instant the device's own version stays.
    ancestry: ancestry ?? [`-${typeof stamp === "string" ? Date.parse(stamp) : ""}`],
    deleted: deleted ?? false,
  };
}

function describeError({ issues: [issue] }: z.core.$ZodError): string {
  if (!issue?.path[0]) return "it isn't a record that can be stored";
  const field = String(issue.path[0]);
  if (issue.input === undefined) return `"${field}" is missing`;
  return `"${field}" ${EXPECTED[field] ? `should be ${EXPECTED[field]}` : "is invalid"}`;
}

async function checkRecords<T extends { id: string }>(
  noun: string,
  list: readonly unknown[],
  schema: z.ZodMiniType<T>,
  pace: Pace,
): Promise<T[]> {
  const records: T[] = [];
  const numberById = new Map<string, number>();
  for (const record of list) {
    const number = records.length + 1;
    const { data, error } = schema.safeParse(withSyncFields(record), { reportInput: true });
    if (error) {
      throw new BackupRefusal(`In ${noun} ${number} of this backup, ${describeError(error)}.`);
    }
    const twin = numberById.get(data.id);
    if (twin)
      throw new BackupRefusal(`In this backup, ${noun}s ${twin} and ${number} have the same id.`);
    numberById.set(data.id, number);
    if (records.push(data) % RECORDS_AT_ONCE === 0) await pace();
  }
  return records;
}

/** Checks a whole file. Rejects with a BackupRefusal that names the first thing wrong. */
export async function readBackup(file: ChosenFile, pace: Pace): Promise<Backup> {
  if (file.size > BACKUP_LIMIT_BYTES) {
    throw new BackupRefusal(
      `This file is too large: a backup can't be over ${BACKUP_LIMIT_MB} MB.`,
    );
  }
  const document = await parse(await decode(await file.bytes(), pace), pace);

  if ((formatSchema.safeParse(document).data?.format ?? 0) > BACKUP_FORMAT) {
    throw new BackupRefusal(
      "This backup was made by a newer version. Update the app to import it.",
    );
  }
  const { data: lists, error } = listsSchema.safeParse(document, { reportInput: true });
  if (error) throw new BackupRefusal(`${NOT_A_BACKUP}: ${describeError(error)}.`);

  return {
    tags: await checkRecords("tag", lists.tags, tagSchema, pace),
    tasks: await checkRecords("task", lists.tasks, taskSchema, pace),
    otherVersions: await checkRecords("other version", lists.otherVersions ?? [], taskSchema, pace),
  };
}
