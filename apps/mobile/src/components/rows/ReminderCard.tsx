import type { ReactNode } from "react";

import type { ReminderRowData } from "@/lib/agenda/agenda-model";
import { whenWords } from "@/lib/agenda/row-words";
import { useCalendarActions } from "@/lib/calendar/useCalendarWeek";
import { openItem } from "@/lib/navigation/sheet-routes";

import { Checkbox } from "./Checkbox";
import { useRowSurroundings } from "./row-context";
import { RowCard } from "./RowCard";

export function ReminderCard({ row }: { row: ReminderRowData }): ReactNode {
  const { toggleReminder } = useCalendarActions();
  const { title, item, source, done, overdue } = row;
  const words = [...whenWords(row, useRowSurroundings()), ...(source ? [source.name] : [])];
  return (
    <RowCard
      title={title}
      sentence={[`Reminder: ${title}`, ...words, done && "done"]}
      icon="notifications-outline"
      iconColor={source?.color}
      detail={words.join(" · ")}
      state={done ? "done" : overdue ? "overdue" : undefined}
      leading={<Checkbox label={title} checked={done} onToggle={() => toggleReminder(item)} />}
      onPress={() => openItem(item)}
    />
  );
}
