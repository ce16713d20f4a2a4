import { replaceEqualDeep } from "@tanstack/react-query";
import { AppState } from "react-native";

import { shiftDate } from "@/lib/clock/dates";
import { showMessage } from "@/lib/feedback/message";
import type { Planner } from "@/lib/planner/open-planner";
import { createSignal, type Signal } from "@/lib/state/signal";
import { LATER_DAYS } from "@/lib/tasks/live-window";

import { externalKey, type ExternalItem, type Source, type SourceKind } from "./calendar-model";
import { createCalendarReader, type Reading } from "./calendar-reader";
import type { CalendarService, DayRange } from "./calendar-service";
import { createReminderTicks } from "./reminder-ticks";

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
  askForAccess: (kind: SourceKind) => void;
  showSamples: (on: boolean) => void;
}

export interface CalendarSetup {
  kinds: readonly SourceKind[];
  /** Empty until the first read has ended. */
  access: Reading["access"];
  /** Undefined where the device has calendars of its own. */
  samplesOn?: boolean;
}

export interface CalendarStore {
  week: Signal<CalendarWeek>;
  setup: Signal<CalendarSetup>;
  actions: CalendarActions;
  /** Reads now, and again whenever there is a reason, until the returned function is called. */
  start: () => () => void;
}

/** Keeps each unchanged item as it was, and the list too, so that nothing is drawn again. */
function reuseItems(
  previous: readonly ExternalItem[],
  next: [string, ExternalItem][],
): readonly ExternalItem[] {
  const byKey = new Map(previous.map((item) => [externalKey(item), item]));
  const items = next.map(([key, item]) => replaceEqualDeep(byKey.get(key), item));
  const same = items.length === previous.length && items.every((item, i) => item === previous[i]);
  return same ? previous : items;
}

export function createCalendarStore(
  service: CalendarService,
  { clock, preferences }: Pick<Planner, "clock" | "preferences">,
): CalendarStore {
  const { kinds, samples } = service;
  const week = createSignal<CalendarWeek>({ items: [], sources: [], loading: true });
  const setup = createSignal<CalendarSetup>({ kinds, access: {}, samplesOn: samples && false });
  const reader = createCalendarReader(service);
  const ticks = createReminderTicks(
    (reminder, completed) => service.setCompleted(reminder, completed, clock.reading.get().zone),
    publish,
  );
  let reading: Reading | undefined;

  function publish(): void {
    if (!reading) return;
    const { range, access, unread, samplesOn } = reading;
    const { disabledSourceIds } = preferences.values.get();
    const all = new Map(reading.items);
    for (const reminder of ticks.shown()) all.set(externalKey(reminder), reminder);

    const previous = week.get();
    const next: CalendarWeek = {
      items: reuseItems(
        previous.items,
        [...all].filter(([, { sourceId }]) => !disabledSourceIds.includes(sourceId)),
      ),
      sources: replaceEqualDeep(previous.sources, reading.sources),
      loading: range.first !== clock.reading.get().date,
      notice: unread.length
        ? `Couldn't read ${unread.join(", ")}. Some items may be missing.`
        : undefined,
    };
    const fields = ["items", "sources", "loading", "notice"] as const;
    if (fields.some((field) => next[field] !== previous[field])) week.set(next);
    setup.set(replaceEqualDeep(setup.get(), { kinds, access, samplesOn: samples && samplesOn }));
  }

  function refresh(): Promise<void> {
    const { date, zone } = clock.reading.get();
    const range: DayRange = { first: date, last: shiftDate(date, LATER_DAYS), zone };
    const forgetTicks = ticks.beforeRead();
    return reader.read(range, preferences.values.get().disabledSourceIds, (read) => {
      reading = read;
      forgetTicks();
      publish();
    });
  }

  function start(): () => void {
    let lastInputs: string | undefined;
    function refreshIfChanged(): void {
      const { date, zone } = clock.reading.get();
      const inputs = JSON.stringify([date, zone, preferences.values.get().disabledSourceIds]);
      if (inputs === lastInputs) return;
      lastInputs = inputs;
      publish();
      void refresh();
    }
    refreshIfChanged();
    const stops = [clock.reading, preferences.values].map((s) => s.subscribe(refreshIfChanged));
    const foreground = AppState.addEventListener("change", (state) => {
      if (state === "active") void refresh();
    });
    return () => {
      stops.forEach((stop) => stop());
      foreground.remove();
    };
  }

  const actions: CalendarActions = {
    refresh,
    toggleReminder(item) {
      ticks.toggle(item).catch(() => showMessage("Couldn't update reminder"));
    },
    askForAccess(kind) {
      service.askForAccess(kind).then(refresh, () => showMessage("Couldn't ask for access"));
    },
    showSamples(on) {
      const change = on ? samples?.turnOn(clock.reading.get().date) : samples?.turnOff();
      change?.then(refresh, () => showMessage("Couldn't change the samples"));
    },
  };

  return { week, setup, actions, start };
}
