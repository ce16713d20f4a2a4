import { readdirSync, readFileSync } from "node:fs";

import { liveWindowOn, selectLiveTasks } from "@/lib/tasks/live-window";
import { createDevice } from "@test/sync/device";
import { createMemoryCloud } from "@test/sync/memory-cloud";

// Version 1 of the app wrote these files. They never change, and every later version must open them.
const FIXTURES = "test/fixtures/v1";
const { tasks, tags } = JSON.parse(readFileSync(`${FIXTURES}/synced-records.json`, "utf8"));

function versionOneFolder() {
  const cloud = createMemoryCloud({ kind: "folder" });
  for (const name of readdirSync(`${FIXTURES}/sync-folder`)) {
    cloud.files.set(name, readFileSync(`${FIXTURES}/sync-folder/${name}`, "utf8"));
  }
  return cloud;
}

async function expectWhole(device, moreTasks = []) {
  expect(await device.tasks()).toMatchObject([...tasks, ...moreTasks]);
  expect(await device.tags()).toMatchObject(tags);
  expect(await device.otherVersions()).toMatchObject([{ version: { notes: "Bring the forms" } }]);
}

test("a sync folder written by version 1 opens whole", async () => {
  const device = await createDevice(versionOneFolder());
  await device.sync();
  await expectWhole(device);
  expect(device.status()).toMatchObject({ damagedFiles: 0, waiting: 0, problem: undefined });
});

test("a database written by version 1 opens whole, and sends the change that was waiting", async () => {
  const cloud = versionOneFolder();
  const device = await createDevice(cloud, { bytes: readFileSync(`${FIXTURES}/planner.db`) });
  const unsent = [{ title: "Not sent yet" }];
  await expectWhole(device, unsent);
  const live = await device.records.read((sql) => selectLiveTasks(sql, liveWindowOn("2027-01-06")));
  expect(live.map(({ id }) => id).sort()).toEqual(["cafe", "dentist", "repeats", "unsent"]);

  const other = await createDevice(cloud);
  await device.sync();
  await other.sync();
  await expectWhole(other, unsent);
});
