import { migrate } from "./migrations";

export type SqlValue = string | number | null;

/** The part of an expo-sqlite database that the app uses. */
export interface Sql {
  execAsync: (source: string) => Promise<void>;
  runAsync: (source: string, params: SqlValue[]) => Promise<unknown>;
  getAllAsync: <Row>(source: string, params: SqlValue[]) => Promise<Row[]>;
}

/** Work runs one piece at a time, so it must not wait for other work or for the network. */
export interface Database {
  read: <T>(work: (sql: Sql) => Promise<T>) => Promise<T>;
  transaction: <T>(work: (sql: Sql) => Promise<T>) => Promise<T>;
}

export async function openDatabase(sql: Sql): Promise<Database> {
  // One connection has one transaction: statements of overlapping work would join it.
  let queue: Promise<unknown> = Promise.resolve();

  function read<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    const result = queue.then(() => work(sql));
    queue = result.catch(() => undefined);
    return result;
  }

  function transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    return read(async () => {
      await sql.execAsync("BEGIN IMMEDIATE");
      try {
        const result = await work(sql);
        await sql.execAsync("COMMIT");
        return result;
      } catch (error) {
        // After some errors SQLite has rolled back by itself, and the first error is the cause.
        await sql.execAsync("ROLLBACK").catch(() => undefined);
        throw error;
      }
    });
  }

  const database = { read, transaction };
  await migrate(database);
  return database;
}
