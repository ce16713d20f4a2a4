import type { ReactNode } from "react";

import { Chip } from "@/components/controls/Chip";
import { MomentField } from "@/components/controls/MomentField";
import { shiftDate } from "@/lib/clock/dates";
import { useToday } from "@/lib/clock/useClock";
import { DAY_PART_NAMES } from "@/lib/preferences/day-parts";
import { useTags } from "@/lib/tags/useTags";
import type { TaskDraft } from "@/lib/tasks/task-draft";
import { DAY_PARTS } from "@/lib/tasks/task-model";

import { ChipGroup } from "./ChipGroup";

/** Each takes only its own fields, so typing a title renders none of them. */
type FieldProps<Field extends keyof TaskDraft> = Pick<TaskDraft, Field> & {
  error?: string;
  onChange: (fields: Partial<TaskDraft>) => void;
};

export function DateChoice({ date, error, onChange }: FieldProps<"date">): ReactNode {
  const today = useToday();
  const shortcuts = { None: "", Today: today, Tomorrow: shiftDate(today, 1) };
  return (
    <ChipGroup title="Date" error={error}>
      {Object.entries(shortcuts).map(([label, value]) => (
        <Chip
          key={label}
          label={label}
          chosen={date === value}
          onPress={() => onChange({ date: value })}
        />
      ))}
      <MomentField
        mode="date"
        label="Date"
        value={date}
        chosen={!Object.values(shortcuts).includes(date)}
        onChange={(value) => onChange({ date: value })}
      />
    </ChipGroup>
  );
}

/** A time decides the day part, so choosing a part clears the time. */
export function TimeChoice({
  time,
  dayPart,
  error,
  onChange,
}: FieldProps<"time" | "dayPart">): ReactNode {
  return (
    <ChipGroup title="Time" error={error}>
      {DAY_PARTS.map((part) => {
        const chosen = !time && part === dayPart;
        return (
          <Chip
            key={part}
            label={DAY_PART_NAMES[part]}
            chosen={chosen}
            onPress={() => onChange({ time: "", dayPart: chosen ? "" : part })}
          />
        );
      })}
      <MomentField
        mode="time"
        label="Time"
        value={time}
        chosen={time !== ""}
        onChange={(value) => onChange({ time: value })}
      />
    </ChipGroup>
  );
}

export function TagChoice({ tagIds, onChange }: FieldProps<"tagIds">): ReactNode {
  const tags = useTags();
  if (tags.length === 0) return null;
  return (
    <ChipGroup title="Tags">
      {tags.map(({ id, ids, name, color }) => {
        const others = tagIds.filter((each) => !ids.includes(each));
        const chosen = others.length < tagIds.length;
        return (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            dot={color}
            chosen={chosen}
            onPress={() => onChange({ tagIds: chosen ? others : [...tagIds, id] })}
          />
        );
      })}
    </ChipGroup>
  );
}
