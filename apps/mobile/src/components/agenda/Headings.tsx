import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Dot } from "@/components/controls/Dot";
import { Glyph, type GlyphName } from "@/components/controls/Glyph";
import { Label } from "@/components/controls/Label";
import { useRowSurroundings } from "@/components/rows/row-context";
import { space } from "@/design/tokens";
import type {
  AfterMidnightNote,
  DateHeading,
  DayPartHeading,
  GroupHeading,
} from "@/lib/agenda/agenda-model";
import { daysFrom } from "@/lib/clock/dates";
import { DAY_PART_NAMES } from "@/lib/preferences/day-parts";
import type { DayPart } from "@/lib/tasks/task-model";

const DAY_PART_ICONS: Record<DayPart, GlyphName> = {
  morning: "partly-sunny-outline",
  midday: "sunny-outline",
  evening: "moon-outline",
};

export function DayPartHeader({
  heading: { dayPart, startsAt },
}: {
  heading: DayPartHeading;
}): ReactNode {
  const { formats } = useRowSurroundings();
  return (
    <View style={[styles.line, startsAt ? styles.section : styles.subsection]}>
      <Glyph name={DAY_PART_ICONS[dayPart]} size={17} tone="brand" />
      <Label testID="section-header" kind="strong" heading={startsAt ? 2 : 3} style={styles.fill}>
        {DAY_PART_NAMES[dayPart]}
      </Label>
      {startsAt && (
        <Label kind="small" tone="softInk">
          from {formats.time(startsAt)}
        </Label>
      )}
    </View>
  );
}

export function GroupHeader({ heading: { name, color } }: { heading: GroupHeading }): ReactNode {
  return (
    <View style={[styles.line, styles.section]}>
      {color ? <Dot color={color} size={12} /> : <Glyph name="pricetag-outline" size={14} />}
      <Label testID="section-header" kind="strong" heading={2} style={styles.fill}>
        {name}
      </Label>
    </View>
  );
}

export function DateHeader({ heading: { date } }: { heading: DateHeading }): ReactNode {
  const { today, formats } = useRowSurroundings();
  const tomorrow = daysFrom(today, date) === 1;
  return (
    <Label testID="date-header" kind="headline" heading={2} style={styles.date}>
      {tomorrow ? "Tomorrow" : formats.weekday(date)}{" "}
      <Label tone="softInk" style={styles.dateDetail}>
        {tomorrow ? formats.longDate(date) : formats.dayAndMonth(date)}
      </Label>
    </Label>
  );
}

export function AfterMidnightLine({
  note: { time, title, others },
}: {
  note: AfterMidnightNote;
}): ReactNode {
  const { formats } = useRowSurroundings();
  return (
    <Label kind="small" tone="softInk" style={styles.note}>
      After midnight: {formats.time(time)} {title}
      {others > 0 && `, and ${others} more`}
    </Label>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: 7,
    paddingHorizontal: space.tight,
    paddingBottom: space.snug,
  },
  section: { paddingTop: space.cozy },
  subsection: { paddingTop: 6 },
  fill: { flex: 1 },
  date: { paddingHorizontal: space.tight, paddingTop: 14, paddingBottom: space.tight },
  dateDetail: { letterSpacing: 0 },
  note: { padding: space.tight },
});
