import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Dot } from "@/components/controls/Dot";
import { Glyph } from "@/components/controls/Glyph";
import { Tap } from "@/components/controls/Tap";
import { corner, space } from "@/design/tokens";
import { TAG_COLORS } from "@/lib/tags/tag-colors";

interface ColorChoiceProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorChoice({ value, onChange }: ColorChoiceProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.grid}>
      {Object.entries(TAG_COLORS).map(([name, color]) => {
        const chosen = color === value.toUpperCase();
        return (
          <Tap
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={chosen}
            onPress={() => onChange(color)}
            style={styles.swatch}
          >
            <Dot color={color} size={36} />
            {chosen && (
              <View style={styles.tick}>
                <Glyph name="checkmark" size={22} tone="onBrand" />
              </View>
            )}
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: space.tight, padding: space.snug },
  swatch: { width: "16.6%", alignItems: "center", borderRadius: corner.field },
  tick: { position: "absolute" },
});
