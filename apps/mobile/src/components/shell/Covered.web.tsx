import { useIsFocused } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";

export function Covered({ children }: PropsWithChildren): ReactNode {
  return (
    <div inert={!useIsFocused()} style={{ display: "contents" }}>
      {children}
    </div>
  );
}
