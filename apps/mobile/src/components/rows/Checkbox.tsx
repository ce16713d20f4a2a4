import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Glyph } from "@/components/controls/Glyph";
import { Tap } from "@/components/controls/Tap";
import { themed } from "@/design/theming";
import { corner, space } from "@/design/tokens";

/** The width of whatever stands at a row's start. */
export const ROW_LEAD_WIDTH = 50;

interface CheckboxProps {
  label: string;
  checked: boolean;
  onToggle: () => void;
}

export function Checkbox({ label, checked, onToggle }: CheckboxProps): ReactNode {
  const styles = useStyles();

  function toggle(): void {
    onToggle();
    // A device that can't buzz has still ticked the row.
    if (!checked) impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
  }

  return (
    <Tap
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={toggle}
      style={styles.target}
    >
      <View style={[styles.ring, checked && styles.filled]}>
        {checked && <Glyph name="checkmark" size={18} tone="onBrand" />}
      </View>
    </Tap>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    // The ring stays beside the first lines of a long title.
    target: {
      width: ROW_LEAD_WIDTH,
      alignItems: "center",
      justifyContent: "flex-start",
      paddingTop: space.roomy,
      borderRadius: corner.card,
    },
    ring: {
      width: 26,
      height: 26,
      alignItems: "center",
      justifyContent: "center",
      borderWidth: 1.5,
      borderColor: palette.brand,
      borderRadius: corner.pill,
    },
    filled: { backgroundColor: palette.brand },
  }),
);
