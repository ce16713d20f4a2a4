import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { Dialog } from "@/components/controls/Dialog";
import { Label } from "@/components/controls/Label";
import { themed, usePalette } from "@/design/theming";
import { corner, space } from "@/design/tokens";
import { drawnMessage, drawnQuestion } from "@/lib/feedback/drawn-feedback";
import { useSignal } from "@/lib/state/useSignal";

export function BrowserChrome(): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const message = useSignal(drawnMessage);
  const question = useSignal(drawnQuestion);
  return (
    <>
      <style>{`
        html { color-scheme: ${palette.scheme}; background: ${palette.canvas}; }
        :focus-visible { outline: 2px solid ${palette.brand}; outline-offset: 1px; }
        textarea:focus-visible, input:not([type="date"], [type="time"]):focus-visible {
          outline: none; box-shadow: 0 2px 0 ${palette.brand}; caret-color: ${palette.brand};
        }
        textarea { field-sizing: content; }
      `}</style>
      <View role="status" style={styles.messageArea}>
        {message && (
          <Label tone="canvas" style={styles.message}>
            {message}
          </Label>
        )}
      </View>
      {question && (
        <Dialog title={question.title} onClose={() => question.answer(false)}>
          {question.detail && <Label tone="softInk">{question.detail}</Label>}
          <View style={styles.answers}>
            <Button label={question.no ?? "Cancel"} onPress={() => question.answer(false)} />
            <Button
              label={question.yes}
              look={question.destructive ? "danger" : "filled"}
              onPress={() => question.answer(true)}
            />
          </View>
        </Dialog>
      )}
    </>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    messageArea: {
      position: "absolute",
      left: space.roomy,
      right: space.roomy,
      bottom: 148,
      alignItems: "center",
      pointerEvents: "none",
    },
    message: {
      maxWidth: 480,
      paddingHorizontal: space.roomy,
      paddingVertical: space.cozy,
      borderRadius: corner.card,
      backgroundColor: palette.ink,
    },
    answers: {
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "flex-end",
      gap: space.snug,
    },
  }),
);
