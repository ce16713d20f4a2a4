import { router } from "expo-router";
import type { ReactNode } from "react";

import { BackupCard } from "@/components/backup/BackupCard";
import { CalendarAccessBanner } from "@/components/calendar/CalendarAccessBanner";
import { Card } from "@/components/controls/Card";
import { CardRow } from "@/components/controls/CardRow";
import { Glyph } from "@/components/controls/Glyph";
import { SwitchRow } from "@/components/controls/SwitchRow";
import { PlanSettings } from "@/components/entitlement/PlanSettings";
import { DayPartsForm } from "@/components/settings/DayPartsForm";
import { Page } from "@/components/shell/Page";
import { SyncSettings } from "@/components/sync/SyncSettings";
import { usePreference } from "@/lib/preferences/usePreference";

export function SettingsScreen(): ReactNode {
  const [analyticsEnabled, setAnalyticsEnabled] = usePreference("analyticsEnabled");
  return (
    <Page title="Settings">
      <CalendarAccessBanner />
      <Card>
        <CardRow
          label="Tags"
          leading={<Glyph name="pricetags-outline" />}
          leadsOn
          onPress={() => router.push("/tags")}
        />
        <CardRow
          label="Sources"
          leading={<Glyph name="calendar-outline" />}
          leadsOn
          onPress={() => router.push("/sources")}
        />
      </Card>
      <DayPartsForm />
      <SyncSettings />
      <BackupCard />
      <Card
        title="Privacy"
        footnote="Counts of what is used, under a random id. Never a title, a note or anything from your calendar."
      >
        <SwitchRow
          label="Anonymous analytics"
          leading={<Glyph name="stats-chart-outline" />}
          value={analyticsEnabled}
          onChange={(enabled) => void setAnalyticsEnabled(enabled)}
        />
      </Card>
      <PlanSettings />
    </Page>
  );
}
