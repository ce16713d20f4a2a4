import { useEffect, useRef, type ReactNode, type SyntheticEvent } from "react";

import { usePalette } from "@/design/theming";
import { corner, TOUCH } from "@/design/tokens";

import { INCOMPLETE, type MomentFieldProps } from "./moment-field";

function readInput(input: HTMLInputElement): string {
  return input.validity.badInput ? INCOMPLETE : input.value;
}

export function MomentField({ mode, label, value, chosen, onChange }: MomentFieldProps): ReactNode {
  const palette = usePalette();
  const input = useRef<HTMLInputElement>(null);

  // Not a controlled input: writing "" back would wipe a half-typed date.
  useEffect(() => {
    if (input.current && value !== INCOMPLETE && readInput(input.current) !== value) {
      input.current.value = value;
    }
  }, [value]);

  // A half-typed value fires no change event, so keys and leaving the field report too.
  function report(event: SyntheticEvent<HTMLInputElement>): void {
    const typed = readInput(event.currentTarget);
    if (typed !== value) onChange(typed);
  }

  return (
    <input
      ref={input}
      type={mode}
      aria-label={label}
      max={mode === "date" ? "9999-12-31" : undefined}
      onInput={report}
      onKeyUp={report}
      onBlur={report}
      style={{
        boxSizing: "border-box",
        minHeight: TOUCH,
        maxWidth: "100%",
        padding: "0 12px",
        border: `1px solid ${chosen ? palette.brand : palette.line}`,
        borderRadius: corner.sheet,
        background: chosen ? palette.brandWash : palette.card,
        color: value ? palette.ink : palette.softInk,
        colorScheme: palette.scheme,
        font: "15px system-ui, sans-serif",
      }}
    />
  );
}
