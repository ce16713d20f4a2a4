import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Dot } from "@/components/controls/Dot";
import { Label } from "@/components/controls/Label";
import { pressedState, Tap } from "@/components/controls/Tap";
import { themed, usePalette } from "@/design/theming";
import { corner, space } from "@/design/tokens";
import type { RowData } from "@/lib/agenda/agenda-model";
import { laterDatesAfter } from "@/lib/agenda/view-week";
import type { PlainDate } from "@/lib/clock/dates";
import { useFormats, useToday } from "@/lib/clock/useClock";
import { countOf } from "@/lib/text/text";

/** A day earns one more dot at each of these counts. */
const DOT_STEPS = [1, 2, 3, 6];

/** Seven cells must fit across a phone. The list below says the same at full size. */
const LARGEST_TEXT = 1.3;

interface WeekStripProps {
  rows: readonly RowData[];
  picked: PlainDate | undefined;
  onPick: (date: PlainDate) => void;
}

export function WeekStrip({ rows, picked, onPick }: WeekStripProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {laterDatesAfter(useToday()).map((date) => (
        <StripDay
          key={date}
          date={date}
          count={rows.filter((row) => row.date === date && !row.done).length}
          picked={date === picked}
          onPick={onPick}
        />
      ))}
    </View>
  );
}

interface StripDayProps extends Pick<WeekStripProps, "onPick"> {
  date: PlainDate;
  count: number;
  picked: boolean;
}

function StripDay({ date, count, picked, onPick }: StripDayProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const weekday = useFormats().weekdayAbbreviation(date);
  const day = Number(date.slice(-2));
  return (
    <Tap
      aria-label={`${weekday} ${day}, ${countOf(count, "item")}`}
      {...pressedState(picked)}
      onPress={() => onPick(date)}
      style={[styles.day, picked && styles.picked]}
    >
      <Label kind="small" tone={picked ? "brand" : "softInk"} maxFontSizeMultiplier={LARGEST_TEXT}>
        {weekday}
      </Label>
      <Label kind="headline" tone={picked ? "brand" : "ink"} maxFontSizeMultiplier={LARGEST_TEXT}>
        {day}
      </Label>
      <View style={styles.dots}>
        {DOT_STEPS.map(
          (step) => count >= step && <Dot key={step} color={palette.brand} size={4} />,
        )}
      </View>
    </Tap>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    strip: {
      flexDirection: "row",
      justifyContent: "center",
      paddingHorizontal: 6,
      paddingBottom: space.hair,
    },
    day: {
      flex: 1,
      minWidth: 0,
      alignItems: "center",
      paddingVertical: 6,
      borderRadius: corner.field,
    },
    picked: { backgroundColor: palette.brandWash },
    dots: { flexDirection: "row", gap: 3, height: 4, marginTop: space.hair },
  }),
);
