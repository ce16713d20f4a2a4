import { createContext, use } from "react";

import type { Sync } from "./open-sync";

export const SyncContext = createContext<Sync | undefined>(undefined);

export function useSync(): Sync {
  const sync = use(SyncContext);
  if (!sync) throw new Error("useSync needs a SyncProvider above it");
  return sync;
}
