import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";

import { openPlanner, type Planner } from "@/lib/planner/open-planner";
import { PlannerContext } from "@/lib/planner/usePlanner";
import { reconnect } from "@/lib/storage/connection";

import { StorageFailure } from "./StorageFailure";

/** Opens the database, and shows its children once that has worked. */
export function PlannerProvider({ children }: PropsWithChildren): ReactNode {
  const [opened, setOpened] = useState<{ planner?: Planner; error?: unknown }>();
  const [attempt, setAttempt] = useState(0);
  const planner = opened?.planner;

  useEffect(() => {
    openPlanner().then(
      (planner) => setOpened({ planner }),
      (error: unknown) => setOpened({ error }),
    );
  }, [attempt]);

  useEffect(() => planner?.clock.start(), [planner]);

  if (!opened) return null;
  if (!planner) {
    return (
      <StorageFailure
        error={opened.error}
        onRetry={() => reconnect(() => setAttempt(attempt + 1))}
      />
    );
  }
  return (
    <PlannerContext value={planner}>
      <QueryClientProvider client={planner.queries}>{children}</QueryClientProvider>
    </PlannerContext>
  );
}
