import * as z from "zod/mini";

import { storableRecord, syncedRecordShape, type Stamp } from "@/lib/storage/stamp";
import { compareText, countCharacters } from "@/lib/text/text";

export const TAG_NAME_LIMIT = 30;

/** At run time a tag also carries any fields that a newer version of the app gave it. */
export interface Tag extends Stamp {
  id: string;
  name: string;
  color: string;
  sortIndex: number;
  createdAt: string;
  deleted: boolean;
}

/** A tag as the user sees it. Devices that each made a tag of the same name give it several ids. */
export interface ShownTag extends Pick<Tag, "id" | "name" | "color"> {
  ids: string[];
}

export const tagNameSchema = z.string().check(
  z.trim(),
  z.minLength(1, "Enter a name"),
  z.refine((name) => countCharacters(name) <= TAG_NAME_LIMIT, {
    error: ({ input }) =>
      `Too long: ${countCharacters(String(input))} of ${TAG_NAME_LIMIT} characters`,
  }),
);

/** Checks a tag that comes from outside. Unknown fields pass through. */
export const tagSchema: z.ZodMiniType<Tag> = z
  .looseObject({
    ...syncedRecordShape,
    name: tagNameSchema,
    color: z.string().check(z.regex(/^#([0-9a-f]{3}){1,2}$/i, "Not a hex colour")),
    sortIndex: z.int(),
  })
  .check(storableRecord);

/** Names with the same key are the same name. */
export function tagNameKey(name: string): string {
  return name.trim().normalize("NFC").toLowerCase();
}

/** The live tags in the user's order, those of the same name as one. */
export function showTags(stored: readonly Tag[]): ShownTag[] {
  const byName = new Map<string, ShownTag>();
  const live = stored
    .filter((tag) => !tag.deleted)
    .sort((a, b) => a.sortIndex - b.sortIndex || compareText(a.id, b.id));
  for (const { id, name, color } of live) {
    const shown = byName.get(tagNameKey(name));
    if (shown) shown.ids.push(id);
    else byName.set(tagNameKey(name), { id, name, color, ids: [id] });
  }
  return [...byName.values()];
}

export function tagsAmong(tags: readonly ShownTag[], tagIds: readonly string[]): ShownTag[] {
  return tags.filter(({ ids }) => ids.some((id) => tagIds.includes(id)));
}

/** An id that is merely unknown stays: its tag may not have arrived yet. */
export function withoutDeletedTags<T extends { tagIds: string[] }>(
  task: T,
  stored: readonly Tag[],
): T {
  const tagIds = task.tagIds.filter((id) => !stored.some((tag) => tag.id === id && tag.deleted));
  return tagIds.length === task.tagIds.length ? task : { ...task, tagIds };
}
