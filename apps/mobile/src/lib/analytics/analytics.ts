/**
 * Every event and its props. Props are counts and fixed words, never free text, so nothing that
 * the user wrote can be passed. Keep docs/privacy.md in step with this list.
 */
export interface AnalyticsEvents {
  app_opened: { launch: "cold" | "resumed" };
  /** How many tasks one save left in each state. */
  tasks_edited: { open: number; completed: number; deleted: number };
  paywall_shown: { reason: "new" | "ended" };
  store_request: {
    action: "trial" | "buy" | "restore";
    outcome: "granted" | "nothing" | "cancelled" | "failed" | "unavailable";
  };
  backup_used: { action: "export" | "import"; outcome: "done" | "failed" };
}

export interface Analytics {
  track: <Name extends keyof AnalyticsEvents>(name: Name, props: AnalyticsEvents[Name]) => void;
}
