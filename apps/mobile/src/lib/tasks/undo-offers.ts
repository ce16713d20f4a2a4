import { createSignal, type Signal } from "@/lib/state/signal";

import type { TaskEditRequest } from "./task-writer";

const UNDO_MS = 5000;

export interface UndoOffer {
  /** What happened to the tasks, such as "deleted". */
  outcome: string;
  /** Newest first, the order in which they are undone. */
  reversals: TaskEditRequest[];
}

export interface UndoOffers {
  /** Oldest first. The bar shows the last, and one beneath it returns if it still has time. */
  open: Signal<readonly UndoOffer[]>;
  /** The same outcome twice running makes one offer. Returns a way to withdraw this part of it. */
  offer: (outcome: string, reversal: TaskEditRequest) => () => void;
  take: () => TaskEditRequest[];
}

export function createUndoOffers(): UndoOffers {
  const open = createSignal<readonly UndoOffer[]>([]);

  function keepOnly(wanted: (offer: UndoOffer, reversal: TaskEditRequest) => boolean): void {
    open.set(
      open
        .get()
        .map((offer) => ({
          ...offer,
          reversals: offer.reversals.filter((each) => wanted(offer, each)),
        }))
        .filter(({ reversals }) => reversals.length > 0),
    );
  }

  return {
    open,
    offer(outcome, reversal) {
      const offers = open.get();
      const last = offers.at(-1);
      open.set(
        last?.outcome === outcome
          ? [...offers.slice(0, -1), { outcome, reversals: [reversal, ...last.reversals] }]
          : [...offers, { outcome, reversals: [reversal] }],
      );
      // An offer lasts until its newest part runs out.
      setTimeout(() => keepOnly(({ reversals }) => reversals[0] !== reversal), UNDO_MS);
      return () => {
        keepOnly((_offer, each) => each !== reversal);
        setTimeout(() => keepOnly(({ reversals }) => reversals[0] !== last?.reversals[0]), UNDO_MS);
      };
    },
    take() {
      const offers = open.get();
      open.set(offers.slice(0, -1));
      return offers.at(-1)?.reversals ?? [];
    },
  };
}
