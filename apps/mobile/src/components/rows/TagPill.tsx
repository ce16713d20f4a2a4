import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Dot } from "@/components/controls/Dot";
import { Label } from "@/components/controls/Label";
import { themed } from "@/design/theming";
import { corner, space } from "@/design/tokens";
import type { ShownTag } from "@/lib/tags/tag-model";

export function TagPill({ tag }: { tag: ShownTag }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Dot color={tag.color} />
      <Label kind="small" tone="softInk" style={styles.name}>
        {tag.name}
      </Label>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    pill: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.tight,
      maxWidth: "100%",
      paddingHorizontal: 7,
      paddingVertical: 1,
      borderWidth: 1,
      borderColor: palette.line,
      borderRadius: corner.card,
    },
    name: { flexShrink: 1 },
  }),
);
