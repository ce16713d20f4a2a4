import * as z from "zod/mini";

import { DAY_MS } from "@/lib/clock/dates";
import { instantSchema } from "@/lib/storage/stamp";

export const TRIAL_DAYS = 14;
/** How long the store's last answer holds while it can't be reached. */
export const OFFLINE_DAYS = 7;

/** What the store last said. An inactive one keeps the kind that ended, so a trial is given once. */
export interface EntitlementCache {
  active: boolean;
  kind: "trial" | "subscription" | "lifetime" | "none";
  expiresAt?: string;
  checkedAt: string;
}

export const entitlementSchema: z.ZodMiniType<EntitlementCache> = z.object({
  active: z.boolean(),
  kind: z.enum(["trial", "subscription", "lifetime", "none"]),
  expiresAt: z.optional(instantSchema),
  checkedAt: instantSchema,
});

export interface Product {
  id: string;
  kind: "subscription" | "lifetime";
  name: string;
  /** As the store writes it, with its currency and period. */
  price: string;
}

export type StoreProblem = "cancelled" | "failed" | "unavailable";

export class StoreError extends Error {
  constructor(readonly problem: StoreProblem) {
    super(`The store didn't go ahead: ${problem}`);
  }
}

/** A store. A call that doesn't go through rejects with a StoreError, and changes nothing. */
export interface EntitlementService {
  getProducts: () => Promise<Product[]>;
  startTrial: () => Promise<EntitlementCache>;
  buy: (productId: string) => Promise<EntitlementCache>;
  restore: () => Promise<EntitlementCache>;
  current: () => Promise<EntitlementCache>;
}

export function hasExpired({ expiresAt }: EntitlementCache, now: number): boolean {
  return expiresAt !== undefined && now >= Date.parse(expiresAt);
}

/** Whether the cache alone, with no newer word from the store, opens the planner. */
export function isHonoured(cache: EntitlementCache, now: number): boolean {
  const stale = now >= Date.parse(cache.checkedAt) + OFFLINE_DAYS * DAY_MS;
  return cache.active && !hasExpired(cache, now) && !stale;
}
