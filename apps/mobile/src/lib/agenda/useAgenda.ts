import { useState } from "react";

import { useCalendarWeek } from "@/lib/calendar/useCalendarWeek";
import { usePreference } from "@/lib/preferences/usePreference";
import { useFrameBehind } from "@/lib/state/useFrameBehind";
import { useTags } from "@/lib/tags/useTags";
import { useLiveTasks } from "@/lib/tasks/useLiveTasks";

import type { Agenda, AgendaEntry, AgendaInput, ViewName } from "./agenda-model";
import { buildAgenda } from "./build-agenda";
import { createRowPlacer } from "./row-placer";
import { createEntryKeeper } from "./stable-entries";
import { useAgendaDay } from "./useAgendaDay";

export interface LiveAgenda extends Agenda {
  groupBy: AgendaInput["groupBy"];
  loading: boolean;
  /** Says what could not be read, so an empty list may not be a clear day. */
  notice?: string;
}

/** Only a cache, which the three views share. */
const placeRows = createRowPlacer();

function useBuiltAgenda(view: ViewName, input: AgendaInput): Agenda {
  const [keep] = useState(createEntryKeeper<AgendaEntry>);
  const { rows, entries } = buildAgenda(view, input, placeRows);
  return { rows, entries: keep(entries) };
}

/** A view that is out of sight catches up after the frame that the user is waiting for. */
export function useAgenda(view: ViewName, inSight: boolean): LiveAgenda {
  const day = useAgendaDay();
  const { tasks, failed } = useLiveTasks();
  const tags = useTags();
  const calendar = useCalendarWeek();
  const [groupBy] = usePreference("groupBy");

  const latest = { ...day, tasks, tags, groupBy, items: calendar.items, sources: calendar.sources };
  const behind = useFrameBehind(inSight ? undefined : latest);
  const input = inSight ? latest : (behind ?? latest);

  const dated = view !== "todo";
  return {
    ...useBuiltAgenda(view, input),
    groupBy: input.groupBy,
    loading: dated && calendar.loading,
    notice: failed
      ? "Couldn't read your tasks. Refresh to try again."
      : dated
        ? calendar.notice
        : undefined,
  };
}
