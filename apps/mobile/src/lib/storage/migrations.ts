import { STARTER_TAGS } from "@/lib/tags/starter-tags";

import type { Database, Sql } from "./database";
import { upsertTags } from "./record-tables";
import { StorageError } from "./storage-error";

/**
 * Entry n takes a database from version n to n + 1. A released entry never changes.
 * `body` is the whole record as JSON, unknown fields included. Other columns serve indexes and sync.
 */
const MIGRATIONS: readonly ((sql: Sql) => Promise<void>)[] = [
  async (sql) => {
    await sql.execAsync(`
      CREATE TABLE tasks (
        id TEXT PRIMARY KEY NOT NULL,
        open_from TEXT,
        completed_at TEXT,
        search_rank TEXT,
        search_text TEXT,
        tag_ids TEXT,
        version_of TEXT,
        version TEXT NOT NULL,
        waiting INTEGER NOT NULL,
        body TEXT NOT NULL
      );
      CREATE INDEX tasks_open ON tasks (open_from) WHERE open_from IS NOT NULL;
      CREATE INDEX tasks_completed ON tasks (completed_at) WHERE completed_at IS NOT NULL;
      CREATE INDEX tasks_search ON tasks (search_rank, search_text, tag_ids)
        WHERE search_rank IS NOT NULL;
      CREATE INDEX tasks_versions ON tasks (version_of) WHERE version_of IS NOT NULL;
      CREATE INDEX tasks_waiting ON tasks (waiting) WHERE waiting;
      CREATE TABLE tags (
        id TEXT PRIMARY KEY NOT NULL,
        version TEXT NOT NULL,
        waiting INTEGER NOT NULL,
        body TEXT NOT NULL
      );
      CREATE TABLE sync_files (key INTEGER PRIMARY KEY, note TEXT NOT NULL);
      CREATE TABLE sync_copies (
        kind TEXT NOT NULL,
        id TEXT NOT NULL,
        file INTEGER NOT NULL,
        version TEXT NOT NULL,
        PRIMARY KEY (kind, id, file)
      ) WITHOUT ROWID;
      CREATE INDEX sync_copies_file ON sync_copies (file);
      CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
    `);
    await upsertTags(sql, STARTER_TAGS);
  },
];

export async function migrate(database: Database): Promise<void> {
  // A browser pays for each page that it reads or writes. The page size takes only on a new file.
  await database.read((sql) =>
    sql.execAsync("PRAGMA page_size = 32768; PRAGMA cache_size = -32000"),
  );
  const [row] = await database.read((sql) =>
    sql.getAllAsync<{ user_version: number }>("PRAGMA user_version", []),
  );
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new StorageError("newer-version");
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await database.transaction(async (sql) => {
      await migration(sql);
      await sql.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
