import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";

import { createLocalAnalytics } from "@/lib/analytics/local-analytics";
import { trackUsage } from "@/lib/analytics/track-usage";
import { AnalyticsContext } from "@/lib/analytics/useAnalytics";
import { usePlanner } from "@/lib/planner/usePlanner";

/** The switch is read before the planner opens, so off holds from a launch's first event. */
export function AnalyticsProvider({ children }: PropsWithChildren): ReactNode {
  const { preferences, records } = usePlanner();
  const [analytics] = useState(() =>
    createLocalAnalytics(() => preferences.values.get().analyticsEnabled, records.newId),
  );
  useEffect(() => trackUsage(analytics, records), [analytics, records]);
  return <AnalyticsContext value={analytics}>{children}</AnalyticsContext>;
}
