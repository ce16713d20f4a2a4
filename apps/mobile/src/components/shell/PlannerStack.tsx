import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { Covered } from "./Covered";

/** Routes in the `(sheets)` group draw a Sheet over the screen that opened them. */
export function PlannerStack(): ReactNode {
  const still = useReducedMotion();
  return (
    <Stack
      screenLayout={({ children }) => <Covered>{children}</Covered>}
      screenOptions={({ route }) =>
        route.name.startsWith("(sheets)/")
          ? {
              headerShown: false,
              presentation: "transparentModal",
              animation: still ? "none" : "fade",
              contentStyle: { backgroundColor: "transparent" },
            }
          : { headerShown: false, animation: still ? "none" : "default" }
      }
    />
  );
}
