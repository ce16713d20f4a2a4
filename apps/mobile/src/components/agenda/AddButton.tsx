import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Glyph } from "@/components/controls/Glyph";
import { Tap } from "@/components/controls/Tap";
import { themed } from "@/design/theming";
import { corner, space } from "@/design/tokens";

export const ADD_BUTTON_SIZE = 56;

export function AddButton({ hint, onPress }: { hint: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Tap aria-label="Add task" accessibilityHint={hint} onPress={onPress} style={styles.button}>
      <Glyph name="add" size={30} tone="onBrand" />
    </Tap>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    button: {
      position: "absolute",
      end: space.roomy,
      bottom: space.roomy,
      width: ADD_BUTTON_SIZE,
      height: ADD_BUTTON_SIZE,
      alignItems: "center",
      borderRadius: corner.pill,
      backgroundColor: palette.brand,
      boxShadow: palette.lift,
    },
  }),
);
