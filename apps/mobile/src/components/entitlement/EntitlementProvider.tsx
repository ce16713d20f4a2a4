import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { AppState } from "react-native";

import {
  openEntitlementKeeper,
  type EntitlementKeeper,
} from "@/lib/entitlement/entitlement-keeper";
import { createLocalEntitlements } from "@/lib/entitlement/local-entitlements";
import { EntitlementContext } from "@/lib/entitlement/useEntitlement";
import { usePlanner } from "@/lib/planner/usePlanner";

/** Chooses the store, and shows its children once the stored entitlement has been read. */
export function EntitlementProvider({ children }: PropsWithChildren): ReactNode {
  const { clock, records } = usePlanner();
  const [keeper, setKeeper] = useState<EntitlementKeeper>();

  useEffect(() => {
    void openEntitlementKeeper(createLocalEntitlements(records.now), records.now).then(setKeeper);
  }, [records]);

  useEffect(() => {
    if (!keeper) return;
    void keeper.recheck();
    const stopWatchingClock = clock.reading.subscribe(keeper.recheckIfLapsed);
    const foreground = AppState.addEventListener("change", (state) => {
      if (state === "active") void keeper.recheck();
    });
    return () => {
      stopWatchingClock();
      foreground.remove();
    };
  }, [keeper, clock]);

  return keeper && <EntitlementContext value={keeper}>{children}</EntitlementContext>;
}
