import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/controls/Card";
import { CardRow } from "@/components/controls/CardRow";
import { Glyph } from "@/components/controls/Glyph";
import { Notice } from "@/components/controls/Notice";
import { space } from "@/design/tokens";
import { useBackup } from "@/lib/backup/useBackup";

export function BackupCard({ exportOnly }: { exportOnly?: boolean }): ReactNode {
  const { progress, outcome, exportAll, importFile } = useBackup();
  const busy = progress !== undefined;
  return (
    <View>
      <Card
        title="Backup"
        footnote={`One file with all your tasks and tags.${exportOnly ? "" : " Importing merges it with what is here."}`}
      >
        <CardRow
          label="Export backup"
          leading={<Glyph name="share-outline" />}
          disabled={busy}
          onPress={exportAll}
        />
        {!exportOnly && (
          <CardRow
            label="Import backup"
            leading={<Glyph name="download-outline" />}
            disabled={busy}
            onPress={importFile}
          />
        )}
      </Card>
      <View aria-live="polite" aria-busy={busy} style={(busy || outcome) && styles.status}>
        {progress && <Notice text={progress} />}
        {outcome && <Notice text={outcome.text} problem={outcome.problem} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ status: { marginTop: space.snug } });
