import type { RecordStore } from "@/lib/storage/record-store";
import type { Task } from "@/lib/tasks/task-model";

import { recordCount, sliceRecords, validTags, validTasks, type Batch } from "./batch-file";
import type { CloudFile } from "./clouds/cloud-folder";
import { noteCopies, writeNote, type NotedFile } from "./ledger";
import { mergeRecords, RECORDS_AT_ONCE } from "./merge-records";

/** Starts a file's note. If the app stops before the note is finished, the file is read again. */
export function beginNote(records: RecordStore, file: CloudFile): Promise<NotedFile> {
  return records.write("sync", ({ sql }) =>
    writeNote(sql, {
      ...file,
      state: "unfinished",
      replaces: [],
      records: 0,
      seenAt: records.now(),
    }),
  );
}

/** Merges a batch's valid records. Each chunk commits with the note that the file holds it. */
export async function takeIn(
  records: RecordStore,
  file: NotedFile,
  batch: Batch,
): Promise<{ tasks: Task[]; whole: boolean }> {
  const tasks: Task[] = [];
  let valid = 0;
  for (let start = 0; start < recordCount(batch); start += RECORDS_AT_ONCE) {
    const unchecked = sliceRecords(batch, start, start + RECORDS_AT_ONCE);
    const chunk = { tasks: validTasks(unchecked.tasks), tags: validTags(unchecked.tags) };
    await records.write("sync", async (writer) => {
      await mergeRecords(writer, chunk);
      await noteCopies(writer.sql, file.key, chunk);
    });
    tasks.push(...chunk.tasks);
    valid += recordCount(chunk);
  }
  return { tasks, whole: batch.understood && valid === recordCount(batch) };
}
