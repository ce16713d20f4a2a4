import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { themed } from "@/design/theming";
import { corner, space } from "@/design/tokens";

import { Glyph, type GlyphName } from "./Glyph";
import { Label } from "./Label";
import { Tap } from "./Tap";

export interface SwipeAction {
  label: string;
  /** What fits on the button, where the label doesn't. */
  shortLabel?: string;
  icon: GlyphName;
  destructive?: boolean;
  run: () => void;
}

export const SWIPE_ACTION_WIDTH = 78;

interface SwipeActionsProps {
  side: "left" | "right";
  actions: readonly SwipeAction[];
  onChosen: () => void;
}

export function SwipeActions({ side, actions, onChosen }: SwipeActionsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.actions, styles[side]]}>
      {actions.map(({ label, shortLabel = label, icon, destructive, run }) => (
        <Tap
          key={label}
          aria-label={label}
          style={[styles.action, destructive && styles.destructive]}
          onPress={() => {
            onChosen();
            run();
          }}
        >
          <Glyph name={icon} size={18} tone="onBrand" />
          <Label kind="smallStrong" tone="onBrand" maxFontSizeMultiplier={1.4}>
            {shortLabel}
          </Label>
        </Tap>
      ))}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    actions: { position: "absolute", top: 0, bottom: 0, flexDirection: "row", gap: space.tight },
    left: { left: 0 },
    right: { right: 0 },
    action: {
      width: SWIPE_ACTION_WIDTH - space.tight,
      alignItems: "center",
      gap: space.hair,
      borderRadius: corner.card,
      backgroundColor: palette.brand,
    },
    destructive: { backgroundColor: palette.alert },
  }),
);
