import type { RecordStore } from "@/lib/storage/record-store";
import { selectTags } from "@/lib/storage/record-tables";
import { markEdit, nextStamp } from "@/lib/storage/stamp";

import { showTags, tagNameKey, tagNameSchema, type ShownTag, type Tag } from "./tag-model";
import { sortIndexesToPlace } from "./tag-order";

/** An edit that the rules refuse. The message is for the user. */
export class TagRefusal extends Error {}

export interface TagChanges {
  name?: string;
  color?: string;
  /** Its place in the list, from 0. */
  position?: number;
  deleted?: true;
}

/** Why `name` can't be given to a tag that stands beside `others`, if it can't. */
export function tagNameProblem(name: string, others: readonly ShownTag[]): string | undefined {
  const { error } = tagNameSchema.safeParse(name);
  if (error) return error.issues[0]?.message;
  const taken = others.find((other) => tagNameKey(other.name) === tagNameKey(name));
  return taken && `There is already a tag named ${taken.name}`;
}

function acceptName(name: string, others: readonly ShownTag[]): string {
  const problem = tagNameProblem(name, others);
  if (problem) throw new TagRefusal(problem);
  return tagNameSchema.parse(name);
}

function placeAmong(
  others: readonly ShownTag[],
  stored: readonly Tag[],
  id: string,
  position: number,
): Map<string, number> {
  const byId = new Map(stored.map((tag) => [tag.id, tag]));
  const sorted = others.flatMap((other) => byId.get(other.id) ?? []);
  return sortIndexesToPlace(id, Math.max(0, Math.min(position, sorted.length)), sorted);
}

/** Applies each shown tag's fields to every record of that name, and stamps those that change. */
function restamp(
  records: RecordStore,
  stored: readonly Tag[],
  fieldsFor: (shown: ShownTag) => Partial<Tag>,
): Tag[] {
  return showTags(stored).flatMap((shown) => {
    const fields = Object.entries(fieldsFor(shown)).filter(([, value]) => value !== undefined);
    return stored
      .filter((tag) => shown.ids.includes(tag.id))
      .filter((tag) => fields.some(([field, value]) => tag[field as keyof Tag] !== value))
      .map((tag) => ({
        ...tag,
        ...Object.fromEntries(fields),
        ...nextStamp(tag, markEdit(records)),
      }));
  });
}

/** Adds a tag at the end of the list. */
export function addTag(
  records: RecordStore,
  { name, color }: Pick<Tag, "name" | "color">,
): Promise<void> {
  return records.write("edit", async ({ sql, putTags }) => {
    const stored = await selectTags(sql);
    const others = showTags(stored);
    const id = records.newId();
    const places = placeAmong(others, stored, id, others.length);
    const stamp = nextStamp(undefined, markEdit(records));
    await putTags([
      ...restamp(records, stored, (other) => ({ sortIndex: places.get(other.id) })),
      {
        id,
        name: acceptName(name, others),
        color,
        sortIndex: places.get(id) ?? 0,
        createdAt: stamp.updatedAt,
        deleted: false,
        ...stamp,
      },
    ]);
  });
}

/**
 * Changes a tag together with any others of its name. Deleting writes no task: the tombstone takes
 * the tag off them, where a new stamp would beat their edits on other devices.
 */
export function changeTag(records: RecordStore, id: string, changes: TagChanges): Promise<void> {
  return records.write("edit", async ({ sql, putTags }) => {
    const stored = await selectTags(sql);
    const shown = showTags(stored);
    const tag = shown.find(({ ids }) => ids.includes(id));
    if (!tag && changes.deleted) return;
    if (!tag) throw new TagRefusal("This tag has been deleted");

    const others = shown.filter((other) => other !== tag);
    const { position, color, deleted } = changes;
    const name = changes.name === undefined ? undefined : acceptName(changes.name, others);
    const moves = position !== undefined && position !== shown.indexOf(tag);
    const places = moves ? placeAmong(others, stored, tag.id, position) : undefined;

    await putTags(
      restamp(records, stored, (each) => ({
        sortIndex: places?.get(each.id),
        ...(each.id === tag.id && { name, color, deleted }),
      })),
    );
  });
}
