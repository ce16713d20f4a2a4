import * as fc from "fast-check";

import { STARTER_TAGS } from "@/lib/tags/starter-tags";
import { tagSchema } from "@/lib/tags/tag-model";
import { applyEdit } from "@/lib/tasks/task-edits";
import { taskSchema } from "@/lib/tasks/task-model";
import { createDevice } from "@test/sync/device";
import { createMemoryCloud } from "@test/sync/memory-cloud";

import { batchName, decodeBatch, encodeBatch } from "./batch-file";

const changes = { title: "Call Sam 😀", notes: 'Say "hi"\n', date: "2027-01-06", time: "09:30" };
const TASK = applyEdit(undefined, { taskId: "a", editId: "made", at: 0, changes });
const TEXT = encodeBatch({ tasks: [TASK], tags: STARTER_TAGS.slice(0, 1) });

const awkward = fc.oneof(
  fc.jsonValue(),
  fc.string({ unit: "binary" }),
  fc.constantFrom("a\0b", "\ud800", "'; DROP TABLE tasks; --", "__proto__", "a~made", "1", ""),
  fc.constantFrom("9999-12-31T23:59:59.999-23:00", "0000-01-01T00:00:00+23:00", "2027-02-30"),
);
const altered = (record, more) =>
  fc
    .dictionary(
      fc.constantFrom(...Object.keys(record), "__proto__", ...more),
      fc.oneof(awkward, fc.array(awkward)),
      { maxKeys: 2 },
    )
    .map((fields) => ({ ...record, ...fields }));

const alteredRecords = fc
  .record({
    tasks: fc.array(fc.oneof(altered(TASK, ["versionOf", "completedAt", "future"]), awkward)),
    tags: fc.array(fc.oneof(altered(STARTER_TAGS[0], ["future"]), awkward)),
  })
  .map((set) => encodeBatch(set));
const alteredEnvelope = altered(JSON.parse(TEXT), ["future"]).map((file) => JSON.stringify(file));
const splicedText = fc
  .tuple(fc.nat(TEXT.length), fc.nat(8), fc.string({ maxLength: 3 }))
  .map(([at, cut, put]) => TEXT.slice(0, at) + put + TEXT.slice(at + cut));

/** Syncs with a folder that holds `text`, loses that file, and has a new device read the rest. */
async function passOn(text) {
  const cloud = createMemoryCloud();
  const name = batchName("0".repeat(32));
  cloud.files.set(name, text);
  const [first, second] = [await createDevice(cloud), await createDevice(cloud)];
  await first.sync();
  expect(first.status()).toMatchObject({ problem: undefined, waiting: 0 });
  cloud.files.delete(name);
  await first.sync();
  await second.sync();
  expect(second.status()).toMatchObject({ problem: undefined, waiting: 0, damagedFiles: 0 });

  const [tasks, tags] = [await second.tasks(), await second.tags()];
  expect([tasks, tags]).toEqual([await first.tasks(), await first.tags()]);
  expect(await second.otherVersions()).toEqual(await first.otherVersions());
  tasks.forEach((task) => taskSchema.parse(task));
  tags.forEach((tag) => tagSchema.parse(tag));
  [first, second].forEach(({ sqlite }) => sqlite.close());
  return tasks;
}

test("no file cut short passes for a whole one", () => {
  expect(decodeBatch(TEXT)).toMatchObject({ understood: true, tasks: [TASK] });
  const cuts = Array.from({ length: TEXT.length }, (_, end) => decodeBatch(TEXT.slice(0, end)));
  expect(new Set(cuts)).toEqual(new Set(["unreadable"]));
});

test("whatever a file holds, sync goes on, and passes only valid records along", () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(alteredRecords, alteredRecords, alteredEnvelope, splicedText, fc.json()),
      async (text) => void (await passOn(text)),
    ),
    {
      seed: 2027,
      numRuns: 250,
    },
  ));

test("a record nested too deeply to write back is skipped", async () => {
  const deep = `${"[".repeat(50_000)}${"]".repeat(50_000)}`;
  expect(await passOn(TEXT.replaceAll('"deleted"', `"future":${deep},"deleted"`))).toEqual([]);
});

test("ids that SQLite stores differently from JavaScript stay apart", async () => {
  const ids = ["a", "a\0b", "a\0c", "\ud800", "\udc00", "\ufffd", "1", "01"];
  const tasks = await passOn(encodeBatch({ tasks: ids.map((id) => ({ ...TASK, id })), tags: [] }));
  expect(tasks.map(({ id }) => id).sort()).toEqual(ids.sort());
});
