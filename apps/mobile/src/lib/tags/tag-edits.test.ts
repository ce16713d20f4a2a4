import * as fc from "fast-check";

import { selectTags, selectTasksById } from "@/lib/storage/record-tables";
import { saveTaskEdits } from "@/lib/tasks/task-edits";
import { openTestRecords } from "@test/sqlite";

import { STARTER_TAGS } from "./starter-tags";
import { addTag, changeTag } from "./tag-edits";
import { showTags } from "./tag-model";
import { sortIndexesToPlace } from "./tag-order";

const WORK = STARTER_TAGS[1];

/** A device that also holds a "work" tag made elsewhere. `written` lists each later write. */
async function openWithTwin() {
  const records = await openTestRecords();
  const twin = { ...WORK, id: "twin", name: "work", color: "#000", sortIndex: 99_999 };
  await records.write("sync", ({ putTags }) => putTags([twin]));
  const written = [];
  records.subscribe(({ tasks, tags }) => written.push(...tasks, ...tags));
  const names = async () => showTags(await records.read(selectTags)).map(({ name }) => name);
  return { records, written, names };
}

test.each([
  ["renamed", { name: " Clinic " }, { name: "Clinic" }],
  ["recoloured", { color: "#74828A" }, { color: "#74828A" }],
  ["moved", { position: 0 }, { sortIndex: -1024 }],
  ["deleted", { deleted: true }, { deleted: true }],
])("tags of one name are %s together, and nothing else is written", async (_, changes, fields) => {
  const { records, written } = await openWithTwin();
  await changeTag(records, "twin", changes);
  const edited = { ...fields, ancestry: ["starter", expect.any(String)] };
  expect(written).toMatchObject([
    { id: WORK.id, ...edited },
    { id: "twin", ...edited },
  ]);
});

test("deleting a tag leaves its tasks as they were stamped", async () => {
  const { records } = await openWithTwin();
  const changes = { title: "Report", tagIds: [WORK.id] };
  await saveTaskEdits(records, [{ taskId: "a", editId: "made", at: 1, changes }]);
  const readTask = () => records.read((sql) => selectTasksById(sql, ["a"]));
  const before = await readTask();
  await changeTag(records, WORK.id, { deleted: true });
  expect(await readTask()).toEqual(before);
});

test("saving a tag as it is writes nothing", async () => {
  const { records, written } = await openWithTwin();
  const [self] = STARTER_TAGS;
  await changeTag(records, self.id, { name: self.name, color: self.color, position: 0 });
  expect(written).toEqual([]);
});

test.each([
  ["", "Enter a name"],
  ["🌱".repeat(31), "Too long: 31 of 30 characters"],
  [" KIDS ", "There is already a tag named Kids"],
])("the name %j is refused", async (name, message) => {
  const { records, written } = await openWithTwin();
  await expect(addTag(records, { name, color: "#000" })).rejects.toThrow(message);
  await expect(changeTag(records, WORK.id, { name })).rejects.toThrow(message);
  expect(written).toEqual([]);
});

test("a name can change case, be 30 emoji, or be that of a deleted tag", async () => {
  const { records, names } = await openWithTwin();
  await changeTag(records, "starter-self", { name: "SELF" });
  await changeTag(records, WORK.id, { deleted: true });
  await addTag(records, { name: "Work", color: "#000" });
  await addTag(records, { name: "🌱".repeat(30), color: "#000" });
  expect((await names()).join(" ")).toBe(
    `SELF Spouse Kids Friends Household Financial Hobbies Work ${"🌱".repeat(30)}`,
  );
});

test("a tag deleted elsewhere isn't brought back by an editor that was open", async () => {
  const { records } = await openWithTwin();
  await changeTag(records, WORK.id, { deleted: true });
  await expect(changeTag(records, WORK.id, { name: "Job" })).rejects.toThrow("has been deleted");
});

test("with no room between two tags, only the nearest neighbours move", () => {
  const others = [0, 100, 101, 102, 103, 104].map((sortIndex) => ({
    id: `${sortIndex}`,
    sortIndex,
  }));
  expect([...sortIndexesToPlace("moved", 2, others).keys()]).toEqual(["100", "moved"]);
});

test("a tag lands where it is put, whatever the sort indexes were", () => {
  const sortIndex = fc.oneof(fc.integer({ min: -2, max: 2 }), fc.maxSafeInteger());
  fc.assert(
    fc.property(fc.array(sortIndex), fc.nat(), (indexes, pick) => {
      const others = indexes
        .sort((a, b) => a - b)
        .map((sortIndex, at) => ({ ...WORK, id: `t${10 + at}`, name: `${at}`, sortIndex }));
      const position = pick % (others.length + 1);
      const wanted = others.toSpliced(position, 0, { ...WORK, id: "moved" });
      const places = sortIndexesToPlace("moved", position, others);
      const placed = wanted.map((tag) => ({
        ...tag,
        sortIndex: places.get(tag.id) ?? tag.sortIndex,
      }));
      expect([...places.values()].every(Number.isSafeInteger)).toBe(true);
      expect(showTags(placed.reverse()).map(({ id }) => id)).toEqual(wanted.map(({ id }) => id));
    }),
    { seed: 5, numRuns: 500 },
  );
});
