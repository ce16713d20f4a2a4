import type { ReactNode } from "react";

/** Phones refresh by pulling the list down. */
export function RefreshButton(): ReactNode {
  return null;
}
