import { selectRecords } from "@/lib/storage/record-tables";
import { nextStamp } from "@/lib/storage/stamp";
import { STARTER_TAGS } from "@/lib/tags/starter-tags";
import { applyEdit } from "@/lib/tasks/task-edits";
import { taskSchema } from "@/lib/tasks/task-model";
import { openTestRecords } from "@test/sqlite";

import { mergeRecords } from "./merge-records";

const edited = (task, editId, at, changes) =>
  applyEdit(task, { taskId: task?.id ?? "a", editId, at, changes });

const base = edited(undefined, "made", 1000, { title: "Call Sam", tagIds: ["starter-work"] });

async function mergeInTurn(tasks, tags = []) {
  const records = await openTestRecords();
  const counts = [];
  for (const task of tasks) {
    const merged = await records.write("sync", (to) => mergeRecords(to, { tasks: [task], tags }));
    counts.push(merged.tasks);
  }
  const stored = await records.read((sql) =>
    selectRecords(sql, "SELECT body FROM tasks ORDER BY id"),
  );
  return { stored, counts };
}

test("concurrent edits give the same winner and other version in either order", async () => {
  const noted = edited(base, "noted", 2000, { notes: "About Friday" });
  const renamed = edited(base, "renamed", 3000, { title: "Ring Sam" });
  const expected = [renamed, { ...noted, id: "a~noted", versionOf: "a" }];
  expect(await mergeInTurn([noted, renamed])).toEqual({ stored: expected, counts: [1, 1] });
  expect(await mergeInTurn([renamed, noted, noted, renamed])).toEqual({
    stored: expected,
    counts: [1, 0, 0, 0],
  });
});

test("at the same instant the higher edit id wins", async () => {
  const [low, high] = ["1", "2"].map((id) => edited(base, id, 2000, { title: id }));
  expect((await mergeInTurn([low, high])).stored[0]).toEqual(high);
  expect((await mergeInTurn([high, low])).stored[0]).toEqual(high);
});

test.each([
  ["is a tombstone", { deleted: true }, { title: "Ring Sam" }],
  [
    "was ticked too",
    { completedAt: "2027-01-06T09:00:00Z" },
    { completedAt: "2027-01-06T10:00:00Z" },
  ],
  ["has the same tags in another order", { tagIds: ["x", "y"] }, { tagIds: ["y", "x"] }],
  ["differs only by a deleted tag", { urgent: true }, { urgent: true, tagIds: [] }],
])("no other version is kept of a loser that %s", async (_, lost, won) => {
  const work = STARTER_TAGS[1];
  const deletedWork = { ...work, deleted: true, ...nextStamp(work, { editId: "gone", at: 1 }) };
  const winner = edited(base, "won", 3000, won);
  const { stored } = await mergeInTurn([edited(base, "lost", 2000, lost), winner], [deletedWork]);
  expect(stored).toEqual([winner]);
});

test("a dismissed other version stays dismissed when its edit arrives again", async () => {
  const noted = edited(base, "noted", 2000, { notes: "About Friday" });
  const renamed = edited(base, "renamed", 3000, { title: "Ring Sam" });
  const [, version] = (await mergeInTurn([noted, renamed])).stored;
  const dismissed = edited(version, "dismissed", 0, { deleted: true });
  expect((await mergeInTurn([renamed, dismissed, noted])).stored).toEqual([renamed, dismissed]);
});

test("the other version of a task with the longest ids is a valid record", async () => {
  const long = { ...base, id: "t".repeat(200) };
  const lost = edited(long, "e".repeat(200), 2000, { notes: "Kept" });
  const { stored } = await mergeInTurn([lost, edited(long, "won", 3000, { urgent: true })]);
  expect(stored.map((task) => taskSchema.safeParse(task).success)).toEqual([true, true]);
});

test.each([
  ["before year 0", -8.64e15],
  ["in 1970", 0],
  ["at the end of 9999", Date.parse("9999-12-31T23:59:59.998Z")],
  ["after 9999", 8.64e15],
])("with a clock %s, each edit still beats the one before", async (_, at) => {
  const first = edited(undefined, "z", at, { title: "One" });
  const second = edited(first, "y", at, { title: "Two" });
  const third = edited(second, "x", 1000, { title: "Three" });
  expect(await mergeInTurn([first, second, third, second])).toEqual({
    stored: [third],
    counts: [1, 1, 1, 0],
  });
});
