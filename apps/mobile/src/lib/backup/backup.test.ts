import * as fc from "fast-check";
import { readFileSync } from "node:fs";

import { selectRecords, selectTags } from "@/lib/storage/record-tables";
import { showTags, tagsAmong } from "@/lib/tags/tag-model";
import { saveTaskEdits } from "@/lib/tasks/task-edits";
import { backupText, longHistory, plainTask } from "@test/backups";
import { createSqlite, openTestRecords } from "@test/sqlite";

import { BackupRefusal } from "./backup-format";
import { describeImport, importBackup } from "./import-backup";
import { parseJsonPaced } from "./paced-json";
import { readBackup } from "./read-backup";
import { writeBackup } from "./write-backup";

const V1 = readFileSync("test/fixtures/v1/backup.json", "utf8");
const pace = async () => undefined;

function read(content) {
  const bytes = Buffer.from(content);
  return readBackup({ size: bytes.length, bytes: async () => bytes }, pace);
}

async function importInto(records, content) {
  return importBackup(records, await read(content), pace);
}

async function exportText(records) {
  return (await writeBackup(records)).join("");
}

async function installWith(content) {
  const records = await openTestRecords();
  await importInto(records, content);
  return records;
}

async function stored(records) {
  const tasks = await records.read((sql) =>
    selectRecords(sql, "SELECT body FROM tasks ORDER BY id"),
  );
  return { tasks, tags: await records.read(selectTags) };
}

function edit(records, taskId, changes) {
  return saveTaskEdits(records, [{ taskId, changes, editId: "edit", at: Date.UTC(2027, 0, 6) }]);
}

describe("a backup written by version 1", () => {
  test("opens whole", async () => {
    const records = await openTestRecords();
    const result = await importInto(records, V1);
    expect(describeImport(result)).toBe("Imported 4 tasks and 2 tags.");
    expect(JSON.parse(await exportText(records))).toEqual(JSON.parse(V1));
    expect(
      showTags((await stored(records)).tags)
        .map(({ name }) => name)
        .join(" "),
    ).toBe("Self Clinic Spouse Kids Friends Household Financial Garden");
  });

  test.each([
    ["a byte-order mark", `\ufeff${V1}`],
    ["Windows line ends", V1.replaceAll("\n", "\r\n")],
    ["tabs", JSON.stringify(JSON.parse(V1), null, "\t")],
    ["no spaces", JSON.stringify(JSON.parse(V1))],
  ])("reads the same with %s", async (_, text) => {
    expect(await read(text)).toEqual(await read(V1));
  });

  test("is refused as cut short wherever it is cut", async () => {
    const bytes = Buffer.from(V1.trimEnd());
    for (let end = 1; end < bytes.length; end += 1) {
      await expect(read(bytes.subarray(0, end))).rejects.toThrow("cut short");
    }
  });
});

describe("importing", () => {
  const WORK = {
    id: "w",
    name: "work",
    color: "#123456",
    sortIndex: 0,
    createdAt: "2026-01-01T00:00:00Z",
  };
  const WITHOUT_SYNC_FIELDS = backupText([plainTask("a", { tagIds: ["w"] })], [WORK]);

  test.each([
    ["with", V1],
    ["without", WITHOUT_SYNC_FIELDS],
  ])(
    "a backup %s sync fields is the same on any device, and twice changes nothing",
    async (_, text) => {
      const records = await installWith(text);
      const listener = jest.fn();
      records.subscribe(listener);
      expect(describeImport(await importInto(records, text))).toMatch(
        /^Imported 0 tasks\. Skipped/,
      );
      expect(listener).not.toHaveBeenCalled();
      expect(await stored(records)).toEqual(await stored(await installWith(text)));
    },
  );

  test("a backup's own Work tag and the starter show as one, which its tasks carry", async () => {
    const { tasks, tags } = await stored(await installWith(WITHOUT_SYNC_FIELDS));
    expect(showTags(tags)).toHaveLength(8);
    expect(tagsAmong(showTags(tags), tasks[0].tagIds)).toMatchObject([
      { ids: ["w", "starter-work"] },
    ]);
  });

  test.each([[{ title: "Renamed" }], [{ deleted: true }]])(
    "an old backup doesn't undo the later edit %j",
    async (changes) => {
      const records = await installWith(WITHOUT_SYNC_FIELDS);
      await edit(records, "a", changes);
      await importInto(records, WITHOUT_SYNC_FIELDS);
      expect((await stored(records)).tasks).toMatchObject([changes]);
    },
  );

  test("an edit that a newer backup overwrites is kept, and is exported apart from the tasks", async () => {
    const records = await installWith(WITHOUT_SYNC_FIELDS);
    await edit(records, "a", { notes: "Mine" });
    await importInto(records, backupText([plainTask("a", { updatedAt: "2027-02-01T00:00:00Z" })]));
    expect(JSON.parse(await exportText(records))).toMatchObject({
      tasks: [{ id: "a", updatedAt: "2027-02-01T00:00:00.000Z" }],
      otherVersions: [{ versionOf: "a", notes: "Mine" }],
    });
  });

  test("a write that fails late leaves nothing of the backup", async () => {
    const sqlite = await createSqlite();
    const records = await openTestRecords({ sqlite });
    const before = await stored(records);
    sqlite.exec(`CREATE TRIGGER full BEFORE INSERT ON tasks WHEN new.id = 'last'
      BEGIN SELECT raise(ABORT, 'disk is full'); END`);
    const text = backupText([...longHistory(500), plainTask("last")], [WORK]);
    await expect(importInto(records, text)).rejects.toThrow("disk is full");
    expect(await stored(records)).toEqual(before);
  });

  test("20,000 tasks exported and imported into an empty install are the same", async () => {
    const first = await installWith(backupText(longHistory(20_000), [WORK]));
    const [original, copy] = [
      await stored(first),
      await stored(await installWith(await exportText(first))),
    ];
    expect(copy.tasks).toHaveLength(20_000);
    expect(JSON.stringify(copy)).toBe(JSON.stringify(original));
  });
});

test("an export lists no deleted tag on a task, but keeps one that hasn't arrived", async () => {
  const records = await installWith(V1);
  await importInto(
    records,
    backupText([plainTask("z", { tagIds: ["starter-hobbies", "unknown"] })]),
  );
  expect(JSON.parse(await exportText(records)).tasks.at(-1).tagIds).toEqual(["unknown"]);
});

describe("refusing", () => {
  const second = (fields) => backupText([plainTask("a"), plainTask("b", fields)]);

  test.each([
    ["This file is empty", " \n"],
    ["isn't a Daily Planner backup", "title,date\nMilk,2027-01-06"],
    ['"format" is missing', '{"name":"another app"}'],
    ['"tasks" should be a list', '{"format":1,"tags":[],"tasks":{}}'],
    ["made by a newer version", '{"format":2}'],
    ["isn't valid JSON", `${V1}}`],
    ["isn't saved as UTF-8", Buffer.from(second({ title: "Café" }), "latin1")],
    ['task 2 of this backup, "title" is missing', second({ title: undefined })],
    ['"title" should be text of 1 to 200', second({ title: "x".repeat(201) })],
    ['"date" should be a real date', second({ date: "2027-02-30" })],
    ["tasks 1 and 2 have the same id", second({ id: "a" })],
    ["task 1 of this backup, it isn't a record", backupText([null])],
    ["In tag 1 of this backup", backupText([], [{ id: "t", name: "Garden" }])],
  ])("says: %s", async (cause, content) => {
    await expect(read(content)).rejects.toThrow(cause);
  });

  test("a file over 50 MB is refused without being read", async () => {
    const bytes = jest.fn(async () => Buffer.from(V1));
    await expect(readBackup({ size: 50 * 2 ** 20 + 1, bytes }, pace)).rejects.toThrow("50 MB");
    expect(bytes).not.toHaveBeenCalled();
    await expect(readBackup({ size: 50 * 2 ** 20, bytes }, pace)).resolves.toBeDefined();
  });
});

describe("fuzzing", () => {
  const SEEDED = { seed: 2027, numRuns: 300 };
  const junk = fc.string({ unit: fc.constantFrom(...'{}[]",:\\0 é'), maxLength: 3 });

  function damaged(texts) {
    return fc.tuple(texts, fc.nat(), fc.nat(3), junk).map(([text, pick, cut, added]) => {
      const at = pick % text.length;
      return text.slice(0, at) + added + text.slice(at + cut);
    });
  }

  const withOddField = fc
    .tuple(fc.constantFrom("tags", "tasks", "otherVersions"), fc.nat(), fc.nat(), fc.jsonValue())
    .map(([list, pickRecord, pickField, value]) => {
      const backup = JSON.parse(V1);
      const record = backup[list][pickRecord % backup[list].length];
      const fields = [...Object.keys(record), "unknown"];
      record[fields[pickField % fields.length]] = value;
      return JSON.stringify(backup);
    });

  test("parsing a record at a time agrees with JSON.parse", async () => {
    const nested = fc.dictionary(fc.string(), fc.array(fc.jsonValue())).map(JSON.stringify);
    const texts = fc.oneof(fc.json(), nested, damaged(nested), damaged(fc.constant(V1)));
    const outcome = async (parse) => (async () => parse())().catch(() => "refused");
    await fc.assert(
      fc.asyncProperty(texts, async (text) => {
        expect(await outcome(() => parseJsonPaced(text, pace))).toEqual(
          await outcome(() => JSON.parse(text)),
        );
      }),
      SEEDED,
    );
  });

  test("any file is refused with a cause, or imports whole and exports again", async () => {
    const outcomes = new Set();
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.uint8Array(), damaged(fc.constant(V1)), withOddField),
        async (content) => {
          const backup = await read(content).catch((error) =>
            expect(error).toBeInstanceOf(BackupRefusal),
          );
          outcomes.add(backup ? "imported" : "refused");
          if (!backup) return;
          const records = await openTestRecords();
          await importBackup(records, backup, pace);
          const again = await read(await exportText(records));
          const ids = ({ tasks, otherVersions }) =>
            [...tasks, ...otherVersions].map(({ id }) => id).sort();
          expect(ids(again)).toEqual(ids(backup));
        },
      ),
      SEEDED,
    );
    expect([...outcomes].sort()).toEqual(["imported", "refused"]);
  });
});
