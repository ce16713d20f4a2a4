import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { ItemDetails } from "@/components/calendar/ItemDetails";
import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/controls/Notice";
import { Sheet } from "@/components/shell/Sheet";
import { externalKey, type ExternalItem } from "@/lib/calendar/calendar-model";
import { useCalendarActions, useCalendarWeek } from "@/lib/calendar/useCalendarWeek";
import { goBack } from "@/lib/navigation/go-back";

function CompleteButton({ reminder }: { reminder: ExternalItem }): ReactNode {
  const { toggleReminder } = useCalendarActions();
  // The sheet can still be tapped while it fades, and a second tap would undo the first.
  const [pressed, setPressed] = useState(false);

  function toggleAndClose(): void {
    setPressed(true);
    toggleReminder(reminder);
    goBack();
  }

  if (reminder.completed && reminder.repeats) {
    return <Notice text="Completed. It repeats, so it has moved on to its next date." />;
  }
  return (
    <Button
      label={reminder.completed ? "Mark as not done" : "Complete"}
      look={reminder.completed ? "soft" : "filled"}
      icon={reminder.completed ? "arrow-undo-outline" : "checkmark"}
      disabled={pressed}
      onPress={toggleAndClose}
    />
  );
}

/** The read-only sheet of an event or a reminder. */
export function ItemScreen(): ReactNode {
  const { key } = useLocalSearchParams<{ key?: string }>();
  const { items, sources, loading } = useCalendarWeek();
  const item = items.find((candidate) => externalKey(candidate) === key);

  return (
    <Sheet title={String(key).startsWith("reminder:") ? "Reminder" : "Event"} onClose={goBack}>
      {item ? (
        <ItemDetails item={item} source={sources.find(({ id }) => id === item.sourceId)} />
      ) : (
        <Notice
          text={
            loading
              ? "Loading…"
              : "This is no longer here. It may have been moved, completed or deleted in another app."
          }
        />
      )}
      {item?.kind === "reminder" && <CompleteButton reminder={item} />}
    </Sheet>
  );
}
