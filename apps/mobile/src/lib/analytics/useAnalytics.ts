import { createContext, use } from "react";

import type { Analytics } from "./analytics";

export const AnalyticsContext = createContext<Analytics | undefined>(undefined);

export function useAnalytics(): Analytics {
  const analytics = use(AnalyticsContext);
  if (!analytics) throw new Error("useAnalytics needs an AnalyticsProvider above it");
  return analytics;
}
