import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";

import { createCalendarStore } from "@/lib/calendar/calendar-store";
import { platformCalendar } from "@/lib/calendar/platform-calendar";
import { CalendarContext } from "@/lib/calendar/useCalendarWeek";
import { usePlanner } from "@/lib/planner/usePlanner";

/** Draws its children at once. Events and reminders join them when they have been read. */
export function CalendarProvider({ children }: PropsWithChildren): ReactNode {
  const planner = usePlanner();
  const [store] = useState(() => createCalendarStore(platformCalendar, planner));
  useEffect(() => store.start(), [store]);
  return <CalendarContext value={store}>{children}</CalendarContext>;
}
