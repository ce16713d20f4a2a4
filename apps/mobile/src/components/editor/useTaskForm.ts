import { useRef, useState } from "react";

import { landingOf } from "@/lib/agenda/landing";
import { useAgendaDay } from "@/lib/agenda/useAgendaDay";
import { useTaskActions } from "@/lib/agenda/useTaskActions";
import type { PlainDate } from "@/lib/clock/dates";
import { useFormats } from "@/lib/clock/useClock";
import { showMessage } from "@/lib/feedback/message";
import { useLeaveGuard } from "@/lib/navigation/useLeaveGuard";
import { usePlanner } from "@/lib/planner/usePlanner";
import {
  draftChanges,
  draftErrors,
  draftOf,
  type DraftErrors,
  type TaskDraft,
} from "@/lib/tasks/task-draft";
import type { TaskChanges } from "@/lib/tasks/task-edits";
import type { Task } from "@/lib/tasks/task-model";

export interface TaskFormState {
  draft: TaskDraft;
  errors: DraftErrors;
  /** Says where the task will be found. */
  landing?: string;
  saveFailed: boolean;
  change: (fields: Partial<TaskDraft>) => void;
  /** Returns whether the draft was valid. `extra` is saved along with it. */
  save: (extra?: TaskChanges) => boolean;
  remove: () => void;
}

/** Edits `task`, or a new task on `date` if there is none. */
export function useTaskForm(task: Task | undefined, date: PlainDate | undefined): TaskFormState {
  const { taskWriter, records } = usePlanner();
  const taskActions = useTaskActions();
  const day = useAgendaDay();
  const formats = useFormats();
  const [taskId] = useState(() => task?.id ?? records.newId());
  // Only what the user touched, so that a restored version can come in underneath it.
  const [touched, setTouched] = useState<Partial<TaskDraft>>({});
  const [triedEmpty, setTriedEmpty] = useState(false);
  const [saveFailed, setSaveFailed] = useState(false);
  const saving = useRef(false);

  const opened = draftOf(task ?? { date });
  const draft = { ...opened, ...touched };
  const unsaved = Object.keys(draftChanges(draft, opened)).length > 0;
  const close = useLeaveGuard(unsaved);

  const errors = draftErrors(draft);
  const untitled = draft.title.trim() === "";
  const landing =
    errors.date || errors.time
      ? undefined
      : landingOf(
          {
            date: draft.date || undefined,
            time: draft.time || undefined,
            dayPart: draft.dayPart || undefined,
            urgent: draft.urgent,
          },
          day,
          formats,
        );

  function save(extra?: TaskChanges): boolean {
    setTriedEmpty(untitled);
    if (Object.values(errors).some(Boolean)) return false;
    if (!unsaved && !extra) close();
    else if (!saving.current) {
      saving.current = true;
      const changes = {
        ...draftChanges(draft, task ? opened : draftOf({})),
        ...extra,
      };
      taskWriter.edit({ taskId, changes, basedOn: task }).then(
        () => {
          close();
          if (landing?.inSight === false) showMessage(`Saved. ${landing.words}.`);
        },
        () => {
          saving.current = false;
          setSaveFailed(true);
        },
      );
    }
    return true;
  }

  return {
    draft,
    // An empty title is no mistake until the user tries to save it.
    errors: untitled && !triedEmpty ? { ...errors, title: undefined } : errors,
    landing: landing?.words,
    saveFailed,
    change: (fields) => setTouched((before) => ({ ...before, ...fields })),
    save,
    remove() {
      if (saving.current) return;
      saving.current = true;
      taskActions.remove(taskId);
      close();
    },
  };
}
