import { useRef, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View, type TextInput } from "react-native";

import { Button } from "@/components/controls/Button";
import { Card } from "@/components/controls/Card";
import { Glyph } from "@/components/controls/Glyph";
import { Label } from "@/components/controls/Label";
import { Notice } from "@/components/controls/Notice";
import { SwitchRow } from "@/components/controls/SwitchRow";
import { TextField } from "@/components/controls/TextField";
import { Sheet } from "@/components/shell/Sheet";
import { textKinds } from "@/design/tokens";
import { dateInWords } from "@/lib/agenda/row-words";
import type { PlainDate } from "@/lib/clock/dates";
import { useClock } from "@/lib/clock/useClock";
import { wallClockAt } from "@/lib/clock/zones";
import { goBack } from "@/lib/navigation/go-back";
import { suggestionAsDraft } from "@/lib/tasks/task-draft";
import type { Task } from "@/lib/tasks/task-model";

import { DateChoice, TagChoice, TimeChoice } from "./DraftFields";
import { SuggestionButton } from "./SuggestionButton";
import { useTaskForm } from "./useTaskForm";

interface TaskFormProps extends PropsWithChildren {
  /** Absent for a new task, which starts on `date`. */
  task?: Task;
  date?: PlainDate;
}

/** Children go under the text fields. */
export function TaskForm({ task, date, children }: TaskFormProps): ReactNode {
  const { draft, errors, landing, saveFailed, change, save, remove } = useTaskForm(task, date);
  const titleField = useRef<TextInput>(null);
  const blocked = Object.values(errors).some(Boolean);

  function submit(): void {
    // A browser takes the focus away after Return, a timer later.
    if (!save()) requestAnimationFrame(() => setTimeout(() => titleField.current?.focus()));
  }

  return (
    <Sheet
      tall
      title={task ? "Edit task" : "New task"}
      closeLabel="Cancel"
      onClose={goBack}
      action={<Button label="Save" look="filled" disabled={blocked} onPress={submit} />}
    >
      {saveFailed && (
        <Notice problem text="Couldn't save the task. Your changes are still here, so try again." />
      )}
      {task?.completedAt && (
        <CompletedNotice at={task.completedAt} onReopen={() => save({ completedAt: null })} />
      )}
      <Card>
        <View>
          <TextField
            ref={titleField}
            label="Title"
            value={draft.title}
            error={errors.title}
            autoFocus
            multiline
            enterKeyHint="done"
            // Phones go by submitBehavior and browsers by blurOnSubmit.
            submitBehavior="submit"
            blurOnSubmit
            onChangeText={(title) => change({ title })}
            onSubmitEditing={submit}
            style={styles.title}
          />
          {draft.title !== task?.title && (
            <SuggestionButton
              title={draft.title}
              planned={draft.date}
              onUse={(suggestion) => {
                change(suggestionAsDraft(suggestion, draft));
                titleField.current?.focus();
              }}
            />
          )}
        </View>
        <TextField
          label="Notes"
          value={draft.notes}
          error={errors.notes}
          multiline
          onChangeText={(notes) => change({ notes })}
          style={styles.notes}
        />
      </Card>
      {children}
      <DateChoice date={draft.date} error={errors.date} onChange={change} />
      <TimeChoice time={draft.time} dayPart={draft.dayPart} error={errors.time} onChange={change} />
      <TagChoice tagIds={draft.tagIds} onChange={change} />
      <Card>
        <SwitchRow
          label="Urgent"
          detail="Always shown in Today"
          leading={<Glyph name="flag-outline" />}
          value={draft.urgent}
          onChange={(urgent) => change({ urgent })}
        />
      </Card>
      {landing && !task?.completedAt && (
        <Label kind="small" tone="softInk" style={styles.landing}>
          {landing}
        </Label>
      )}
      {task && <Button label="Delete" look="danger" icon="trash-outline" onPress={remove} />}
    </Sheet>
  );
}

function CompletedNotice({ at, onReopen }: { at: string; onReopen: () => void }): ReactNode {
  const { date: today, zone, formats } = useClock();
  return (
    <Notice
      text={`Completed on ${dateInWords(wallClockAt(Date.parse(at), zone).date, { today, formats })}`}
    >
      <Button label="Reopen" look="plain" onPress={onReopen} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: textKinds.headline.fontSize, fontWeight: "600" },
  // Long notes scroll inside the field, which then always fits above the keyboard.
  notes: { minHeight: 64, maxHeight: 180, textAlignVertical: "top" },
  landing: { textAlign: "center" },
});
