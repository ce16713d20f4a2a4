import type { PropsWithChildren, ReactNode } from "react";

/** Keeps focus out of a screen while another lies over it. Phones do that by themselves. */
export function Covered({ children }: PropsWithChildren): ReactNode {
  return children;
}
