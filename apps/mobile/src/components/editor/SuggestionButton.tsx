import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/controls/Button";
import { space } from "@/design/tokens";
import { dateInWords } from "@/lib/agenda/row-words";
import { suggestFromTitle, type CaptureSuggestion } from "@/lib/capture/suggest";
import { useClock } from "@/lib/clock/useClock";
import { DAY_PART_NAMES } from "@/lib/preferences/day-parts";
import { useFrameBehind } from "@/lib/state/useFrameBehind";
import { tagsAmong } from "@/lib/tags/tag-model";
import { useTags } from "@/lib/tags/useTags";
import { dateSchema } from "@/lib/tasks/task-model";

interface SuggestionButtonProps {
  title: string;
  planned: string;
  onUse: (suggestion: CaptureSuggestion) => void;
}

/** Offers the date, time and tags that a title names. Nothing changes without the tap. */
export function SuggestionButton({ title, planned, onUse }: SuggestionButtonProps): ReactNode {
  const { date: today, time: now, formats } = useClock();
  const tags = useTags();
  const context = {
    today,
    time: now,
    planned: dateSchema.safeParse(planned).data,
    locale: formats.locale,
    tags,
  };
  // Reading the title waits until the keystroke has been drawn.
  const suggestion = suggestFromTitle(useFrameBehind(title), context);
  if (!suggestion) return null;

  const { date, time, dayPart, tagIds } = suggestion;
  const words = [
    date && dateInWords(date, { today, formats }),
    time ? formats.time(time) : dayPart && DAY_PART_NAMES[dayPart],
    ...tagsAmong(tags, tagIds).map(({ name }) => name),
  ];

  function use(): void {
    const latest = suggestFromTitle(title, context);
    if (latest) onUse(latest);
  }

  return (
    <Button
      label={`Use ${words.filter(Boolean).join(" · ")}`}
      icon="sparkles-outline"
      onPress={use}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: "flex-start",
    marginHorizontal: space.cozy,
    marginBottom: space.cozy,
    marginTop: space.tight,
    paddingHorizontal: 14,
  },
});
