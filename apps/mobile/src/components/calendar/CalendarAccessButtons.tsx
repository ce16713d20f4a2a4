import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { Glyph } from "@/components/controls/Glyph";
import { Label } from "@/components/controls/Label";
import { themed } from "@/design/theming";
import { corner, space, TOUCH } from "@/design/tokens";
import type { SourceKind } from "@/lib/calendar/calendar-model";
import { useCalendarActions, useCalendarSetup } from "@/lib/calendar/useCalendarWeek";

import { SampleCalendars } from "./SampleCalendars";
import { SOURCE_KINDS } from "./source-kinds";

function AccessButton({ kind }: { kind: SourceKind }): ReactNode {
  const styles = useStyles();
  const access = useCalendarSetup().access[kind];
  const { askForAccess } = useCalendarActions();
  const { permission, contents, icon } = SOURCE_KINDS[kind];

  return (
    <View aria-live="polite" style={styles.answer}>
      {access === "granted" ? (
        <View style={styles.granted}>
          <Glyph name="checkmark-circle" tone="brand" />
          <Label kind="strong" tone="brand" style={styles.centred}>
            {permission} allowed
          </Label>
        </View>
      ) : (
        <Button label={`Allow ${permission}`} icon={icon} onPress={() => askForAccess(kind)} />
      )}
      {(access === "refused" || access === "blocked") && (
        <Label kind="small" tone="softInk" style={styles.centred}>
          Not allowed, so {contents} won&apos;t show. Your tasks work without them.
        </Label>
      )}
    </View>
  );
}

/** Asks for each permission that the platform has, and shows the answers. */
export function CalendarAccessButtons(): ReactNode {
  const styles = useStyles();
  const { kinds } = useCalendarSetup();
  return (
    <View style={styles.buttons}>
      {kinds.map((kind) => (
        <AccessButton key={kind} kind={kind} />
      ))}
      <SampleCalendars />
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    buttons: { gap: space.cozy },
    answer: { gap: space.tight },
    granted: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: space.snug,
      minHeight: TOUCH,
      borderWidth: 1,
      borderColor: palette.line,
      borderRadius: corner.sheet,
    },
    centred: { flexShrink: 1, textAlign: "center" },
  }),
);
