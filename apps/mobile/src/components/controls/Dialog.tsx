import type { PropsWithChildren, ReactNode } from "react";
import { Modal, ScrollView, StyleSheet, View } from "react-native";

import { themed } from "@/design/theming";
import { corner, space } from "@/design/tokens";

import { Label } from "./Label";
import { Scrim } from "./Scrim";

interface DialogProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A small box over everything, for a question or a short menu. */
export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <View style={styles.centre}>
        <Scrim onPress={onClose} />
        <ScrollView style={styles.box} contentContainerStyle={styles.content}>
          <Label kind="headline" heading={2} numberOfLines={3}>
            {title}
          </Label>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    centre: { flex: 1, alignItems: "center", justifyContent: "center", padding: space.roomy },
    box: {
      flexGrow: 0,
      width: "100%",
      maxWidth: 380,
      borderRadius: corner.sheet,
      borderWidth: 1,
      borderColor: palette.line,
      backgroundColor: palette.card,
    },
    content: { gap: space.cozy, padding: space.roomy },
  }),
);
