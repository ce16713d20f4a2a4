import type { RecordStore } from "@/lib/storage/record-store";
import { mergeRecords, RECORDS_AT_ONCE } from "@/lib/sync/merge-records";
import type { Task } from "@/lib/tasks/task-model";
import { countOf } from "@/lib/text/text";

import type { Backup } from "./backup-format";
import type { Pace } from "./pacer";

/** Counts only what the user can see: no tombstones and no other versions. */
export interface ImportResult {
  tasks: number;
  tags: number;
  /** Tasks that the device already had, at the same or a newer version. */
  tasksKnown: number;
}

function isVisible({ deleted, versionOf }: Task): boolean {
  return !deleted && versionOf === undefined;
}

/** Merges a backup as sync would, in one transaction. `onProgress` gets a share from 0 to 1. */
export function importBackup(
  records: RecordStore,
  backup: Backup,
  pace: Pace,
  onProgress?: (share: number) => void,
): Promise<ImportResult> {
  const visible = backup.tasks.filter(isVisible);
  const hidden = backup.tasks.filter((task) => !isVisible(task)).concat(backup.otherVersions);
  let merged = 0;

  return records.write("import", async (writer) => {
    async function mergeTasks(tasks: readonly Task[]): Promise<number> {
      let stored = 0;
      for (let start = 0; start < tasks.length; start += RECORDS_AT_ONCE) {
        const chunk = tasks.slice(start, start + RECORDS_AT_ONCE);
        stored += (await mergeRecords(writer, { tasks: chunk, tags: [] })).tasks;
        merged += chunk.length;
        onProgress?.(merged / (visible.length + hidden.length));
        await pace();
      }
      return stored;
    }

    async function mergeTags(deleted: boolean): Promise<number> {
      const tags = backup.tags.filter((tag) => tag.deleted === deleted);
      return (await mergeRecords(writer, { tasks: [], tags })).tags;
    }

    await mergeTags(true);
    const tags = await mergeTags(false);
    const tasks = await mergeTasks(visible);
    await mergeTasks(hidden);
    return { tasks, tags, tasksKnown: visible.length - tasks };
  });
}

export function describeImport({ tasks, tags, tasksKnown }: ImportResult): string {
  const added = `Imported ${countOf(tasks, "task")}${tags > 0 ? ` and ${countOf(tags, "tag")}` : ""}.`;
  if (tasksKnown === 0) return added;
  return `${added} Skipped ${tasksKnown.toLocaleString("en")} that this device already has, or has changed since.`;
}
