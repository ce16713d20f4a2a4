import type { PropsWithChildren, ReactNode } from "react";

export const PAGE_PRESENTATION: "card" | "transparentModal" = "card";

export type CoveredProps = PropsWithChildren<{ routeKey: string }>;

/** Puts a screen out of reach while another lies over it. Phones do that by themselves. */
export function Covered({ children }: CoveredProps): ReactNode {
  return children;
}
