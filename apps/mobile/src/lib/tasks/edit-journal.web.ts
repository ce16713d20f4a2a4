import type { EditJournal } from "./edit-journal";
import type { TaskEdit } from "./task-edits";

const KEY = "planner.unsavedEdits";

// A reload stops the database's worker mid-write. localStorage is written before the screen is.
export const editJournal: EditJournal = {
  read: () => JSON.parse(localStorage.getItem(KEY) ?? "[]") as TaskEdit[],
  write: (edits) => localStorage.setItem(KEY, JSON.stringify(edits)),
};
