import type { ReactNode } from "react";

/** What only a browser needs drawn around the app. Phones have their own toasts and alerts. */
export function BrowserChrome(): ReactNode {
  return null;
}
