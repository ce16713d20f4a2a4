import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Glyph, type GlyphName } from "@/components/controls/Glyph";
import { Label } from "@/components/controls/Label";
import type { SwipeAction } from "@/components/controls/SwipeActions";
import { Tap } from "@/components/controls/Tap";
import { cardSurface, themed } from "@/design/theming";
import { corner, space } from "@/design/tokens";

import { secondaryClickProps } from "./secondary-click";

interface RowCardProps extends PropsWithChildren {
  title: string;
  /** What a screen reader says: the kind, the visible words in their order, then the state. */
  sentence: readonly (string | false | undefined)[];
  icon: GlyphName;
  iconColor?: string;
  /** The line under the title. Children follow it. */
  detail: string;
  leading: ReactNode;
  trailing?: ReactNode;
  state?: "done" | "finished" | "running" | "overdue";
  onPress: () => void;
  /** Offered to screen readers, and through `onMenu` on a long press or a right click. */
  actions?: readonly SwipeAction[];
  onMenu?: () => void;
}

/** The card that tasks, events and reminders share. */
export function RowCard(props: RowCardProps): ReactNode {
  const {
    title,
    sentence,
    icon,
    iconColor,
    detail,
    leading,
    trailing,
    state,
    onPress,
    actions,
    onMenu,
    children,
  } = props;
  const styles = useStyles();
  const past = state === "done" || state === "finished";
  const overdue = state === "overdue";
  return (
    <View
      testID="row"
      style={[styles.card, past && styles.past, state === "running" && styles.running]}
    >
      {leading}
      <Tap
        aria-label={sentence.filter(Boolean).join(", ")}
        accessibilityActions={actions?.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions?.find(({ label }) => label === nativeEvent.actionName)?.run()
        }
        onPress={onPress}
        onLongPress={onMenu}
        {...secondaryClickProps(onMenu)}
        style={styles.body}
      >
        <View style={styles.text}>
          <Label
            testID="row-title"
            kind="item"
            tone={past ? "softInk" : overdue ? "alert" : "ink"}
            style={[styles.title, state === "done" && styles.struck]}
          >
            {title}
          </Label>
          <View style={styles.details}>
            <View style={styles.when}>
              <Glyph name={icon} size={14} color={iconColor} />
              {detail !== "" && (
                <Label
                  kind={overdue ? "smallStrong" : "small"}
                  tone={overdue ? "alert" : "softInk"}
                  style={styles.detail}
                >
                  {detail}
                </Label>
              )}
            </View>
            {children}
          </View>
        </View>
        {trailing}
      </Tap>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    card: { ...cardSurface(palette), flexDirection: "row" },
    past: { backgroundColor: palette.canvas },
    running: { borderColor: palette.brand },
    body: {
      flex: 1,
      flexDirection: "row",
      alignItems: "center",
      gap: space.snug,
      paddingVertical: space.snug,
      paddingEnd: space.cozy,
      borderRadius: corner.card,
    },
    text: { flex: 1, gap: space.hair },
    title: { alignSelf: "flex-start", maxWidth: "100%" },
    struck: { textDecorationLine: "line-through" },
    details: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      columnGap: 6,
      rowGap: space.tight,
      minHeight: 20,
    },
    when: { flexDirection: "row", alignItems: "center", gap: 6, maxWidth: "100%" },
    detail: { flexShrink: 1 },
  }),
);
