import { AppState } from "react-native";

import type { RecordStore } from "@/lib/storage/record-store";

import type { Analytics } from "./analytics";

/** Tracks launches and saves, so that no screen has to. Returns the function that stops it. */
export function trackUsage(analytics: Analytics, records: RecordStore): () => void {
  analytics.track("app_opened", { launch: "cold" });

  const foreground = AppState.addEventListener("change", (state) => {
    if (state === "active") analytics.track("app_opened", { launch: "resumed" });
  });

  // This hears of an edit once it is stored, when the screen has long shown it.
  const unsubscribe = records.subscribe(({ origin, tasks }) => {
    if (origin !== "edit") return;
    const edited = tasks.filter(({ versionOf }) => versionOf === undefined);
    if (edited.length === 0) return;
    const counts = { open: 0, completed: 0, deleted: 0 };
    for (const { deleted, completedAt } of edited) {
      counts[deleted ? "deleted" : completedAt ? "completed" : "open"] += 1;
    }
    analytics.track("tasks_edited", counts);
  });

  return () => {
    foreground.remove();
    unsubscribe();
  };
}
