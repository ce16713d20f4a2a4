import type { RecordStore } from "@/lib/storage/record-store";
import type { Task } from "@/lib/tasks/task-model";

import {
  batchName,
  byteLength,
  decodeBatch,
  encodeBatch,
  isBatchName,
  MOST_BYTES,
  packBatches,
  recordCount,
  type Batch,
} from "./batch-file";
import {
  CloudError,
  type CloudFile,
  type CloudFolder,
  type CloudProblem,
} from "./clouds/cloud-folder";
import { filesToCompact, filesToRemove } from "./compaction";
import {
  forgetFile,
  noteCopies,
  selectHeldBy,
  selectNotedFiles,
  writeNote,
  type NotedFile,
} from "./ledger";
import type { RecordSet } from "./merge-records";
import { beginNote, takeIn } from "./take-in";
import type { TaskSyncStore } from "./task-sync-store";

/** What a pull finds out about the folder. */
export interface FolderReport {
  /** Set while files are being read. */
  download?: { done: number; total: number };
  /** Files that could not be read, or not all of them. */
  damagedFiles: number;
  hasNewerFormat: boolean;
}

function hasProblem(error: unknown, ...problems: CloudProblem[]): boolean {
  return error instanceof CloudError && problems.includes(error.problem);
}

/** Keeps records in a folder of files that never change. docs/sync.md explains the rules. */
export function createBatchStore(
  records: RecordStore,
  folder: CloudFolder,
  report: (found: Partial<FolderReport>) => void,
): TaskSyncStore {
  /** The files of the last listing that were merged. */
  let listed: NotedFile[] = [];

  function saveNote(file: NotedFile): Promise<NotedFile> {
    return records.write("sync", ({ sql }) => writeNote(sql, file));
  }

  /** Trouble that lies with this file alone is returned, so that it can't hold up the others. */
  async function download(file: CloudFile): Promise<ReturnType<typeof decodeBatch> | "absent"> {
    // A picked folder lists a file before its text is there.
    if (file.bytes === 0) return "absent";
    if (file.bytes > MOST_BYTES) return "unreadable";
    try {
      return decodeBatch(await folder.read(file));
    } catch (error) {
      if (hasProblem(error, "not-found")) return "absent";
      if (!hasProblem(error, "unreachable", "refused")) throw error;
      // Listing again tells a file that won't download from a cloud that is out of reach.
      await folder.list();
      return "unreadable";
    }
  }

  async function mergeFile(file: CloudFile, batch: Batch | "newer-format"): Promise<Task[]> {
    const begun = await beginNote(records, file);
    if (batch === "newer-format") {
      listed.push(await saveNote({ ...begun, state: batch }));
      return [];
    }
    const { tasks, whole } = await takeIn(records, begun, batch);
    const content = { replaces: batch.replaces, records: recordCount(batch) };
    listed.push(await saveNote({ ...begun, ...content, state: whole ? "whole" : "flawed" }));
    return tasks;
  }

  async function pull(): Promise<Task[]> {
    const files = (await folder.list()).filter(({ name }) => isBatchName(name));
    const sizes = new Map(files.map(({ handle, bytes }) => [handle, bytes]));
    const noted = await records.read(selectNotedFiles);
    // Files never change, so another size means that the one we merged is no longer there.
    const intact = (file: NotedFile): boolean =>
      file.state !== "unfinished" && sizes.get(file.handle) === file.bytes;
    listed = noted.filter(intact);

    const merged = new Set(listed.map(({ handle }) => handle));
    // Small files hold the latest edits, and reading them first keeps old versions off the screen.
    const fresh = files
      .filter(({ handle }) => !merged.has(handle))
      .sort((a, b) => a.bytes - b.bytes);
    const arrived: Task[][] = [];
    let unreadable = 0;
    for (const [done, file] of fresh.entries()) {
      report({ download: { done, total: fresh.length } });
      const batch = await download(file);
      if (batch === "unreadable") unreadable += 1;
      else if (batch !== "absent") arrived.push(await mergeFile(file, batch));
    }
    for (const file of noted) if (!intact(file)) await forgetFile(records, file);

    report({
      download: undefined,
      damagedFiles: unreadable + listed.filter(({ state }) => state === "flawed").length,
      hasNewerFormat: listed.some(({ state }) => state === "newer-format"),
    });
    return arrived.flat();
  }

  async function upload(set: RecordSet, text: string, replaces: string[]): Promise<void> {
    const file = await folder.create(batchName(records.newId()), text);
    await records.write("sync", async ({ sql }) => {
      const { key } = await writeNote(sql, {
        ...file,
        // The size that we sent: a file that arrived torn will be listed with another.
        bytes: byteLength(text),
        state: "whole",
        replaces,
        records: recordCount(set),
        seenAt: records.now(),
      });
      await noteCopies(sql, key, set);
    });
  }

  async function compact(): Promise<void> {
    const pile = filesToCompact(await records.read(selectNotedFiles));
    // Records can have grown since the files were written, and then fewer files fit.
    for (let files = pile; files.length > 1; files = files.slice(0, Math.ceil(files.length / 2))) {
      const set = await records.read((sql) => selectHeldBy(sql, files));
      const replaces = files.map(({ name }) => name);
      const text = encodeBatch(set, replaces);
      if (byteLength(text) <= MOST_BYTES) return upload(set, text, replaces);
    }
  }

  return {
    pull,
    async push(tasks, tags = []) {
      for (const { set, text } of packBatches({ tasks, tags })) await upload(set, text, []);
    },
    async tidy() {
      const now = records.now();
      // Seen under a clock that ran ahead, a file would never come of age.
      for (const file of listed) if (file.seenAt > now) await saveNote({ ...file, seenAt: now });
      for (const file of filesToRemove(listed, folder.confirmsUploads, now)) {
        try {
          await folder.remove(file);
          await forgetFile(records, file);
        } catch (error) {
          // A file that is locked must not hold up the rest.
          if (!hasProblem(error, "refused")) throw error;
        }
      }
      await compact();
    },
  };
}
