import { compareText } from "@/lib/text/text";

import {
  externalKey,
  type Access,
  type ExternalItem,
  type Source,
  type SourceKind,
} from "./calendar-model";
import type { CalendarService, DayRange } from "./calendar-service";

export interface Reading {
  range: DayRange;
  /** A kind is absent if the platform lacks it, or wouldn't say. */
  access: Partial<Record<SourceKind, Access>>;
  sources: Source[];
  /** By `externalKey`. */
  items: Map<string, ExternalItem>;
  /** The names of what could not be read, or only in part. */
  unread: string[];
  samplesOn: boolean;
}

export interface CalendarReader {
  /**
   * Gives `show` what it read, and once more if the slower search for declined events changes that.
   * A newer read silences it. Resolves after the first showing, and never rejects.
   */
  read: (
    range: DayRange,
    disabledIds: readonly string[],
    show: (reading: Reading) => void,
  ) => Promise<void>;
}

type DeclineChecks = Map<string, () => Promise<boolean>>;

const KIND_NAMES = { calendar: "your calendars", reminderList: "your reminders" };

function without(reading: Reading, keys: ReadonlySet<string>): Reading {
  return { ...reading, items: new Map([...reading.items].filter(([key]) => !keys.has(key))) };
}

export function createCalendarReader(service: CalendarService): CalendarReader {
  let newest = 0;
  let running: Promise<unknown> = Promise.resolve();
  let lastAccess: Reading["access"] | undefined;
  // Remembered, so that a declined event doesn't flash up at every refresh.
  let declined = new Set<string>();

  async function findDeclined(checks: DeclineChecks, isNewest: () => boolean): Promise<void> {
    const found = new Set<string>();
    for (const [key, isDeclined] of checks) {
      if (await isDeclined().catch(() => declined.has(key))) found.add(key);
      if (!isNewest()) return;
    }
    declined = found;
  }

  function read(...[range, disabledIds, show]: Parameters<CalendarReader["read"]>): Promise<void> {
    const turn = ++newest;
    const isNewest = (): boolean => turn === newest;
    const earlier = running;
    const checks: DeclineChecks = new Map();
    const reading: Reading = {
      range,
      access: {},
      sources: [],
      items: new Map(),
      unread: [],
      samplesOn: false,
    };

    async function readKind(kind: SourceKind): Promise<void> {
      reading.access[kind] = await service.access(kind);
      if (reading.access[kind] !== "granted") return;
      // The first call after a grant resets the iOS store, under any read that is still running.
      if (lastAccess && lastAccess[kind] !== "granted") await earlier;
      if (!isNewest()) return;
      for (const { source, read } of await service.openSources(kind)) {
        if (!isNewest()) return;
        reading.sources.push(source);
        if (disabledIds.includes(source.id)) continue;
        const found = await read(range).catch(() => undefined);
        if (!found?.every(({ item }) => item)) reading.unread.push(source.name);
        for (const { item, isDeclined } of found ?? []) {
          if (!item) continue;
          reading.items.set(externalKey(item), item);
          if (isDeclined) checks.set(externalKey(item), isDeclined);
        }
      }
    }

    async function readAll(): Promise<void> {
      // Events come last, so that no such reset falls between them and the search for declined ones.
      for (const kind of [...service.kinds].reverse()) {
        await readKind(kind).catch(() => reading.unread.push(KIND_NAMES[kind]));
      }
      reading.samplesOn = (await service.samples?.isOn().catch(() => false)) ?? false;
      if (!isNewest()) return;
      reading.sources.sort(
        (a, b) =>
          compareText(a.name.toLowerCase(), b.name.toLowerCase()) || compareText(a.id, b.id),
      );
      lastAccess = reading.access;
      show(without(reading, declined));
    }

    const shown = readAll();
    running = Promise.all([
      earlier,
      shown.then(async () => {
        if (isNewest()) await findDeclined(checks, isNewest);
        if (isNewest()) show(without(reading, declined));
      }),
    ]).then(() => undefined);
    return shown;
  }

  return { read };
}
