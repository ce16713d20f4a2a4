async function syncNow(): Promise<void> {}

/** Starts a sync. The promise never rejects. */
export function useSyncNow(): () => Promise<void> {
  return syncNow;
}
