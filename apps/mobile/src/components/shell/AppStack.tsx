import { Stack } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { AnalyticsProvider } from "@/components/analytics/AnalyticsProvider";
import { EntitlementProvider } from "@/components/entitlement/EntitlementProvider";
import { useStage } from "@/lib/entitlement/useEntitlement";

/** Every route, and who may see it. */
export function AppStack(): ReactNode {
  return (
    <AnalyticsProvider>
      <EntitlementProvider>
        <Gate />
      </EntitlementProvider>
    </AnalyticsProvider>
  );
}

/** A closed stage's routes don't exist, so a link to one lands on the stage that is open. */
function Gate(): ReactNode {
  const stage = useStage();
  const still = useReducedMotion();
  useEffect(() => hideSplash(), []);
  return (
    <Stack screenOptions={{ headerShown: false, animation: still ? "none" : "fade" }}>
      <Stack.Protected guard={stage === "welcome"}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "paywall"}>
        <Stack.Screen name="paywall" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "planner"}>
        <Stack.Screen name="(planner)" />
      </Stack.Protected>
    </Stack>
  );
}
