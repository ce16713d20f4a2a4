import type { Sql } from "@/lib/storage/database";
import type { RecordStore } from "@/lib/storage/record-store";
import { selectRecords } from "@/lib/storage/record-tables";
import { versionRank } from "@/lib/storage/stamp";
import type { Tag } from "@/lib/tags/tag-model";
import type { Task } from "@/lib/tasks/task-model";

import { MOST_RECORD_BYTES, MOST_RECORDS } from "./batch-file";
import type { CloudFile } from "./clouds/cloud-folder";
import type { RecordSet } from "./merge-records";

// The ledger says which files were merged, and which version of which record each of them holds.
// After every commit, a record is `waiting` exactly when no noted file holds its current version.

export interface FileNote extends CloudFile {
  /**
   * "whole": every part was understood and merged. "flawed": only its valid records were.
   * "unfinished": the note itself is incomplete, and must be forgotten.
   */
  state: "whole" | "flawed" | "newer-format" | "unfinished";
  replaces: string[];
  records: number;
  /** When this device first had the file. */
  seenAt: number;
}

export interface NotedFile extends FileNote {
  key: number;
}

const KINDS = ["tags", "tasks"] as const;
type Kind = (typeof KINDS)[number];

const COPIES_AT_ONCE = 500;

export async function selectNotedFiles(sql: Sql): Promise<NotedFile[]> {
  const rows = await sql.getAllAsync<{ key: number; note: string }>(
    "SELECT key, note FROM sync_files ORDER BY key",
    [],
  );
  return rows.map(({ key, note }) => ({ ...(JSON.parse(note) as FileNote), key }));
}

/** Adds a note, or changes the one that has its key. */
export async function writeNote(
  sql: Sql,
  { key, ...note }: FileNote & { key?: number },
): Promise<NotedFile> {
  const [row] = await sql.getAllAsync<{ key: number }>(
    "INSERT OR REPLACE INTO sync_files (key, note) VALUES (?, ?) RETURNING key",
    [key ?? null, JSON.stringify(note)],
  );
  return { ...note, key: row!.key };
}

/** Sets `waiting` afresh for the records whose ids `ids` selects. */
function recheck(kind: Kind, ids: string, ignoredFile = "NULL"): string {
  const unheld = `NOT EXISTS (
    SELECT 1 FROM sync_copies AS copy
    WHERE copy.kind = '${kind}' AND copy.id = ${kind}.id AND copy.version = ${kind}.version
      AND copy.file IS NOT ${ignoredFile})`;
  return `UPDATE ${kind} SET waiting = NOT waiting WHERE id IN (${ids}) AND waiting != (${unheld})`;
}

/** Notes that a file holds these versions. None of them may be newer than the stored record. */
export async function noteCopies(sql: Sql, file: number, set: RecordSet): Promise<void> {
  for (const kind of KINDS) {
    if (set[kind].length === 0) continue;
    const copies = JSON.stringify(set[kind].map((record) => [record.id, versionRank(record)]));
    await sql.runAsync(
      `INSERT INTO sync_copies (kind, id, file, version)
       SELECT ?, value ->> 0, ?, value ->> 1 FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET version = max(version, excluded.version)`,
      [kind, file, copies],
    );
    await sql.runAsync(recheck(kind, "SELECT value ->> 0 FROM json_each(?)"), [copies]);
  }
}

export async function countCopies(sql: Sql, file: number): Promise<number> {
  const [row] = await sql.getAllAsync<{ copies: number }>(
    "SELECT count(*) AS copies FROM sync_copies WHERE file = ?",
    [file],
  );
  return row?.copies ?? 0;
}

/** Puts whatever only this file held back in the queue, in short transactions. */
export async function forgetFile(records: RecordStore, file: NotedFile): Promise<void> {
  for (let left = true; left;) {
    left = await records.write("sync", async ({ sql }) => {
      for (const kind of KINDS) {
        const some = `SELECT id FROM sync_copies WHERE file = ?1 AND kind = '${kind}'
                      ORDER BY id LIMIT ${COPIES_AT_ONCE}`;
        await sql.runAsync(recheck(kind, some, "?1"), [file.key]);
        await sql.runAsync(
          `DELETE FROM sync_copies WHERE file = ?1 AND kind = '${kind}' AND id IN (${some})`,
          [file.key],
        );
      }
      const more = (await countCopies(sql, file.key)) > 0;
      if (more) await writeNote(sql, { ...file, state: "unfinished" });
      else await sql.runAsync("DELETE FROM sync_files WHERE key = ?", [file.key]);
      return more;
    });
  }
}

/** The current version of every record of which the files hold any version. */
export async function selectHeldBy(sql: Sql, files: readonly NotedFile[]): Promise<RecordSet> {
  const keys = [JSON.stringify(files.map(({ key }) => key))];
  const query = (kind: Kind): string => `
    SELECT body FROM ${kind} WHERE id IN (
      SELECT id FROM sync_copies INDEXED BY sync_copies_file
      WHERE kind = '${kind}' AND file IN (SELECT value FROM json_each(?)))`;
  return {
    tags: await selectRecords<Tag>(sql, query("tags"), keys),
    tasks: await selectRecords<Task>(sql, query("tasks"), keys),
  };
}

const FITS = `octet_length(body) <= ${MOST_RECORD_BYTES}`;

/** One file's worth of the queue. A record that no file could hold doesn't block the rest. */
export async function selectWaiting(sql: Sql): Promise<RecordSet> {
  const query = (kind: Kind): string =>
    `SELECT body FROM ${kind} WHERE waiting AND ${FITS} LIMIT ?`;
  const tags = await selectRecords<Tag>(sql, query("tags"), [MOST_RECORDS]);
  const tasks = await selectRecords<Task>(sql, query("tasks"), [MOST_RECORDS - tags.length]);
  return { tags, tasks };
}

export interface QueueSize {
  waiting: number;
  /** How many of those no file could hold. */
  tooLarge: number;
}

export async function measureQueue(sql: Sql): Promise<QueueSize> {
  const queue = KINDS.map((kind) => `SELECT ${FITS} AS fits FROM ${kind} WHERE waiting`);
  const [size] = await sql.getAllAsync<QueueSize>(
    `SELECT count(*) AS waiting, total(NOT fits) AS tooLarge FROM (${queue.join(" UNION ALL ")})`,
    [],
  );
  return size!;
}
