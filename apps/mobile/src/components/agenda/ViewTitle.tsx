import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Label } from "@/components/controls/Label";
import { space } from "@/design/tokens";
import { VIEW_TITLES, type ViewName } from "@/lib/agenda/agenda-model";
import { shiftDate } from "@/lib/clock/dates";
import { useFormats, useToday } from "@/lib/clock/useClock";
import { LATER_DAYS } from "@/lib/tasks/live-window";

import { GroupToggle, ToolbarButtons } from "./Toolbar";

/** Where the toolbar goes: beside the title, all on one line in a low window, or elsewhere. */
export type ToolbarPlace = "beside" | "inline" | "none";

interface ViewTitleProps {
  view: ViewName;
  openCount: number;
  toolbar: ToolbarPlace;
}

export function ViewTitle({ view, openCount, toolbar }: ViewTitleProps): ReactNode {
  const today = useToday();
  const formats = useFormats();
  const title = (
    <Label kind="display" heading={1} style={toolbar !== "inline" && styles.fill}>
      {VIEW_TITLES[view]}
    </Label>
  );
  const subtitle = (
    <Label tone="softInk" style={styles.subtitle}>
      {view === "todo" && (openCount > 0 ? `${openCount} without a date` : "For any day")}
      {view === "today" && formats.longDate(today)}
      {view === "later" &&
        [1, LATER_DAYS].map((days) => formats.dayAndShortMonth(shiftDate(today, days))).join(" – ")}
    </Label>
  );

  if (toolbar === "inline") {
    return (
      <View style={[styles.line, styles.upper]}>
        {title}
        {subtitle}
        <GroupToggle />
        <ToolbarButtons />
      </View>
    );
  }
  return (
    <>
      <View style={[styles.line, styles.upper]}>
        {title}
        {toolbar === "beside" && <ToolbarButtons />}
      </View>
      <View style={[styles.line, toolbar === "beside" ? styles.lower : styles.alone]}>
        {subtitle}
        {toolbar === "beside" && <GroupToggle />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.snug,
    paddingStart: space.roomy,
  },
  upper: { paddingEnd: 6 },
  lower: { paddingEnd: space.cozy },
  alone: { paddingVertical: 6 },
  // A long date wraps beside the toggle before it pushes the toggle onto a line of its own.
  subtitle: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  fill: { flexGrow: 1, flexShrink: 1 },
});
