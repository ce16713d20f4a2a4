import type { TextStyle } from "react-native";

export interface Palette {
  scheme: "light" | "dark";
  canvas: string;
  card: string;
  ink: string;
  softInk: string;
  line: string;
  /** The edge of a control, which needs a contrast of 3. */
  outline: string;
  brand: string;
  onBrand: string;
  brandWash: string;
  alert: string;
  alertWash: string;
  scrim: string;
  lift: string;
}

export const LIGHT: Palette = {
  scheme: "light",
  canvas: "#EDF0EA",
  card: "#FFFFFF",
  ink: "#17201B",
  softInk: "#55615A",
  line: "#D7DED5",
  outline: "#7C8880",
  brand: "#27604A",
  onBrand: "#FFFFFF",
  brandWash: "#DFECE4",
  alert: "#B3261E",
  alertWash: "#FBE9E7",
  scrim: "rgba(16, 21, 18, 0.45)",
  lift: "0 6px 16px rgba(16, 21, 18, 0.22)",
};

export const DARK: Palette = {
  scheme: "dark",
  canvas: "#101512",
  card: "#1A211D",
  ink: "#E8EEE9",
  softInk: "#A3B0A7",
  line: "#2C362F",
  outline: "#66746B",
  brand: "#7CC9A4",
  onBrand: "#101512",
  brandWash: "#21382D",
  alert: "#FF9C92",
  alertWash: "#3A201D",
  scrim: "rgba(0, 0, 0, 0.6)",
  lift: "0 6px 16px rgba(0, 0, 0, 0.5)",
};

export const space = { hair: 2, tight: 4, snug: 8, cozy: 12, roomy: 16, wide: 24 } as const;

export const corner = { field: 10, card: 14, sheet: 22, pill: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH = 44;

/** The widest that a column of reading or a form grows. */
export const COLUMN_WIDTH = 600;

// No line heights: the font's own grows with the user's text size on every platform.
export const textKinds = {
  display: { fontSize: 30, fontWeight: "700", letterSpacing: -0.5 },
  headline: { fontSize: 19, fontWeight: "700", letterSpacing: -0.2 },
  strong: { fontSize: 16, fontWeight: "600" },
  item: { fontSize: 16, fontWeight: "500" },
  prose: { fontSize: 15, fontWeight: "400" },
  smallStrong: { fontSize: 13, fontWeight: "600" },
  small: { fontSize: 13, fontWeight: "400" },
} as const satisfies Record<string, TextStyle>;
