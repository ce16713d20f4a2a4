import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Glyph, type GlyphName } from "@/components/controls/Glyph";
import { Label } from "@/components/controls/Label";
import { themed } from "@/design/theming";
import { corner, space } from "@/design/tokens";

interface EmptyStateProps {
  icon: GlyphName;
  title: string;
  advice: string;
}

/** Lies over an empty list, which can still be pulled to refresh. */
export function EmptyState({ icon, title, advice }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.area}>
      <View style={styles.badge}>
        <Glyph name={icon} size={30} tone="brand" />
      </View>
      <Label kind="headline" style={styles.text}>
        {title}
      </Label>
      <Label tone="softInk" style={styles.text}>
        {advice}
      </Label>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    area: {
      position: "absolute",
      inset: 0,
      alignItems: "center",
      justifyContent: "center",
      gap: 6,
      paddingHorizontal: space.wide,
      paddingBottom: space.wide,
      pointerEvents: "none",
    },
    badge: {
      marginBottom: 6,
      padding: space.roomy,
      borderRadius: corner.pill,
      backgroundColor: palette.brandWash,
    },
    text: { maxWidth: 320, textAlign: "center" },
  }),
);
