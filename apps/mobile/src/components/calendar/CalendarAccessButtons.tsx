import type { ReactNode } from "react";

export function CalendarAccessButtons(): ReactNode {
  return null;
}
