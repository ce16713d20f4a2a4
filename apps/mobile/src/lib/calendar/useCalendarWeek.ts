import { createContext, use } from "react";

import { useSignal } from "@/lib/state/useSignal";

import type { CalendarActions, CalendarSetup, CalendarStore, CalendarWeek } from "./calendar-store";

export type { CalendarActions, CalendarWeek };

export const CalendarContext = createContext<CalendarStore | undefined>(undefined);

function useCalendarStore(): CalendarStore {
  const store = use(CalendarContext);
  if (!store) throw new Error("The calendar hooks need a CalendarProvider above them");
  return store;
}

export function useCalendarWeek(): CalendarWeek {
  return useSignal(useCalendarStore().week);
}

export function useCalendarSetup(): CalendarSetup {
  return useSignal(useCalendarStore().setup);
}

export function useCalendarActions(): CalendarActions {
  return useCalendarStore().actions;
}
