import type { RecordStore } from "@/lib/storage/record-store";
import { selectRecords, selectTags } from "@/lib/storage/record-tables";
import { withoutDeletedTags } from "@/lib/tags/tag-model";
import type { Task } from "@/lib/tasks/task-model";

import { BACKUP_FORMAT } from "./backup-format";

const PAGE_SIZE = 500;

function listOf(lines: readonly string[]): string {
  return lines.length === 0 ? "[]" : `[\n    ${lines.join(",\n    ")}\n  ]`;
}

/** Everything as of one moment, as JSON with a record on each line. */
export function writeBackup(records: RecordStore): Promise<string> {
  return records.read(async (sql) => {
    const tags = (await selectTags(sql)).sort((a, b) => a.sortIndex - b.sortIndex);
    const tasks: string[] = [];
    const otherVersions: string[] = [];

    // Each page comes from the database's own thread, so the screen has a turn in between.
    let page: Task[] = [];
    do {
      page = await selectRecords<Task>(
        sql,
        "SELECT body FROM tasks WHERE id > ? ORDER BY id LIMIT ?",
        [page.at(-1)?.id ?? "", PAGE_SIZE],
      );
      for (const task of page) {
        const list = task.versionOf === undefined ? tasks : otherVersions;
        list.push(JSON.stringify(withoutDeletedTags(task, tags)));
      }
    } while (page.length === PAGE_SIZE);

    return `{
  "format": ${BACKUP_FORMAT},
  "tags": ${listOf(tags.map((tag) => JSON.stringify(tag)))},
  "tasks": ${listOf(tasks)},
  "otherVersions": ${listOf(otherVersions)}
}
`;
  });
}
