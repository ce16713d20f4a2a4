import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { corner } from "@/design/tokens";

import { Glyph, type GlyphName } from "./Glyph";
import { Tap, type TapProps } from "./Tap";

interface IconButtonProps extends TapProps {
  label: string;
  icon: GlyphName;
}

export function IconButton({ label, icon, style, ...rest }: IconButtonProps): ReactNode {
  return (
    <Tap aria-label={label} {...rest} style={[styles.button, style]}>
      <Glyph name={icon} size={23} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", borderRadius: corner.pill },
});
