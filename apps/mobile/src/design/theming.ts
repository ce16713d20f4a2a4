import { createContext, use } from "react";
import type { ViewStyle } from "react-native";

import { corner, DARK, LIGHT, type Palette } from "./tokens";

export const PaletteContext = createContext<Palette>(LIGHT);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Builds a style sheet once for light and once for dark, and gives the hook that picks one. */
export function themed<Styles>(build: (palette: Palette) => Styles): () => Styles {
  const sheets = { light: build(LIGHT), dark: build(DARK) };
  return function useThemedStyles() {
    return sheets[usePalette().scheme];
  };
}

/** The bordered surface that rows and groups of settings sit on. */
export function cardSurface(palette: Palette): ViewStyle {
  return {
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: corner.card,
    backgroundColor: palette.card,
  };
}
