import { DAY_MS } from "@/lib/clock/dates";

import { MOST_BYTES, MOST_RECORDS } from "./batch-file";
import type { NotedFile } from "./ledger";

/** How long a folder that can't confirm uploads is given to make them. */
const UPLOAD_ALLOWANCE_MS = 7 * DAY_MS;

/** Files merge only with others of their size, so a record is rewritten about once per class. */
const SIZE_CLASSES = [8, 64, MOST_RECORDS / 2];
const PILE = 8;

function wholeFiles(files: readonly NotedFile[]): NotedFile[] {
  return files.filter(({ state }) => state === "whole");
}

function namesReplacedBy(files: readonly NotedFile[]): Set<string> {
  return new Set(files.flatMap(({ replaces }) => replaces));
}

/** Small files that have piled up and would fit in one, or none. */
export function filesToCompact(files: readonly NotedFile[]): NotedFile[] {
  const whole = wholeFiles(files);
  const replaced = namesReplacedBy(whole);
  const small = whole.filter(({ name, bytes }) => !replaced.has(name) && bytes < MOST_BYTES / 2);
  const pile = SIZE_CLASSES.map((limit, index) =>
    small.filter(({ records }) => records < limit && records >= (SIZE_CLASSES[index - 1] ?? 0)),
  ).find(({ length }) => length >= PILE);

  let [records, bytes] = [0, 0];
  return (pile ?? []).filter((file) => {
    records += file.records;
    bytes += file.bytes;
    return records <= MOST_RECORDS && bytes <= MOST_BYTES;
  });
}

/** Files whose replacement is listed, whole and known to have reached the cloud. */
export function filesToRemove(
  listed: readonly NotedFile[],
  confirmsUploads: boolean,
  now: number,
): NotedFile[] {
  const whole = wholeFiles(listed);
  const uploaded = whole.filter(
    ({ seenAt }) => confirmsUploads || now - seenAt >= UPLOAD_ALLOWANCE_MS,
  );
  const replaced = namesReplacedBy(uploaded);
  return whole.filter(({ name }) => replaced.has(name));
}
