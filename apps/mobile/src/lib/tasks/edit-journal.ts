import type { TaskEdit } from "./task-edits";

/** Holds edits that the screen already shows and the database doesn't have yet. */
export interface EditJournal {
  read: () => TaskEdit[];
  write: (edits: readonly TaskEdit[]) => void;
}

// A phone lets an app finish a write when it leaves the screen, so there is nothing to hold.
export const editJournal: EditJournal = { read: () => [], write: () => undefined };
