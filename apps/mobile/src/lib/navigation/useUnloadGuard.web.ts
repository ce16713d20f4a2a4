import { useEffect } from "react";

import { goBack } from "./go-back";
import type * as Native from "./useUnloadGuard";

function askBeforeUnloading(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

// The router follows the browser's history without asking the screen. Its own way back does ask.
function leaveThroughRouter(event: NavigateEvent): void {
  if (event.navigationType !== "traverse" || !event.cancelable) return;
  event.preventDefault();
  goBack();
}

export const useUnloadGuard: typeof Native.useUnloadGuard = (unsaved) => {
  useEffect(() => {
    if (!unsaved) return;
    const listening = new AbortController();
    addEventListener("beforeunload", askBeforeUnloading, listening);
    globalThis.navigation?.addEventListener("navigate", leaveThroughRouter, listening);
    return () => listening.abort();
  }, [unsaved]);
};
