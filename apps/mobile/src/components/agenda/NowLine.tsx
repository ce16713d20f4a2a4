import { createContext, use, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Label } from "@/components/controls/Label";
import { themed } from "@/design/theming";
import { space } from "@/design/tokens";
import type { RowData } from "@/lib/agenda/agenda-model";
import { minutesUntilNext } from "@/lib/agenda/now";
import { durationInWords } from "@/lib/agenda/row-words";
import { useClock } from "@/lib/clock/useClock";

export const RowsOfToday = createContext<readonly RowData[]>([]);

/** Watches the clock by itself, so a passing minute redraws only this line. */
export function NowLine(): ReactNode {
  const styles = useStyles();
  const now = useClock();
  const minutes = minutesUntilNext(use(RowsOfToday), now);
  const time = now.formats.time(now.time);
  const next = minutes === undefined ? undefined : `next in ${durationInWords(minutes)}`;
  return (
    <View
      testID="now-line"
      accessible
      role="note"
      aria-label={[`Now ${time}`, next].filter(Boolean).join(", ")}
      style={styles.line}
    >
      <Label kind="smallStrong" tone="brand">
        {time}
      </Label>
      <View style={styles.rule} />
      {next && (
        <Label kind="small" tone="brand" style={styles.next}>
          {next}
        </Label>
      )}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    line: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.snug,
      paddingHorizontal: space.tight,
      paddingTop: space.hair,
      paddingBottom: space.snug,
    },
    rule: {
      flexGrow: 1,
      minWidth: space.wide,
      height: 2,
      borderRadius: 1,
      backgroundColor: palette.brand,
    },
    next: { flexShrink: 1 },
  }),
);
