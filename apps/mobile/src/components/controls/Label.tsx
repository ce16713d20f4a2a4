import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { themed } from "@/design/theming";
import { textKinds } from "@/design/tokens";

export type Tone = "ink" | "softInk" | "brand" | "onBrand" | "alert" | "canvas";

interface LabelProps extends TextProps {
  kind?: keyof typeof textKinds;
  tone?: Tone;
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3 | 4;
}

/** All text in the app. */
export function Label({
  kind = "prose",
  tone = "ink",
  heading,
  style,
  ...rest
}: LabelProps): ReactNode {
  const tones = useTones();
  const role = heading && ({ role: "heading", "aria-level": heading } as const);
  return <Text {...role} {...rest} style={[kinds[kind], tones[tone], style]} />;
}

const kinds = StyleSheet.create(textKinds);

const useTones = themed((palette) =>
  StyleSheet.create({
    ink: { color: palette.ink },
    softInk: { color: palette.softInk },
    brand: { color: palette.brand },
    onBrand: { color: palette.onBrand },
    alert: { color: palette.alert },
    canvas: { color: palette.canvas },
  }),
);
