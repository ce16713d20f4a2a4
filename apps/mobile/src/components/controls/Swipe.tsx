import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { ARRIVE_MS, SETTLE } from "@/design/timing";
import { createSignal } from "@/lib/state/signal";

import { SWIPE_ACTION_WIDTH, SwipeActions, type SwipeAction } from "./SwipeActions";
import { TapsSuspended } from "./Tap";

interface SwipeProps extends PropsWithChildren {
  /** Names what is swiped. A recycled row gets a new id, and is closed at once. */
  id: string;
  /** Uncovered by swiping right. */
  leftActions?: readonly SwipeAction[];
  /** Uncovered by swiping left. */
  rightActions?: readonly SwipeAction[];
}

/** Opening one row closes the one before. */
const lastOpened = createSignal<object | undefined>(undefined);

/** Each action must also be reachable without a swipe. */
export function Swipe({
  id,
  leftActions = [],
  rightActions = [],
  children,
}: SwipeProps): ReactNode {
  const shift = useSharedValue(0);
  // The buttons are mounted only while they can be seen, which keeps a long list light.
  const [swiped, setSwiped] = useState<{ id: string; side: "left" | "right"; closing?: boolean }>();
  if (swiped && swiped.id !== id) setSwiped(undefined);
  const rightmost = leftActions.length * SWIPE_ACTION_WIDTH;
  const leftmost = -rightActions.length * SWIPE_ACTION_WIDTH;

  function close(): void {
    shift.set(withTiming(0, SETTLE));
    setSwiped((current) => current && { ...current, closing: true });
  }

  function uncover(side: "left" | "right"): void {
    lastOpened.set(shift);
    setSwiped({ id, side });
  }

  useEffect(() => {
    if (!swiped) return shift.set(0);
    if (!swiped.closing) return lastOpened.subscribe(close);
    const timer = setTimeout(() => setSwiped(undefined), ARRIVE_MS);
    return () => clearTimeout(timer);
  });

  const pan = Gesture.Pan()
    .withTestId(`swipe-${id}`)
    .activeOffsetX([-12, 12])
    .failOffsetY([-12, 12])
    .onChange(({ changeX }) => {
      const before = shift.get();
      const after = Math.min(rightmost, Math.max(leftmost, before + changeX));
      shift.set(after);
      if (before * after <= 0) scheduleOnRN(uncover, after > 0 ? "left" : "right");
    })
    .onEnd(({ velocityX }) => {
      const stop = shift.get() > 0 ? rightmost : leftmost;
      const reach = (shift.get() + velocityX * 0.1) * Math.sign(stop);
      if (reach > SWIPE_ACTION_WIDTH / 2) shift.set(withTiming(stop, SETTLE));
      else scheduleOnRN(close);
    });

  const active = swiped !== undefined;
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

  return (
    <View style={active && styles.clip}>
      {swiped && (
        <SwipeActions
          side={swiped.side}
          actions={swiped.side === "left" ? leftActions : rightActions}
          onChosen={close}
        />
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={moved}>
          <TapsSuspended value={active}>{children}</TapsSuspended>
          {active && (
            <View
              style={StyleSheet.absoluteFill}
              onStartShouldSetResponder={() => true}
              onResponderRelease={close}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: "hidden" } });
