import type { PropsWithChildren, ReactNode } from "react";

export function CalendarProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
