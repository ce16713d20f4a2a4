import { Stack } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";

/** Every route, and who may see it. */
export function AppStack(): ReactNode {
  useEffect(() => hideSplash(), []);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(planner)" />
    </Stack>
  );
}
