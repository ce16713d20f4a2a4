import type { ReactNode } from "react";

import { CalendarAccessBanner } from "@/components/calendar/CalendarAccessBanner";
import { Page } from "@/components/shell/Page";
import { SyncSettings } from "@/components/sync/SyncSettings";

export function SettingsScreen(): ReactNode {
  return (
    <Page title="Settings">
      <CalendarAccessBanner />
      <SyncSettings />
    </Page>
  );
}
