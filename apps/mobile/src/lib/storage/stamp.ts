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

export function markEdit({ now, newId }: StampSource): EditMark {
  // The last 48 bits of a UUID are all random, and need only differ within one record.
  return { editId: newId().slice(-12), at: now() };
}

/** An edit always beats the version that it was made on, however wrong the clock is. */
export function nextStamp(previous: Stamp | undefined, { editId, at }: EditMark): Stamp {
  const earliest = previous ? Date.parse(previous.updatedAt) + 1 : at;
  return {
    updatedAt: new Date(Math.max(at, earliest)).toISOString(),
    ancestry: [...(previous?.ancestry ?? []), editId],
  };
}

/** Any ISO instant, kept in the one spelling that sorts as text. */
export const instantSchema = z.pipe(
  z.iso.datetime({ offset: true }),
  z.transform((text) => new Date(text).toISOString()),
);

export const recordIdSchema = z.string().check(z.minLength(1), z.maxLength(200));

export const syncedRecordShape = {
  id: recordIdSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  ancestry: z.array(recordIdSchema).check(z.minLength(1)),
  deleted: z.boolean(),
};
