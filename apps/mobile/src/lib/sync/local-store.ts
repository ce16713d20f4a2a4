import type { RecordStore } from "@/lib/storage/record-store";
import type { Task } from "@/lib/tasks/task-model";

import { byteLength, decodeBatch, packBatches, recordCount } from "./batch-file";
import {
  countCopies,
  forgetFile,
  noteCopies,
  selectNotedFiles,
  writeNote,
  type NotedFile,
} from "./ledger";
import { beginNote, takeIn } from "./take-in";
import type { TaskSyncStore } from "./task-sync-store";

export interface LocalFile {
  /** 0 if there is no file. */
  size: () => number;
  read: () => Promise<string>;
  /** Writes over the file from a byte offset, and creates it if need be. */
  writeAt: (offset: number, text: string) => void;
  erase: () => void;
}

const HANDLE = "this device";
/** Old versions that the file may hold beyond one per record. */
const SPARE_VERSIONS = 1000;

/**
 * Keeps records in one JSON file on the device: an array of batches, one on each line. A push
 * writes over the closing bracket, so it costs the same however many tasks there are.
 */
export function createLocalStore(records: RecordStore, file: LocalFile): TaskSyncStore {
  let note: NotedFile | undefined;

  const begin = (): Promise<NotedFile> =>
    beginNote(records, { handle: HANDLE, name: HANDLE, bytes: file.size() });

  /** The database has everything by now, so it all goes back in the queue for a new file. */
  async function startOver(old: NotedFile): Promise<void> {
    file.erase();
    note = undefined;
    await forgetFile(records, old);
  }

  async function mergeFile(): Promise<Task[]> {
    const begun = await begin();
    const lines = (await file.read()).split("\n");
    const arrived: Task[][] = [];
    let torn = lines.at(-1) !== "]";
    for (const line of torn ? lines : lines.slice(0, -1)) {
      const batch = decodeBatch(line.slice(1));
      if (typeof batch === "string") torn = true;
      else arrived.push((await takeIn(records, begun, batch)).tasks);
    }
    const tasks = arrived.flat();
    const whole = { ...begun, state: "whole", records: tasks.length } as const;
    if (torn) await startOver(begun);
    else note = await records.write("sync", ({ sql }) => writeNote(sql, whole));
    return tasks;
  }

  return {
    async pull() {
      const noted = await records.read(selectNotedFiles);
      const size = file.size();
      note = noted.find(
        ({ handle, bytes, state }) => handle === HANDLE && bytes === size && state === "whole",
      );
      const stale = noted.filter((other) => other !== note);
      const tasks = note || size === 0 ? [] : await mergeFile();
      for (const other of stale) await forgetFile(records, other);
      return tasks;
    },

    async push(tasks, tags = []) {
      for (const { set, text } of packBatches({ tasks, tags })) {
        const before = note ?? (await begin());
        const offset = Math.max(before.bytes - 1, 0);
        const addition = `${offset === 0 ? "[" : ","}${text}\n]`;
        file.writeAt(offset, addition);
        note = await records.write("sync", async ({ sql }) => {
          await noteCopies(sql, before.key, set);
          return writeNote(sql, {
            ...before,
            state: "whole",
            bytes: offset + byteLength(addition),
            records: before.records + recordCount(set),
          });
        });
      }
    },

    async tidy() {
      const current = note;
      if (!current || current.records <= SPARE_VERSIONS) return;
      const held = await records.read((sql) => countCopies(sql, current.key));
      if (current.records > 2 * held + SPARE_VERSIONS) await startOver(current);
    },
  };
}
