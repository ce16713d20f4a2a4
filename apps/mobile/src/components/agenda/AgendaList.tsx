import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet } from "react-native";

import { space } from "@/design/tokens";

import { EntryView } from "./EntryView";
import type { ListEntry } from "./list-entries";
import { MovingCell, ShownChange } from "./MovingCell";
import { useListChange } from "./useListChange";
import { useRefresh } from "./useRefresh";

export type AgendaListHandle = FlashListRef<ListEntry>;

interface AgendaListProps {
  entries: ListEntry[];
  /** Undefined until the list has drawn, and while it is out of sight. */
  handle: AgendaListHandle | undefined;
  ref: Ref<AgendaListHandle>;
  onLoad: () => void;
}

function renderEntry({ item }: { item: ListEntry }): ReactElement {
  return <EntryView entry={item} />;
}

function keyOf({ key }: ListEntry): string {
  return key;
}

function typeOf(entry: ListEntry): string {
  return entry.type === "row" ? entry.kind : entry.type;
}

export function AgendaList({ entries, handle, ref, onLoad }: AgendaListProps): ReactNode {
  const change = useListChange(entries, () => handle?.getFirstVisibleIndex());
  const { refreshing, refresh } = useRefresh();
  return (
    <ShownChange value={change}>
      <FlashList
        ref={ref}
        data={change?.entries ?? entries}
        renderItem={renderEntry}
        keyExtractor={keyOf}
        getItemType={typeOf}
        CellRendererComponent={MovingCell}
        drawDistance={250}
        contentContainerStyle={styles.content}
        refreshing={refreshing}
        onRefresh={refresh}
        onLoad={onLoad}
      />
    </ShownChange>
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of the "+".
  content: { paddingHorizontal: space.cozy, paddingBottom: 88 },
});
