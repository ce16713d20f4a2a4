import type { ViewStyle } from "react-native";

/** Hides a view but keeps it laid out, so that its list keeps its measurements and its place. */
export const OUT_OF_SIGHT: ViewStyle = {
  position: "absolute",
  top: 0,
  bottom: 0,
  opacity: 0,
  pointerEvents: "none",
};
