import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Glyph } from "@/components/controls/Glyph";
import { Label } from "@/components/controls/Label";
import { Tap } from "@/components/controls/Tap";
import { space } from "@/design/tokens";
import { useFormats } from "@/lib/clock/useClock";
import type { TaskField } from "@/lib/sync/merge";
import { useTags } from "@/lib/tags/useTags";
import type { Task } from "@/lib/tasks/task-model";

import { FIELD_WORDING } from "./field-wording";

interface DifferenceProps {
  field: TaskField;
  task: Task;
  version: Task;
  chosen: boolean;
  /** Absent when there is nothing to choose between. */
  onToggle?: () => void;
}

/** One field as an other version has it, over what the task has now. */
export function Difference({ field, task, version, chosen, onToggle }: DifferenceProps): ReactNode {
  const formats = useFormats();
  const tags = useTags();
  const { name, show } = FIELD_WORDING[field];
  const other = show(version, formats, tags) || "None";
  const now = `Now: ${show(task, formats, tags) || "None"}`;
  const text = (
    <View style={styles.text}>
      <Label kind="smallStrong" tone="softInk">
        {name}
      </Label>
      <Label kind="item">{other}</Label>
      <Label kind="small" tone="softInk">
        {now}
      </Label>
    </View>
  );
  if (!onToggle) return <View style={styles.row}>{text}</View>;
  return (
    <Tap role="checkbox" aria-checked={chosen} onPress={onToggle} style={styles.row}>
      {text}
      <Glyph
        name={chosen ? "checkbox" : "square-outline"}
        size={24}
        tone={chosen ? "brand" : "softInk"}
      />
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.cozy,
    paddingHorizontal: 14,
    paddingVertical: space.snug,
  },
  text: { flex: 1, gap: space.hair },
});
