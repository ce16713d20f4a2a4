import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { IconButton } from "@/components/controls/IconButton";
import { Label } from "@/components/controls/Label";
import { themed } from "@/design/theming";
import { COLUMN_WIDTH, space } from "@/design/tokens";
import { useShortcut } from "@/lib/input/useShortcut";
import { goBack } from "@/lib/navigation/go-back";

interface PageProps extends PropsWithChildren {
  title: string;
  /** False on a screen that has nothing behind it. */
  back?: boolean;
  /** False when the child is a list that scrolls by itself. */
  scrolls?: boolean;
  /** A button beside the title. */
  action?: ReactNode;
}

/** A whole screen with a title. */
export function Page({
  title,
  back = true,
  scrolls = true,
  action,
  children,
}: PageProps): ReactNode {
  const styles = useStyles();
  useShortcut("Escape", back ? goBack : undefined);
  return (
    <SafeAreaView role="main" style={styles.page}>
      <View style={[styles.column, styles.header, back && styles.headerWithBack]}>
        {back && <IconButton label="Back" icon="chevron-back" onPress={goBack} />}
        <Label kind="display" heading={1} style={styles.fill}>
          {title}
        </Label>
        {action}
      </View>
      {scrolls ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.fill]}>{children}</View>
      )}
    </SafeAreaView>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.canvas },
    column: { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
    header: {
      flexDirection: "row",
      alignItems: "center",
      paddingHorizontal: space.roomy,
      paddingTop: space.cozy,
      paddingBottom: space.tight,
    },
    headerWithBack: { paddingStart: space.hair },
    content: { flexGrow: 1, gap: 20, padding: space.cozy, paddingBottom: space.wide },
    fill: { flex: 1 },
  }),
);
