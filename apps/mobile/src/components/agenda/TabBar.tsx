import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Glyph } from "@/components/controls/Glyph";
import { Label } from "@/components/controls/Label";
import { Tap } from "@/components/controls/Tap";
import { VIEW_ICONS } from "@/components/rows/view-icons";
import { themed } from "@/design/theming";
import { corner, space } from "@/design/tokens";
import { VIEW_TITLES, VIEWS, type ViewName } from "@/lib/agenda/agenda-model";

interface TabBarProps {
  current: ViewName;
  /** Puts each label beside its icon, to save height. */
  low: boolean;
  onChoose: (view: ViewName) => void;
}

export function TabBar({ current, low, onChoose }: TabBarProps): ReactNode {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      {VIEWS.map((view) => {
        const selected = view === current;
        const tone = selected ? "brand" : "softInk";
        return (
          <Tap
            key={view}
            role="tab"
            aria-selected={selected}
            onPress={() => onChoose(view)}
            style={[styles.tab, low && styles.lowTab]}
          >
            <Glyph name={VIEW_ICONS[view][selected ? "filled" : "outline"]} size={22} tone={tone} />
            <Label kind={selected ? "smallStrong" : "small"} tone={tone}>
              {VIEW_TITLES[view]}
            </Label>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    bar: {
      flexDirection: "row",
      borderTopWidth: 1,
      borderColor: palette.line,
      backgroundColor: palette.card,
    },
    tab: {
      flex: 1,
      alignItems: "center",
      gap: space.hair,
      margin: 3,
      paddingVertical: 6,
      borderRadius: corner.field,
    },
    lowTab: { flexDirection: "row", gap: space.snug, marginVertical: 0 },
  }),
);
