import * as z from "zod/mini";

import type { StampSource } from "./record-store";

/** What lets two devices agree on which version of a record is newer. */
export interface Stamp {
  /** Orders versions. It can run ahead of the clock, so it is never shown. */
  updatedAt: string;
  /** The id of every edit that led to this version, oldest first. */
  ancestry: string[];
}

export interface EditMark {
  editId: string;
  at: number;
}

/** Outside four-digit years, ISO text gains a sign and no longer sorts. */
const LAST_INSTANT = "9999-12-31T23:59:59.999Z";
const EARLIEST = Date.parse("0000-01-01T00:00:00.000Z");
const LATEST = Date.parse(LAST_INSTANT);

export function toInstant(time: number): string {
  return new Date(Math.min(Math.max(time, EARLIEST), LATEST)).toISOString();
}

export function markEdit({ now, newId }: StampSource): EditMark {
  // The last 48 bits of a UUID are all random, and need only differ within one record.
  return { editId: newId().slice(-12), at: now() };
}

/** An edit always beats the version that it was made on, however wrong the clock is. */
export function nextStamp(previous: Stamp | undefined, { editId, at }: EditMark): Stamp {
  const earliest = previous ? Date.parse(previous.updatedAt) + 1 : at;
  return {
    updatedAt: toInstant(Math.max(at, earliest)),
    ancestry: [...(previous?.ancestry ?? []), editId],
  };
}

export function lastEditId({ ancestry }: Stamp): string {
  return ancestry[ancestry.length - 1] ?? "";
}

/** Names a version of a record. Of two versions, the one whose rank sorts later wins. */
export function versionRank(stamp: Stamp): string {
  // At the last instant updatedAt can't rise, so the number of edits carries the order on.
  const overflow =
    stamp.updatedAt === LAST_INSTANT ? String(stamp.ancestry.length).padStart(9, "0") : "";
  return `${stamp.updatedAt}${overflow} ${lastEditId(stamp)}`;
}

/** Any ISO instant, kept in the one spelling that sorts as text. */
export const instantSchema = z.pipe(
  z.iso.datetime({ offset: true }),
  z.transform((text) => toInstant(Date.parse(text))),
);

export const RECORD_ID_LIMIT = 200;

export const recordIdSchema = z.string().check(z.minLength(1), z.maxLength(RECORD_ID_LIMIT));

export const syncedRecordShape = {
  id: recordIdSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  ancestry: z.array(recordIdSchema).check(z.minLength(1)),
  deleted: z.boolean(),
};

function nestsWithin(levels: number, value: unknown): boolean {
  if (typeof value !== "object" || value === null) return true;
  return levels > 0 && Object.values(value).every((inner) => nestsWithin(levels - 1, inner));
}

/** Unknown fields are kept, but not ones so deep that they could not be written back. */
export const storableRecord = z.refine<object>(
  (record) => nestsWithin(32, record),
  "Nested too deeply",
);
