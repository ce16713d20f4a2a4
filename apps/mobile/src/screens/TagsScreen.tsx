import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList, { reorderItems } from "react-native-reorderable-list";

import { Button } from "@/components/controls/Button";
import { Label } from "@/components/controls/Label";
import { Page } from "@/components/shell/Page";
import { TagRow } from "@/components/tags/TagRow";
import { space } from "@/design/tokens";
import type { ShownTag } from "@/lib/tags/tag-model";
import { useTagEdits } from "@/lib/tags/useTagEdits";
import { useTags } from "@/lib/tags/useTags";

export function TagsScreen(): ReactNode {
  const stored = useTags();
  const edits = useTagEdits();
  // A dropped row stays where it fell while the move is stored.
  const [dropped, setDropped] = useState<ShownTag[]>();
  // Sideways movement is left to a row's swipe, and to the swipe that goes back.
  const [vertical] = useState(() => Gesture.Pan().activeOffsetY([-4, 4]));
  const tags = dropped ?? stored;

  async function move(from: number, to: number): Promise<void> {
    const tag = tags[from];
    if (!tag) return;
    const order = reorderItems(tags, from, to);
    setDropped(order);
    await edits.change(tag, { position: to });
    setDropped((latest) => (latest === order ? undefined : latest));
  }

  return (
    <Page
      title="Tags"
      scrolls={false}
      action={<Button label="Add tag" icon="add" onPress={() => router.push("/tag")} />}
    >
      <ReorderableList
        data={tags}
        keyExtractor={({ id }) => id}
        panGesture={vertical}
        onReorder={({ from, to }) => void move(from, to)}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <TagRow
            tag={item}
            onMoveUp={index > 0 ? () => void move(index, index - 1) : undefined}
            onMoveDown={index < tags.length - 1 ? () => void move(index, index + 1) : undefined}
            onDelete={() => void edits.remove(item)}
          />
        )}
        ListFooterComponent={
          <Label kind={tags.length > 0 ? "small" : "prose"} tone="softInk" style={styles.hint}>
            {tags.length > 0
              ? "Tap to edit, drag the handle to reorder, or swipe to delete."
              : "No tags. Add one to group your tasks by it."}
          </Label>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.cozy, paddingBottom: space.wide },
  hint: { paddingHorizontal: space.tight },
});
