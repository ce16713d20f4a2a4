import { selectTasksById } from "@/lib/storage/record-tables";
import { STARTER_TAGS } from "@/lib/tags/starter-tags";
import { showTags } from "@/lib/tags/tag-model";
import { task } from "@test/records";
import { openTestRecords } from "@test/sqlite";

import { LIVE_TASKS_QUERY, liveWindowOn, patchLiveTasks, selectLiveTasks } from "./live-window";
import { searchTasks, searchWords } from "./task-search";
import { openTaskWriter } from "./task-writer";

const TASKS = [
  task("Café order", { notes: "100% rye_loaf" }),
  task("Overdue", { date: "2020-01-01", tagIds: ["starter-kids"] }),
  task("Last day", { date: "2027-01-13" }),
  task("Far off", { date: "2027-01-14", notes: "CAFE on Große Straße" }),
  task("Far off but urgent", { date: "2028-01-01", urgent: true }),
  task("Just done", { completedAt: "2027-01-06T08:00:00.000Z" }),
  task("Old cafe visit", { completedAt: "2020-01-01T08:00:00.000Z" }),
  task("Deleted cafe", { deleted: true }),
  task("Losing cafe", { versionOf: "Overdue" }),
];

async function storeWith(tasks) {
  const records = await openTestRecords();
  await records.write("import", ({ putTasks }) => putTasks(tasks));
  return records;
}

const ids = (tasks) => tasks.map(({ id }) => id);

function memoryJournal(edits = []) {
  return { read: () => edits, write: (next) => (edits = next) };
}

test("the live window leaves history unread, and patching it agrees with reading it", async () => {
  const window = liveWindowOn("2027-01-06");
  const live = await (await storeWith(TASKS)).read((sql) => selectLiveTasks(sql, window));
  expect(ids(live).sort()).toEqual([
    "Café order",
    "Far off but urgent",
    "Just done",
    "Last day",
    "Overdue",
  ]);
  expect(ids(patchLiveTasks([], TASKS, window)).sort()).toEqual(ids(live).sort());
});

test("the live window is read through indexes", async () => {
  const plan = await (
    await storeWith(TASKS)
  ).read((sql) => sql.getAllAsync(`EXPLAIN QUERY PLAN ${LIVE_TASKS_QUERY}`, ["", "", ""]));
  expect(plan.map(({ detail }) => detail).filter((detail) => detail.includes("tasks"))).toEqual([
    expect.stringMatching(/^SEARCH .* tasks_open/),
    expect.stringMatching(/^SEARCH .* tasks_completed/),
  ]);
});

test.each([
  ["cafe", ["Café order", "Far off", "Old cafe visit"]],
  ["  STRASSE café ", ["Far off"]],
  ["kid", ["Overdue"]],
  ["#kids", ["Overdue"]],
  ["%", ["Café order"]],
  ["e_l", ["Café order"]],
  ["starter", []],
  ["' OR 1=1 --", []],
])("searching for %j finds the right tasks", async (query, expected) => {
  const records = await storeWith(TASKS);
  const found = await records.read((sql) =>
    searchTasks(sql, searchWords(query), showTags(STARTER_TAGS)),
  );
  expect(ids(found).sort()).toEqual(expected);
});

test("an edit keeps unknown fields, and outranks a stamp from the future", async () => {
  const records = await storeWith([
    task("A", { updatedAt: "2999-01-01T00:00:00.000Z", mood: { calm: true } }),
  ]);
  await (
    await openTaskWriter(records, memoryJournal())
  ).edit({ taskId: "A", changes: { urgent: true } });
  expect((await records.read((sql) => selectTasksById(sql, ["A"]))).get("A")).toMatchObject({
    urgent: true,
    mood: { calm: true },
    updatedAt: "2999-01-01T00:00:00.001Z",
    ancestry: ["first", expect.any(String)],
  });
});

test("edits that a reload interrupted are stored at the next launch, each once", async () => {
  const records = await storeWith([task("A", { ancestry: ["first", "stored"] })]);
  const journal = memoryJournal([
    { taskId: "A", editId: "stored", at: 1, changes: { title: "Stale" } },
    { taskId: "A", editId: "waiting", at: 2, changes: { urgent: true } },
  ]);
  await openTaskWriter(records, journal);
  expect((await records.read((sql) => selectTasksById(sql, ["A"]))).get("A")).toMatchObject({
    title: "A",
    urgent: true,
    ancestry: ["first", "stored", "waiting"],
  });
  expect(journal.read()).toEqual([]);
});
