import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { useStage } from "@/lib/entitlement/useEntitlement";

const FIRST_SCREENS = { welcome: "/welcome", paywall: "/paywall", planner: "/" } as const;

export function UnknownAddressScreen(): ReactNode {
  return <Redirect href={FIRST_SCREENS[useStage()]} />;
}
