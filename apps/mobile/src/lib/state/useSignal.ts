import { useSyncExternalStore } from "react";

import type { Signal } from "./signal";

export function useSignal<T>(signal: Signal<T>): T {
  return useSyncExternalStore(signal.subscribe, signal.get);
}

/** Renders again only when the picked part changes, so `pick` must return a stable value. */
export function useSignalPart<T, Part>(signal: Signal<T>, pick: (value: T) => Part): Part {
  return useSyncExternalStore(signal.subscribe, () => pick(signal.get()));
}
