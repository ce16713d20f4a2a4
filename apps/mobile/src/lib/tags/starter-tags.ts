import { TAG_COLORS } from "./tag-colors";
import type { Tag } from "./tag-model";
import { SORT_STEP } from "./tag-order";

const STARTERS = {
  Self: TAG_COLORS.Green,
  Work: TAG_COLORS.Blue,
  Spouse: TAG_COLORS.Red,
  Kids: TAG_COLORS.Orange,
  Friends: TAG_COLORS.Pink,
  Household: TAG_COLORS.Purple,
  Financial: TAG_COLORS.Teal,
  Hobbies: TAG_COLORS.Ochre,
};

const OLDEST = new Date(0).toISOString();

/** The same on every device, and older than any edit, so a new install can't undo a rename. */
export const STARTER_TAGS: readonly Tag[] = Object.entries(STARTERS).map(
  ([name, color], position) => ({
    id: `starter-${name.toLowerCase()}`,
    name,
    color,
    sortIndex: position * SORT_STEP,
    createdAt: OLDEST,
    updatedAt: OLDEST,
    ancestry: ["starter"],
    deleted: false,
  }),
);
