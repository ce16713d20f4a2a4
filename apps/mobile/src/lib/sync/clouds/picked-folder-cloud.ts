import { get, set } from "idb-keyval";

import type { Cloud, CloudAccount } from "./cloud-folder";
import { asCloudError, directoryFolder } from "./directory-folder";

const STORAGE_KEY = "planner.sync-folders";
const ACCESS = { mode: "readwrite" } as const;

interface KnownFolder {
  directory: FileSystemDirectoryHandle;
  identity: string;
}

/**
 * A browser reveals no path or id for a folder, and can only compare two handles. So every folder
 * ever picked is kept, to give it the same identity when it is picked again.
 */
interface FolderChoice {
  known: KnownFolder[];
  current?: KnownFolder;
}

async function readChoice(): Promise<FolderChoice> {
  return (await get<FolderChoice>(STORAGE_KEY)) ?? { known: [] };
}

async function account(): Promise<CloudAccount> {
  if (!("showDirectoryPicker" in globalThis)) return { state: "unsupported" };
  const { current } = await readChoice();
  if (!current) return { state: "not-connected" };
  const { directory, identity } = current;
  if ((await directory.queryPermission(ACCESS)) !== "granted") return { state: "needs-permission" };
  return { state: "ready", identity, label: directory.name, folder: directoryFolder(directory) };
}

async function connect(): Promise<boolean> {
  const directory = await showDirectoryPicker({ id: "sync", ...ACCESS }).catch(
    (error: DOMException) => (error.name === "AbortError" ? undefined : Promise.reject(error)),
  );
  if (!directory) return false;

  const { known } = await readChoice();
  const matches = await Promise.all(known.map((folder) => directory.isSameEntry(folder.directory)));
  const earlier = known[matches.indexOf(true)];
  const current = { directory, identity: earlier?.identity ?? crypto.randomUUID() };
  const others = known.filter((folder) => folder !== earlier);
  await set(STORAGE_KEY, { known: [...others, current], current } satisfies FolderChoice);
  return true;
}

async function renewPermission(): Promise<boolean> {
  const { current } = await readChoice();
  return (await current?.directory.requestPermission(ACCESS)) === "granted";
}

async function disconnect(): Promise<void> {
  const { known } = await readChoice();
  await set(STORAGE_KEY, { known } satisfies FolderChoice);
}

function withCloudErrors<T>(call: () => Promise<T>): () => Promise<T> {
  return () => call().catch((error: unknown) => Promise.reject(asCloudError(error)));
}

/** A folder that the user picks inside their own synced drive, remembered across reloads. */
export const pickedFolderCloud: Cloud = {
  kind: "folder",
  account: withCloudErrors(account),
  connect: withCloudErrors(connect),
  renewPermission: withCloudErrors(renewPermission),
  disconnect: withCloudErrors(disconnect),
};
