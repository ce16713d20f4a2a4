import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { themed } from "@/design/theming";
import { corner, space } from "@/design/tokens";

import { CardRow, type CardRowProps } from "./CardRow";
import { Tap } from "./Tap";

interface SwitchRowProps extends Pick<CardRowProps, "label" | "detail" | "leading"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      role="switch"
      aria-label={row.label}
      aria-checked={value}
      accessibilityHint={row.detail}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <CardRow {...row}>
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.knob} />
        </View>
      </CardRow>
    </Tap>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    target: { borderRadius: corner.card },
    track: {
      width: 48,
      padding: space.tight,
      borderRadius: corner.pill,
      backgroundColor: palette.outline,
    },
    trackOn: { alignItems: "flex-end", backgroundColor: palette.brand },
    knob: { width: 20, height: 20, borderRadius: corner.pill, backgroundColor: palette.card },
  }),
);
