import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { EventCard } from "@/components/rows/EventCard";
import { ReminderCard } from "@/components/rows/ReminderCard";
import { SwipeableTask } from "@/components/rows/SwipeableTask";

import { AfterMidnightLine, DateHeader, DayPartHeader, GroupHeader } from "./Headings";
import type { ListEntry } from "./list-entries";
import { NowLine } from "./NowLine";

export function EntryView({ entry }: { entry: ListEntry }): ReactNode {
  switch (entry.type) {
    case "top":
      return <View style={styles.top} />;
    case "now":
      return <NowLine />;
    case "date":
      return <DateHeader heading={entry} />;
    case "day-part":
      return <DayPartHeader heading={entry} />;
    case "group":
      return <GroupHeader heading={entry} />;
    case "after-midnight":
      return <AfterMidnightLine note={entry} />;
    case "row":
      return (
        <View style={styles.row}>
          {entry.kind === "task" && <SwipeableTask row={entry} />}
          {entry.kind === "reminder" && <ReminderCard row={entry} />}
          {entry.kind === "event" && <EventCard row={entry} />}
        </View>
      );
  }
}

const styles = StyleSheet.create({ top: { height: 2 }, row: { paddingBottom: 6 } });
