import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { OUT_OF_SIGHT } from "@/components/agenda/out-of-sight";
import { TabBar } from "@/components/agenda/TabBar";
import { GroupToggle, SecondColumnToggle, ToolbarButtons } from "@/components/agenda/Toolbar";
import { UndoBar } from "@/components/agenda/UndoBar";
import { ViewPane } from "@/components/agenda/ViewPane";
import { themed } from "@/design/theming";
import { space } from "@/design/tokens";
import { columnsFor, LOW_WINDOW } from "@/design/useColumnCount";
import { VIEWS, type ViewName } from "@/lib/agenda/agenda-model";
import { usePreference } from "@/lib/preferences/usePreference";

/** One tree for tabs and columns, so that rotating or folding keeps each list and its place. */
export function MainScreen(): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [secondColumn] = usePreference("tabletSecondColumn");
  const [tab, setTab] = useState<ViewName>("today");

  const columns = columnsFor(width, height);
  const tabbed = columns === 1;
  const low = height < LOW_WINDOW && width > height;
  const inSight = VIEWS.filter((view) =>
    tabbed ? view === tab : columns === 3 || view === "today" || view === secondColumn,
  );

  // A view costs nothing until it is first shown.
  const [mounted, setMounted] = useState(inSight);
  if (inSight.some((view) => !mounted.includes(view))) {
    setMounted(VIEWS.filter((view) => mounted.includes(view) || inSight.includes(view)));
  }

  const clearOfEdges = {
    marginTop: insets.top + (low ? 0 : space.cozy),
    marginLeft: insets.left,
    marginRight: insets.right,
    marginBottom: tabbed ? 0 : insets.bottom,
  };

  return (
    <View role="main" style={styles.screen}>
      <View style={[styles.fill, clearOfEdges]}>
        {!tabbed && (
          <View style={styles.toolbar}>
            {columns === 2 && <SecondColumnToggle />}
            <GroupToggle />
            <ToolbarButtons />
          </View>
        )}
        <View style={styles.panes}>
          {mounted.map((view) => {
            const place = inSight.indexOf(view);
            return (
              <View
                key={view}
                aria-hidden={place === -1}
                style={[
                  { width: `${100 / columns}%` },
                  place === -1 && styles.outOfSight,
                  place > 0 && styles.divided,
                ]}
              >
                <ViewPane
                  view={view}
                  inSight={place !== -1}
                  takesKeys={view === (tabbed ? tab : "today")}
                  toolbar={!tabbed ? "none" : low ? "inline" : "beside"}
                />
              </View>
            );
          })}
        </View>
        <UndoBar />
      </View>
      {tabbed && <TabBar current={tab} low={low} onChoose={setTab} />}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.canvas },
    fill: { flex: 1 },
    toolbar: {
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "flex-end",
      columnGap: space.roomy,
      paddingHorizontal: space.snug,
    },
    panes: { flex: 1, flexDirection: "row" },
    divided: { borderStartWidth: 1, borderColor: palette.line },
    outOfSight: OUT_OF_SIGHT,
  }),
);
