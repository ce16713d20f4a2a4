import type { ReactNode } from "react";

import { Glyph } from "@/components/controls/Glyph";
import type { SwipeAction } from "@/components/controls/SwipeActions";
import type { TaskRowData } from "@/lib/agenda/agenda-model";
import { whenWords } from "@/lib/agenda/row-words";
import { openTask } from "@/lib/navigation/sheet-routes";
import { tagsAmong } from "@/lib/tags/tag-model";

import { Checkbox } from "./Checkbox";
import { useRowSurroundings } from "./row-context";
import { RowCard } from "./RowCard";
import { TagPill } from "./TagPill";

interface TaskCardProps {
  row: TaskRowData;
  actions?: readonly SwipeAction[];
  onMenu?: () => void;
}

export function TaskCard({ row, actions, onMenu }: TaskCardProps): ReactNode {
  const surroundings = useRowSurroundings();
  const { taskId, title, done, overdue, urgent, hasNotes } = row;
  const when = whenWords(row, surroundings);
  const tags = tagsAmong(surroundings.tags, row.tagIds);
  const hasOtherVersion = surroundings.withOtherVersion.has(taskId);
  return (
    <RowCard
      title={title}
      sentence={[
        `Task: ${title}`,
        ...when,
        ...tags.map(({ name }) => name),
        urgent && "urgent",
        hasNotes && "has notes",
        hasOtherVersion && "has another version",
        done && "done",
      ]}
      icon="create-outline"
      detail={when.join(" · ")}
      state={done ? "done" : overdue ? "overdue" : undefined}
      leading={
        <Checkbox
          label={title}
          checked={done}
          onToggle={() => surroundings.taskActions.setDone(taskId, !done)}
        />
      }
      trailing={urgent && <Glyph name="flag" size={17} tone={done ? "softInk" : "alert"} />}
      onPress={() => openTask(taskId)}
      actions={actions}
      onMenu={onMenu}
    >
      {hasNotes && <Glyph name="reader-outline" size={14} />}
      {hasOtherVersion && <Glyph name="git-compare-outline" size={14} tone="brand" />}
      {tags.map((tag, index) => (
        // By position, so that a recycled row reuses its pills.
        <TagPill key={index} tag={tag} />
      ))}
    </RowCard>
  );
}
