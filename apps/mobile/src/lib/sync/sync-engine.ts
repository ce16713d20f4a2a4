import * as z from "zod/mini";

import { createSignal, type Signal } from "@/lib/state/signal";
import type { RecordStore } from "@/lib/storage/record-store";
import { readSetting, writeSetting } from "@/lib/storage/settings-table";

import { MOST_RECORDS, recordCount } from "./batch-file";
import { createBatchStore, type FolderReport } from "./batch-store";
import {
  CloudError,
  type Cloud,
  type CloudAccount,
  type CloudProblem,
} from "./clouds/cloud-folder";
import {
  forgetFile,
  measureQueue,
  selectNotedFiles,
  selectWaiting,
  type QueueSize,
} from "./ledger";
import { createLocalStore, type LocalFile } from "./local-store";
import type { TaskSyncStore } from "./task-sync-store";
import { inTime, timedFolder } from "./timed-folder";

const PLACE_KEY = "syncPlace";
const placeSchema = z.object({
  identity: z.string(),
  label: z.string(),
  syncedAt: z.optional(z.number()),
});

/** An account or a picked folder. */
export type SyncPlace = z.infer<typeof placeSchema>;

export interface SyncStatus extends FolderReport, QueueSize {
  /** Undefined until the cloud has first answered. */
  account?: CloudAccount["state"];
  /** Where this device's tasks belong. It outlasts a sign-out, so that another one is noticed. */
  place?: SyncPlace;
  /** A different place that is connected now. Nothing syncs until the user accepts it. */
  newPlace?: SyncPlace;
  running: boolean;
  /** Why the last run failed. "device" is a failure of this device's own storage. */
  problem?: CloudProblem | "device";
}

export interface RunFailure {
  retryAfterMs?: number;
}

export interface SyncEngine {
  status: Signal<SyncStatus>;
  /** One whole sync. It never rejects, and must not overlap another. */
  run: () => Promise<RunFailure | undefined>;
  /** Lets the next run merge with `place`, if that is still the one connected. */
  accept: (place: SyncPlace) => void;
  /** Stops the current run at its next call to the cloud. */
  interrupt: () => void;
}

export function createSyncEngine(
  records: RecordStore,
  cloud: Cloud | undefined,
  localFile: LocalFile | undefined,
): SyncEngine {
  const status = createSignal<SyncStatus>({
    running: false,
    waiting: 0,
    tooLarge: 0,
    damagedFiles: 0,
    hasNewerFormat: false,
  });
  const update = (change: Partial<SyncStatus>): void => status.set({ ...status.get(), ...change });
  let acceptedIdentity: string | undefined;
  let interrupted = false;

  async function countQueue(): Promise<number> {
    const size = await records.read(measureQueue);
    update(size);
    return size.waiting;
  }

  async function exchange(store: TaskSyncStore): Promise<void> {
    await store.pull();
    // Edits made meanwhile start a run of their own, so this one needn't chase them.
    for (let left = await countQueue(); left > 0; left -= MOST_RECORDS) {
      const set = await records.read(selectWaiting);
      if (recordCount(set) === 0) break;
      await store.push(set.tasks, set.tags);
      await countQueue();
    }
    await store.tidy();
  }

  async function savePlace(place: SyncPlace): Promise<void> {
    await records.write("sync", ({ sql }) => writeSetting(sql, PLACE_KEY, place));
    update({ place });
  }

  async function sync(): Promise<void> {
    const place = await records.read((sql) => readSetting(sql, PLACE_KEY, placeSchema));
    update({ place });
    if (place) await countQueue();
    const account = cloud ? await inTime(cloud.account()) : ({ state: "unsupported" } as const);

    if (account.state !== "ready") {
      update({ account: account.state, newPlace: undefined });
      // Through a sign-out the ledger stays with the cloud, so that nothing is downloaded twice.
      const awaitsCloud = place && ["signed-out", "needs-permission"].includes(account.state);
      if (localFile && !awaitsCloud) await exchange(createLocalStore(records, localFile));
      return;
    }

    const here = { identity: account.identity, label: account.label };
    const moved = place?.identity !== here.identity;
    const mustAsk = place && moved && acceptedIdentity !== here.identity;
    acceptedIdentity = undefined;
    update({ account: "ready", newPlace: mustAsk ? here : undefined });
    if (mustAsk) return;
    if (moved) {
      for (const file of await records.read(selectNotedFiles)) await forgetFile(records, file);
      await savePlace(here);
    }
    const folder = timedFolder(account.folder, () => !interrupted);
    await exchange(createBatchStore(records, folder, update));
    await savePlace({ ...here, syncedAt: records.now() });
  }

  return {
    status,
    async run() {
      interrupted = false;
      update({ running: true });
      try {
        await sync();
        update({ running: false, problem: undefined });
        return undefined;
      } catch (error) {
        const failure = error instanceof CloudError ? error : undefined;
        const problem = interrupted ? undefined : (failure?.problem ?? "device");
        update({ running: false, download: undefined, problem });
        return { retryAfterMs: failure?.retryAfterMs };
      }
    },
    accept: ({ identity }) => void (acceptedIdentity = identity),
    interrupt: () => void (interrupted = true),
  };
}
