import type { RecordStore } from "@/lib/storage/record-store";
import { selectRecords, selectTags } from "@/lib/storage/record-tables";
import { withoutDeletedTags } from "@/lib/tags/tag-model";
import type { Task } from "@/lib/tasks/task-model";

import { BACKUP_FORMAT } from "./backup-format";

const PAGE_SIZE = 500;

/** A JSON list with a record on each line, in pieces of a page or less. */
function listInPieces(lines: readonly string[]): string[] {
  const pieces = ["["];
  for (let start = 0; start < lines.length; start += PAGE_SIZE) {
    const page = lines.slice(start, start + PAGE_SIZE);
    pieces.push(`${start === 0 ? "" : ","}\n    ${page.join(",\n    ")}`);
  }
  return [...pieces, "\n  ]"];
}

/** Everything as of one moment, as JSON in pieces that are each quick to write out. */
export function writeBackup(records: RecordStore): Promise<string[]> {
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

    return [
      `{\n  "format": ${BACKUP_FORMAT},\n  "tags": `,
      ...listInPieces(tags.map((tag) => JSON.stringify(tag))),
      ',\n  "tasks": ',
      ...listInPieces(tasks),
      ',\n  "otherVersions": ',
      ...listInPieces(otherVersions),
      "\n}\n",
    ];
  });
}
