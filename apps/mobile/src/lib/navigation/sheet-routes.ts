import { router } from "expo-router";

import { externalKey, type ExternalItem } from "@/lib/calendar/calendar-model";
import type { PlainDate } from "@/lib/clock/dates";

// `navigate` reuses a screen that is already in front, so a double tap opens one editor.
export function openNewTask(date: PlainDate | undefined): void {
  router.navigate({ pathname: "/task/new", params: date ? { date } : {} });
}

export function openTask(id: string): void {
  router.navigate({ pathname: "/task/[id]", params: { id } });
}

export function openItem(item: ExternalItem): void {
  router.navigate({ pathname: "/item", params: { key: externalKey(item) } });
}

/** A route in the `(sheets)` group draws a Sheet over the screen that opened it. */
export function isSheet({ name }: { name: string }): boolean {
  return name.startsWith("(sheets)/");
}
