import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/controls/Button";
import { Label } from "@/components/controls/Label";
import { Scrim } from "@/components/controls/Scrim";
import { themed } from "@/design/theming";
import { corner, space } from "@/design/tokens";
import { useColumnCount } from "@/design/useColumnCount";
import { useShortcut } from "@/lib/input/useShortcut";

interface SheetProps extends PropsWithChildren {
  title: string;
  closeLabel?: string;
  onClose: () => void;
  /** The main button. It stays in the header, where no keyboard can cover it. */
  action?: ReactNode;
  /** Takes a phone's whole screen, where it would otherwise rise from the bottom. */
  tall?: boolean;
  /** False when the child is a list that scrolls by itself. */
  scrolls?: boolean;
}

/** The body of a route that opens over another. On a tablet it is a centred panel. */
export function Sheet({
  title,
  closeLabel = "Close",
  onClose,
  action,
  tall,
  scrolls = true,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const centred = useColumnCount() > 1;
  useShortcut("Escape", onClose);

  const insets = { paddingLeft: left, paddingRight: right, paddingBottom: bottom };
  const shape = centred
    ? [
        styles.panel,
        !scrolls && styles.fill,
        { marginTop: top + space.wide, marginBottom: bottom + space.wide },
      ]
    : [
        insets,
        tall
          ? [styles.fill, { paddingTop: top }]
          : [styles.rising, { marginTop: top + space.wide }],
      ];

  // One tree for every shape, so that rotating or folding keeps what is inside.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, centred ? styles.centre : styles.foot]}
    >
      <Scrim onPress={onClose} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, shape]}
      >
        <View style={styles.header}>
          <View style={[styles.side, styles.start]}>
            <Button label={closeLabel} look="plain" onPress={onClose} />
          </View>
          <Label kind="strong" heading={1} style={styles.title}>
            {title}
          </Label>
          <View style={[styles.side, styles.end]}>{action}</View>
        </View>
        {scrolls ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    fill: { flex: 1 },
    centre: { alignItems: "center", justifyContent: "center" },
    foot: { justifyContent: "flex-end" },
    sheet: { flexShrink: 1, width: "100%", backgroundColor: palette.canvas },
    panel: {
      maxWidth: 540,
      maxHeight: 820,
      borderWidth: 1,
      borderColor: palette.line,
      borderRadius: corner.sheet,
      boxShadow: palette.lift,
      overflow: "hidden",
    },
    rising: { borderTopLeftRadius: corner.sheet, borderTopRightRadius: corner.sheet },
    header: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.snug,
      padding: space.cozy,
      paddingBottom: space.snug,
    },
    side: { flexGrow: 1, minWidth: 84 },
    start: { alignItems: "flex-start" },
    end: { alignItems: "flex-end" },
    title: { flexShrink: 1, textAlign: "center" },
    content: {
      gap: space.roomy,
      padding: space.cozy,
      paddingTop: space.tight,
      paddingBottom: space.wide,
    },
  }),
);
