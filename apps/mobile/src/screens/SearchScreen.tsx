import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { UndoBar } from "@/components/agenda/UndoBar";
import { Card } from "@/components/controls/Card";
import { TextField } from "@/components/controls/TextField";
import { SearchResults } from "@/components/search/SearchResults";
import { Sheet } from "@/components/shell/Sheet";
import { space } from "@/design/tokens";
import { goBack } from "@/lib/navigation/go-back";

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState("");
  return (
    <Sheet tall scrolls={false} title="Search" onClose={goBack}>
      <View style={styles.field}>
        <Card>
          <TextField
            label="Search tasks"
            role="searchbox"
            value={query}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            onChangeText={setQuery}
          />
        </Card>
      </View>
      <SearchResults query={query} />
      <UndoBar />
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: space.cozy } });
