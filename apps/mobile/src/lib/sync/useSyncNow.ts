import { useSync } from "./useSync";

/** Starts a sync. The promise never rejects. */
export function useSyncNow(): () => Promise<void> {
  return useSync().now;
}
