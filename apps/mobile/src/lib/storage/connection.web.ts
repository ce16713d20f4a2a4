import { openDatabaseAsync } from "expo-sqlite";

import type * as Native from "./connection";
import { StorageError } from "./storage-error";

/** Long enough for the page that a reload replaces to let go. */
const LOCK_WAIT_MS = 1500;

/** Only one tab can hold the database file. The lock is ours until this page is gone. */
function claimDatabase(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request("planner.db", { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() => reject(new StorageError("other-tab")));
  });
}

let claim: Promise<void> | undefined;

export const connect: typeof Native.connect = async () => {
  await (claim ??= claimDatabase());
  // Without this a browser may clear the database when the disk runs low.
  void navigator.storage.persist();
  return openDatabaseAsync("planner.db");
};

// expo-sqlite's worker stays broken after a failed open.
export const reconnect: typeof Native.reconnect = () => location.reload();
