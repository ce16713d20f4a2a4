import { randomUUID } from "node:crypto";
import initSqlJs from "sql.js";

import { openDatabase } from "@/lib/storage/database";
import { createRecordStore } from "@/lib/storage/record-store";

let engine;

/** Real SQLite, compiled to WebAssembly. `bytes` is a database file to start from. */
export async function createSqlite(bytes = undefined) {
  engine ??= initSqlJs();
  return new (await engine).Database(bytes);
}

/** The three calls that the app makes of an expo-sqlite database. */
export function connectionTo(sqlite) {
  return {
    execAsync: async (source) => void sqlite.exec(source),
    runAsync: async (source, params) => void sqlite.run(source, params),
    getAllAsync: async (source, params) => {
      const statement = sqlite.prepare(source, params);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}

/** The app's storage on an in-memory database, for tests that need no React Native. */
export async function openTestRecords({
  sqlite = undefined,
  now = Date.now,
  newId = randomUUID,
} = {}) {
  const database = await openDatabase(connectionTo(sqlite ?? (await createSqlite())));
  return createRecordStore(database, { now, newId });
}
