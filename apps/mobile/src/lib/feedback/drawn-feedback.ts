import { createSignal } from "@/lib/state/signal";

import type { Question } from "./question";

// A browser has no toast or alert of the phone's kind, so the app draws these two there.
export const drawnMessage = createSignal<string | undefined>(undefined);
export const drawnQuestion = createSignal<
  (Question & { answer: (yes: boolean) => void }) | undefined
>(undefined);
