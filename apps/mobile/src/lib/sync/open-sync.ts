import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import type { Signal } from "@/lib/state/signal";
import type { RecordStore } from "@/lib/storage/record-store";

import type { Cloud } from "./clouds/cloud-folder";
import { platformCloud } from "./clouds/platform-cloud";
import { openLocalFile } from "./local-file";
import { createSyncEngine, type SyncPlace, type SyncStatus } from "./sync-engine";
import { createSyncSchedule } from "./sync-schedule";

/** Long enough for the first view to be on the screen. */
const AFTER_LAUNCH_MS = 500;
const AFTER_EDIT_MS = 1000;

export interface Sync {
  cloud: Cloud | undefined;
  status: Signal<SyncStatus>;
  /** Never rejects. */
  now: () => Promise<void>;
  /** Runs one of the cloud's own steps, such as `connect`, and then syncs. Must follow a tap. */
  changeAccess: (step: () => Promise<boolean | void>) => Promise<void>;
  accept: (place: SyncPlace) => Promise<void>;
  /** Syncs by itself until the returned function is called. */
  start: () => () => void;
}

function onReconnect(listener: () => void): () => void {
  // By default NetInfo keeps probing a web address, and the app makes no request of its own.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let offline = false;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (offline && isConnected) listener();
    offline = isConnected === false;
  });
}

export function openSync(records: RecordStore): Sync {
  const cloud = platformCloud();
  const engine = createSyncEngine(records, cloud, openLocalFile());
  const schedule = createSyncSchedule(engine.run);

  return {
    cloud,
    status: engine.status,
    now: schedule.now,
    async changeAccess(step) {
      engine.interrupt();
      await step();
      await schedule.now();
    },
    accept(place) {
      engine.accept(place);
      return schedule.now();
    },
    start() {
      schedule.within(AFTER_LAUNCH_MS);
      const appState = AppState.addEventListener("change", (state) => {
        if (state === "active" || state === "background") schedule.within(0);
      });
      const stops = [
        () => appState.remove(),
        onReconnect(() => schedule.within(0)),
        records.subscribe(({ origin }) => origin !== "sync" && schedule.within(AFTER_EDIT_MS)),
        schedule.stop,
        engine.interrupt,
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
