import * as z from "zod/mini";

import { readFlag, writeFlag } from "@/lib/storage/flags";

import type { Analytics, AnalyticsEvents } from "./analytics";

export const EVENTS_KEPT = 200;

const INSTALL_ID = "analyticsInstallId";

export interface RecordedEvent {
  installId: string;
  name: keyof AnalyticsEvents;
  props: AnalyticsEvents[keyof AnalyticsEvents];
}

export interface LocalAnalytics extends Analytics {
  /** The latest events, oldest first. */
  events: readonly RecordedEvent[];
}

async function loadInstallId(newId: () => string): Promise<string> {
  const stored = await readFlag(INSTALL_ID, z.string());
  if (stored) return stored;
  const created = newId();
  await writeFlag(INSTALL_ID, created);
  return created;
}

/** Keeps events in memory and sends nothing. While it is off it doesn't even read the install id. */
export function createLocalAnalytics(isOn: () => boolean, newId: () => string): LocalAnalytics {
  const events: RecordedEvent[] = [];
  let loadingId: Promise<string> | undefined;
  return {
    events,
    track(name, props) {
      if (!isOn()) return;
      (loadingId ??= loadInstallId(newId)).then(
        (installId) => {
          if (events.push({ installId, name, props }) > EVENTS_KEPT) events.shift();
        },
        // A lost event is no reason to trouble the user.
        () => undefined,
      );
    },
  };
}
