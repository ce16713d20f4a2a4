import type { Tag } from "@/lib/tags/tag-model";
import type { Task } from "@/lib/tasks/task-model";

export const BACKUP_FORMAT = 1;
export const BACKUP_LIMIT_MB = 50;
export const BACKUP_LIMIT_BYTES = BACKUP_LIMIT_MB * 2 ** 20;

/** The records of a backup, tombstones included. */
export interface Backup {
  tags: Tag[];
  tasks: Task[];
  /** Losing edits of tasks. They have their own list so that no reader takes them for tasks. */
  otherVersions: Task[];
}

/** A file that the user chose. Its size is known without reading it. */
export interface ChosenFile {
  size: number;
  bytes: () => Promise<Uint8Array>;
}

/** Why a file can't be imported. The message is for the user. */
export class BackupRefusal extends Error {}
