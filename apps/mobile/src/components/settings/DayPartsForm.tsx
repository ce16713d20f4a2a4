import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { Card } from "@/components/controls/Card";
import { CardRow } from "@/components/controls/CardRow";
import { FieldError } from "@/components/controls/FieldError";
import { Label } from "@/components/controls/Label";
import { MomentField } from "@/components/controls/MomentField";
import { space } from "@/design/tokens";
import { DAY_PART_NAMES, dayPartsSchema, type DayPartSettings } from "@/lib/preferences/day-parts";
import { usePreference } from "@/lib/preferences/usePreference";
import { DAY_PARTS } from "@/lib/tasks/task-model";

export function DayPartsForm(): ReactNode {
  const [stored, store] = usePreference("dayParts");
  const [draft, setDraft] = useState(stored);
  const [saved, setSaved] = useState<DayPartSettings>();
  const error = dayPartsSchema.safeParse(draft).error?.issues[0]?.message;
  const changed = DAY_PARTS.some((part) => draft[`${part}Start`] !== stored[`${part}Start`]);

  async function save(): Promise<void> {
    if (!changed || (await store(draft))) setSaved(draft);
  }

  return (
    <Card title="Parts of the day">
      {DAY_PARTS.map((part) => {
        const label = `${DAY_PART_NAMES[part]} starts`;
        const field = `${part}Start` as const;
        return (
          <CardRow key={part} label={label}>
            <MomentField
              mode="time"
              label={label}
              value={draft[field]}
              onChange={(time) =>
                setDraft((now) => (now[field] === time ? now : { ...now, [field]: time }))
              }
            />
          </CardRow>
        );
      })}
      <View style={styles.foot}>
        <View style={styles.message}>
          <FieldError message={error} />
          {!error && (
            <Label kind="small" tone="softInk" aria-live="polite">
              {saved === draft ? "Saved" : changed ? "Not saved yet" : "For this device"}
            </Label>
          )}
        </View>
        <Button
          label="Save"
          look={changed ? "filled" : "soft"}
          disabled={Boolean(error)}
          onPress={() => void save()}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  foot: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.cozy,
    paddingHorizontal: 14,
    paddingVertical: space.snug,
  },
  message: { flex: 1 },
});
