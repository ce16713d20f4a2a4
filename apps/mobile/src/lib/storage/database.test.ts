import { connectionTo, createSqlite } from "@test/sqlite";

import { openDatabase } from "./database";
import { selectTags } from "./record-tables";

const insert = (key) => (sql) => sql.runAsync("INSERT INTO settings VALUES (?, '1')", [key]);

test("overlapping transactions don't share a fate", async () => {
  const sqlite = await createSqlite();
  const database = await openDatabase(connectionTo(sqlite));
  const results = await Promise.allSettled([
    database.transaction(async (sql) => {
      await insert("lost")(sql);
      throw new Error("failed");
    }),
    database.transaction(insert("kept")),
  ]);
  expect(results.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
  expect(sqlite.exec("SELECT key FROM settings")[0].values).toEqual([["kept"]]);
});

test("the starter tags are made once, and not again after they are gone", async () => {
  const sqlite = await createSqlite();
  expect(await (await openDatabase(connectionTo(sqlite))).read(selectTags)).toHaveLength(8);
  sqlite.exec("DELETE FROM tags");
  expect(await (await openDatabase(connectionTo(sqlite))).read(selectTags)).toEqual([]);
});

test("a database from a newer version is refused and left as it was", async () => {
  const sqlite = await createSqlite();
  sqlite.exec("CREATE TABLE future (x); PRAGMA user_version = 999");
  const before = sqlite.export();
  await expect(openDatabase(connectionTo(sqlite))).rejects.toMatchObject({
    problem: "newer-version",
  });
  expect(sqlite.export()).toEqual(before);
});
