import type { ClockReading } from "@/lib/clock/device-clock";
import { wallClockAt } from "@/lib/clock/zones";
import type { Cloud } from "@/lib/sync/clouds/cloud-folder";
import type { SyncPlace, SyncStatus } from "@/lib/sync/sync-engine";
import { countOf } from "@/lib/text/text";

export const SYNC_OFF = "Sync off — tasks stay on this device";

interface CloudWording {
  name: string;
  connect?: string;
  /** What to do to turn sync on. */
  advice: string;
  unsupported: string;
  footnote: string;
}

const UNSUPPORTED_BUILD = "This build of the app has no cloud sync. A backup can carry tasks over.";

export const CLOUD_WORDING: Record<Cloud["kind"], CloudWording> = {
  icloud: {
    name: "iCloud",
    advice: "Sign in to iCloud in the Settings app, and allow this app to use it.",
    unsupported: UNSUPPORTED_BUILD,
    footnote: "Tasks and tags sync through your own iCloud, and go nowhere else.",
  },
  drive: {
    name: "Google Drive",
    connect: "Connect Google Drive",
    advice: "Connect the same Google account on each Android device.",
    unsupported: "Google Drive needs Google Play services. A backup can carry tasks over.",
    footnote: "Tasks and tags sync through a hidden folder in your own Drive, and go nowhere else.",
  },
  folder: {
    name: "the sync folder",
    connect: "Choose sync folder",
    advice: "Choose the same folder on each computer, inside a drive that you already sync.",
    unsupported: "This browser can't sync to a folder. Chrome and Edge on a computer can.",
    footnote: "Tasks and tags sync through files in your own folder, and go nowhere else.",
  },
};

export function needsPermission({ account, problem }: SyncStatus): boolean {
  return account === "needs-permission" || problem === "needs-permission";
}

export function awaitsUser(status: SyncStatus): boolean {
  return status.newPlace !== undefined || status.account === "needs-permission";
}

/** Whether a cloud is in use, even if it is out of reach just now. */
export function isLinked({ account, place }: SyncStatus): boolean {
  return place !== undefined && account !== "not-connected" && account !== "unsupported";
}

function isOff(status: SyncStatus): boolean {
  const { account, problem } = status;
  const cutOff = problem === "unreachable" || problem === "signed-out" || needsPermission(status);
  return cutOff || account !== "ready" || status.newPlace !== undefined;
}

function describeLastSync({ syncedAt }: { syncedAt?: number }, clock: ClockReading): string {
  if (syncedAt === undefined) return "Not synced yet";
  const { date, time } = wallClockAt(syncedAt, clock.zone);
  const day = date === clock.date ? "today" : clock.formats.shortDate(date);
  return `Last synced ${day} at ${clock.formats.time(time)}`;
}

export interface StatusSummary {
  on: boolean;
  headline: string;
  detail?: string;
}

export function summarise(
  status: SyncStatus,
  cloud: Cloud | undefined,
  clock: ClockReading,
): StatusSummary {
  const { account, place, download, waiting } = status;
  if (!cloud) return { on: false, headline: SYNC_OFF, detail: UNSUPPORTED_BUILD };
  const wording = CLOUD_WORDING[cloud.kind];
  if (!account && !status.problem) return { on: false, headline: "Checking sync…" };
  if (!place || !isLinked(status)) {
    const detail = account === "unsupported" ? wording.unsupported : wording.advice;
    return { on: false, headline: SYNC_OFF, detail };
  }

  const queue = waiting > 0 ? `${countOf(waiting, "change")} waiting` : "No changes waiting";
  const detail =
    download && download.total > 1
      ? `Receiving tasks: file ${download.done + 1} of ${download.total}`
      : `${describeLastSync(place, clock)} · ${queue}`;
  if (isOff(status)) return { on: false, headline: SYNC_OFF, detail };
  const where = {
    icloud: wording.name,
    drive: `${wording.name} (${place.label})`,
    folder: `the folder “${place.label}”`,
  };
  return { on: true, headline: `Syncs with ${where[cloud.kind]}`, detail };
}

function describeFailure(status: SyncStatus, cloud: Cloud): string | undefined {
  const { name, advice } = CLOUD_WORDING[cloud.kind];
  if (needsPermission(status)) return `The app needs your permission to use ${name} again.`;
  const signedOut = status.account === "signed-out" && isLinked(status);
  switch (signedOut ? "signed-out" : status.problem) {
    case undefined:
      return undefined;
    case "signed-out":
      return `You are signed out of ${name}. ${advice}`;
    case "unreachable":
      return `Can't reach ${name}. Your changes are kept here, and sync when it is back.`;
    case "storage-full":
      return `Storage is full in ${name}. Free some space there, and your changes will follow.`;
    case "rate-limited":
      return `Too many requests to ${name} just now. Sync will carry on shortly.`;
    case "device":
      return "This device couldn't store what sync needs. Check that it has free space.";
    default:
      return `Sync was refused by ${name}. Your changes are kept here, and it will try again.`;
  }
}

/** What is wrong, in plain words, the most pressing first. */
export function describeProblems(status: SyncStatus, cloud: Cloud): string[] {
  const { hasNewerFormat, damagedFiles, tooLarge } = status;
  const inFolder = [
    hasNewerFormat &&
      "Another device has a newer version of the app. Update this one to get its changes.",
    damagedFiles > 0 &&
      `${countOf(damagedFiles, "sync file")} can't be read in full. The rest syncs, and nothing is deleted.`,
    tooLarge > 0 && `${countOf(tooLarge, "imported item")} can't sync, being over 4 MB.`,
  ];
  return [
    describeFailure(status, cloud),
    ...(isLinked(status) && !status.newPlace ? inFolder : []),
  ].flatMap((text) => text || []);
}

export function describeNewPlace({ kind }: Cloud, { label }: SyncPlace): string {
  const place = {
    icloud: "This is not the iCloud account",
    drive: `${label} is not the account`,
    folder: `“${label}” is not the folder`,
  };
  return `${place[kind]} that this device synced with before. Merge only if it is yours: its tasks come here, and yours go there. Until then, nothing is sent or received.`;
}
