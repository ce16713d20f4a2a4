import { createSignal, type Signal } from "@/lib/state/signal";
import type { RecordStore } from "@/lib/storage/record-store";
import { markEdit } from "@/lib/storage/stamp";

import type { EditJournal } from "./edit-journal";
import { saveTaskEdits, type TaskEdit } from "./task-edits";

export type TaskEditRequest = Pick<TaskEdit, "taskId" | "changes" | "basedOn">;

export interface TaskWriter {
  /** Edits on their way to the database. Views draw them at once; a failed one just drops out. */
  pending: Signal<readonly TaskEdit[]>;
  /** Rejects if the edits could not be stored. */
  edit: (...requests: TaskEditRequest[]) => Promise<void>;
}

export async function openTaskWriter(
  records: RecordStore,
  journal: EditJournal,
): Promise<TaskWriter> {
  const interrupted = journal.read();
  if (interrupted.length > 0) {
    await saveTaskEdits(records, interrupted);
    journal.write([]);
  }

  const pending = createSignal<readonly TaskEdit[]>([]);

  function setPending(edits: readonly TaskEdit[]): void {
    pending.set(edits);
    journal.write(edits);
  }

  async function edit(...requests: TaskEditRequest[]): Promise<void> {
    const edits: TaskEdit[] = requests.map((request) => ({ ...request, ...markEdit(records) }));
    try {
      setPending([...pending.get(), ...edits]);
      await saveTaskEdits(records, edits);
    } finally {
      setPending(pending.get().filter((other) => !edits.includes(other)));
    }
  }

  return { pending, edit };
}
