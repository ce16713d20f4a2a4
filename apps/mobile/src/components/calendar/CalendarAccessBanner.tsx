import type { ReactNode } from "react";

export function CalendarAccessBanner(): ReactNode {
  return null;
}
