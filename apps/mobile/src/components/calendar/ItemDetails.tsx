import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/controls/Card";
import { CardRow } from "@/components/controls/CardRow";
import { Glyph } from "@/components/controls/Glyph";
import { Label } from "@/components/controls/Label";
import { space } from "@/design/tokens";
import type { ExternalItem, Source } from "@/lib/calendar/calendar-model";
import { describeTiming } from "@/lib/calendar/describe-timing";
import { useFormats, useToday, useZone } from "@/lib/clock/useClock";

import { SOURCE_KINDS } from "./source-kinds";

/** What the system store says about an event or a reminder. */
export function ItemDetails({ item, source }: { item: ExternalItem; source?: Source }): ReactNode {
  const viewpoint = { today: useToday(), zone: useZone(), formats: useFormats() };
  const { headline, detail, overdue } = describeTiming(item, viewpoint);
  return (
    <>
      <Label
        kind="headline"
        heading={2}
        selectable
        style={[styles.title, item.completed && styles.completed]}
      >
        {item.title}
      </Label>
      <Card>
        <CardRow
          label={overdue ? `Overdue · ${headline}` : headline}
          detail={item.repeats ? `${detail} · Repeats` : detail}
          tone={overdue ? "alert" : undefined}
          leading={<Glyph name="time-outline" tone={overdue ? "alert" : undefined} />}
        />
        {source && (
          <CardRow
            label={source.name}
            detail={source.account === source.name ? undefined : source.account}
            leading={<Glyph name={SOURCE_KINDS[source.kind].icon} color={source.color} />}
          />
        )}
        {item.location && (
          <View style={styles.passage}>
            <Glyph name="location-outline" />
            <Label kind="item" selectable style={styles.text}>
              {item.location}
            </Label>
          </View>
        )}
        {item.notes && (
          <View style={styles.passage}>
            <Glyph name="document-text-outline" />
            <Label selectable style={styles.text}>
              {item.notes}
            </Label>
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.tight },
  completed: { textDecorationLine: "line-through" },
  passage: { flexDirection: "row", gap: space.cozy, padding: 14 },
  text: { flex: 1 },
});
