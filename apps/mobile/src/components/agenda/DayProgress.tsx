import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Glyph } from "@/components/controls/Glyph";
import { Label } from "@/components/controls/Label";
import { Tap } from "@/components/controls/Tap";
import { themed } from "@/design/theming";
import { corner, space, TOUCH } from "@/design/tokens";

interface DayProgressProps {
  done: number;
  total: number;
  overdue: number;
  onShowOverdue: () => void;
}

/** Stays above the list, so what is overdue is told even when it has scrolled away. */
export function DayProgress({ done, total, overdue, onShowOverdue }: DayProgressProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Label kind="small" tone="softInk">
        <Label kind="smallStrong" tone="brand">
          {done} of {total}
        </Label>{" "}
        done
      </Label>
      <View aria-hidden style={styles.track}>
        <View style={[styles.filled, { width: `${(100 * done) / total}%` }]} />
      </View>
      {overdue > 0 && (
        <Tap
          accessibilityHint="Scrolls to the first one"
          onPress={onShowOverdue}
          style={styles.overdue}
        >
          <Glyph name="alert-circle" size={15} tone="alert" />
          <Label kind="smallStrong" tone="alert">
            {overdue} overdue
          </Label>
        </Tap>
      )}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    line: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      columnGap: space.cozy,
      minHeight: TOUCH,
      marginVertical: -6,
      paddingHorizontal: space.roomy,
    },
    track: {
      flex: 1,
      minWidth: space.wide,
      height: 6,
      borderRadius: corner.pill,
      backgroundColor: palette.line,
    },
    filled: { height: 6, borderRadius: corner.pill, backgroundColor: palette.brand },
    overdue: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.tight,
      borderRadius: corner.field,
    },
  }),
);
