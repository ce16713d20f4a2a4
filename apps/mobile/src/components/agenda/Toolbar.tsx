import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { Segmented } from "@/components/controls/Segmented";
import { VIEW_TITLES } from "@/lib/agenda/agenda-model";
import { useShortcut } from "@/lib/input/useShortcut";
import { usePreference } from "@/lib/preferences/usePreference";

import { RefreshButton } from "./RefreshButton";

function openSearch(): void {
  router.navigate("/search");
}

export function ToolbarButtons(): ReactNode {
  useShortcut("/", openSearch);
  return (
    <View style={styles.buttons}>
      <RefreshButton />
      <IconButton label="Search" icon="search-outline" onPress={openSearch} />
      <IconButton
        label="Settings"
        icon="settings-outline"
        onPress={() => router.navigate("/settings")}
      />
    </View>
  );
}

export function GroupToggle(): ReactNode {
  const [groupBy, setGroupBy] = usePreference("groupBy");
  return (
    <Segmented
      label="Group"
      options={{ time: "Time", tag: "Tag" }}
      value={groupBy}
      onChange={setGroupBy}
    />
  );
}

export function SecondColumnToggle(): ReactNode {
  const [column, setColumn] = usePreference("tabletSecondColumn");
  return (
    <Segmented
      label="Show"
      options={{ todo: VIEW_TITLES.todo, later: VIEW_TITLES.later }}
      value={column}
      onChange={setColumn}
    />
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row" } });
