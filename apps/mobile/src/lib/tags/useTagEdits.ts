import { showMessage } from "@/lib/feedback/message";
import { ask } from "@/lib/feedback/question";
import { usePlanner } from "@/lib/planner/usePlanner";

import { addTag, changeTag, TagRefusal, type TagChanges } from "./tag-edits";
import type { ShownTag } from "./tag-model";

/** Each tells the user if it failed, and resolves to whether it was stored. */
interface TagEdits {
  add: (fields: Pick<ShownTag, "name" | "color">) => Promise<boolean>;
  change: (tag: ShownTag, changes: TagChanges) => Promise<boolean>;
  /** Asks first. */
  remove: (tag: ShownTag) => Promise<boolean>;
}

function reported(edit: Promise<void>): Promise<boolean> {
  return edit.then(
    () => true,
    (error: unknown) => {
      showMessage(error instanceof TagRefusal ? error.message : "Couldn't save the tag");
      return false;
    },
  );
}

export function useTagEdits(): TagEdits {
  const { records } = usePlanner();
  return {
    add: (fields) => reported(addTag(records, fields)),
    change: (tag, changes) => reported(changeTag(records, tag.id, changes)),
    async remove(tag) {
      const confirmed = await ask({
        title: `Delete ${tag.name}?`,
        detail: "The tag comes off its tasks. The tasks are kept.",
        yes: "Delete",
        destructive: true,
      });
      return confirmed && reported(changeTag(records, tag.id, { deleted: true }));
    },
  };
}
