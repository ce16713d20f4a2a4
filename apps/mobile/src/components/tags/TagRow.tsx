import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";

import { CardRow } from "@/components/controls/CardRow";
import { Dot } from "@/components/controls/Dot";
import { Glyph } from "@/components/controls/Glyph";
import { Swipe } from "@/components/controls/Swipe";
import { Tap } from "@/components/controls/Tap";
import { cardSurface, themed } from "@/design/theming";
import { corner, space } from "@/design/tokens";
import type { ShownTag } from "@/lib/tags/tag-model";

interface TagRowProps {
  tag: ShownTag;
  /** Each is absent at its end of the list. */
  onMoveUp?: () => void;
  onMoveDown?: () => void;
  onDelete: () => void;
}

export function TagRow({ tag, onMoveUp, onMoveDown, onDelete }: TagRowProps): ReactNode {
  const styles = useStyles();
  const drag = useReorderableDrag();
  const actions = [
    { name: "moveUp", label: "Move up", run: onMoveUp },
    { name: "moveDown", label: "Move down", run: onMoveDown },
    { name: "delete", label: "Delete", run: onDelete },
  ].filter(({ run }) => run);

  return (
    <View style={styles.spacing}>
      <Swipe
        id={tag.id}
        rightActions={[
          { label: "Delete", icon: "trash-outline", destructive: true, run: onDelete },
        ]}
      >
        <View testID="tag-row" style={styles.card}>
          <Tap
            aria-label={tag.name}
            accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.find(({ name }) => name === nativeEvent.actionName)?.run?.()
            }
            onPress={() => router.push({ pathname: "/tag", params: { id: tag.id } })}
            style={styles.name}
          >
            <CardRow label={tag.name} leading={<Dot color={tag.color} size={14} />} />
          </Tap>
          {/* Only for a finger or a mouse. Others have the actions above, and the editor. */}
          <Pressable
            testID="tag-handle"
            aria-hidden
            tabIndex={-1}
            onPressIn={drag}
            style={styles.handle}
          >
            <Glyph name="reorder-two-outline" size={24} />
          </Pressable>
        </View>
      </Swipe>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    spacing: { paddingBottom: space.snug },
    card: { ...cardSurface(palette), flexDirection: "row" },
    name: { flex: 1, borderRadius: corner.card },
    // A browser would take a touch on the handle for scrolling.
    handle: { width: 52, alignItems: "center", justifyContent: "center", touchAction: "none" },
  }),
);
