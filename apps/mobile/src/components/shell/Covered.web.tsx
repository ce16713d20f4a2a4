import { useNavigationState } from "expo-router/react-navigation";
import { useEffect, useRef, type ReactNode } from "react";

import { isSheet } from "@/lib/navigation/sheet-routes";

import type * as Native from "./Covered";

// Under a "card" the router sets display: none, where a list measures every row as zero high,
// mounts them all and loses its place.
export const PAGE_PRESENTATION: typeof Native.PAGE_PRESENTATION = "transparentModal";

export function Covered({ routeKey, children }: Native.CoveredProps): ReactNode {
  const cover = useNavigationState(({ routes }) => {
    // A screen that has just opened isn't in this state yet.
    const index = routes.findIndex(({ key }) => key === routeKey);
    const above = index === -1 ? [] : routes.slice(index + 1);
    return above.length === 0 ? "none" : above.every(isSheet) ? "sheet" : "page";
  });

  const lastFocused = useRef<HTMLElement>(undefined);
  useEffect(() => {
    if (cover === "none") lastFocused.current?.focus({ preventScroll: true });
  }, [cover]);

  return (
    <div
      inert={cover !== "none"}
      onFocus={({ target }) => (lastFocused.current = target)}
      style={{ display: "contents", visibility: cover === "page" ? "hidden" : undefined }}
    >
      {children}
    </div>
  );
}
