import { MINUTE_MS } from "@/lib/clock/dates";

import type { SyncEngine } from "./sync-engine";

const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 5 * MINUTE_MS;
const LONGEST_HOLD_MS = 60 * MINUTE_MS;

export interface SyncSchedule {
  /** At the user's word. Resolves when a run that began after this call has ended. */
  now: () => Promise<void>;
  /** Within `delayMs`, unless the cloud has asked to be left alone. */
  within: (delayMs: number) => void;
  /** Drops the timers until the next request. */
  stop: () => void;
}

/** Runs one sync at a time. It uses timers alone, so a wrong clock can't stall it. */
export function createSyncSchedule(run: SyncEngine["run"]): SyncSchedule {
  let current: Promise<void> | undefined;
  let following: Promise<void> | undefined;
  let routine: ReturnType<typeof setTimeout> | undefined;
  let requested: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let held = false;
  let stopped = false;

  function clearTimers(): void {
    clearTimeout(routine);
    clearTimeout(requested);
    requested = undefined;
  }

  async function runAndPlan(): Promise<void> {
    clearTimers();
    const failure = await run();
    current = undefined;
    failures = failure ? failures + 1 : 0;
    held = failure?.retryAfterMs !== undefined;
    const backoff = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
    const hold = Math.min(failure?.retryAfterMs ?? 0, LONGEST_HOLD_MS);
    if (!stopped) routine = setTimeout(now, failure ? Math.max(backoff, hold) : MINUTE_MS);
  }

  function now(): Promise<void> {
    if (!current) return (current = runAndPlan());
    return (following ??= current.then(() => {
      following = undefined;
      return current ?? now();
    }));
  }

  async function runUnlessHeld(): Promise<void> {
    clearTimeout(requested);
    requested = undefined;
    if (current) await current;
    if (!held && !stopped && !current) await now();
  }

  return {
    now,
    within(delayMs) {
      stopped = false;
      // Android stops timers in the background, so a request for now can't wait for one.
      if (delayMs === 0) void runUnlessHeld();
      else requested ??= setTimeout(runUnlessHeld, delayMs);
    },
    stop() {
      stopped = true;
      clearTimers();
    },
  };
}
