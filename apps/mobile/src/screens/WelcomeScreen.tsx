import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CalendarAccessButtons } from "@/components/calendar/CalendarAccessButtons";
import { Button } from "@/components/controls/Button";
import { Glyph, type GlyphName } from "@/components/controls/Glyph";
import { Label } from "@/components/controls/Label";
import { Page } from "@/components/shell/Page";
import { cardSurface, themed } from "@/design/theming";
import { space, TOUCH } from "@/design/tokens";
import { useCalendarSetup } from "@/lib/calendar/useCalendarWeek";
import { usePreference } from "@/lib/preferences/usePreference";

function Point({ icon, title, text }: { icon: GlyphName; title: string; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.point}>
      <View style={styles.badge}>
        <Glyph name={icon} size={22} tone="brand" />
      </View>
      <View style={styles.words}>
        <Label kind="strong" heading={2}>
          {title}
        </Label>
        <Label tone="softInk">{text}</Label>
      </View>
    </View>
  );
}

export function WelcomeScreen(): ReactNode {
  const styles = useStyles();
  const [, setOnboardingDone] = usePreference("onboardingDone");
  const hasReminders = useCalendarSetup().kinds.includes("reminderList");
  return (
    <Page title="Welcome" back={false}>
      <Point
        icon="sunny-outline"
        title="Your whole day in one list"
        text="Today and the coming week, in the order you'll do them. No endless backlog."
      />
      <Point
        icon="calendar-outline"
        title="Beside your calendar"
        text={`Allow access to see your ${hasReminders ? "events and reminders" : "events"} among your tasks. Tasks work without it.`}
      />
      <Point
        icon="lock-closed-outline"
        title="Yours alone"
        text="No account, ads or tracking. Tasks sync only through your own cloud, and your calendar is never uploaded."
      />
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

const useStyles = themed((palette) =>
  StyleSheet.create({
    point: { flexDirection: "row", gap: space.cozy, paddingHorizontal: space.tight },
    badge: {
      width: TOUCH,
      height: TOUCH,
      alignItems: "center",
      justifyContent: "center",
      ...cardSurface(palette),
    },
    words: { flex: 1, gap: space.hair },
    foot: { marginTop: "auto", gap: space.cozy },
    centred: { textAlign: "center" },
  }),
);
