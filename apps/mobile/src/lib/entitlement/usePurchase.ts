import { useMutation } from "@tanstack/react-query";

import { useAnalytics } from "@/lib/analytics/useAnalytics";
import { showMessage } from "@/lib/feedback/message";

import {
  StoreError,
  type EntitlementCache,
  type EntitlementService,
  type StoreProblem,
} from "./entitlement-service";
import { useEntitlementKeeper } from "./useEntitlement";

export const STORE_UNAVAILABLE = "Store unavailable, try again";

type PurchaseRequest = { action: "trial" | "restore" } | { action: "buy"; productId: string };

interface Purchase {
  send: (request: PurchaseRequest) => void;
  busy: boolean;
  /** Why the last request didn't go through. Nothing for one that the user cancelled. */
  refusal: string | undefined;
  reset: () => void;
}

const CONFIRMATIONS = { trial: undefined, buy: "Purchase complete", restore: "Purchases restored" };

const REFUSALS = {
  cancelled: undefined,
  failed: "That didn't go through, and nothing has changed. Try again.",
  unavailable: STORE_UNAVAILABLE,
};

const NOTHING_GRANTED = {
  trial: "The free trial has already been used",
  buy: REFUSALS.failed,
  restore: "No purchase to restore",
};

function callStore(
  service: EntitlementService,
  request: PurchaseRequest,
): Promise<EntitlementCache> {
  if (request.action === "buy") return service.buy(request.productId);
  return request.action === "trial" ? service.startTrial() : service.restore();
}

function problemOf(error: unknown): StoreProblem {
  return error instanceof StoreError ? error.problem : "failed";
}

/** Starts the trial, buys or restores. */
export function usePurchase(): Purchase {
  const keeper = useEntitlementKeeper();
  const analytics = useAnalytics();

  const { mutate, isPending, data, reset } = useMutation({
    async mutationFn(request: PurchaseRequest) {
      const { action } = request;
      const answer = await callStore(keeper.service, request).catch(problemOf);
      if (typeof answer === "string") {
        analytics.track("store_request", { action, outcome: answer });
        return REFUSALS[answer];
      }
      await keeper.accept(answer);
      const granted = answer.active && (action !== "restore" || answer.kind !== "trial");
      analytics.track("store_request", { action, outcome: granted ? "granted" : "nothing" });
      if (!granted) return NOTHING_GRANTED[action];
      const confirmation = CONFIRMATIONS[action];
      if (confirmation) showMessage(confirmation);
      return undefined;
    },
  });

  return { send: mutate, busy: isPending, refusal: data, reset };
}
