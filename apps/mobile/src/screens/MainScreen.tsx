import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { Label } from "@/components/controls/Label";
import { Page } from "@/components/shell/Page";
import { useTags } from "@/lib/tags/useTags";

export function MainScreen(): ReactNode {
  const tags = useTags();
  return (
    <Page
      title="Today"
      back={false}
      action={
        <IconButton
          label="Settings"
          icon="settings-outline"
          onPress={() => router.push("/settings")}
        />
      }
    >
      <View testID="view-today">
        <Label>{tags.map(({ name }) => name).join(", ")}</Label>
      </View>
    </Page>
  );
}
