import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Button } from "@/components/controls/Button";
import { Glyph } from "@/components/controls/Glyph";
import { Label } from "@/components/controls/Label";
import { space } from "@/design/tokens";
import { StorageError } from "@/lib/storage/storage-error";

const EXPLANATIONS = {
  "other-tab": {
    title: "The planner is open in another tab",
    advice: "Your tasks can be open in one tab at a time. Use that tab, or close it and retry.",
  },
  "newer-version": {
    title: "Your tasks were saved by a newer version",
    advice: "Update the app to open them. Nothing has been changed or deleted.",
  },
  unknown: {
    title: "Couldn't open your tasks",
    advice:
      "Nothing has been changed or deleted. Check that the device has free space, then retry.",
  },
};

export function StorageFailure({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  const known = error instanceof StorageError;
  const { title, advice } = EXPLANATIONS[known ? error.problem : "unknown"];
  useEffect(() => hideSplash(), []);
  return (
    <ScrollView role="main" contentContainerStyle={styles.screen}>
      <Glyph name="alert-circle-outline" size={44} />
      <Label kind="headline" heading={1} style={styles.text}>
        {title}
      </Label>
      <Label tone="softInk" style={styles.text}>
        {advice}
      </Label>
      {!known && (
        <Label kind="small" tone="softInk" selectable style={styles.text}>
          {String(error)}
        </Label>
      )}
      <Button label="Retry" look="filled" onPress={onRetry} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.cozy,
    padding: space.wide,
  },
  text: { maxWidth: 380, textAlign: "center" },
});
