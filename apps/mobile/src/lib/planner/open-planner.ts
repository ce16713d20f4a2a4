import { notifyManager, QueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { createDeviceClock, type DeviceClock } from "@/lib/clock/device-clock";
import { openPreferences, type PreferenceStore } from "@/lib/preferences/preference-store";
import { createSignal, type Signal } from "@/lib/state/signal";
import { connect } from "@/lib/storage/connection";
import { openDatabase } from "@/lib/storage/database";
import { createRecordStore, type RecordStore } from "@/lib/storage/record-store";
import { editJournal } from "@/lib/tasks/edit-journal";
import { openTaskWriter, type TaskWriter } from "@/lib/tasks/task-writer";
import { createUndoOffers, type UndoOffers } from "@/lib/tasks/undo-offers";

import { applyRecordChange, liveTasksQuery, tagsQuery } from "./record-queries";

/** Everything that lives as long as the app is open. */
export interface Planner {
  records: RecordStore;
  taskWriter: TaskWriter;
  undoOffers: UndoOffers;
  /** True while an editor holds changes that aren't saved. */
  drafting: Signal<boolean>;
  preferences: PreferenceStore;
  clock: DeviceClock;
  queries: QueryClient;
}

// The default waits for a timer, which can push a tap's result past the next frame.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

/** Resolves once there is enough to draw the first view. */
export async function openPlanner(): Promise<Planner> {
  const database = await openDatabase(await connect());
  const records = createRecordStore(database, { now: () => Date.now(), newId: randomUUID });
  const taskWriter = await openTaskWriter(records, editJournal);
  const clock = createDeviceClock();
  const queries = new QueryClient({
    defaultOptions: {
      // The data is on the device: being offline pauses nothing, and commits say what went stale.
      queries: { networkMode: "always", staleTime: Infinity, retry: false },
      mutations: { networkMode: "always" },
    },
  });

  const [preferences] = await Promise.all([
    openPreferences(database),
    queries.fetchQuery({ ...tagsQuery(records), gcTime: Infinity }),
    queries.fetchQuery(liveTasksQuery(records, clock.reading.get().date)),
  ]);
  records.subscribe((change) => applyRecordChange(queries, change));

  return {
    records,
    taskWriter,
    undoOffers: createUndoOffers(),
    drafting: createSignal(false),
    preferences,
    clock,
    queries,
  };
}
