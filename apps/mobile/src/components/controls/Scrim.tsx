import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/design/theming";

/** Dims what lies behind. It takes taps but never focus: keyboards have Escape. */
export function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
    />
  );
}
