export type SourceKind = "calendar" | "reminderList";

/** After "refused" the prompt can be shown again. After "blocked" only system settings can help. */
export type Access = "unasked" | "granted" | "refused" | "blocked";

/** A calendar or a reminder list of the device. */
export interface Source {
  id: string;
  kind: SourceKind;
  name: string;
  color: string;
  /** Tells apart sources of the same name. */
  account?: string;
  /** Hidden in the device's own calendar app, which makes Android withhold its events. */
  hidden?: boolean;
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
