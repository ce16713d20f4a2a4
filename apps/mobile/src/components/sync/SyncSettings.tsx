import { router } from "expo-router";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { Card } from "@/components/controls/Card";
import { CardRow } from "@/components/controls/CardRow";
import { Glyph } from "@/components/controls/Glyph";
import { Notice } from "@/components/controls/Notice";
import { usePalette } from "@/design/theming";
import { space } from "@/design/tokens";
import { useClock } from "@/lib/clock/useClock";
import { showMessage } from "@/lib/feedback/message";
import { ask } from "@/lib/feedback/question";
import { useSignal } from "@/lib/state/useSignal";
import type { Cloud } from "@/lib/sync/clouds/cloud-folder";
import { useOtherVersionMarks } from "@/lib/sync/useOtherVersionMarks";
import { useSync } from "@/lib/sync/useSync";
import { countOf } from "@/lib/text/text";

import {
  CLOUD_WORDING,
  describeNewPlace,
  describeProblems,
  isLinked,
  needsPermission,
  summarise,
} from "./sync-wording";

export function SyncSettings(): ReactNode {
  const sync = useSync();
  const { cloud } = sync;
  const status = useSignal(sync.status);
  const { newPlace } = status;
  const { on, headline, detail } = summarise(status, cloud, useClock());
  const marked = useOtherVersionMarks().size;
  const palette = usePalette();

  const wording = cloud && CLOUD_WORDING[cloud.kind];
  const linked = isLinked(status);
  const renew = needsPermission(status) ? cloud?.renewPermission : undefined;
  // A folder can be swapped for another at any time. An account is disconnected first.
  const connectable =
    cloud?.kind === "folder" || status.account !== "ready" || status.problem === "signed-out";
  const connect = connectable && status.account !== "unsupported" ? cloud?.connect : undefined;

  function changeAccess(step: Cloud["connect" | "disconnect"]): void {
    if (!step) return;
    sync.changeAccess(step).catch(() => showMessage(`Couldn't open ${wording?.name}. Try again.`));
  }

  async function disconnect(): Promise<void> {
    const agreed = await ask({
      title: "Stop syncing this device?",
      detail: `Your tasks stay here and in ${wording?.name}, but changes no longer travel.`,
      yes: "Stop syncing",
      destructive: true,
    });
    if (agreed) changeAccess(cloud?.disconnect);
  }

  return (
    <View style={styles.section}>
      <Card title="Sync" footnote={wording?.footnote}>
        <CardRow
          label={headline}
          detail={detail}
          leading={
            <Glyph
              name={on ? "cloud-done-outline" : "cloud-offline-outline"}
              tone={on ? "brand" : "softInk"}
            />
          }
        >
          {on && status.running && <ActivityIndicator aria-label="Syncing" color={palette.brand} />}
        </CardRow>
        {linked && (
          <CardRow
            label="Sync now"
            tone="brand"
            onPress={renew ? () => changeAccess(renew) : sync.now}
          />
        )}
        {connect && wording?.connect && (
          <CardRow label={wording.connect} tone="brand" onPress={() => changeAccess(connect)} />
        )}
        {linked && cloud?.disconnect && (
          <CardRow label="Disconnect" tone="alert" onPress={disconnect} />
        )}
        {marked > 0 && (
          <CardRow
            label="Other versions"
            detail={`${countOf(marked, "task")} changed in two places at once`}
            leadsOn
            onPress={() => router.push("/other-versions")}
          />
        )}
      </Card>
      {cloud && newPlace && (
        <Notice text={describeNewPlace(cloud, newPlace)}>
          <Button label="Merge and sync" look="filled" onPress={() => sync.accept(newPlace)} />
        </Notice>
      )}
      {cloud &&
        describeProblems(status, cloud).map((text, index) => (
          <Notice key={text} text={text} problem>
            {index === 0 && renew && (
              <Button label="Allow access" look="filled" onPress={() => changeAccess(renew)} />
            )}
          </Notice>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.cozy } });
