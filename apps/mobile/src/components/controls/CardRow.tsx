import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { corner, space } from "@/design/tokens";

import { Glyph } from "./Glyph";
import { Label, type Tone } from "./Label";
import { Tap } from "./Tap";

export interface CardRowProps extends PropsWithChildren {
  label: string;
  detail?: string;
  tone?: Tone;
  /** An icon or a dot before the text. Children go after it. */
  leading?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** Shows that pressing opens another screen. */
  leadsOn?: boolean;
}

export function CardRow({
  label,
  detail,
  tone,
  leading,
  onPress,
  disabled,
  leadsOn,
  children,
}: CardRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Label kind="item" tone={tone}>
          {label}
        </Label>
        {detail && (
          <Label kind="small" tone="softInk">
            {detail}
          </Label>
        )}
      </View>
      {children}
      {leadsOn && <Glyph name="chevron-forward" size={18} />}
    </>
  );
  return onPress ? (
    <Tap
      aria-label={detail ? `${label}, ${detail}` : label}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Tap>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.cozy,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: space.snug,
    borderRadius: corner.card,
  },
  text: { flex: 1, gap: space.hair },
});
