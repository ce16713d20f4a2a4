import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { PaletteContext } from "@/design/theming";
import { DARK, LIGHT } from "@/design/tokens";

import { BrowserChrome } from "./BrowserChrome";

/** Follows the device's light or dark setting. */
export function Appearance({ children }: PropsWithChildren): ReactNode {
  const dark = useColorScheme() === "dark";
  const palette = dark ? DARK : LIGHT;
  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <PaletteContext value={palette}>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: palette.canvas } }}>
        <GestureHandlerRootView style={[styles.root, { backgroundColor: palette.canvas }]}>
          {children}
          <BrowserChrome />
          <StatusBar style="auto" />
        </GestureHandlerRootView>
      </ThemeProvider>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
