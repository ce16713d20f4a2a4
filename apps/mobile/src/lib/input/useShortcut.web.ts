import { useNavigation } from "expo-router";
import { useEffectEvent, useLayoutEffect } from "react";

import type * as Native from "./useShortcut";

export const useShortcut: typeof Native.useShortcut = (key, action) => {
  const navigation = useNavigation();

  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (!action || event.key.toLowerCase() !== key.toLowerCase()) return;
    if (event.metaKey || event.ctrlKey || event.altKey || event.repeat || event.isComposing) return;
    if (event.defaultPrevented || !navigation.isFocused()) return;
    // A dialog lies outside the app's root, and has the keyboard to itself.
    if (document.querySelector("body > :not(#root) [aria-modal]")) return;
    if (key !== "Escape" && (event.target as Element).matches("input, textarea")) return;
    event.preventDefault();
    action();
  });

  // Dialogs close when Escape comes up, so one that opened on its way down would close at once.
  // Text fields stop keys from bubbling, hence the capture phase.
  useLayoutEffect(() => {
    const type = key === "Escape" ? "keyup" : "keydown";
    const listener = (event: KeyboardEvent): void => onKey(event);
    document.addEventListener(type, listener, true);
    return () => document.removeEventListener(type, listener, true);
  }, [key]);
};
