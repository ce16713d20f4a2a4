import { useIsFocused } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { Label } from "@/components/controls/Label";
import { Tap } from "@/components/controls/Tap";
import { themed } from "@/design/theming";
import { corner, space } from "@/design/tokens";
import { useTaskActions } from "@/lib/agenda/useTaskActions";
import { usePlanner } from "@/lib/planner/usePlanner";
import { useSignalPart } from "@/lib/state/useSignal";
import type { UndoOffer } from "@/lib/tasks/undo-offers";

import { ADD_BUTTON_SIZE } from "./AddButton";

function describe(offer: UndoOffer | undefined): string | undefined {
  if (!offer) return undefined;
  const count = new Set(offer.reversals.map(({ taskId }) => taskId)).size;
  return `${count === 1 ? "Task" : `${count} tasks`} ${offer.outcome}`;
}

/** Sits at the foot of the screen in front, clear of the "+". */
export function UndoBar(): ReactNode {
  const styles = useStyles();
  const { undo } = useTaskActions();
  const offered = useSignalPart(usePlanner().undoOffers.open, (offers) => describe(offers.at(-1)));
  const text = useIsFocused() ? offered : undefined;

  // For phones. A browser reads out the status region.
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(`${text}. Undo is available.`);
  }, [text]);

  return (
    <View role="status" style={styles.area}>
      {text && (
        <View style={styles.bar}>
          <Label tone="canvas" style={styles.text}>
            {text}
          </Label>
          <Tap onPress={undo} style={styles.undo}>
            <Label kind="strong" tone="canvas">
              Undo
            </Label>
          </Tap>
        </View>
      )}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    area: {
      position: "absolute",
      start: space.cozy,
      end: ADD_BUTTON_SIZE + space.roomy + space.cozy,
      bottom: space.roomy + space.hair,
      maxWidth: 300,
      pointerEvents: "box-none",
    },
    bar: {
      flexDirection: "row",
      minHeight: 52,
      borderRadius: corner.card,
      backgroundColor: palette.ink,
      boxShadow: palette.lift,
    },
    text: { flex: 1, alignSelf: "center", paddingStart: space.roomy, paddingVertical: space.snug },
    undo: { paddingHorizontal: space.roomy, borderRadius: corner.card },
  }),
);
