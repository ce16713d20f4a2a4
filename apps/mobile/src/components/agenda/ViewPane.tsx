import { useIsFocused } from "expo-router";
import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Notice } from "@/components/controls/Notice";
import { RowProvider } from "@/components/rows/RowProvider";
import { VIEW_ICONS } from "@/components/rows/view-icons";
import { space } from "@/design/tokens";
import { VIEW_TITLES, type ViewName } from "@/lib/agenda/agenda-model";
import { nowLineIndex } from "@/lib/agenda/now";
import { dateForView } from "@/lib/agenda/task-moves";
import { useAgenda } from "@/lib/agenda/useAgenda";
import { laterDatesAfter } from "@/lib/agenda/view-week";
import type { PlainDate } from "@/lib/clock/dates";
import { useClockPart, useToday } from "@/lib/clock/useClock";
import { useShortcut } from "@/lib/input/useShortcut";
import { openNewTask } from "@/lib/navigation/sheet-routes";
import { usePreference } from "@/lib/preferences/usePreference";
import { useFrameBehind } from "@/lib/state/useFrameBehind";

import { AddButton } from "./AddButton";
import { AgendaList, type AgendaListHandle } from "./AgendaList";
import { DayProgress } from "./DayProgress";
import { EmptyState } from "./EmptyState";
import { listEntries, type ListEntry } from "./list-entries";
import { RowsOfToday } from "./NowLine";
import { useGradualFill } from "./useGradualFill";
import { useOpeningScroll } from "./useOpeningScroll";
import { ViewTitle, type ToolbarPlace } from "./ViewTitle";
import { WeekStrip } from "./WeekStrip";

const EMPTY_WORDS: Record<ViewName, { title: string; advice: string }> = {
  todo: {
    title: "Nothing without a date",
    advice: "Tap + to note something down.",
  },
  today: { title: "Your day is clear", advice: "Tap + to plan something for today." },
  later: { title: "Nothing planned this week", advice: "Pick a day and tap + to plan ahead." },
};

interface ViewPaneProps {
  view: ViewName;
  inSight: boolean;
  /** The one pane that the N key adds to. */
  takesKeys: boolean;
  toolbar: ToolbarPlace;
}

/** To-do, Today or Later: a whole screen on a phone, a column on a tablet. */
export function ViewPane({ view, inSight, takesKeys, toolbar }: ViewPaneProps): ReactNode {
  // A sheet closes first, and what it changed is drawn in the frame after.
  const inFront = useFrameBehind(useIsFocused());
  const watched = inSight && inFront;
  const { rows, entries, groupBy, loading, notice } = useAgenda(view, watched);
  const today = useToday();
  const [dayParts] = usePreference("dayParts");
  const still = useReducedMotion();
  const listRef = useRef<AgendaListHandle>(null);
  const [list, setList] = useState<AgendaListHandle>();
  const [pickedDate, setPickedDate] = useState<PlainDate>("");

  const showsNow = view === "today" && groupBy === "time";
  const nowIndex = useClockPart((now) =>
    showsNow ? nowLineIndex(entries, now, dayParts) : undefined,
  );
  const shown = useGradualFill(listEntries(entries, nowIndex), watched);
  useOpeningScroll(showsNow && watched && !loading ? list : undefined, shown);

  const newTaskDate = laterDatesAfter(today).includes(pickedDate)
    ? pickedDate
    : dateForView(view, today);
  const add = (): void => openNewTask(newTaskDate);
  useShortcut("n", takesKeys ? add : undefined);

  function scrollTo(wanted: (entry: ListEntry) => boolean): void {
    // Not `list`, which arrives after the rows are drawn, so that a quick tap would be lost.
    const { current } = listRef;
    const index = current?.props.data?.findIndex(wanted) ?? -1;
    if (index === -1) void current?.scrollToEnd({ animated: !still });
    else void current?.scrollToIndex({ index, animated: !still });
  }

  function pickDate(date: PlainDate): void {
    setPickedDate(date);
    scrollTo((entry) =>
      groupBy === "time"
        ? entry.type === "date" && entry.date >= date
        : entry.type === "row" && entry.date === date,
    );
  }

  const total = rows.filter(({ kind }) => kind !== "event").length;
  const done = rows.filter((row) => row.done).length;
  const empty = rows.length === 0 && !loading && !notice && (
    <EmptyState icon={VIEW_ICONS[view].outline} {...EMPTY_WORDS[view]} />
  );

  return (
    <View testID={`view-${view}`} style={styles.fill}>
      <ViewTitle view={view} openCount={view === "todo" ? total - done : 0} toolbar={toolbar} />
      {view === "today" && total > 0 && (
        <DayProgress
          done={done}
          total={total}
          overdue={rows.filter((row) => row.overdue).length}
          onShowOverdue={() => scrollTo((entry) => entry.type === "row" && entry.overdue)}
        />
      )}
      {view === "later" && <WeekStrip rows={rows} picked={newTaskDate} onPick={pickDate} />}
      {notice && (
        <View style={styles.notice}>
          <Notice problem text={notice} />
        </View>
      )}
      <View style={styles.fill}>
        <RowProvider dayUnsaid={view === "later" && groupBy === "tag"}>
          <RowsOfToday value={rows}>
            <AgendaList
              ref={listRef}
              handle={inSight ? list : undefined}
              entries={shown}
              onLoad={() => setList(listRef.current ?? undefined)}
            />
          </RowsOfToday>
        </RowProvider>
        {toolbar !== "none" && empty}
      </View>
      {/* Centred on the whole column, so that it lines up with its neighbours. */}
      {toolbar === "none" && empty}
      <AddButton hint={`Adds to ${VIEW_TITLES[view]}`} onPress={add} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: { paddingHorizontal: space.cozy, paddingVertical: space.tight },
});
