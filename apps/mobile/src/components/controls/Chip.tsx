import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { themed, usePalette } from "@/design/theming";
import { corner } from "@/design/tokens";

import { Dot } from "./Dot";
import { Glyph, type GlyphName } from "./Glyph";
import { Label } from "./Label";
import { pressedState, Tap, type TapProps } from "./Tap";

interface ChipProps extends TapProps {
  label: string;
  chosen: boolean;
  icon?: GlyphName;
  dot?: string;
}

export function Chip({ label, chosen, icon, dot, role = "button", ...rest }: ChipProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const tone = chosen ? "onBrand" : "ink";
  return (
    <Tap
      role={role}
      aria-label={label}
      {...(role === "button" ? pressedState(chosen) : { "aria-checked": chosen })}
      {...rest}
      style={[styles.chip, chosen && styles.chosen]}
    >
      {icon && <Glyph name={icon} size={16} tone={tone} />}
      {dot && <Dot color={chosen ? palette.onBrand : dot} />}
      <Label tone={tone} style={styles.label}>
        {label}
      </Label>
    </Tap>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    chip: {
      flexDirection: "row",
      alignItems: "center",
      gap: 6,
      maxWidth: "100%",
      paddingHorizontal: 13,
      borderWidth: 1,
      borderColor: palette.line,
      borderRadius: corner.sheet,
      backgroundColor: palette.card,
    },
    chosen: { borderColor: palette.brand, backgroundColor: palette.brand },
    label: { flexShrink: 1 },
  }),
);
