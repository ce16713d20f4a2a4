import { useEffect, useRef } from "react";

import { PART_RANKS } from "@/lib/agenda/row-order";
import { usePlanner } from "@/lib/planner/usePlanner";
import { dayPartAt } from "@/lib/preferences/day-parts";

import type { AgendaListHandle } from "./AgendaList";
import type { ListEntry } from "./list-entries";

/** How many entries stay in sight above the now line. */
const CONTEXT_ENTRIES = 2;

/** Once a day, brings the current part of the day into sight if it isn't. `list` waits until Today is complete. */
export function useOpeningScroll(
  list: AgendaListHandle | undefined,
  entries: readonly ListEntry[],
): void {
  const { clock, preferences } = usePlanner();
  const openedOn = useRef<string>(undefined);

  useEffect(() => {
    const { date, time } = clock.reading.get();
    if (!list || openedOn.current === date) return;
    openedOn.current = date;

    const { dayParts } = preferences.values.get();
    if (time < dayParts.morningStart || list.getAbsoluteLastScrollOffset() > 0) return;
    const part = PART_RANKS[dayPartAt(time, dayParts)];
    const header = entries.findIndex(
      (entry) => entry.type === "day-part" && PART_RANKS[entry.dayPart] >= part,
    );
    const nowLine = entries.findIndex(({ type }) => type === "now");
    if (Math.max(header, nowLine) + 1 >= list.computeVisibleIndices().endIndex) {
      const index = Math.max(header, nowLine - CONTEXT_ENTRIES);
      if (index > 1) void list.scrollToIndex({ index, animated: false });
    }
  });
}
