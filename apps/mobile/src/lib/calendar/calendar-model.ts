/** A calendar or a reminder list of the device. */
export interface Source {
  id: string;
  kind: "calendar" | "reminderList";
  name: string;
  color: string;
}

/**
 * An event or reminder, read live and never stored. `start`, `end` and `due` are ISO instants or,
 * when `allDay`, YYYY-MM-DD dates. An end is exclusive.
 */
export interface ExternalItem {
  id: string;
  kind: "event" | "reminder";
  sourceId: string;
  title: string;
  start?: string;
  end?: string;
  allDay: boolean;
  due?: string;
  completed: boolean;
  location?: string;
  notes?: string;
  /** Completing a repeating reminder moves it on, so that can't be taken back. */
  repeats?: boolean;
}

/** Occurrences of a repeating item share an id, so the key includes when it happens. */
export function externalKey({ kind, sourceId, id, start, due }: ExternalItem): string {
  return `${kind}:${sourceId}:${id}:${(kind === "event" ? start : due) ?? ""}`;
}
