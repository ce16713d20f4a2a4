import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { themed } from "@/design/theming";
import { corner, space } from "@/design/tokens";

import { Glyph } from "./Glyph";
import { Label } from "./Label";

interface NoticeProps extends PropsWithChildren {
  text: string;
  /** Something went wrong, and a screen reader says so at once. */
  problem?: boolean;
}

/** A message that stays on the screen. Children are its buttons. */
export function Notice({ text, problem, children }: NoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.notice, problem && styles.problem]}>
      <View style={styles.message}>
        <Glyph
          name={problem ? "alert-circle-outline" : "information-circle-outline"}
          tone={problem ? "alert" : "brand"}
        />
        <Label role={problem ? "alert" : undefined} style={styles.text}>
          {text}
        </Label>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    notice: {
      gap: space.tight,
      padding: space.cozy,
      borderRadius: corner.card,
      backgroundColor: palette.brandWash,
    },
    problem: { backgroundColor: palette.alertWash },
    message: { flexDirection: "row", alignItems: "center", gap: space.snug },
    text: { flex: 1 },
    actions: {
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "flex-end",
      gap: space.cozy,
    },
  }),
);
