import type * as z from "zod/mini";

import type { Sql } from "./database";

/** Undefined when the setting is absent, or isn't what `schema` describes. */
export async function readSetting<T>(
  sql: Sql,
  key: string,
  schema: z.ZodMiniType<T>,
): Promise<T | undefined> {
  const [row] = await sql.getAllAsync<{ value: string }>(
    "SELECT value FROM settings WHERE key = ?",
    [key],
  );
  return row && schema.safeParse(JSON.parse(row.value)).data;
}

export async function writeSetting(sql: Sql, key: string, value: unknown): Promise<void> {
  await sql.runAsync("INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)", [
    key,
    JSON.stringify(value),
  ]);
}
