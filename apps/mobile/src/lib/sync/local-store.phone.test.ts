import { saveTaskEdits } from "@/lib/tasks/task-edits";
import { createDevice } from "@test/sync/device";
import { createMemoryCloud } from "@test/sync/memory-cloud";

import { openLocalFile } from "./local-file";

let localFile, phone;

const inFile = async () => JSON.parse(await localFile.read()).flatMap(({ tasks }) => tasks);

beforeEach(async () => {
  localFile = openLocalFile();
  phone = await createDevice(undefined, { localFile });
  await phone.edit("a", { title: "Café 😀" });
  await phone.sync();
  await phone.edit("b", { title: "B", deleted: true });
  await phone.sync();
});

test("with no cloud, whole records are kept in one JSON file, which can fill a new database", async () => {
  expect(await inFile()).toEqual(await phone.tasks());
  const reinstalled = await createDevice(undefined, { localFile });
  await reinstalled.sync();
  expect(await reinstalled.tasks()).toEqual(await phone.tasks());
});

test("after a restart, an edit reads nothing and writes only its own record", async () => {
  const [read, writeAt] = [jest.spyOn(localFile, "read"), jest.spyOn(localFile, "writeAt")];
  await phone.restart();
  await phone.edit("b", { deleted: false });
  await phone.sync();
  expect(read).not.toHaveBeenCalled();
  expect(writeAt.mock.calls).toEqual([[expect.any(Number), expect.not.stringContaining("Café")]]);
});

test("a write that was cut short is made good by the next sync", async () => {
  const { writeAt } = localFile;
  jest.spyOn(localFile, "writeAt").mockImplementationOnce((offset, text) => {
    writeAt(offset, text.slice(0, 60));
    throw new Error("No space left on device");
  });
  await phone.edit("c", { title: "C" });
  await phone.sync();
  expect(phone.status().problem).toBe("device");
  await phone.sync();
  expect(await inFile()).toEqual(await phone.tasks());
});

test("the file starts afresh once it is mostly old versions", async () => {
  const ids = Array.from({ length: 400 }, (_, index) => `t${index}`);
  for (let round = 0; round < 5; round++) {
    await saveTaskEdits(
      phone.records,
      ids.map((taskId) => ({ taskId, editId: `${round}`, at: 0, changes: { title: `${round}` } })),
    );
    await phone.sync();
  }
  await phone.sync();
  expect(await inFile()).toHaveLength(402);
});

test("a cloud that is connected later gets everything, and a sign-out costs no download", async () => {
  const cloud = createMemoryCloud();
  const connected = await createDevice(cloud, { localFile, bytes: phone.sqlite.export() });
  await connected.sync();
  expect(JSON.parse([...cloud.files.values()][0]).tasks).toEqual(await phone.tasks());

  cloud.takeCalls();
  for (const state of ["signed-out", "ready"]) {
    cloud.state = state;
    await connected.sync();
  }
  expect(cloud.takeCalls().map(({ name }) => name)).toEqual(["list"]);
});
