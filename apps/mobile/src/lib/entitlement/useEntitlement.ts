import { createContext, use } from "react";

import { useFormats, useZone } from "@/lib/clock/useClock";
import { wallClockAt } from "@/lib/clock/zones";
import { usePlanner } from "@/lib/planner/usePlanner";
import { usePreference } from "@/lib/preferences/usePreference";
import { useSignal, useSignalPart } from "@/lib/state/useSignal";

import type { EntitlementKeeper } from "./entitlement-keeper";
import { OFFLINE_DAYS } from "./entitlement-service";

export const EntitlementContext = createContext<EntitlementKeeper | undefined>(undefined);

export function useEntitlementKeeper(): EntitlementKeeper {
  const keeper = use(EntitlementContext);
  if (!keeper) throw new Error("useEntitlementKeeper needs an EntitlementProvider above it");
  return keeper;
}

export type Stage = "welcome" | "paywall" | "planner";

/** The part of the app that the user may see. */
export function useStage(): Stage {
  const [onboardingDone] = usePreference("onboardingDone");
  const unlocked = useSignalPart(useEntitlementKeeper().standing, ({ unlocked }) => unlocked);
  // A plan that ends mid-edit must not take the draft with it.
  const held = useSignalPart(usePlanner().drafting, (drafting) => drafting && !unlocked);
  if (!onboardingDone) return "welcome";
  return unlocked || held ? "planner" : "paywall";
}

const PLAN_NAMES = {
  trial: "Free trial",
  subscription: "Subscription",
  lifetime: "One-time purchase",
};

/** The user's plan in words. Undefined if they never had one. */
export function usePlanSummary(): { name: string; state: string } | undefined {
  const { cache, unlocked, expired } = useSignal(useEntitlementKeeper().standing);
  const formats = useFormats();
  const zone = useZone();
  if (cache.kind === "none") return undefined;

  const name = PLAN_NAMES[cache.kind];
  const day =
    cache.expiresAt && formats.dateWithYear(wallClockAt(Date.parse(cache.expiresAt), zone).date);
  if (unlocked) {
    if (!day) return { name, state: "Yours for good" };
    return { name, state: `${cache.kind === "trial" ? "Ends" : "Renews"} on ${day}` };
  }
  if (cache.active && !expired) {
    return { name, state: `Not confirmed by the store for ${OFFLINE_DAYS} days` };
  }
  return { name, state: day ? `Ended on ${day}` : "Ended" };
}
