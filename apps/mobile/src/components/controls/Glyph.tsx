import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactNode } from "react";

import { usePalette } from "@/design/theming";

import type { Tone } from "./Label";

export type GlyphName = ComponentProps<typeof Ionicons>["name"];

interface GlyphProps {
  name: GlyphName;
  size?: number;
  tone?: Tone;
  /** A tag's or a calendar's own colour, in place of a tone. */
  color?: string;
}

/** A decorative icon. The control around it carries the name. */
export function Glyph({ name, size = 20, tone = "softInk", color }: GlyphProps): ReactNode {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette[tone]} />;
}
