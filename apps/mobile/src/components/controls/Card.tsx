import { Children, Fragment, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { cardSurface, themed } from "@/design/theming";
import { space } from "@/design/tokens";

import { Label } from "./Label";

interface CardProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

/** A group of rows with a line between each. */
export function Card({ title, footnote, children }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title && (
        <Label kind="smallStrong" tone="softInk" heading={2} style={styles.aside}>
          {title}
        </Label>
      )}
      <View style={styles.card}>
        {Children.map(Children.toArray(children), (child, index) => (
          <Fragment>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
      </View>
      {footnote && (
        <Label kind="small" tone="softInk" style={styles.aside}>
          {footnote}
        </Label>
      )}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    group: { gap: space.snug },
    aside: { paddingHorizontal: space.tight },
    card: cardSurface(palette),
    divider: { height: 1, marginStart: 14, backgroundColor: palette.line },
  }),
);
