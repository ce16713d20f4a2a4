import { randomUUID } from "node:crypto";

import { DAY_MS } from "@/lib/clock/dates";
import { applyEdit } from "@/lib/tasks/task-edits";
import { createDevice, syncInTurn } from "@test/sync/device";
import { createMemoryCloud } from "@test/sync/memory-cloud";

import { batchName } from "./batch-file";
import { CloudError } from "./clouds/cloud-folder";

let cloud, phone, time;

const task = (id, more = {}) => ({
  ...applyEdit(undefined, { taskId: id, editId: "made", at: 0, changes: { title: id } }),
  ...more,
});
const batch = (more) => JSON.stringify({ format: 1, replaces: [], tasks: [], tags: [], ...more });
const callNames = () => cloud.takeCalls().map(({ name }) => name);
const ids = async (device) => (await device.tasks()).map(({ id }) => id);

function plant(text, name = batchName(randomUUID())) {
  cloud.files.set(name, text);
  return name;
}

async function freshDevice() {
  const device = await createDevice(cloud);
  await device.sync();
  return device;
}

async function syncEdits(count) {
  for (let edit = 0; edit < count; edit++) {
    await phone.edit("a", { title: `Edit ${edit}` });
    await phone.sync();
  }
  await phone.sync();
}

async function start(kind) {
  time = Date.parse("2027-01-06T09:00:00Z");
  cloud = createMemoryCloud({ kind });
  phone = await createDevice(cloud, { now: () => time });
  await phone.edit("a", { title: "A" });
  await phone.sync();
  cloud.takeCalls();
}

beforeEach(() => start("drive"));
afterEach(() => jest.useRealTimers());

describe("the queue", () => {
  test("with nothing new, a sync only lists the folder, also after a restart", async () => {
    const tablet = await freshDevice();
    cloud.takeCalls();
    await Promise.all([phone.restart(), tablet.restart()]);
    await syncInTurn(phone, tablet);
    expect(callNames()).toEqual(["list", "list"]);
  });

  test.each(["unreachable", "signed-out", "refused", "storage-full", "rate-limited"])(
    "is kept while a write fails as %s, and goes out afterwards",
    async (problem) => {
      await phone.edit("b", { title: "B" });
      cloud.fail(problem, "create");
      await phone.sync();
      expect(phone.status()).toMatchObject({ problem, waiting: 1 });
      cloud.mend();
      await phone.sync();
      expect(phone.status()).toMatchObject({ problem: undefined, waiting: 0 });
      expect(await ids(await freshDevice())).toEqual(["a", "b"]);
    },
  );

  test("an edit made during an upload of the same task still waits", async () => {
    await phone.edit("a", { title: "Sent" });
    cloud.before = (call) => call === "create" && phone.edit("a", { title: "Later" });
    await phone.sync();
    expect(phone.status().waiting).toBe(1);
  });

  test.each([
    ["emptied", () => cloud.files.clear()],
    ["cut short", () => cloud.files.forEach((text, name) => plant(text.slice(0, 50), name))],
  ])("a cloud that was %s is filled again, and nothing is deleted here", async (_, damage) => {
    damage();
    await phone.sync();
    expect(await ids(await freshDevice())).toEqual(["a"]);
  });

  test("a call that never answers times out", async () => {
    jest.useFakeTimers();
    cloud.before = () => new Promise(() => {});
    const run = phone.sync();
    await jest.advanceTimersByTimeAsync(30_000);
    await run;
    expect(phone.status()).toMatchObject({ running: false, problem: "unreachable" });
  });

  test("files stay under 1,000 records and 4 MB, and one huge record blocks no other", async () => {
    const tasks = Array.from({ length: 2100 }, (_, index) =>
      task(`t${index}`, { notes: "😀".repeat(index < 999 ? 1500 : 1) }),
    );
    tasks.unshift(task("huge", { attachment: "x".repeat(4e6) }));
    await phone.records.write("import", ({ putTasks }) => putTasks(tasks));
    await phone.sync();
    for (const text of cloud.files.values()) {
      expect(Buffer.byteLength(text)).toBeLessThan(4e6);
      expect(JSON.parse(text).tasks.length).toBeLessThan(1000);
    }
    expect(phone.status()).toMatchObject({ waiting: 1, tooLarge: 1, problem: undefined });
    expect(await ids(await freshDevice())).toHaveLength(2101);
  });
});

describe("a file that can't be used", () => {
  test.each([
    ["is torn", batch({ tasks: [task("b")] }).slice(0, -9), ["a"], { damagedFiles: 1 }],
    ["is empty", "", ["a"], { damagedFiles: 0 }],
    ["is other JSON", "[1, 2]", ["a"], { damagedFiles: 1 }],
    ["is oversized", batch({ tasks: [task("b")] }).padEnd(4e6), ["a"], { damagedFiles: 1 }],
    [
      "has too many records",
      batch({ tasks: Array(1000).fill(task("b")) }),
      ["a"],
      { damagedFiles: 1 },
    ],
    [
      "has an invalid record",
      batch({ tasks: [task("b"), task("c", { date: "soon" })] }),
      ["a", "b"],
      { damagedFiles: 1 },
    ],
    [
      "has an unknown part",
      batch({ tasks: [task("b")], lists: [] }),
      ["a", "b"],
      { damagedFiles: 1 },
    ],
    [
      "has a newer format",
      batch({ format: 2, tasks: [task("b")] }),
      ["a"],
      { hasNewerFormat: true },
    ],
  ])("is passed over and never removed if it %s", async (_, text, expected, status) => {
    const name = plant(text);
    plant(batch({ replaces: [name] }));
    await syncEdits(20);
    expect(cloud.files.get(name)).toBe(text);
    expect(await ids(phone)).toEqual(expected);
    expect(phone.status()).toMatchObject({ problem: undefined, waiting: 0, ...status });
  });

  test("is merged once the rest of it has arrived", async () => {
    const text = batch({ tasks: [task("b")] });
    const name = plant(text.slice(0, 40));
    await phone.sync();
    plant(text, name);
    await phone.sync();
    expect(await ids(phone)).toEqual(["a", "b"]);
    expect(phone.status().damagedFiles).toBe(0);
  });

  test("holds up no other file if it won't download", async () => {
    const stuck = plant(batch({}));
    plant(batch({ tasks: [task("b")] }));
    cloud.before = (call, file) => {
      if (call === "read" && file.name === stuck) throw new CloudError("unreachable");
    };
    await phone.sync();
    expect(await ids(phone)).toEqual(["a", "b"]);
    expect(phone.status()).toMatchObject({ problem: undefined, damagedFiles: 1 });
  });

  test("can't have others removed", async () => {
    const [ours] = cloud.files.keys();
    plant(batch({ replaces: [ours], tasks: [{ id: "invalid" }] }));
    await phone.sync();
    expect(cloud.files.has(ours)).toBe(true);
  });

  test("is not opened if it is the user's own", async () => {
    plant(batch({ tasks: [task("b")] }), "planner-backup.json");
    await phone.sync();
    expect(callNames()).toEqual(["list"]);
    expect(phone.status().damagedFiles).toBe(0);
  });
});

describe("compaction", () => {
  test("keeps the folder small, with tombstones and unknown fields", async () => {
    plant(batch({ tasks: [task("b", { repeat: { days: 2 } }), task("c", { deleted: true })] }));
    await phone.sync();
    await phone.edit("b", { urgent: true });
    await syncEdits(40);
    expect(cloud.files.size).toBeLessThan(10);
    expect(await (await freshDevice()).tasks()).toMatchObject([
      { title: "Edit 39" },
      { urgent: true, repeat: { days: 2 } },
      { deleted: true },
    ]);
  });

  test("goes on when a file can't be removed", async () => {
    const [locked] = cloud.files.keys();
    cloud.before = (call, file) => {
      if (call === "remove" && file.name === locked) throw new CloudError("refused");
    };
    await syncEdits(40);
    expect(cloud.files.size).toBeLessThan(16);
    expect(phone.status().problem).toBeUndefined();
  });

  test("in a picked folder, removes nothing for a week", async () => {
    await start("folder");
    await syncEdits(8);
    time += 7 * DAY_MS - 1;
    await phone.sync();
    expect(callNames()).not.toContain("remove");
    time += 1;
    await phone.sync();
    expect(cloud.files.size).toBe(2);
  });

  test("in a picked folder, counts the week afresh when a fast clock is put right", async () => {
    await start("folder");
    time += 1000 * DAY_MS;
    await syncEdits(8);
    time -= 1000 * DAY_MS;
    await phone.sync();
    time += 7 * DAY_MS;
    await phone.sync();
    expect(cloud.files.size).toBe(2);
  });
});

describe("another account", () => {
  beforeEach(async () => {
    cloud.files.clear();
    plant(batch({ tasks: [task("theirs")] }));
    cloud.identity = "other";
    await phone.restart();
    await phone.sync();
  });

  test("is left alone until the user accepts it", async () => {
    expect(callNames()).toEqual([]);
    phone.engine.accept(phone.status().newPlace);
    await phone.sync();
    expect(await ids(await freshDevice())).toEqual(["a", "theirs"]);
    expect(phone.status()).toMatchObject({ newPlace: undefined, place: { identity: "other" } });
  });

  test("is not covered by an answer about a different one", async () => {
    phone.engine.accept(phone.status().newPlace);
    cloud.identity = "third";
    await phone.sync();
    expect(callNames()).toEqual([]);
  });

  test("is still asked about after a disconnect", async () => {
    cloud.state = "not-connected";
    await phone.sync();
    cloud.state = "ready";
    await phone.sync();
    expect(phone.status().newPlace).toMatchObject({ identity: "other" });
  });
});

test("an interrupted run makes no further call, and reports no problem", async () => {
  await phone.edit("b", { title: "B" });
  cloud.before = phone.engine.interrupt;
  await phone.sync();
  expect(callNames()).toEqual(["list"]);
  expect(phone.status()).toMatchObject({ problem: undefined, waiting: 1 });
});
