import { createSignal, type Signal } from "@/lib/state/signal";
import { readFlag, writeFlag } from "@/lib/storage/flags";

import {
  entitlementSchema,
  hasExpired,
  isHonoured,
  type EntitlementCache,
  type EntitlementService,
} from "./entitlement-service";

const CACHE = "entitlementCache";
const NEVER_CHECKED: EntitlementCache = {
  active: false,
  kind: "none",
  checkedAt: new Date(0).toISOString(),
};

/** A store that says nothing for this long counts as unreachable. */
export const STORE_WAIT_MS = 10_000;

export interface Standing {
  cache: EntitlementCache;
  unlocked: boolean;
  /** Tells a plan that ran out from one that the store could not confirm. */
  expired: boolean;
}

/** Keeps the store's last answer, and decides from it whether the planner is open. */
export interface EntitlementKeeper {
  service: EntitlementService;
  standing: Signal<Standing>;
  /** Takes in the result of a trial, a purchase or a restore. */
  accept: (cache: EntitlementCache) => Promise<void>;
  recheck: () => Promise<void>;
  /** Asks the store only if the cache has run out since the planner was unlocked. */
  recheckIfLapsed: () => void;
}

/** Resolves from what is stored, without asking the store. */
export async function openEntitlementKeeper(
  service: EntitlementService,
  now: () => number,
): Promise<EntitlementKeeper> {
  // A cache that can't be read or written costs only the offline days: the store still knows.
  const stored = (await readFlag(CACHE, entitlementSchema).catch(() => undefined)) ?? NEVER_CHECKED;

  // An old answer or a due renewal stands until the store has been tried, or the Paywall would
  // flash at someone who has paid. Only a trial is known to end for good.
  const expired = hasExpired(stored, now());
  const standing = createSignal<Standing>({
    cache: stored,
    unlocked: stored.active && !(expired && stored.kind === "trial"),
    expired,
  });
  let results = 0;

  function judge(cache: EntitlementCache): void {
    standing.set({ cache, unlocked: isHonoured(cache, now()), expired: hasExpired(cache, now()) });
  }

  async function keep(cache: EntitlementCache): Promise<void> {
    await writeFlag(CACHE, cache).catch(() => undefined);
    judge(cache);
  }

  async function recheck(): Promise<void> {
    const resultsBefore = results;
    const fallBack = (): void => judge(standing.get().cache);
    const timer = setTimeout(fallBack, STORE_WAIT_MS);
    const answer = await service.current().catch(() => undefined);
    clearTimeout(timer);
    // An answer that was on its way during a purchase is older than the purchase.
    if (answer && results === resultsBefore) await keep(answer);
    else fallBack();
  }

  return {
    service,
    standing,
    recheck,
    accept(cache) {
      results += 1;
      return keep(cache);
    },
    recheckIfLapsed() {
      const { cache, unlocked } = standing.get();
      if (unlocked && !isHonoured(cache, now())) void recheck();
    },
  };
}
