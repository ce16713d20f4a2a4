import { externalKey, type ExternalItem } from "./calendar-model";

interface Tick {
  /** The reminder as it is drawn. */
  shown: ExternalItem;
  /** What was last written to the system store, if anything was. */
  stored?: boolean;
  writesLeft: number;
}

/** Reminders ticked or unticked here, which are drawn that way until a later read replaces them. */
export interface ReminderTicks {
  shown: () => ExternalItem[];
  /** Shows at once. If the write fails it is taken back, and the promise rejects. */
  toggle: (reminder: ExternalItem) => Promise<void>;
  /** Call as a read starts. The result forgets the ticks that this read is sure to have seen. */
  beforeRead: () => () => void;
}

export function createReminderTicks(
  write: (reminder: ExternalItem, completed: boolean) => Promise<void>,
  onChange: () => void,
): ReminderTicks {
  const ticks = new Map<string, Tick>();
  let queue: Promise<unknown> = Promise.resolve();

  return {
    shown: () => [...ticks.values()].map(({ shown }) => shown),

    async toggle(reminder) {
      const key = externalKey(reminder);
      const tick: Tick = ticks.get(key) ?? { shown: reminder, writesLeft: 0 };
      // Completing a repeating reminder moves it on, so a second write would hit the next occurrence.
      if (tick.shown.completed && reminder.repeats) return;

      const completed = !tick.shown.completed;
      tick.shown = { ...reminder, completed };
      tick.writesLeft += 1;
      ticks.set(key, tick);
      onChange();

      const written = queue.then(() => write(reminder, completed));
      queue = written.catch(() => undefined);
      try {
        await written;
        tick.stored = completed;
      } finally {
        tick.writesLeft -= 1;
        if (tick.writesLeft === 0 && tick.shown.completed !== tick.stored) {
          if (tick.stored === undefined) ticks.delete(key);
          else tick.shown = { ...reminder, completed: tick.stored };
          onChange();
        }
      }
    },

    beforeRead() {
      const settled = [...ticks]
        .filter(([, { writesLeft }]) => writesLeft === 0)
        .map(([key, { shown }]) => ({ key, shown }));
      return () => {
        for (const { key, shown } of settled)
          if (ticks.get(key)?.shown === shown) ticks.delete(key);
      };
    },
  };
}
