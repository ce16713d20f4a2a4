import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CalendarAccessButtons } from "@/components/calendar/CalendarAccessButtons";
import { Button } from "@/components/controls/Button";
import { Card } from "@/components/controls/Card";
import { CardRow } from "@/components/controls/CardRow";
import { Glyph } from "@/components/controls/Glyph";
import { Label } from "@/components/controls/Label";
import { Page } from "@/components/shell/Page";
import { space } from "@/design/tokens";
import { usePreference } from "@/lib/preferences/usePreference";

export function WelcomeScreen(): ReactNode {
  const [, setOnboardingDone] = usePreference("onboardingDone");
  return (
    <Page title="Welcome" back={false}>
      <Label kind="headline" style={styles.lead}>
        Your whole day in one list, in the order you&apos;ll do it.
      </Label>
      <Card>
        <CardRow
          label="Today and this week"
          detail="Morning, Midday and Evening, with no endless backlog."
          leading={<Glyph name="sunny-outline" size={24} tone="brand" />}
        />
        <CardRow
          label="Beside what you already have"
          detail="With your permission, calendar events and reminders join your tasks. Without it, tasks work just the same."
          leading={<Glyph name="calendar-outline" size={24} tone="brand" />}
        />
        <CardRow
          label="Private"
          detail="No account, ads or tracking. Tasks sync only through your own cloud, and the planner never uploads your calendar."
          leading={<Glyph name="lock-closed-outline" size={24} tone="brand" />}
        />
      </Card>
      <CalendarAccessButtons />
      <View style={styles.foot}>
        <Label kind="small" tone="softInk" style={styles.centred}>
          Anonymous usage counts can be switched off in Settings.
        </Label>
        <Button label="Continue" look="filled" onPress={() => void setOnboardingDone(true)} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  lead: { paddingHorizontal: space.tight },
  foot: { marginTop: "auto", gap: space.cozy },
  centred: { textAlign: "center" },
});
