import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Label } from "@/components/controls/Label";
import { themed } from "@/design/theming";
import { corner, space } from "@/design/tokens";
import type { EventRowData } from "@/lib/agenda/agenda-model";
import { eventPhase } from "@/lib/agenda/now";
import { whenWords } from "@/lib/agenda/row-words";
import { useClockPart } from "@/lib/clock/useClock";
import { openItem } from "@/lib/navigation/sheet-routes";

import { ROW_LEAD_WIDTH } from "./Checkbox";
import { useRowSurroundings } from "./row-context";
import { RowCard } from "./RowCard";

const BAR_WIDTH = 5;

export function EventCard({ row }: { row: EventRowData }): ReactNode {
  const styles = useStyles();
  const phase = useClockPart((now) => eventPhase(row, now));
  const { title, item, source } = row;
  // An address can run to several lines, and the sheet has them all.
  const place = item.location?.split("\n", 1)[0];
  const words = [...whenWords(row, useRowSurroundings()), ...(place ? [place] : [])];
  return (
    <RowCard
      title={title}
      sentence={[
        `Event: ${title}`,
        ...words,
        phase === "running" && "now running",
        phase === "finished" && "finished",
        source?.name,
      ]}
      icon="calendar-clear-outline"
      iconColor={source?.color}
      detail={words.join(" · ")}
      state={phase === "ahead" ? undefined : phase}
      leading={<View style={[styles.bar, source && { backgroundColor: source.color }]} />}
      trailing={
        phase === "running" && (
          <Label kind="smallStrong" tone="brand" style={styles.now}>
            Now
          </Label>
        )
      }
      onPress={() => openItem(item)}
    />
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    bar: {
      width: BAR_WIDTH,
      marginHorizontal: (ROW_LEAD_WIDTH - BAR_WIDTH) / 2,
      marginVertical: space.cozy,
      borderRadius: corner.pill,
      backgroundColor: palette.outline,
    },
    now: {
      paddingHorizontal: space.snug,
      paddingVertical: space.hair,
      borderRadius: corner.field,
      overflow: "hidden",
      backgroundColor: palette.brandWash,
    },
  }),
);
