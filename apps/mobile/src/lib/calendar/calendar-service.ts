import type { PlainDate } from "@/lib/clock/dates";

import type { Access, ExternalItem, Source, SourceKind } from "./calendar-model";

/** The days to read, in a zone. Reminders due before the first day count too. */
export interface DayRange {
  first: PlainDate;
  last: PlainDate;
  zone: string;
}

export interface FoundItem {
  /** Undefined if it has no usable date. */
  item: ExternalItem | undefined;
  /** Slow, so it is asked only after the items are on screen. */
  isDeclined?: () => Promise<boolean>;
}

export interface OpenSource {
  source: Source;
  /** Its events or open reminders. It may give more than the range holds. */
  read: (range: DayRange) => Promise<FoundItem[]>;
}

export interface SampleSwitch {
  isOn: () => Promise<boolean>;
  turnOn: (today: PlainDate) => Promise<void>;
  turnOff: () => Promise<void>;
}

/** The device's calendars and reminder lists. */
export interface CalendarService {
  /** The kinds of source that this platform has. */
  kinds: readonly SourceKind[];
  access: (kind: SourceKind) => Promise<Access>;
  /** Shows the system's prompt, or its settings if the prompt can't be shown again. */
  askForAccess: (kind: SourceKind) => Promise<void>;
  /** What it gives is good for one read, and must not be kept. */
  openSources: (kind: SourceKind) => Promise<OpenSource[]>;
  /** Changes nothing else. Rejects if the reminder is gone, or repeats and has moved on. */
  setCompleted: (reminder: ExternalItem, completed: boolean, zone: string) => Promise<void>;
  /** Only where there is no system calendar. */
  samples?: SampleSwitch;
}
