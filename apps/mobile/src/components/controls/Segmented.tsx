import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { themed } from "@/design/theming";
import { corner, space } from "@/design/tokens";

import { Label } from "./Label";
import { pressedState, Tap } from "./Tap";

interface SegmentedProps<Value extends string> {
  label: string;
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice of two or three, with its label before it. */
export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.control}>
      <Label kind="small" tone="softInk">
        {label}
      </Label>
      <View style={styles.options}>
        <View style={styles.track} />
        {(Object.keys(options) as Value[]).map((option) => (
          <Tap
            key={option}
            {...pressedState(option === value)}
            onPress={() => onChange(option)}
            style={styles.target}
          >
            <View style={[styles.option, option === value && styles.chosen]}>
              <Label kind="smallStrong" tone={option === value ? "onBrand" : "softInk"}>
                {options[option]}
              </Label>
            </View>
          </Tap>
        ))}
      </View>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    control: { flexDirection: "row", alignItems: "center", gap: space.snug },
    options: { flexDirection: "row", paddingHorizontal: 3 },
    // The track is drawn thinner than the targets, which stay thumb-sized.
    track: {
      position: "absolute",
      top: 5,
      bottom: 5,
      left: 0,
      right: 0,
      borderWidth: 1,
      borderColor: palette.line,
      borderRadius: corner.pill,
      backgroundColor: palette.card,
    },
    target: { paddingVertical: space.snug, borderRadius: corner.pill },
    option: {
      flexGrow: 1,
      justifyContent: "center",
      paddingHorizontal: space.cozy,
      paddingVertical: space.tight,
      borderRadius: corner.pill,
    },
    chosen: { backgroundColor: palette.brand },
  }),
);
