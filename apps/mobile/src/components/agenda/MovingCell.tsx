import { createContext, use, useState, type ReactNode, type Ref } from "react";
import { StyleSheet, type View, type ViewProps, type ViewStyle } from "react-native";
import Animated, { type CSSStyle } from "react-native-reanimated";

import { ARRIVE_CURVE, ARRIVE_MS, DEPART_MS } from "@/design/timing";

import type { ListEntry } from "./list-entries";
import type { ListChange } from "./list-motion";

export const ShownChange = createContext<ListChange<ListEntry> | undefined>(undefined);

interface MovingCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/** The frame that the list positions around each entry. */
export function MovingCell({ index, style, children, ...rest }: MovingCellProps): ReactNode {
  const change = use(ShownChange);
  const key = change?.entries[index]?.key ?? "";
  const leaving = change?.leaving.has(key);
  const motion = leaving ? FADE_OUT : change?.entering.has(key) ? FADE_IN : undefined;

  // A cell that was recycled from far away must not fly across the screen.
  const [restingIndex, setRestingIndex] = useState(index);
  if (!change && restingIndex !== index) setRestingIndex(index);
  const slides = change && !motion && Math.abs(index - restingIndex) <= change.entering.size + 1;

  return (
    <Animated.View
      {...rest}
      aria-hidden={leaving}
      style={[style, leaving && styles.leaving, motion, slides && SLIDE]}
    >
      {children}
    </Animated.View>
  );
}

const SLIDE: CSSStyle<ViewStyle> = {
  transitionProperty: "top",
  transitionDuration: ARRIVE_MS,
  transitionTimingFunction: ARRIVE_CURVE,
};
const FADE_IN: CSSStyle<ViewStyle> = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: ARRIVE_MS,
};
const FADE_OUT: CSSStyle<ViewStyle> = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0 } },
  animationDuration: DEPART_MS,
  animationFillMode: "forwards",
};

const styles = StyleSheet.create({
  // It takes no room, so the rows below close the gap while it fades.
  leaving: { height: 0, pointerEvents: "none" },
});
