import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/agenda/EmptyState";
import { Label } from "@/components/controls/Label";
import { Notice } from "@/components/controls/Notice";
import { RowProvider } from "@/components/rows/RowProvider";
import { TaskCard } from "@/components/rows/TaskCard";
import { space } from "@/design/tokens";
import type { TaskRowData } from "@/lib/agenda/agenda-model";
import { taskRow } from "@/lib/agenda/task-rows";
import { useAgendaDay } from "@/lib/agenda/useAgendaDay";
import { weekOf } from "@/lib/agenda/view-week";
import { SEARCH_LIMIT } from "@/lib/tasks/task-search";
import { useTaskSearch } from "@/lib/tasks/useTaskSearch";
import { countOf } from "@/lib/text/text";

function renderResult({ item }: { item: TaskRowData }): ReactElement {
  return (
    <View style={styles.row}>
      <TaskCard row={item} />
    </View>
  );
}

export function SearchResults({ query }: { query: string }): ReactNode {
  const { found, failed } = useTaskSearch(query);
  const week = weekOf(useAgendaDay());
  const rows = found?.map((task) => taskRow("todo", task, week)) ?? [];
  return (
    <View testID="search-results" style={styles.fill}>
      <View role="status" style={styles.summary}>
        {failed && (
          <Notice problem text="Couldn't search your tasks. Change the words to try again." />
        )}
        {rows.length > 0 && (
          <Label kind="small" tone="softInk">
            {rows.length === SEARCH_LIMIT
              ? `The latest ${SEARCH_LIMIT}. Add a word to narrow them.`
              : countOf(rows.length, "task")}
          </Label>
        )}
      </View>
      <RowProvider dayUnsaid>
        <FlashList
          data={rows}
          renderItem={renderResult}
          keyExtractor={({ key }) => key}
          drawDistance={120}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      </RowProvider>
      {!found && !failed && (
        <EmptyState
          icon="search-outline"
          title="Find any task"
          advice="Look through titles, notes and tags, of done and far-off tasks too."
        />
      )}
      {found?.length === 0 && (
        <EmptyState
          icon="search-outline"
          title="No tasks found"
          advice="Try fewer or shorter words."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  summary: { paddingHorizontal: space.roomy, paddingVertical: space.snug },
  content: { paddingHorizontal: space.cozy, paddingBottom: space.wide },
  row: { paddingBottom: 6 },
});
