import { randomUUID } from "node:crypto";

import { openDatabase } from "@/lib/storage/database";
import { createRecordStore } from "@/lib/storage/record-store";
import { selectRecords, selectTags } from "@/lib/storage/record-tables";
import { markEdit, nextStamp } from "@/lib/storage/stamp";
import { selectMarkedTaskIds, selectOtherVersions } from "@/lib/sync/other-versions";
import { createSyncEngine } from "@/lib/sync/sync-engine";
import { saveTaskEdits } from "@/lib/tasks/task-edits";
import { connectionTo, createSqlite } from "@test/sqlite";

/** The app's storage and sync on real SQLite, without its screens or timers. */
export async function createDevice(
  cloud,
  {
    now = Date.now,
    newId = randomUUID,
    localFile = undefined,
    bytes = undefined,
    connect = connectionTo,
  } = {},
) {
  const sqlite = await createSqlite(bytes);
  const read = (work) => device.records.read(work);

  const device = {
    sqlite,
    records: undefined,
    engine: undefined,
    /** Forgets all that isn't in the database. */
    async restart() {
      device.records = createRecordStore(await openDatabase(connect(sqlite)), { now, newId });
      device.engine = createSyncEngine(device.records, cloud, localFile);
    },
    sync: () => device.engine.run(),
    status: () => device.engine.status.get(),
    edit: (taskId, changes, basedOn = undefined) =>
      saveTaskEdits(device.records, [{ taskId, changes, basedOn, ...markEdit(device.records) }]),
    editTag: (id, changes) =>
      device.records.write("edit", async ({ sql, putTags }) => {
        const tag = (await selectTags(sql)).find((stored) => stored.id === id);
        await putTags([{ ...tag, ...changes, ...nextStamp(tag, markEdit(device.records)) }]);
      }),
    /** As stored: tombstones and other versions too. */
    tasks: () => read((sql) => selectRecords(sql, "SELECT body FROM tasks ORDER BY id")),
    tags: () => read((sql) => selectRecords(sql, "SELECT body FROM tags ORDER BY id")),
    task: async (id) => (await device.tasks()).find((task) => task.id === id),
    otherVersions: () =>
      read(async (sql) => selectOtherVersions(sql, await selectMarkedTaskIds(sql))),
  };
  await device.restart();
  return device;
}

export async function syncInTurn(...devices) {
  for (const device of devices) await device.sync();
}
