import type { ExternalItem, Source } from "./calendar-model";

export interface CalendarWeek {
  /** From sources that are switched on. A reminder is `completed` only if it was just ticked here. */
  items: readonly ExternalItem[];
  sources: readonly Source[];
  /** True until the first read for the current day has ended. */
  loading: boolean;
  /** Says what could not be read. */
  notice?: string;
}

export interface CalendarActions {
  refresh: () => Promise<void>;
  /** Ticks or unticks a reminder. It shows at once, and reverts with a message if it fails. */
  toggleReminder: (item: ExternalItem) => void;
}

const EMPTY: CalendarWeek = { items: [], sources: [], loading: false };
const ACTIONS: CalendarActions = {
  refresh: async () => undefined,
  toggleReminder: () => undefined,
};

export function useCalendarWeek(): CalendarWeek {
  return EMPTY;
}

export function useCalendarActions(): CalendarActions {
  return ACTIONS;
}
