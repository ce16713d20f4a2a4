import * as z from "zod/mini";

import { DAY_MS } from "@/lib/clock/dates";
import { readFlag, writeFlag } from "@/lib/storage/flags";

import {
  StoreError,
  TRIAL_DAYS,
  type EntitlementCache,
  type EntitlementService,
  type Product,
} from "./entitlement-service";

const PRODUCTS: Product[] = [
  { id: "yearly", kind: "subscription", name: "Subscription", price: "£19.99 a year" },
  { id: "lifetime", kind: "lifetime", name: "One-time purchase", price: "£49.99 once" },
];

const YEAR_MS = 365 * DAY_MS;
const LEDGER = "localStoreLedger";

/** When each thing was first taken. It stands in for a real store's own records. */
const ledgerSchema = z.partial(
  z.object({ trial: z.number(), subscription: z.number(), lifetime: z.number() }),
);
type Ledger = z.infer<typeof ledgerSchema>;

type Outcome = "succeed" | "cancel" | "fail" | "unavailable";

function chosenOutcome(): Outcome {
  const { plannerScenario } = globalThis as { plannerScenario?: { store?: Outcome } };
  return plannerScenario?.store ?? "succeed";
}

function entitlementAt({ trial, subscription, lifetime }: Ledger, now: number): EntitlementCache {
  const checkedAt = new Date(now).toISOString();
  function until(end: number, kind: EntitlementCache["kind"]): EntitlementCache {
    return { active: now < end, kind, expiresAt: new Date(end).toISOString(), checkedAt };
  }
  if (lifetime !== undefined) return { active: true, kind: "lifetime", checkedAt };
  if (subscription !== undefined) {
    const renewals = Math.max(0, Math.floor((now - subscription) / YEAR_MS));
    return until(subscription + (renewals + 1) * YEAR_MS, "subscription");
  }
  if (trial !== undefined) return until(trial + TRIAL_DAYS * DAY_MS, "trial");
  return { active: false, kind: "none", checkedAt };
}

/** A store on the device that charges nothing. `plannerScenario.store` sets how it answers. */
export function createLocalEntitlements(now: () => number): EntitlementService {
  async function reach(): Promise<Ledger> {
    if (chosenOutcome() === "unavailable") throw new StoreError("unavailable");
    return (await readFlag(LEDGER, ledgerSchema)) ?? {};
  }

  async function confirm(): Promise<Ledger> {
    const ledger = await reach();
    if (chosenOutcome() === "cancel") throw new StoreError("cancelled");
    if (chosenOutcome() === "fail") throw new StoreError("failed");
    return ledger;
  }

  async function take(kind: keyof Ledger): Promise<EntitlementCache> {
    // What was taken before keeps its date, so a second trial is still the first.
    const ledger = { [kind]: now(), ...(await confirm()) };
    await writeFlag(LEDGER, ledger);
    return entitlementAt(ledger, now());
  }

  return {
    getProducts: () => reach().then(() => PRODUCTS),
    startTrial: () => take("trial"),
    async buy(productId) {
      const product = PRODUCTS.find(({ id }) => id === productId);
      if (!product) throw new StoreError("failed");
      return take(product.kind);
    },
    restore: async () => entitlementAt(await confirm(), now()),
    current: async () => entitlementAt(await reach(), now()),
  };
}
