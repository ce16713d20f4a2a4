import { DAY_MS } from "@/lib/clock/dates";
import { showTags } from "@/lib/tags/tag-model";
import { saveTaskEdits } from "@/lib/tasks/task-edits";
import { createDevice, syncInTurn } from "@test/sync/device";
import { createMemoryCloud } from "@test/sync/memory-cloud";

import { dismissVersion, fieldsToRestore, restoreVersion } from "./other-versions";

const DONE = "2027-01-06T10:00:00.000Z";
let cloud, phone, tablet, time;

// Each reading is later than the last, so the order of a test's lines is the order in time.
const now = () => (time += 1000);
const titles = async (device) => (await device.tasks()).map(({ title }) => title);
const settle = () => syncInTurn(phone, tablet, phone, tablet);

async function expectOnBoth(id, fields) {
  expect(await phone.task(id)).toMatchObject(fields);
  expect(await tablet.tasks()).toEqual(await phone.tasks());
}

beforeEach(async () => {
  time = Date.parse("2027-01-06T10:00:00Z");
  cloud = createMemoryCloud();
  phone = await createDevice(cloud, { now });
  tablet = await createDevice(cloud, { now });
  await phone.edit("a", { title: "A", tagIds: ["starter-work"] });
  await settle();
});

test("a tablet that was off for a month gets the phone's tick and its new task", async () => {
  await phone.edit("a", { completedAt: DONE });
  await phone.edit("b", { title: "B" });
  await phone.sync();
  time += 30 * DAY_MS;
  await syncInTurn(tablet, phone);
  await expectOnBoth("a", { completedAt: DONE });
  expect(await titles(tablet)).toEqual(["A", "B"]);
});

test("a new device whose first pull fails adds to the cloud's tasks and replaces none", async () => {
  await phone.edit("b", { title: "B" });
  await phone.edit("c", { title: "C" });
  await phone.sync();
  const fresh = await createDevice(cloud, { now });
  cloud.fail("unreachable", "list");
  await fresh.sync();
  await fresh.edit("d", { title: "D" });
  cloud.mend();
  await syncInTurn(fresh, phone, tablet);
  for (const device of [fresh, phone, tablet]) {
    expect(await titles(device)).toEqual(["A", "B", "C", "D"]);
  }
});

test("a deleted task stays deleted when a tablet that has it returns after 120 days", async () => {
  await phone.edit("a", { deleted: true });
  for (let day = 0; day < 120; day++) {
    time += DAY_MS;
    await phone.edit("b", { title: `Day ${day}` });
    await phone.sync();
  }
  await syncInTurn(tablet, phone);
  await expectOnBoth("a", { deleted: true });
  expect(await tablet.otherVersions()).toEqual([]);
});

test("an edit on a device with a slow clock beats the version that it was made on", async () => {
  const slow = await createDevice(cloud, { now: () => Date.parse("2027-01-06T09:05:00Z") });
  await slow.sync();
  await slow.edit("a", { title: "Edited" });
  await syncInTurn(slow, phone, tablet);
  await expectOnBoth("a", { title: "Edited" });
  expect(await phone.otherVersions()).toEqual([]);
});

test("a new install doesn't undo the rename or the deletion of a starter tag", async () => {
  await phone.editTag("starter-work", { name: "Clinic" });
  await phone.sync();
  const fresh = await createDevice(cloud, { now });
  await syncInTurn(fresh, phone);
  const names = async (device) => showTags(await device.tags()).map(({ name }) => name);
  expect(await names(fresh)).toHaveLength(8);
  expect(await names(fresh)).toContain("Clinic");
  expect(await fresh.tags()).toEqual(await phone.tags());

  await phone.editTag("starter-kids", { deleted: true });
  await syncInTurn(phone, await createDevice(cloud, { now }), fresh);
  expect(await names(fresh)).toHaveLength(7);
});

test("deleting a tag doesn't beat an earlier edit of its task, whose next edit drops it", async () => {
  await tablet.edit("a", { notes: "Kept" });
  await phone.editTag("starter-work", { deleted: true });
  await settle();
  await phone.edit("a", { urgent: true });
  await settle();
  await expectOnBoth("a", { notes: "Kept", tagIds: [] });
  expect(await phone.otherVersions()).toEqual([]);
});

describe("when the tablet edits the notes offline, and the phone later ticks the task", () => {
  beforeEach(async () => {
    await tablet.edit("a", { notes: "Bring the forms" });
    await phone.edit("a", { completedAt: DONE });
    await settle();
  });

  test("it is done on both, and restoring the notes leaves it done", async () => {
    await expectOnBoth("a", { completedAt: DONE });
    const [other] = await phone.otherVersions();
    expect(await tablet.otherVersions()).toEqual([other]);
    expect(other.differences).toEqual(["notes", "completedAt"]);

    await restoreVersion(phone.records, other, fieldsToRestore(other));
    await settle();
    await expectOnBoth("a", { completedAt: DONE, notes: "Bring the forms" });
    expect(await tablet.otherVersions()).toEqual([]);
  });

  test("dismissing the notes on one device dismisses them on all, new ones too", async () => {
    await dismissVersion(tablet.records, (await tablet.otherVersions())[0]);
    const fresh = await createDevice(cloud, { now });
    await syncInTurn(tablet, phone, fresh);
    expect([...(await phone.otherVersions()), ...(await fresh.otherVersions())]).toEqual([]);
  });
});

test("an edit that lost to a deletion can bring the task back", async () => {
  await tablet.edit("a", { title: "Still needed" });
  await phone.edit("a", { deleted: true });
  await settle();
  const [other] = await phone.otherVersions();
  await restoreVersion(phone.records, other, fieldsToRestore(other));
  await settle();
  await expectOnBoth("a", { title: "Still needed", deleted: false });
});

test("of several losing edits made in a row, only the last is offered", async () => {
  await tablet.edit("a", { notes: "First" });
  await tablet.sync();
  await tablet.edit("a", { notes: "Second" });
  await phone.edit("a", { urgent: true });
  await settle();
  expect(await titles(phone)).toHaveLength(3);
  expect((await phone.otherVersions()).map(({ version }) => version.notes)).toEqual(["Second"]);
});

describe("an editor that is open while a change arrives", () => {
  async function saveOver(arriving, saved) {
    const opened = await phone.task("a");
    await tablet.edit("a", arriving);
    await syncInTurn(tablet, phone);
    await phone.edit("a", saved, opened);
    await settle();
    return (await tablet.otherVersions()).map(({ version }) => version.notes);
  }

  test.each([
    ["another field", { notes: "Theirs" }, { title: "Mine" }, []],
    ["the same field, to the same value", { notes: "Same" }, { notes: "Same" }, []],
    ["the same field", { notes: "Theirs" }, { notes: "Mine" }, ["Theirs"]],
    ["a task that it deletes", { notes: "Theirs" }, { deleted: true }, ["Theirs"]],
  ])("loses nothing when that changed %s", async (_, arriving, saved, kept) => {
    expect(await saveOver(arriving, saved)).toEqual(kept);
    await expectOnBoth("a", { ...arriving, ...saved });
  });

  test("brings back a task that was deleted meanwhile", async () => {
    expect(await saveOver({ deleted: true }, { notes: "Mine" })).toEqual([]);
    await expectOnBoth("a", { notes: "Mine", deleted: false });
  });

  test("writes nothing when its save is replayed from the journal", async () => {
    const basedOn = await phone.task("a");
    await phone.edit("a", { notes: "Underneath" });
    const edit = { taskId: "a", editId: "saved", at: time, changes: { notes: "Mine" }, basedOn };
    await saveTaskEdits(phone.records, [edit]);
    await dismissVersion(phone.records, (await phone.otherVersions())[0]);
    const written = jest.fn();
    phone.records.subscribe(written);
    await saveTaskEdits(phone.records, [edit]);
    expect(written).not.toHaveBeenCalled();
  });
});
