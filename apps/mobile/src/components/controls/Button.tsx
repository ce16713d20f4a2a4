import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { themed } from "@/design/theming";
import { corner, space } from "@/design/tokens";

import { Glyph, type GlyphName } from "./Glyph";
import { Label } from "./Label";
import { Tap, type TapProps } from "./Tap";

const TONES = { filled: "onBrand", soft: "brand", plain: "brand", danger: "alert" } as const;

interface ButtonProps extends TapProps {
  label: string;
  look?: keyof typeof TONES;
  icon?: GlyphName;
}

export function Button({ label, look = "soft", icon, style, ...rest }: ButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Tap aria-label={label} {...rest} style={[styles.button, styles[look], style]}>
      {icon && <Glyph name={icon} size={18} tone={TONES[look]} />}
      <Label kind={look === "plain" ? "item" : "strong"} tone={TONES[look]} style={styles.label}>
        {label}
      </Label>
    </Tap>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    button: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.snug,
      paddingHorizontal: 18,
      paddingVertical: space.snug,
      borderRadius: corner.sheet,
    },
    label: { flexShrink: 1, textAlign: "center" },
    filled: { backgroundColor: palette.brand },
    soft: { backgroundColor: palette.brandWash },
    plain: { paddingHorizontal: space.tight },
    danger: { backgroundColor: palette.alertWash },
  }),
);
