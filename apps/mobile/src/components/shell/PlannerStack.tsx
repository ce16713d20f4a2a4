import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { isSheet } from "@/lib/navigation/sheet-routes";

import { Covered, PAGE_PRESENTATION } from "./Covered";

export function PlannerStack(): ReactNode {
  const still = useReducedMotion();
  return (
    <Stack
      screenLayout={({ route, children }) => <Covered routeKey={route.key}>{children}</Covered>}
      screenOptions={({ route }) =>
        isSheet(route)
          ? {
              headerShown: false,
              presentation: "transparentModal",
              animation: still ? "none" : "fade",
              contentStyle: { backgroundColor: "transparent" },
            }
          : {
              headerShown: false,
              presentation: PAGE_PRESENTATION,
              animation: still ? "none" : "default",
            }
      }
    />
  );
}
