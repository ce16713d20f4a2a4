import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { Card } from "@/components/controls/Card";
import { CardRow } from "@/components/controls/CardRow";
import { Glyph } from "@/components/controls/Glyph";
import { space } from "@/design/tokens";
import { showMessage } from "@/lib/feedback/message";
import { usePlanner } from "@/lib/planner/usePlanner";
import type { TaskField } from "@/lib/sync/merge";
import {
  dismissVersion,
  fieldsToRestore,
  restoreVersion,
  type OtherVersion,
} from "@/lib/sync/other-versions";

import { Difference } from "./Difference";

interface VersionCardProps {
  heading: string;
  other: OtherVersion;
  onRestored?: () => void;
}

function explain({ task, differences }: OtherVersion): string {
  if (!task || task.deleted)
    return "Deleted in one place and changed in another. Restore brings it back.";
  if (differences.length === 0) return "The task now matches this version.";
  const choice = differences.length > 1 ? " Choose what to restore." : "";
  return `Changed in two places at once. This is the change that gave way.${choice}`;
}

export function VersionCard({ heading, other, onRestored }: VersionCardProps): ReactNode {
  const { records } = usePlanner();
  const { task, version, differences } = other;
  const [choices, setChoices] = useState<Partial<Record<TaskField, boolean>>>({});
  const choosable = differences.length > 1;
  const suggested = fieldsToRestore(other);
  const chosen = differences.filter(
    (field) => !choosable || (choices[field] ?? suggested.includes(field)),
  );
  const gone = task?.deleted ?? true;

  const onError = (): void => showMessage("Couldn't save that. The other version is still here.");
  const dismiss = useMutation({ mutationFn: () => dismissVersion(records, other), onError });
  const restore = useMutation({
    mutationFn: () => restoreVersion(records, other, chosen),
    onSuccess: () => onRestored?.(),
    onError,
  });
  const busy = dismiss.isPending || restore.isPending;

  return (
    <Card>
      <CardRow
        label={heading}
        detail={explain(other)}
        leading={<Glyph name="git-compare-outline" tone="brand" />}
      />
      {task &&
        differences.map((field) => {
          const included = chosen.includes(field);
          const toggle = (): void => setChoices({ ...choices, [field]: !included });
          return (
            <Difference
              key={field}
              field={field}
              task={task}
              version={version}
              chosen={included}
              onToggle={choosable ? toggle : undefined}
            />
          );
        })}
      <View style={styles.actions}>
        <Button label="Dismiss" look="plain" disabled={busy} onPress={dismiss.mutate} />
        <Button
          label="Restore"
          disabled={busy || (chosen.length === 0 && !gone)}
          onPress={restore.mutate}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: space.roomy,
    padding: space.snug,
  },
});
