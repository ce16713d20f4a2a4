import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FieldError } from "@/components/controls/FieldError";
import { Label } from "@/components/controls/Label";
import { space } from "@/design/tokens";

export function ChipGroup({
  title,
  error,
  children,
}: PropsWithChildren<{ title: string; error?: string }>): ReactNode {
  return (
    <View style={styles.group}>
      <Label kind="smallStrong" tone="softInk" heading={2} style={styles.title}>
        {title}
      </Label>
      <View style={styles.chips}>{children}</View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.snug },
  title: { paddingHorizontal: space.tight },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
